/** The part of the `smpp` package that we use; it ships no types. */
declare module 'smpp' {
  import type {EventEmitter} from 'node:events';
  import type {Server} from 'node:net';

  export class PDU {
    constructor(command: string, fields?: Record<string, unknown>);
    [field: string]: unknown;
    command: string;
    command_status: number;
    isResponse(): boolean;
    response(fields?: Record<string, unknown>): PDU;
  }

  export interface Session extends EventEmitter {
    /** False when the socket is closed. */
    send(pdu: PDU, onResponse?: (response: PDU) => void): boolean;
    close(): void;
    destroy(): void;
  }

  const smpp: {
    PDU: typeof PDU;
    errors: Record<string, number>;
    encodings: {ASCII: {match(text: string): boolean}};
    connect(options: {host: string; port?: number; tls: boolean; servername?: string}): Session;
    createServer(onSession: (session: Session) => void): Server;
  };
  export default smpp;
}
