import type {Invoice, PaymentTerms} from '@amps/core';
import type {CommandInput} from '../../../src/platform/operator';
import {Problem} from '../../../src/platform/problem';
import {PIN, type Reply} from '../../client';
import type {TestServer} from '../../server';
import type {Bill, Message, Order, Proof} from '../messages';
import {DAY} from '../model/rules';
import {Provider} from './provider';
import {Town} from './town';
import {exchange} from './wire';

function outcomeOf({status, body}: Pick<Reply, 'status' | 'body'>): string {
  if (status >= 300) return body.code;
  // The first cancel succeeds and any repeat is told `key_cancelled`. Both mean the same.
  return body.cancelled ? 'key_cancelled' : (body.status ?? 'done');
}

/** The real server. Each message is answered with its outcome, in the model's words. */
export class World {
  readonly town;
  readonly provider;
  private readonly invoices = new Map<Bill, Invoice>();
  /** By the order's key. */
  private readonly receipts = new Map<string, {id?: string; reference: string}>();

  constructor(private readonly server: TestServer) {
    this.town = new Town(server);
    this.provider = new Provider(server);
  }

  async issue(bill: Bill) {
    const dueDate = new Date(this.server.clock.now().getTime() + DAY).toISOString();
    const payer = this.town.users.get(bill.payerId)!;
    const invoice = await this.town.shops.get(bill.ownerId)!.sentTo(payer, {
      items: [{description: 'Goods', quantity: '1', unitPriceMinor: bill.totalMinor}],
      taxRatePct: '0',
      dueDate: dueDate.slice(0, 10),
    });
    this.invoices.set(bill, invoice);
    return 'done';
  }

  invoiceIdOf(bill: Bill) {
    return this.invoices.get(bill)?.id;
  }

  referenceOf({key}: Order) {
    return this.receipts.get(key)?.reference ?? '';
  }

  /** The name by which the checks know an order's payment. The server makes some keys itself. */
  labelOf(order: Order) {
    const {action, key, original, bill} = order;
    if (action === 'payout') return this.referenceOf(order);
    if (action === 'reversal') return `reversal of ${this.receipts.get(original!.key)?.id}`;
    return action === 'hosted_payment' ? `hosted_payment of ${this.invoiceIdOf(bill!)}` : key;
  }

  async send(message: Message): Promise<string> {
    const {town} = this;
    switch (message.kind) {
      case 'submit':
        return this.submit(message.order, message.proof);
      case 'lookUp':
        return this.lookUp(message.order);
      case 'cancel':
        return this.askAbout(message.order, 'POST', `${byKey(message.order)}/cancel`);
      case 'decide':
        return this.operate('settle', [this.referenceOf(message.order), message.decision]);
      case 'freeze':
        return outcomeOf(await town.ask(message.userId, 'POST', '/me/freeze'));
      case 'unfreeze':
        return outcomeOf(await town.ask(message.userId, 'POST', '/me/unfreeze', {pin: PIN}));
      case 'reset_pin':
        return outcomeOf(await town.resetPin(message.userId));
      case 'operator_freeze':
        return this.operate('freeze', [message.userId]);
      case 'operator_unfreeze':
        return this.operate('unfreeze', [message.userId]);
    }
  }

  private async submit(order: Order, proof: Proof) {
    const {action, key, userId, currency, phone, original, atOperatorsCost} = order;
    if (action === 'hosted_payment') return this.payOnPage(order);
    if (action === 'reversal') {
      const options = {coverShortfall: atOperatorsCost};
      return this.operate('reverse', [this.referenceOf(original!)], options);
    }
    if (action === 'payout') {
      return this.operate('payout', [userId, currency], {phone, roundUp: atOperatorsCost}, report =>
        this.receipts.set(key, {reference: / as ([\w-]+);/.exec(report)![1]!}),
      );
    }
    return this.askAbout(order, 'POST', ...(await this.requestFor(order, proof)));
  }

  private async askAbout(order: Order, method: 'GET' | 'POST', path: string, body?: object) {
    const reply = await this.town.ask(order.userId, method, path, body);
    const {id, reference} = reply.body;
    if (!reference) return outcomeOf(reply);
    if (!this.receipts.has(order.key)) this.receipts.set(order.key, {id, reference});
    return this.receipts.get(order.key)!.id === id ? outcomeOf(reply) : 'a second receipt';
  }

  private async requestFor(order: Order, proof: Proof): Promise<[string, object]> {
    const {action, userId, payeeId, amountMinor, currency, key: idempotencyKey, phone} = order;
    const fields = {amountMinor, currency, idempotencyKey};
    const approved = async (target = '') => {
      const terms = {...fields, action, senderId: userId, target} as PaymentTerms;
      return {...fields, proof: await this.town.prove(proof, terms)};
    };
    if (action === 'topup') return ['/topups', {...fields, phone}];
    if (action === 'withdrawal') {
      const destination = {kind: 'mobile_money', phone};
      return ['/withdrawals', {...(await approved(`mobile_money:${phone}`)), destination}];
    }
    if (action === 'return') {
      const id = this.receipts.get(order.original!.key)?.id;
      return [`/transactions/${id}/return`, {idempotencyKey, proof: (await approved(id)).proof}];
    }
    if (action === 'invoice_payment') {
      const id = this.invoiceIdOf(order.bill!);
      return [`/invoices/${id}/pay`, await approved(id)];
    }
    // The note shows which key made a payment, even if the ledger loses the key.
    const note = idempotencyKey;
    return ['/transfers', {...(await approved(payeeId)), recipientId: payeeId, note}];
  }

  private async operate(
    command: string,
    args: string[],
    options: CommandInput['options'] = {},
    read?: (report: string) => void,
  ) {
    try {
      const {report} = await this.server.operate(command, args, options);
      read?.(report as string);
      return 'done';
    } catch (error) {
      if (error instanceof Problem) return error.code;
      throw error;
    }
  }

  private async payOnPage(order: Order) {
    const {bill, key, phone} = order;
    // The link names the port that the server had before its last restart.
    const {pathname} = new URL(this.invoices.get(bill!)!.paymentLinkUrl!);
    const {status} = await exchange(
      new URL(pathname, this.server.url),
      'POST',
      {'content-type': 'application/x-www-form-urlencoded'},
      String(new URLSearchParams({key, phone: phone!, totalMinor: String(bill!.totalMinor)})),
    );
    if (status === 303) return this.lookUp(order);
    return status === 409 ? 'invoice_paid' : `status ${status}`;
  }

  /** The hosted page has no look-up by key, so its payments are read from the database. */
  private async lookUp(order: Order) {
    if (order.action !== 'hosted_payment') return this.askAbout(order, 'GET', byKey(order));
    const receipt = await this.server.ctx.db
      .selectFrom('invoiceAttempts')
      .innerJoin('payments', 'payments.id', 'invoiceAttempts.id')
      .select(['payments.id', 'reference'])
      .where('invoiceId', '=', this.invoiceIdOf(order.bill!)!)
      .executeTakeFirst();
    if (receipt) this.receipts.set(order.key, receipt);
    return receipt ? 'accepted' : 'not_found';
  }
}

function byKey({key}: Order) {
  return `/transactions/by-key/${key}`;
}
