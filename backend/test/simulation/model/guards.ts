import type {Proof, Safeguard} from '../messages';
import type {Notebook} from './notebook';
import {DAY, LOCKOUT, PIN_TRIES} from './rules';

/** What stands between a person and her money: the PIN, a freeze and a security hold. */
export class Guards {
  readonly frozenBy;
  private readonly strikes;
  private readonly lockedUntil;
  private readonly heldUntil;

  constructor(notebook: Notebook) {
    this.frozenBy = notebook.page<string, 'user' | 'operator'>();
    this.strikes = notebook.page<string, number>();
    this.lockedUntil = notebook.page<string, number>();
    this.heldUntil = notebook.page<string, number>();
  }

  /** A top-up has no proof, and a lockout stops it all the same. */
  refuseProof(userId: string, proof: Proof | undefined, now: number) {
    if (now < (this.lockedUntil.get(userId) ?? 0)) return 'pin_locked';
    if (proof === 'pin') this.strikes.delete(userId);
    if (proof === 'wrong_pin') {
      const strikes = (this.strikes.get(userId) ?? 0) + 1;
      this.strikes.set(userId, strikes % PIN_TRIES);
      if (strikes === PIN_TRIES) this.lockedUntil.set(userId, now + LOCKOUT);
    }
    return proof === 'wrong_pin' || proof === 'bad_signature' ? proof : undefined;
  }

  refuseOutgoing(userId: string, now: number) {
    if (this.frozenBy.has(userId)) return 'frozen';
    return now < (this.heldUntil.get(userId) ?? 0) ? 'security_hold' : undefined;
  }

  apply(safeguard: Safeguard, userId: string, now: number) {
    switch (safeguard) {
      case 'freeze':
        if (!this.frozenBy.has(userId)) this.frozenBy.set(userId, 'user');
        break;
      case 'unfreeze':
        if (this.refuseProof(userId, 'pin', now)) return 'pin_locked';
        if (this.frozenBy.get(userId) === 'operator') return 'frozen_by_operator';
        this.frozenBy.delete(userId);
        break;
      case 'operator_freeze':
        this.frozenBy.set(userId, 'operator');
        break;
      case 'operator_unfreeze':
        this.frozenBy.delete(userId);
        break;
      case 'reset_pin':
        this.strikes.delete(userId);
        this.lockedUntil.delete(userId);
        this.heldUntil.set(userId, now + DAY);
    }
    return 'done';
  }
}
