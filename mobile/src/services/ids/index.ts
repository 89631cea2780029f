import './randomValues';
import {v4} from 'uuid';

/** A random UUID, for an idempotency key or a client id. */
export function newId(): string {
  return v4();
}
