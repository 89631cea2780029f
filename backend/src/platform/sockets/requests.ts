import type {z} from 'zod';
import type {Context} from '../context';
import {Problem, toProblem} from '../problem';
import type {UserSocket} from './sockets';

const MAX_IN_FLIGHT_PER_SOCKET = 512;

/** Handles a client's event, and acknowledges with the handler's result or with `{error}`. */
export function onSocketRequest<Request>(
  ctx: Context,
  socket: UserSocket,
  event: string,
  schema: z.ZodType<Request>,
  handle: (request: Request) => Promise<object>,
): void {
  let inFlight = 0;
  const answer = async (payload: unknown): Promise<object> => {
    inFlight += 1;
    try {
      if (inFlight > MAX_IN_FLIGHT_PER_SOCKET) throw new Problem('busy');
      return await handle(schema.parse(payload));
    } catch (err) {
      const problem = toProblem(err);
      if (problem.code === 'server_error') ctx.log.error({err, event}, 'socket request failed');
      return {error: problem.toDocument()};
    } finally {
      inFlight -= 1;
    }
  };
  socket.on(event, (...args: unknown[]) => {
    const acknowledge = args.at(-1);
    ctx.background.run(event, async () => {
      const reply = await answer(args[0]);
      if (typeof acknowledge === 'function') acknowledge(reply);
    });
  });
}
