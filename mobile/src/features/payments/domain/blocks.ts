import type {SecurityStatus} from '@amps/core';
import type {PaymentOrder} from './order';

export type Block =
  | {kind: 'locked'; until: string}
  | {kind: 'hold'; until: string}
  | {kind: 'recovery'}
  | {kind: 'frozen'}
  | {kind: 'operator'};

const LOCK_SECONDS = 30 * 60;

/** What stops this sign-in from trying a PIN. */
export function pinBlock({lockedUntil, recoveryRequired}: SecurityStatus): Block | null {
  if (lockedUntil) return {kind: 'locked', until: lockedUntil};
  return recoveryRequired ? {kind: 'recovery'} : null;
}

/** A lock stops every money action. A freeze or hold stops only money going out. */
export function paymentBlock(status: SecurityStatus, action: PaymentOrder['action']): Block | null {
  if (action === 'topup') return status.lockedUntil ? pinBlock(status) : null;
  if (status.frozenByOperator) return {kind: 'operator'};
  if (status.frozen) return {kind: 'frozen'};
  return pinBlock(status) ?? (status.holdUntil ? {kind: 'hold', until: status.holdUntil} : null);
}

/** "29:58", or null once this phone's clock says that the lock is over. */
export function lockCountdown(until: string, nowMs: number): string | null {
  const seconds = Math.min(Math.ceil((Date.parse(until) - nowMs) / 1000), LOCK_SECONDS);
  if (seconds <= 0) return null;
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
