import type {ProblemDocument} from '@amps/core';
import {createStore} from 'zustand/vanilla';
import {Queue} from './queue';
import {setbackOf} from './retries';
import type {Row} from './rows';
import type {OutboxItem, OutboxKind, OutboxSender} from './types';

const MAX_LANES_AT_ONCE = 3;

interface Handler {
  kind: OutboxKind<unknown>;
  send: OutboxSender<unknown>;
}

/** What lasts only while one user is signed in. */
interface Run {
  queue: Queue;
  sendingLanes: Set<string>;
  /** The items that are waiting to be tried again, by id. */
  waits: Map<string, ReturnType<typeof setTimeout>>;
}

interface Network {
  /** The server's refusal inside an error, or null if the server gave no answer. */
  problemOf(error: unknown): ProblemDocument | null;
  /** Asks afresh, since a lost connection is often noticed only after a request has failed. */
  checkOnline(): Promise<boolean>;
}

export function itemsAmong<Payload>(
  rows: readonly Row[],
  kind: OutboxKind<Payload>,
): OutboxItem<Payload>[] {
  return rows.flatMap(({id, lane, createdAt, state, problem, ...row}) => {
    const parsed = row.kind === kind.name ? kind.schema.safeParse(row.payload) : null;
    return parsed?.success ? [{id, lane, createdAt, state, problem, payload: parsed.data}] : [];
  });
}

/** Keeps writes on disk until the server has taken them, and sends them whenever it can. */
export class Outbox {
  readonly rows = createStore<readonly Row[]>(() => []);
  private readonly handlers = new Map<string, Handler>();
  private run: Run | null = null;
  private online = false;
  private outages = 0;

  constructor(private readonly network: Network) {}

  open(userId: string): Promise<void> {
    this.close();
    const queue = new Queue(userId, () => {
      if (this.run?.queue !== queue) return;
      this.rows.setState(queue.rows, true);
      this.flush();
    });
    this.run = {queue, sendingLanes: new Set(), waits: new Map()};
    return queue.load();
  }

  /** Stops sending. The items stay on disk for their user's next sign-in. */
  close(): void {
    this.endWaits();
    this.run = null;
    this.rows.setState([], true);
  }

  setOnline(online: boolean): void {
    if (online === this.online) return;
    this.online = online;
    if (!online) this.outages += 1;
    this.endWaits();
    this.flush();
  }

  handle<Payload>(kind: OutboxKind<Payload>, send: OutboxSender<Payload>): () => void {
    this.handlers.set(kind.name, {kind, send} as Handler);
    // Kinds that share a lane register together, and must all be known before it starts.
    void Promise.resolve().then(() => this.flush());
    return () => void this.handlers.delete(kind.name);
  }

  async add<Payload>(
    kind: OutboxKind<Payload>,
    item: Pick<OutboxItem<Payload>, 'id' | 'lane' | 'payload'>,
  ): Promise<void> {
    if (!this.run) throw new Error('Nobody is signed in');
    await this.run.queue.put({...item, kind: kind.name, payload: kind.schema.parse(item.payload)});
  }

  itemsOf<Payload>(kind: OutboxKind<Payload>): OutboxItem<Payload>[] {
    return itemsAmong(this.rows.getState(), kind);
  }

  async retry(id: string): Promise<void> {
    const row = this.run?.queue.find(id);
    if (row) await this.run?.queue.amend(row, {state: 'pending', failures: 0, problem: null});
  }

  async discard(id: string): Promise<void> {
    const row = this.run?.queue.find(id);
    if (row) await this.release(await this.run?.queue.remove(row));
  }

  /** Throws away every unsent item of the signed-in user. */
  async clear(): Promise<void> {
    for (const row of (await this.run?.queue.removeAll()) ?? []) await this.release(row);
  }

  private flush(): void {
    const {run} = this;
    if (!run || !this.online) return;
    const takenLanes = new Set(run.sendingLanes);
    for (const row of run.queue.rows) {
      if (run.sendingLanes.size >= MAX_LANES_AT_ONCE) return;
      if (row.state !== 'pending' || takenLanes.has(row.lane)) continue;
      const handler = this.handlers.get(row.kind);
      const parsed = handler?.kind.schema.safeParse(row.payload);
      if (!handler || !parsed?.success) continue;
      takenLanes.add(row.lane);
      if (!run.waits.has(row.id)) void this.attempt(run, {...row, payload: parsed.data}, handler);
    }
  }

  private async attempt(run: Run, row: Row, handler: Handler): Promise<void> {
    const outagesBefore = this.outages;
    run.sendingLanes.add(row.lane);
    try {
      await handler.send(row.payload, {
        checkpoint: async payload => {
          await run.queue.amend(row, {payload});
          // The next step would go out under whoever has signed in since.
          if (this.run !== run || !run.queue.find(row.id)) throw new Error('No longer wanted');
        },
      });
      await this.release(await run.queue.remove(row));
    } catch (error) {
      const problem = this.network.problemOf(error);
      const wasOnline =
        problem !== null || (this.outages === outagesBefore && (await this.network.checkOnline()));
      if (this.run !== run) return;
      const {change, waitMs} = setbackOf(row, problem, wasOnline);
      if (waitMs > 0) this.wait(run, row.id, waitMs);
      await run.queue.amend(row, change);
    } finally {
      run.sendingLanes.delete(row.lane);
      this.flush();
    }
  }

  private wait(run: Run, id: string, waitMs: number): void {
    const timer = setTimeout(() => {
      run.waits.delete(id);
      this.flush();
    }, waitMs);
    run.waits.set(id, timer);
  }

  private endWaits(): void {
    this.run?.waits.forEach(timer => clearTimeout(timer));
    this.run?.waits.clear();
  }

  private async release(row: Row | undefined): Promise<void> {
    const kind = row && this.handlers.get(row.kind)?.kind;
    try {
      await kind?.release?.(kind.schema.parse(row?.payload));
    } catch {
      // A file left behind is no reason to report the item as unsent.
    }
  }
}
