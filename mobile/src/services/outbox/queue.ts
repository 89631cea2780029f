import {deleteRow, deleteRows, readRows, writeRow, type Row} from './rows';

export const MAX_ITEMS = 500;

type Draft = Pick<Row, 'id' | 'kind' | 'lane' | 'payload'>;

/** One user's items, on disk and in memory. Changes are made one at a time, in the order asked. */
export class Queue {
  rows: readonly Row[] = [];
  private loaded = false;
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly userId: string,
    private readonly onChange: () => void,
  ) {}

  load(): Promise<void> {
    return this.inTurn(async () => {});
  }

  /** Saves an item before showing it. The same id again replaces the item and keeps its place. */
  put(draft: Draft): Promise<void> {
    return this.inTurn(async () => {
      const earlier = this.find(draft.id);
      if (!earlier && this.rows.length >= MAX_ITEMS) throw new Error('The outbox is full');
      const row: Row = {
        ...draft,
        position: earlier?.position ?? (this.rows.at(-1)?.position ?? 0) + 1,
        revision: (earlier?.revision ?? 0) + 1,
        createdAt: earlier?.createdAt ?? new Date().toISOString(),
        state: 'pending',
        failures: 0,
        problem: null,
      };
      await writeRow(this.userId, row);
      this.rows = earlier
        ? this.rows.map(old => (old === earlier ? row : old))
        : [...this.rows, row];
    });
  }

  /** Changes an item, unless it has been replaced or removed since `seen` was read. */
  amend(seen: Row, change: Partial<Row>): Promise<void> {
    return this.inTurn(async () => {
      const current = this.find(seen.id);
      if (current?.revision !== seen.revision) return;
      const row = {...current, ...change};
      this.rows = this.rows.map(old => (old === current ? row : old));
      // If this is not saved, a restart only repeats an attempt, which is safe.
      await writeRow(this.userId, row).catch(() => {});
    });
  }

  /** Removes an item and returns it, unless it has been replaced since `seen` was read. */
  remove(seen: Row): Promise<Row | undefined> {
    return this.inTurn(async () => {
      const current = this.find(seen.id);
      if (current?.revision !== seen.revision) return undefined;
      await deleteRow(this.userId, seen.id);
      this.rows = this.rows.filter(row => row !== current);
      return current;
    });
  }

  removeAll(): Promise<readonly Row[]> {
    return this.inTurn(async () => {
      const removed = this.rows;
      await deleteRows(this.userId);
      this.rows = [];
      return removed;
    });
  }

  find(id: string): Row | undefined {
    return this.rows.find(row => row.id === id);
  }

  private inTurn<Result>(change: () => Promise<Result>): Promise<Result> {
    const done = this.lastChange.then(async () => {
      if (!this.loaded) this.rows = await readRows(this.userId);
      this.loaded = true;
      const result = await change();
      this.onChange();
      return result;
    });
    this.lastChange = done.catch(() => {});
    return done;
  }
}
