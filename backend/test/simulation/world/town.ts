import {textToSign, type PaymentTerms} from '@amps/core';
import {generateKeyPairSync, sign} from 'node:crypto';
import {promisify} from 'node:util';
import {PIN, type Reply, type TestUser} from '../../client';
import type {TestServer} from '../../server';
import {openShop} from '../../shop';
import type {Proof} from '../messages';
import {exchange} from './wire';

/** Currencies with two, no and three decimals. */
const COUNTRIES = ['NG', 'KE', 'SN', 'TN'];
const PEOPLE_PER_SHOP = 6;
const WRONG_PIN = '739104';

const phoneKey = generateKeyPairSync('rsa', {modulusLength: 2048});
const publicKey = phoneKey.publicKey.export({type: 'spki', format: 'der'}).toString('base64');

export interface Person {
  id: string;
  currency: string;
}

/** The users of a real server, each with a signed-in phone. */
export class Town {
  readonly people: Person[] = [];
  readonly owners: Person[] = [];
  readonly users = new Map<string, TestUser>();
  readonly shops = new Map<string, Awaited<ReturnType<typeof openShop>>>();

  constructor(private readonly server: TestServer) {}

  async populate(count: number) {
    const join = async (index: number) => {
      const country = COUNTRIES[index % COUNTRIES.length]!;
      const isOwner = index < Math.max(COUNTRIES.length, count / PEOPLE_PER_SHOP);
      const shop = isOwner ? await openShop(this.server, country) : undefined;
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
    this.owners.push(...this.people.filter(({id}) => this.shops.has(id)));
  }

  async ask(userId: string, method: 'GET' | 'POST', path: string, body?: object) {
    const headers = {
      authorization: `Bearer ${this.users.get(userId)!.tokens!.accessToken}`,
      'content-type': 'application/json',
    };
    const url = new URL(path, this.server.url);
    const {status, text} = await exchange(url, method, headers, JSON.stringify(body));
    return {status, body: JSON.parse(text) as Reply['body']};
  }

  async refreshTokens() {
    const refreshing = [...this.users.values()].map(async user => {
      const {refreshToken} = user.tokens!;
      user.tokens = (await this.ask(user.id, 'POST', '/auth/refresh', {refreshToken})).body;
    });
    await Promise.all(refreshing);
  }

  /** A bad signature is a good one for another amount. */
  async prove(proof: Proof, terms: PaymentTerms) {
    if (proof === 'pin') return {pin: PIN};
    if (proof === 'wrong_pin') return {pin: WRONG_PIN};
    const amountMinor = terms.amountMinor + (proof === 'bad_signature' ? 1 : 0);
    const text = Buffer.from(textToSign({...terms, amountMinor}));
    const signature = await promisify(sign)('sha256', text, phoneKey.privateKey);
    return {signature: signature.toString('base64')};
  }

  /** A reset removes the phone's key, so it enrols again. */
  async resetPin(userId: string) {
    const user = this.users.get(userId)!;
    const reset = {recoveryCode: user.recoveryCode, pin: PIN};
    user.recoveryCode = (await user.ok('POST', '/me/pin/reset', reset)).recoveryCode;
    return this.ask(userId, 'POST', '/me/device-key', {publicKey, pin: PIN});
  }
}
