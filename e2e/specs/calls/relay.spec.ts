import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {connect as dial} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {freePort} from '../../../backend/test/free-port';
import {test as base, expect} from '../../harness';
import {connect, expectSoundBothWays, media} from './steps';

const accepts = (port: number) =>
  new Promise<boolean>(resolve => {
    const socket = dial(port, '127.0.0.1', () => resolve(Boolean(socket.destroy())));
    socket.on('error', () => resolve(false));
  });

const test = base.extend({
  serverEnv: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const [port, secret] = [await freePort(), randomBytes(24).toString('hex')];
      const folder = mkdtempSync(join(tmpdir(), 'amps-turn-'));
      const coturn = spawn(
        'turnserver',
        [
          ...['-n', '--no-cli', '--no-tls', '--no-dtls', '--realm=amps.test', '--relay-threads=1'],
          ...['--listening-ip=127.0.0.1', '--relay-ip=127.0.0.1', `--listening-port=${port}`],
          ...['--allow-loopback-peers', '--use-auth-secret', `--static-auth-secret=${secret}`],
          ...['--log-file=stdout', `--pidfile=${folder}/pid`, `--userdb=${folder}/users`],
        ],
        {stdio: 'ignore'},
      );
      await once(coturn, 'spawn');
      await expect.poll(() => accepts(port)).toBe(true);
      await use({
        AMPS_TURN_URLS: `turn:127.0.0.1:${port}`,
        AMPS_TURN_SECRET: secret,
        AMPS_TURN_RELAY_ONLY: 'true',
      });
      if (coturn.kill('SIGKILL')) await once(coturn, 'exit');
      rmSync(folder, {recursive: true});
    },
    {scope: 'worker'},
  ],
});

test('sound flows both ways when forced through coturn', async ({newUser}) => {
  const ama = await newUser({name: 'Ama Mensah'});
  const kofi = await newUser({name: 'Kofi Boateng'});
  await connect(ama, kofi);
  await expectSoundBothWays(ama, kofi);
  for (const {page} of [ama, kofi]) expect((await media(page)).route).toBe('relay');
});
