import type {SandboxPayment} from '../../../src/sandbox/provider';
import type {TestServer} from '../../server';
import {Dice} from '../dice';

const DECIMALS: Record<string, number> = {NGN: 2, KES: 2, XOF: 0, TND: 3};

interface Trouble {
  /** Calls race each other, so a fault lasts for a spell and does not depend on their order. */
  fault?: 'down' | 'lose_request' | 'lose_reply';
  methods: string[];
  /** Decides which callbacks are lost or repeated. */
  salt: string;
  count(event: string): void;
}

function referenceOf({description}: SandboxPayment) {
  return description!.split(' ').at(-1)!;
}

/** The sandbox's provider, made to misbehave. */
export class Provider {
  constructor(private readonly server: TestServer) {}

  /** It restarts with the server, and is then well again. */
  private get running() {
    return this.server.app.sandbox!.provider!;
  }

  suffer(trouble?: Trouble) {
    this.running.faults = {
      call: ({method}) => (trouble?.methods.includes(method) ? trouble.fault : undefined),
      callback: ({amount, callbackUrl}, times) => {
        // The port of a server that has since restarted may now be another program's.
        if (!callbackUrl?.startsWith(`${this.server.url}/`)) return 0;
        const copies = trouble ? new Dice(trouble.salt + amount).pick([0, 1, 1, 2]) : 1;
        if (copies !== 1) trouble?.count(copies ? 'callback: repeated' : 'callback: lost');
        return copies * times;
      },
    };
  }

  /** Changes a payment's result, and owes the server a callback about it. */
  announce(reference: string, result: SandboxPayment['result']) {
    const payment = this.find(reference);
    const callbackUrl = this.server.url + new URL(payment.callbackUrl!).pathname;
    return this.running.save({...payment, result, callbackUrl, callbacksOwed: 1});
  }

  /** Puts a payment's record right, and tells nobody. */
  correct(reference: string, truth: {result: SandboxPayment['result']; amountMinor: number}) {
    const payment = this.find(reference);
    const decimals = DECIMALS[payment.currency]!;
    const digits = String(truth.amountMinor).padStart(decimals + 1, '0');
    const amount = decimals ? `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}` : digits;
    return this.running.save({...payment, result: truth.result, amount});
  }

  /** A refund to a number that stalls is left pending too, until this. */
  async finishRefunds() {
    for (const payment of this.running.payments()) {
      if (payment.result === 'pending') await this.running.save({...payment, result: 'completed'});
    }
  }

  /** By our reference: what it took in for us, less what it paid out. */
  takings() {
    const takings = new Map<string, number>();
    for (const payment of this.running.payments()) {
      if (payment.result !== 'completed') continue;
      const [units, fraction = ''] = payment.amount.split('.');
      const amountMinor = Number(units + fraction.padEnd(DECIMALS[payment.currency]!, '0'));
      const taken = payment.type === 'merchantpay' ? amountMinor : -amountMinor;
      takings.set(referenceOf(payment), (takings.get(referenceOf(payment)) ?? 0) + taken);
    }
    return takings;
  }

  private find(reference: string) {
    return this.running.payments().findLast(({description}) => description!.endsWith(reference))!;
  }
}
