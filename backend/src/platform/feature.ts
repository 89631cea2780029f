import type {Context} from './context';
import type {Tx} from './database';
import type {Api} from './http';
import type {OperatorCommand} from './operator';
import type {Settings} from './settings';
import type {UserSocket} from './sockets';

export interface Feature {
  name: string;
  settings?: Settings;
  routes?(api: Api, ctx: Context): void | Promise<void>;
  /** Called for each socket, once it is signed in. */
  onSocket?(socket: UserSocket, ctx: Context): void;
  /**
   * Does the work that has come due. Other processes run it too, so it claims rows with
   * `SKIP LOCKED`. Returns true if more is waiting.
   */
  runDue?(ctx: Context, now: Date): Promise<boolean> | Promise<void>;
  /** Erases this feature's part of an account, inside the deletion's transaction. */
  eraseAccount?(ctx: Context, tx: Tx, userId: string): Promise<void>;
  commands?: OperatorCommand[];
  /** Closes connectors, after requests and background work have finished. */
  close?(ctx: Context): void | Promise<void>;
}
