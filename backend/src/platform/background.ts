import type {Logger} from 'pino';

/** Returns true if more is waiting. */
type Job = () => Promise<unknown>;

/** Work that no request waits for. It is tracked so that a shutdown can let it finish. */
export class Background {
  private readonly running = new Set<Promise<void>>();
  private readonly jobs = new Map<string, Job>();
  private readonly busy = new Set<string>();
  private readonly wanted = new Set<string>();
  private ticker: NodeJS.Timeout | undefined;

  constructor(private readonly log: Logger) {}

  /** Starts work now. A failure is logged, so whatever must be retried needs a row too. */
  run(name: string, work: () => Promise<unknown>): void {
    const done: Promise<void> = work()
      .then(
        () => undefined,
        (err: unknown) => this.log.error({err, work: name}, 'background work failed'),
      )
      .finally(() => this.running.delete(done));
    this.running.add(done);
  }

  addJob(name: string, job: Job): void {
    this.jobs.set(name, job);
  }

  /** Runs a job without waiting for the ticker. One job never overlaps itself. */
  wake(name: string): void {
    this.wanted.add(name);
    if (this.busy.has(name)) return;
    this.busy.add(name);
    this.run(name, async () => {
      try {
        while (this.wanted.delete(name)) {
          if ((await this.jobs.get(name)?.()) === true) this.wanted.add(name);
        }
      } finally {
        this.busy.delete(name);
      }
    });
  }

  wakeAll(): void {
    for (const name of this.jobs.keys()) this.wake(name);
  }

  startTicker(everyMs: number): void {
    this.ticker = setInterval(() => this.wakeAll(), everyMs);
    this.wakeAll();
  }

  async idle(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }

  async stop(): Promise<void> {
    clearInterval(this.ticker);
    this.jobs.clear();
    await this.idle();
  }
}
