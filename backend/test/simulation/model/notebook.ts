class Page<Key, Value> extends Map<Key, Value> {
  constructor(private readonly beforeChange: (erase: () => void) => void) {
    super();
  }

  override set(key: Key, value: Value) {
    this.note(key);
    return super.set(key, value);
  }

  override delete(key: Key) {
    this.note(key);
    return super.delete(key);
  }

  private note(key: Key) {
    const old = this.get(key);
    this.beforeChange(() => (old === undefined ? super.delete(key) : super.set(key, old)));
  }
}

/** Maps whose changes can be taken back, so that the model can try one order after another. */
export class Notebook {
  private erasers?: (() => void)[];

  page<Key, Value>(): Map<Key, Value> {
    return new Page(erase => this.erasers?.push(erase));
  }

  /** Keeps what `attempt` wrote only if it returns true. Attempts can nest. */
  keepIf(attempt: () => boolean) {
    const outer = this.erasers;
    const erasers = (this.erasers = [] as (() => void)[]);
    const kept = attempt();
    this.erasers = outer;
    if (kept) outer?.push(...erasers);
    else for (const erase of erasers.reverse()) erase();
    return kept;
  }
}
