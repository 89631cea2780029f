import type {ServerEventName, ServerEvents} from '@amps/core';
import type {Server as HttpServer} from 'node:http';
import {Server, type DefaultEventsMap, type Socket} from 'socket.io';
import type {Authenticate, Caller} from '../caller';
import type {Clock} from '../clock';
import {Problem, toProblem} from '../problem';
import type {Peers} from './peers';

export type UserSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Caller>;

/** What one process asks of every process's sockets. */
type Delivery =
  | {room: string; event: string; payload: unknown; except?: string}
  | {room: string; disconnect: true};

const MAX_EVENT_BYTES = 64 * 1024;
const MAX_SOCKETS_PER_USER = 50;
const MAX_UNSENT_CHARACTERS = 2_000_000;
const FULL = 'HTTP/1.1 503 Service Unavailable\r\nRetry-After: 1\r\nConnection: close\r\n\r\n';

const userRoom = (userId: string): string => `user:${userId}`;
const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** A client that falls this far behind does better to connect again and catch up. */
function dropIfUnread(connection: UserSocket['conn']): void {
  let unsent = 0;
  connection.on('flush', () => (unsent = 0));
  connection.on('packetCreate', ({data = ''}: {data?: string}) => {
    unsent += data.length;
    if (unsent > MAX_UNSENT_CHARACTERS) connection.close(true);
  });
}

/** Events are hints, and can be lost or reordered. Clients catch up over REST on each connect. */
export class Sockets {
  readonly io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Caller>({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    allowRequest: ({socket}, decide) => {
      if (this.io.engine.clientsCount < this.maxSockets) decide(null, true);
      // Socket.IO's own refusal is a 400.
      else socket.on('error', () => undefined).end(FULL, () => socket.destroy());
    },
  });
  private outgoing: Delivery[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly maxSockets: number,
    private readonly peers?: Peers,
  ) {
    peers?.join(this.io);
    this.io.on('deliveries', (deliveries: Delivery[]) =>
      deliveries.forEach(each => this.deliverHere(each)),
    );
  }

  attach(
    server: HttpServer,
    authenticate: Authenticate,
    onSocket: (socket: UserSocket) => void,
  ): void {
    this.io.attach(server);
    this.io.engine.on('connection', dropIfUnread);
    this.io.use((socket, next) => {
      this.admit(socket, authenticate).then(next, (error: unknown) => {
        const problem = toProblem(error);
        next(Object.assign(new Error(problem.code), {data: problem.toDocument()}));
      });
    });
    this.io.on('connection', socket => {
      const {userId, sessionId, tokenExpiresAt} = socket.data;
      void socket.join([userRoom(userId), sessionRoom(sessionId)]);
      const lifetime = tokenExpiresAt.getTime() - this.clock.now().getTime();
      const expiry = setTimeout(() => socket.disconnect(true), lifetime);
      socket.on('disconnect', () => clearTimeout(expiry));
      onSocket(socket);
      // A sign-out between the handshake and the join would have missed this socket.
      authenticate(socket.handshake.auth.token as string).catch(() => socket.disconnect(true));
    });
  }

  /** False if the user surely has no socket, so that building an event can be skipped. */
  mayReach(userId: string): boolean {
    return this.socketsIn(userRoom(userId)) > 0 || (this.peers?.mayExist() ?? false);
  }

  /** Sends to each of the user's devices, on every process. */
  send<Name extends ServerEventName>(
    userId: string,
    event: Name,
    payload: ServerEvents[Name],
    exceptSessionId?: string,
  ): void {
    this.deliver({
      room: userRoom(userId),
      event,
      payload,
      except: exceptSessionId && sessionRoom(exceptSessionId),
    });
  }

  /** The sign-ins that have a socket on this process. */
  sessionIds(): string[] {
    return [...this.io.sockets.sockets.values()].map(({data}) => data.sessionId);
  }

  disconnectSession(sessionId: string): void {
    this.deliver({room: sessionRoom(sessionId), disconnect: true});
  }

  /** Drops the connections, which clients answer by reconnecting. */
  dropAll(): void {
    this.io.engine?.close();
  }

  async close(): Promise<void> {
    this.tellPeers();
    await this.peers?.leave();
  }

  private async admit(socket: UserSocket, authenticate: Authenticate): Promise<undefined> {
    socket.data = await authenticate(String(socket.handshake.auth.token));
    if (!socket.data.hasProfile) throw new Problem('profile_required');
    if (this.socketsIn(userRoom(socket.data.userId)) >= MAX_SOCKETS_PER_USER)
      throw new Problem('rate_limited');
    return undefined;
  }

  private socketsIn(room: string): number {
    return this.io.sockets.adapter.rooms.get(room)?.size ?? 0;
  }

  private deliver(delivery: Delivery): void {
    this.deliverHere(delivery);
    if (!this.peers?.mayExist()) return;
    // One notification carries a whole group's events.
    if (this.outgoing.push(delivery) === 1) setImmediate(() => this.tellPeers());
  }

  private tellPeers(): void {
    if (this.outgoing.length > 0) this.io.serverSideEmit('deliveries', this.outgoing);
    this.outgoing = [];
  }

  private deliverHere(delivery: Delivery): void {
    if (this.socketsIn(delivery.room) === 0) return;
    const room = this.io.local.to(delivery.room);
    if ('disconnect' in delivery) room.disconnectSockets(true);
    else room.except(delivery.except ?? []).emit(delivery.event, delivery.payload);
  }
}
