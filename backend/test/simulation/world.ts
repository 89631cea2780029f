import {textToSign, type Invoice, type PaymentTerms} from '@amps/core';
import {generateKeyPairSync, sign} from 'node:crypto';
import {promisify} from 'node:util';
import {Problem} from '../../src/platform/problem';
import {PIN, type Reply, type TestUser} from '../client';
import type {TestServer} from '../server';
import {openShop} from '../shop';
import {HOUR, type Bill, type Order} from './model';

/** Currencies with two, no and three decimals. The shilling's rail carries whole units only. */
const COUNTRIES = ['NG', 'KE', 'SN', 'TN'];
const phoneKey = generateKeyPairSync('rsa', {modulusLength: 2048});

export interface Person {
  id: string;
  currency: string;
}

function outcomeOf({status, body, text}: Reply): string {
  if (status >= 300) return body?.code ?? `${status} ${text}`;
  // The first cancel succeeds and any repeat is told `key_cancelled`. Both mean the same.
  return body.cancelled ? 'key_cancelled' : body.status;
}

/** The users of a real server. Each request is answered with its outcome, in the model's words. */
export class World {
  readonly people: Person[] = [];
  readonly owners: Person[] = [];
  private readonly users = new Map<string, TestUser>();
  private readonly shops = new Map<string, Awaited<ReturnType<typeof openShop>>>();
  private readonly invoices = new Map<Bill, Invoice>();
  private readonly receipts = new Map<Order, {id: string; reference: string}>();

  constructor(private readonly server: TestServer) {}

  async populate(count: number) {
    const publicKey = phoneKey.publicKey.export({type: 'spki', format: 'der'}).toString('base64');
    const join = async (index: number) => {
      const country = COUNTRIES[index % COUNTRIES.length]!;
      const shop = index < COUNTRIES.length ? await openShop(this.server, country) : undefined;
      const identifier = `person${index}@example.com`;
      const user = shop?.owner ?? (await this.server.signUp({country, identifier}));
      await user.ok('POST', '/me/device-key', {publicKey, pin: PIN});
      this.users.set(user.id, user);
      if (shop) this.shops.set(user.id, shop);
      return {id: user.id, currency: user.profile.defaultCurrency};
    };
    while (this.people.length < count) {
      const joining = COUNTRIES.map((_, offset) => join(this.people.length + offset));
      this.people.push(...(await Promise.all(joining)));
    }
    this.owners.push(...this.people.slice(0, COUNTRIES.length));
  }

  /** Done between rounds, so that twin requests do not both meet an expired token. */
  async refreshTokens() {
    await Promise.all([...this.users.values()].map(user => user.refresh()));
  }

  async issue(bill: Bill) {
    const dueDate = new Date(this.server.clock.now().getTime() + 48 * HOUR).toISOString();
    const invoice = await this.shops.get(bill.ownerId)!.sentTo(this.users.get(bill.payerId)!, {
      items: [{description: 'Goods', quantity: '1', unitPriceMinor: bill.totalMinor}],
      taxRatePct: '0',
      dueDate: dueDate.slice(0, 10),
    });
    this.invoices.set(bill, invoice);
    return 'issued';
  }

  invoiceIdOf(bill: Bill) {
    return this.invoices.get(bill)?.id;
  }

  /** The name by which the checks know an order's payment. The server makes some keys itself. */
  labelOf({action, key, original, bill}: Order) {
    if (action === 'reversal') return `reversal of ${this.receipts.get(original!)?.id}`;
    return action === 'hosted_payment' ? `hosted_payment of ${this.invoiceIdOf(bill!)}` : key;
  }

  async submit(order: Order) {
    if (order.action === 'reversal') return this.reverse(order);
    if (order.action === 'hosted_payment') return this.payOnPage(order);
    const [path, body] = await this.requestFor(order);
    const reply = await this.users.get(order.userId)!.post(path, body);
    if (reply.status !== 200) return outcomeOf(reply);
    const {id, reference} = reply.body;
    if (!this.receipts.has(order)) this.receipts.set(order, {id, reference});
    return this.receipts.get(order)!.id === id ? outcomeOf(reply) : 'a second receipt';
  }

  async lookUp({userId, key}: Order) {
    return outcomeOf(await this.users.get(userId)!.get(`/transactions/by-key/${key}`));
  }

  async cancel({userId, key}: Order) {
    return outcomeOf(await this.users.get(userId)!.post(`/transactions/by-key/${key}/cancel`));
  }

  private async requestFor(order: Order): Promise<[string, object]> {
    const {action, userId, payeeId, amountMinor, currency, key: idempotencyKey, phone} = order;
    const fields = {amountMinor, currency, idempotencyKey};
    const approved = async (target = '') => {
      const text = textToSign({...fields, action, senderId: userId, target} as PaymentTerms);
      const signature = await promisify(sign)('sha256', Buffer.from(text), phoneKey.privateKey);
      return {...fields, proof: {signature: signature.toString('base64')}};
    };
    if (action === 'topup') return ['/topups', {...fields, phone}];
    if (action === 'withdrawal') {
      const destination = {kind: 'mobile_money', phone};
      return ['/withdrawals', {...(await approved(`mobile_money:${phone}`)), destination}];
    }
    if (action === 'return') {
      const id = this.receipts.get(order.original!)?.id;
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

  private async reverse({original, coverShortfall = false}: Order) {
    const reference = this.receipts.get(original!)?.reference ?? '';
    try {
      await this.server.operate('reverse', [reference], {coverShortfall});
      return 'completed';
    } catch (error) {
      if (error instanceof Problem) return error.code;
      throw error;
    }
  }

  private async payOnPage({bill, key, phone}: Order) {
    // The link names the port that the server had before its last restart.
    const {pathname} = new URL(this.invoices.get(bill!)!.paymentLinkUrl!);
    const reply = await fetch(new URL(pathname, this.server.url), {
      method: 'POST',
      body: new URLSearchParams({key, phone: phone!, totalMinor: String(bill!.totalMinor)}),
      redirect: 'manual',
    });
    await reply.arrayBuffer();
    return {303: 'accepted', 409: 'invoice_paid'}[reply.status] ?? `status ${reply.status}`;
  }
}
