import {execFile, spawn, spawnSync, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pipeline} from 'node:stream';
import {connect} from 'node:tls';
import {fileURLToPath} from 'node:url';
import {parseEnv, promisify} from 'node:util';
import type {Socket} from 'socket.io-client';
import {afterAll, beforeAll, describe, expect, it, vi} from 'vitest';
import {Client, createPostgresDatabase, onPostgres, TestUser} from '..';
import {joinChat} from '../chatting';
import {freePort} from '../free-port';
import {plainImage, postImage} from '../images';
import {useLiveSettings} from '../live';
import {blockWith} from './operations-page';

const CLIENT_ADDRESS = '127.0.0.2';
const {mail} = await useLiveSettings();
const hasNginx = spawnSync('nginx', ['-v']).status === 0;

const untilHealthy = (server: {url: string}) =>
  vi.waitFor(() => new Client(server).ok('GET', '/health'), {timeout: 100_000, interval: 200});

describe.runIf(onPostgres && hasNginx)("the operations page's live deployment", () => {
  const folder = mkdtempSync(join(tmpdir(), 'amps-live-'));
  const inFolder = (name: string) => join(folder, name);
  const env: NodeJS.ProcessEnv = {PATH: `${folder}:${process.env.PATH}`};
  const site = {url: '', sockets: new Set<Socket>()};
  const undos: (() => unknown)[] = [() => rmSync(folder, {recursive: true, force: true})];
  let servers: {child: ChildProcess; log: string}[];
  let ama: TestUser;

  const shell = (script: string, settings = {}) =>
    promisify(execFile)('bash', ['-ec', script], {cwd: folder, env: {...env, ...settings}});

  function start(command: string) {
    const child = spawn('bash', ['-c', `exec ${command}`], {cwd: folder, env});
    const started = {child, log: ''};
    child.stderr.on('data', text => (started.log += text));
    const ended = once(child, 'close');
    undos.unshift(() => (child.kill(), ended));
    return started;
  }

  async function newDatabase() {
    const {url, drop} = await createPostgresDatabase();
    undos.splice(-1, 0, drop);
    return url;
  }

  async function startServers(ports: number[]) {
    const main = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));
    const root = fileURLToPath(new URL('../../../', import.meta.url));
    writeFileSync(
      inFolder('amps'),
      `#!/bin/sh\ncd '${root}' && exec '${process.execPath}' --import tsx '${main}' "$@"`,
      {mode: 0o755},
    );
    const secret = async () => (await shell('openssl rand -hex 32')).stdout.trim();
    const settings = blockWith('AMPS_PIN_PEPPER=', {
      'postgres://amps:PASSWORD@127.0.0.1:5432/amps': await newDatabase(),
      'smtps://amps:PASSWORD@mail.amps.example:465': mail.url,
      'SECRET=...': `SECRET=${await secret()}`,
      'PEPPER=...': `PEPPER=${await secret()}`,
    });
    Object.assign(env, parseEnv(settings), {AMPS_DATABASE_POOL: '4'});
    const serve = blockWith('amps serve', {'/var/lib/amps': folder}).trim();
    servers = ports.map(port => start(`${serve} --port ${port}`));
    for (const port of ports) await untilHealthy({url: `http://127.0.0.1:${port}`});
  }

  async function startNginx(port: number, [first, second]: number[]) {
    await shell(
      'openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=amps.example -keyout amps.key -out amps.crt',
    );
    const example = blockWith('proxy_pass', {
      ':4000': `:${first}`,
      ':4001': `:${second}`,
      'listen 443': `listen 127.0.0.1:${port}`,
      '/etc/ssl': folder,
      '/var/log/nginx': folder,
    });
    const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
      .map(kind => `${kind}_temp_path ${inFolder(kind)};`)
      .join(' ');
    writeFileSync(
      inFolder('nginx.conf'),
      `daemon off; pid nginx.pid; error_log error.log; events {} http {${scratch}\n${example}}`,
    );
    // Started by root, its workers run as another user.
    chmodSync(folder, 0o755);
    start(`nginx -p ${folder} -e error.log -c nginx.conf`);
  }

  beforeAll(async () => {
    const [proxyPort, ...ports] = await Promise.all([freePort(), freePort(), freePort()]);
    // The test client speaks plain HTTP, so this adds TLS, and an address of its own.
    const tunnel = createServer(client => {
      const ca = readFileSync(inFolder('amps.crt'));
      const options = {ca, servername: 'amps.example', localAddress: CLIENT_ADDRESS};
      pipeline(client, connect({host: '127.0.0.1', port: proxyPort, ...options}), client, () => {});
    });
    await once(tunnel.listen(0, '127.0.0.1'), 'listening');
    site.url = `http://127.0.0.1:${(tunnel.address() as AddressInfo).port}`;
    undos.unshift(() => tunnel.close());
    await startServers(ports);
    await startNginx(proxyPort, ports);
    await untilHealthy(site);
    ama = await signUp('ama');
  });
  afterAll(async () => {
    for (const socket of site.sockets) socket.close();
    for (const undo of undos) await undo();
  });

  async function signUp(handle: string) {
    const [user, identifier] = [new TestUser(site), `${handle}@example.com`];
    await user.ok('POST', '/auth/start', {identifier});
    const [code] = /(?<=Subject:[^]*\r\n\r\n[^]*)\b\d{6}\b/.exec(mail.messages.at(-1)!.raw)!;
    user.tokens = await user.ok('POST', '/auth/verify', {identifier, code});
    user.profile = await user.ok('PUT', '/me', {displayName: handle, handle, country: 'NG'});
    return user;
  }

  it('spreads requests over both servers, and names the client whatever it claims', async () => {
    for (let count = 0; count < 4; count += 1)
      await ama.get('/wallet', {'x-forwarded-for': '203.0.113.9'});
    for (const server of servers)
      await expect.poll(() => server.log).toMatch(/"route":"\/wallet".*"ip":"127\.0\.0\.2"/);
    expect(servers.map(({log}) => log).join()).not.toContain('203.0.113.9');
  });

  it('carries chat over WebSockets', async () => {
    const kofi = await signUp('kofi');
    const {id} = await ama.ok('POST', '/conversations', {userId: kofi.id});
    const [here, there] = [await joinChat(ama, id), await joinChat(kofi, id)];
    const message = await here.say('Good morning');
    await expect.poll(() => there.socket.received('message:new')).toMatchObject([{id: message.id}]);
  });

  it('takes a 10 MB image that both servers then show, and passes on the refusal of a larger', async () => {
    const photo = await plainImage().jpeg().toBuffer();
    const ofMegabytes = (count: number) => Buffer.concat([photo], count * 1024 * 1024);
    const {body: image} = await postImage(ama, ofMegabytes(10));
    for (let turn = 0; turn < servers.length; turn += 1)
      expect((await ama.get(image.url)).status).toBe(200);
    for (let count = 0; count < 6; count += 1)
      expect((await postImage(ama, ofMegabytes(19))).text).toContain('image_too_large');
  });

  it('goes on when a server is killed, and logs no address that was asked for', async () => {
    const {child} = servers[1]!;
    child.kill('SIGKILL');
    await once(child, 'close');
    for (let count = 0; count < 4; count += 1) {
      await ama.ok('GET', '/users/search?q=zebracorn');
      await ama.ok('POST', '/conversations', {
        userId: (await ama.ok('GET', '/users/search?q=kofi')).items[0].id,
      });
    }
    expect(readFileSync(inFolder('error.log'), 'utf8')).not.toContain('/users/search');
  });

  it('is backed up, restored and audited', async () => {
    await shell(blockWith('pg_dump'));
    const restored = {DATABASE_URL: await newDatabase()};
    const {stdout} = await shell(blockWith('pg_restore'), restored);
    expect(stdout).toContain('The ledger is sound');
    expect((await shell('amps account ama --reason test', restored)).stdout).toContain(ama.id);
  });
});
