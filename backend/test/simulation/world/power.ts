import {vi} from 'vitest';
import * as engines from '../../../src/platform/database/engine';
import type {TestServer} from '../../server';

const {kyselyOn} = engines;

/** The server dies once this many SQL statements that match have run, before it hears of the last. */
interface Moment {
  statement: RegExp;
  count: number;
}

interface Life {
  isOver: boolean;
  endsAt?: Moment;
}

/**
 * Kills the server as a power cut would: no more SQL gets through, open transactions roll back and
 * every connection drops. It holds for the server's next start and all later ones.
 */
export class Power {
  private life: Life = {isOver: false};

  constructor(private readonly server: TestServer) {
    vi.spyOn(engines, 'kyselyOn').mockImplementation(engine => {
      this.life = {isOver: false};
      return kyselyOn(this.mortal(engine, this.life));
    });
  }

  /** Restarts the server after `work`, and says whether the cut came while it was under way. */
  async cutDuring<Result>(moment: Moment, work: () => Promise<Result>) {
    const {life} = this;
    life.endsAt = {...moment};
    const result = await work();
    const interrupted = life.isOver;
    this.cut();
    await this.server.restart();
    return {result, interrupted};
  }

  private cut() {
    this.life.isOver = true;
    const {api, ctx} = this.server.app;
    ctx.log.level = 'silent';
    api.server.on('connection', socket => socket.destroy());
    api.server.closeAllConnections();
  }

  private mortal(engine: engines.Engine, life: Life): engines.Engine {
    const insistOnLife = () => {
      if (life.isOver) throw new Error('The power is off');
    };
    return {
      ...engine,
      acquire: async () => {
        const session = await engine.acquire();
        return {
          ...session,
          query: async (text, ...rest) => {
            // PostgreSQL does this by itself when a client vanishes.
            if (text === 'rollback') return session.query(text, ...rest);
            insistOnLife();
            const result = await session.query(text, ...rest);
            if (life.endsAt?.statement.test(text) && --life.endsAt.count === 0) this.cut();
            insistOnLife();
            return result;
          },
        };
      },
    };
  }
}
