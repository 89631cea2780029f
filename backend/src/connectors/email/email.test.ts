import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {afterEach, beforeEach, describe, expect, it, onTestFinished} from 'vitest';
import {startMailServer} from '../../../test/code-servers';
import {smtpSender} from '.';

const from = 'Amps <codes@amps.example>';

describe('the SMTP sender', () => {
  let server: Awaited<ReturnType<typeof startMailServer>>;
  beforeEach(async () => {
    server = await startMailServer();
  });
  afterEach(() => server.stop());

  it('signs in and delivers to the one recipient', async () => {
    await smtpSender({url: server.url, from}).send('ama@example.com', 'Your code', 'It is 482913.');

    expect(server.messages).toHaveLength(1);
    const {to, raw} = server.messages[0]!;
    expect(to).toEqual(['ama@example.com']);
    expect(raw).toContain(`From: ${from}`);
    expect(raw).toContain('Subject: Your code');
    expect(raw).toContain('It is 482913.');
  });

  it('reports a refused recipient without quoting the address', async () => {
    const sending = smtpSender({url: server.url, from}).send('nobody@example.com', 'a', 'b');
    await expect(sending).rejects.toThrow(/^The mail server did not take the message: \w+ 550$/);
  });

  it('reports a wrong password', async () => {
    const sender = smtpSender({url: server.url.replace('amps:', 'other:'), from});
    await expect(sender.send('ama@example.com', 'a', 'b')).rejects.toThrow('EAUTH');
  });

  it('gives up on a server that never greets', async () => {
    const silent = createServer(socket => socket.on('error', () => socket.destroy()));
    await once(silent.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void silent.close());
    const url = `smtp://127.0.0.1:${(silent.address() as AddressInfo).port}`;

    const sending = smtpSender({url, from, timeoutMs: 50}).send('ama@example.com', 'a', 'b');
    await expect(sending).rejects.toThrow('ETIMEDOUT');
  });
});
