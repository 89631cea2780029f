import {account, type AccountRef, type LockedAccount} from './accounts';
import type {Entry, Payment} from './tables';

export interface Movement {
  from: AccountRef;
  to: AccountRef;
  amountMinor: number;
  /** Takes what `from` has, and the rest from the operator's losses. */
  coverShortfall?: boolean;
}

export function accountsOf({from, to, coverShortfall}: Movement): AccountRef[] {
  return coverShortfall ? [from, to, account.losses(from.currency)] : [from, to];
}

type Step = Pick<Payment, 'id' | 'lastStep' | 'currency'>;

/** Locked accounts, and the entries to be written to them. Does no I/O. */
export class Books {
  readonly entries: Entry[] = [];
  readonly changed = new Set<LockedAccount>();
  private readonly accounts: Map<string, LockedAccount>;

  constructor(locked: LockedAccount[]) {
    this.accounts = new Map(locked.map(each => [each.name, each]));
  }

  balanceOf(ref: AccountRef): number {
    return this.locked(ref).balanceMinor;
  }

  knownBalanceOf(ref: AccountRef): number | undefined {
    return this.accounts.get(ref.name)?.balanceMinor;
  }

  canAfford({from, amountMinor, coverShortfall = false}: Movement): boolean {
    return coverShortfall || from.userId === null || this.balanceOf(from) >= amountMinor;
  }

  move(step: Step, {from, to, amountMinor, coverShortfall}: Movement): void {
    if (!Number.isSafeInteger(amountMinor) || amountMinor <= 0) {
      throw new RangeError(`A movement needs a positive whole amount, not ${amountMinor}`);
    }
    const taken = coverShortfall ? Math.min(amountMinor, this.balanceOf(from)) : amountMinor;
    if (taken > 0) this.enter(step, from, -taken);
    if (taken < amountMinor) this.enter(step, account.losses(from.currency), taken - amountMinor);
    this.enter(step, to, amountMinor);
  }

  private enter(step: Step, ref: AccountRef, amountMinor: number): void {
    if (ref.currency !== step.currency) {
      throw new Error(`A payment in ${step.currency} cannot touch an account in ${ref.currency}`);
    }
    const locked = this.locked(ref);
    locked.balanceMinor += amountMinor;
    locked.entryCount += 1;
    this.changed.add(locked);
    this.entries.push({
      accountId: locked.id,
      position: locked.entryCount,
      paymentId: step.id,
      step: step.lastStep,
      amountMinor,
      balanceAfterMinor: locked.balanceMinor,
    });
  }

  private locked({name}: AccountRef): LockedAccount {
    const found = this.accounts.get(name);
    if (!found) throw new Error(`The account ${name} is not locked`);
    return found;
  }
}
