import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {Client, PIN, randomPhone, TestServer} from '.';
import {freePort} from './free-port';
import {useLiveSettings} from './live';

const {centre, secrets, senders} = await useLiveSettings();

function serverWith(options: ConstructorParameters<typeof TestServer>[0]) {
  const server = new TestServer(options);
  onTestFinished(() => server.close());
  return server;
}

describe('starting live', () => {
  it('names every missing setting at once', async () => {
    const refusal = await serverWith({sandbox: false, env: {DATABASE_URL: ''}})
      .start()
      .then(String, String);
    for (const name of [
      'DATABASE_URL',
      'AMPS_PUBLIC_URL',
      'AMPS_TOKEN_SECRET',
      'AMPS_PIN_PEPPER',
    ]) {
      expect(refusal).toContain(`${name}: is not set`);
    }
    expect(refusal).toContain('set AMPS_SMPP_URL, AMPS_SMTP_URL or both');
  });

  it.each([
    ['AMPS_PUBLIC_URL', 'http://amps.example'],
    ['AMPS_TOKEN_SECRET', 'too short'],
    ['AMPS_SMPP_URL', 'sms.example:2775'],
    ['AMPS_EMAIL_FROM', ''],
    ['AMPS_SMS_COUNTRIES', 'NG,FR'],
    ['AMPS_ANDROID_CERTIFICATES', 'AB:CD'],
  ])('names a wrong %s', async (name, value) => {
    await expect(
      serverWith({sandbox: false, env: {...secrets, ...senders, [name]: value}}).start(),
    ).rejects.toThrow(name);
  });

  it.each([
    [true, 'This is a sandbox database'],
    [false, 'This is a live database'],
  ])("refuses the other mode's database (made as sandbox: %s)", async (sandbox, cause) => {
    const options = {sandbox, env: {...secrets, ...senders}};
    const server = await serverWith(options).start();
    options.sandbox = !sandbox;
    await expect(server.restart()).rejects.toThrow(cause);
    options.sandbox = sandbox;
    await server.start();
  });

  it('offers only the channel that has a sender', async () => {
    const server = await serverWith({
      sandbox: false,
      env: {...secrets, AMPS_SMPP_URL: centre.url},
    }).start();
    const {body} = await server.anonymous.post('/auth/start', {identifier: 'ama@example.com'});
    expect(body.code).toBe('channel_unavailable');
  });
});

describe('running live', () => {
  const live = (env = {}) =>
    serverWith({sandbox: false, env: {...secrets, ...senders, ...env}}).start();

  it('logs each request and a failed sender, with no code, PIN, token, number or address', async () => {
    const write = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
    onTestFinished(() => write.mockRestore());
    const server = await live({AMPS_LOG_LEVEL: 'debug'});
    const identifier = randomPhone();
    await server.anonymous.post('/auth/start', {identifier: 'nobody@example.com'});
    await server.anonymous.ok('POST', '/auth/start', {identifier});
    const code = centre.messages.at(-1)!.text.slice(0, 6);
    const user = new Client(
      server,
      await server.anonymous.ok('POST', '/auth/verify', {identifier, code}),
    );
    await user.ok('PUT', '/me', {displayName: 'Ama', handle: 'ama', country: 'NG'});
    const {recoveryCode} = await user.ok('POST', '/me/pin', {pin: PIN});
    await user.ok('GET', `/users/search?q=${encodeURIComponent(identifier)}`);

    const log = () => write.mock.calls.map(([line]) => String(line)).join('');
    await expect.poll(log).toContain('"route":"/users/search"');
    expect(log()).toContain('a sign-in code was not sent');
    expect(log()).not.toMatch(
      new RegExp(`"(${code}|${PIN})"|${identifier.slice(4)}|${recoveryCode}|nobody@|eyJ`),
    );
  });

  it('serves metrics on their own port, and not on the public one', async () => {
    const port = await freePort();
    const server = await live({AMPS_METRICS_PORT: String(port)});

    await server.anonymous.ok('GET', '/health');
    const metrics = async () => (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
    await expect
      .poll(metrics)
      .toContain('amps_request_seconds_count{method="GET",route="/health",status="200"} 1');
    expect((await server.anonymous.get('/metrics')).status).toBe(404);
  });

  it('finishes a request in flight before it shuts down, and then unbinds', async () => {
    const server = await live();
    await server.anonymous.ok('POST', '/auth/start', {identifier: randomPhone()});
    const unbinds = centre.count('unbind');
    centre.mood = 'silent';
    const slow = server.anonymous.post('/auth/start', {identifier: randomPhone()});
    await expect.poll(() => centre.unanswered).toHaveLength(1);

    const restarted = server.restart();
    await expect.poll(() => server.app.api.server.listening).toBe(false);
    centre.mood = 'accept';
    centre.unanswered.pop()!();
    expect((await slow).status).toBe(200);
    // The client would keep its connection open, which `amps serve` ends after a grace period.
    server.app.api.server.closeIdleConnections();
    await restarted;
    expect(centre.count('unbind')).toBe(unbinds + 1);
  });
});
