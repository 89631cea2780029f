import {createAdapter} from '@socket.io/postgres-adapter';
import {setTimeout as pause} from 'node:timers/promises';
import pg from 'pg';
import type {Logger} from 'pino';
import type {Server} from 'socket.io';
import {MINUTE, SECOND} from '../clock';

// Longer than the adapter's heartbeat, by which processes find each other.
const TIME_TO_MEET_PEERS = 7 * SECOND;

// A heartbeat waits for the pool like any query, and a busy process must not be taken for dead.
const TIME_TO_FORGET_PEERS = MINUTE;

/** The other processes on this PostgreSQL. */
export class Peers {
  private io: Server | undefined;
  private listeningSince: number | undefined;
  private anyKnown = false;
  private counter: NodeJS.Timeout | undefined;
  private listener: pg.Client | undefined;
  private hasListener = false;
  private left = false;
  private readonly sending = new Set<Promise<unknown>>();

  constructor(
    private readonly pool: pg.Pool,
    private readonly log: Logger,
    private readonly pingEveryMs: number,
  ) {}

  join(io: Server): void {
    this.io = io;
    const connections = {query: this.query.bind(this), connect: () => this.connectListener()};
    const errorHandler = (err: Error): void => this.log.warn({err}, 'an event was not shared');
    const options = {errorHandler, heartbeatTimeout: TIME_TO_FORGET_PEERS};
    io.adapter(createAdapter(connections as unknown as pg.Pool, options));
    this.counter = setInterval(() => {
      void io.sockets.adapter.serverCount().then(count => (this.anyKnown = count > 1));
    }, 50).unref();
  }

  mayExist(): boolean {
    const listenedFor = performance.now() - (this.listeningSince ?? Infinity);
    return !this.left && (this.anyKnown || listenedFor < TIME_TO_MEET_PEERS);
  }

  async leave(): Promise<void> {
    this.left = true;
    clearInterval(this.counter);
    await Promise.all(
      [...(this.io?._nsps.values() ?? [])].map(async ({adapter}) => adapter.close()),
    );
    while (this.sending.size > 0) await Promise.allSettled(this.sending);
    this.listener?.removeAllListeners('end');
    await this.listener?.end();
  }

  private query(text: string, values?: unknown[]): Promise<unknown> {
    const result = this.pool.query(text, values).finally(() => this.sending.delete(result));
    this.sending.add(result);
    return result;
  }

  /** Events were missed. Closing the whole engine would refuse the clients when they reconnect. */
  private makeClientsCatchUp(): void {
    for (const {sockets} of this.io?._nsps.values() ?? []) {
      for (const {conn} of [...sockets.values()]) conn.close();
    }
  }

  /** A connection that stays silent is closed as hung, and the adapter then opens another. */
  private async keepTalking(listener: pg.Client): Promise<void> {
    for (;;) {
      await pause(this.pingEveryMs, undefined, {ref: false});
      await listener.query('select');
    }
  }

  /** Outside the pool, because the adapter never gives back a listener that has died. */
  private async connectListener(): Promise<object> {
    // A connection lost during LISTEN makes the adapter ask twice, which would double each event.
    if (this.hasListener) return new Promise(() => undefined);
    this.hasListener = true;
    const client = new pg.Client(this.pool.options);
    client.once('end', () => (this.hasListener = false));
    client.on('error', err => this.log.warn({err}, 'stopped hearing other processes'));
    await client.connect();
    if (this.left) {
      await client.end();
      return new Promise(() => undefined);
    }
    // While it is deaf, a process must assume that it has peers.
    client.on('end', () => (this.listeningSince = undefined));
    if (this.listener) this.makeClientsCatchUp();
    this.listener = client;
    this.listeningSince = performance.now();
    this.keepTalking(client).catch(() => undefined);
    return Object.assign(client, {release: () => undefined});
  }
}
