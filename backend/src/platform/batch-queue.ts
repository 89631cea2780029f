import {setImmediate as nextTurn} from 'node:timers/promises';
import {Problem, toProblem} from './problem';

interface Waiting<Request, Result> {
  request: Request;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface BatchLimits {
  maxBatch?: number;
  maxWaiting?: number;
  /** How many batches may be under way at once. Above 1, order is not kept. */
  lanes?: number;
}

// Each batch has a fixed cost, so a further lane opens only when this many are waiting for it.
const WORTH_A_LANE = 16;

/**
 * Gathers the requests that arrive while a batch is under way into the next one. None waits on a
 * timer. If a batch throws, its requests are retried singly, so handlers must be idempotent.
 */
export class BatchQueue<Request, Result> {
  private readonly waiting: Waiting<Request, Result>[] = [];
  private readonly limits: Required<BatchLimits>;
  private busyLanes = 0;
  private gatheringLanes = 0;

  /** `handle` returns one result for each request, in order. */
  constructor(
    private readonly handle: (requests: Request[]) => Promise<Result[]>,
    limits: BatchLimits = {},
  ) {
    this.limits = {maxBatch: 256, maxWaiting: 4096, lanes: 1, ...limits};
  }

  add(request: Request): Promise<Result> {
    if (this.waiting.length >= this.limits.maxWaiting) return Promise.reject(new Problem('busy'));
    return new Promise((resolve, reject) => {
      this.waiting.push({request, resolve, reject});
      const isWorthALane = this.waiting.length > this.busyLanes * WORTH_A_LANE;
      if (isWorthALane && this.busyLanes < this.limits.lanes) void this.drain();
    });
  }

  private async drain(): Promise<void> {
    this.busyLanes += 1;
    do {
      const batch = await this.gather();
      if (batch.length > 0) await this.settle(batch);
    } while (this.waiting.length > 0);
    this.busyLanes -= 1;
  }

  /** Requests that arrived in the same turn of the event loop are shared among the free lanes. */
  private async gather(): Promise<Waiting<Request, Result>[]> {
    this.gatheringLanes += 1;
    await nextTurn();
    const share = Math.max(WORTH_A_LANE, Math.ceil(this.waiting.length / this.gatheringLanes));
    this.gatheringLanes -= 1;
    return this.waiting.splice(0, Math.min(share, this.limits.maxBatch));
  }

  private async settle(batch: Waiting<Request, Result>[]): Promise<void> {
    try {
      const results = await this.handle(batch.map(({request}) => request));
      batch.forEach(({resolve}, index) => resolve(results[index] as Result));
    } catch (error) {
      // With the database away, each retry and each later batch would wait out its own timeout.
      if (toProblem(error).code === 'busy')
        for (const {reject} of [...batch, ...this.waiting.splice(0)]) reject(error);
      else if (batch.length === 1) batch[0]?.reject(error);
      else for (const single of batch) await this.settle([single]);
    }
  }
}
