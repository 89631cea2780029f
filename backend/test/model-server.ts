import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';

interface ModelRequest {
  path?: string;
  headers: IncomingHttpHeaders;
  body: {messages: {role: string; content: string}[]; response_format: {type: string}};
}

type Behaviour = {content: string} | {status: number} | 'hang';

/** A stand-in for llama.cpp's chat API, which says whatever a test tells it to. */
export async function startModelServer() {
  const requests: ModelRequest[] = [];
  let behaviour: Behaviour = {status: 503};
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as ModelRequest['body'];
    requests.push({path: request.url, headers: request.headers, body});
    if (behaviour === 'hang') return;
    if ('status' in behaviour) {
      response.writeHead(behaviour.status).end('{"error":{"message":"Loading model"}}');
    } else {
      const message = {role: 'assistant', content: behaviour.content};
      response.end(JSON.stringify({choices: [{index: 0, finish_reason: 'stop', message}]}));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    behave: (next: Behaviour) => void (behaviour = next),
    choose: (choice: object) => void (behaviour = {content: JSON.stringify(choice)}),
    close: async () => {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
