import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';
import smpp, {type PDU, type Session} from 'smpp';
import {SMTPServer} from 'smtp-server';

const USER = 'amps';
const PASSWORD = 'p@ss/1';
const credentials = `${USER}:${encodeURIComponent(PASSWORD)}`;

/** An SMS centre on loopback. `mood` says how it treats the next requests. */
export async function startSmsCentre() {
  const sessions = new Set<Session>();
  const centre = {
    url: '',
    mood: 'accept' as 'accept' | 'throttle' | 'silent' | 'hang up',
    sessions,
    commands: [] as string[],
    /** Each gives the late answer to a request that met silence. */
    unanswered: [] as (() => void)[],
    messages: [] as {to: string; text: string; pdu: PDU}[],
    count: (command: string) => centre.commands.filter(seen => seen === command).length,
    async stop() {
      for (const session of sessions) session.destroy();
      await new Promise(resolve => server.close(resolve));
    },
  };

  function statusOf(pdu: PDU) {
    if (pdu.command === 'bind_transmitter') {
      return pdu.system_id === USER && pdu.password === PASSWORD ? 0 : smpp.errors.ESME_RINVPASWD;
    }
    if (pdu.command !== 'submit_sm') return 0;
    if (centre.mood === 'throttle') return smpp.errors.ESME_RTHROTTLED;
    const {message} = pdu.short_message as {message: string};
    centre.messages.push({to: `+${pdu.destination_addr}`, text: message, pdu});
    return 0;
  }

  const server = smpp.createServer(session => {
    sessions.add(session);
    session.on('close', () => sessions.delete(session));
    session.on('error', () => session.destroy());
    session.on('pdu', (pdu: PDU) => {
      centre.commands.push(pdu.command);
      if (pdu.isResponse()) return;
      const answer = () => session.send(pdu.response({command_status: statusOf(pdu)}));
      if (centre.mood === 'hang up') session.destroy();
      else if (centre.mood === 'silent') centre.unanswered.push(answer);
      else answer();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  centre.url = `smpp://${credentials}@127.0.0.1:${(server.address() as AddressInfo).port}`;
  return centre;
}

/** A mail server on loopback that wants a password and has no mailbox called `nobody`. */
export async function startMailServer() {
  const messages: {to: string[]; raw: string}[] = [];
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({username, password}, _session, done) {
      if (username === USER && password === PASSWORD) done(null, {user: USER});
      else done(new Error('Wrong password'));
    },
    onRcptTo({address}, _session, done) {
      done(address.startsWith('nobody@') ? new Error(`No mailbox ${address}`) : null);
    },
    async onData(stream, {envelope}, done) {
      messages.push({to: envelope.rcptTo.map(({address}) => address), raw: await readText(stream)});
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://${credentials}@127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise<void>(resolve => server.close(resolve)),
  };
}
