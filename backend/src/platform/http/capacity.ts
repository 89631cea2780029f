import type {FastifyReply, FastifyRequest} from 'fastify';
import {once} from 'node:events';
import type {Socket} from 'node:net';
import {Problem} from '../problem';
import type {Api} from './api';

// Each holds a page of rows for as long as its reader takes.
const MAX_EXPORTS = 32;
const MAX_EXPORTS_PER_USER = 4;
const MAX_PIPELINED = 16;

// Made once: an error's stack costs a tenth of a refusal, just when there are thousands a second.
const FULL = new Problem('busy');

type Reason = 'reply' | 'work';

function whenSentOrAbandoned({raw, request}: FastifyReply, listener: () => void): void {
  if (request.raw.socket.destroyed) listener();
  else raw.once('close', listener);
}

/**
 * The requests that this process has taken. Each counts until its reply has gone and its work has
 * ended, so clients that hang up and ask again cannot pile up work.
 */
export class Capacity {
  private readonly holds = new Map<FastifyRequest, Set<Reason>>();
  private readonly pipelined = new WeakMap<Socket, number>();
  private readonly exporters: string[] = [];

  constructor(
    api: Api,
    private readonly maxRequests: number,
  ) {
    const holdDuring = this.holdDuring.bind(this);
    api.addHook('onRoute', route => {
      const {handler} = route;
      route.handler = function (request, reply) {
        const result = handler.call(this, request, reply);
        return result instanceof Promise ? holdDuring(request, result) : result;
      };
    });
    // A handler that returns its reply never settles if the client hangs up on a stream.
    api.addHook('onSend', (request, _reply, _payload, done) => {
      this.release(request, 'work');
      done();
    });
  }

  /** A request behind another on its connection would never hear that its client has gone. */
  async waitForConnection({raw, request}: FastifyReply): Promise<void> {
    const {socket} = request.raw;
    const ahead = this.pipelined.get(socket) ?? 0;
    if (ahead >= MAX_PIPELINED) throw FULL;
    this.pipelined.set(socket, ahead + 1);
    await once(raw, 'socket');
    this.pipelined.set(socket, (this.pipelined.get(socket) ?? 1) - 1);
  }

  admit(reply: FastifyReply): void {
    if (this.holds.size >= this.maxRequests) throw FULL;
    this.hold(reply.request, 'reply');
    whenSentOrAbandoned(reply, () => this.release(reply.request, 'reply'));
  }

  admitExport(reply: FastifyReply, userId: string): void {
    const {exporters} = this;
    const own = exporters.filter(id => id === userId).length;
    if (exporters.length >= MAX_EXPORTS || own >= MAX_EXPORTS_PER_USER) throw FULL;
    exporters.push(userId);
    whenSentOrAbandoned(reply, () => exporters.splice(exporters.indexOf(userId), 1));
  }

  holdDuring<Result>(request: FastifyRequest, work: Promise<Result>): Promise<Result> {
    this.hold(request, 'work');
    return work.finally(() => this.release(request, 'work'));
  }

  private hold(request: FastifyRequest, reason: Reason): void {
    this.holds.set(request, (this.holds.get(request) ?? new Set<Reason>()).add(reason));
  }

  private release(request: FastifyRequest, reason: Reason): void {
    const reasons = this.holds.get(request);
    if (reasons?.delete(reason) && reasons.size === 0) this.holds.delete(request);
  }
}
