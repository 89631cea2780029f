import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {netInfoModule} from '../../../test/fakes/network';
import {phone} from '../../../test/phone';
import {connectivityStore, recheckConnectivity, watchConnectivity} from '.';

const becomes = (online: boolean) =>
  new Promise<void>(resolve => {
    connectivityStore.subscribe(state => state.online === online && resolve());
  });

it('does not start NetInfo before it has our address', () => {
  const readState = jest.spyOn(netInfoModule, 'getCurrentState');
  readState.mockReturnValue(new Promise(() => {}));
  recheckConnectivity();
  expect(readState).not.toHaveBeenCalled();
  readState.mockRestore();
});

it('is online only while our own server answers', async () => {
  const asked: string[] = [];
  let status = 200;
  const server = createServer((request, reply) => {
    asked.push(request.url!);
    reply.writeHead(status).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  phone.network.routeTo((server.address() as AddressInfo).port);
  const stop = watchConnectivity();
  await becomes(true);

  let change = becomes(false);
  phone.network.setConnected(false);
  await change;

  change = becomes(true);
  phone.network.setConnected(true);
  expect(connectivityStore.getState().online).toBe(false);
  await change;

  change = becomes(false);
  status = 503;
  recheckConnectivity();
  await change;

  stop();
  server.close();
  expect(new Set(asked)).toEqual(new Set(['/health']));
});
