import {
  amountFromDecimal,
  amountToDecimal,
  isCurrencyCode,
  type AccountHolder,
  type Destination,
  type RailLimits,
} from '@amps/core';
import type {
  CheckOutcome,
  MobileMoneyProvider,
  Outcome,
  ProviderRequest,
  StatementEntry,
} from '../provider';
import type {ProviderSettings} from '../settings';
import type {GsmaClient, Reply} from './client';
import {
  accountNameSchema,
  accountPath,
  errorSchema,
  failureOf,
  isRepeat,
  linkSchema,
  partyOf,
  refusesPayment,
  requestStateSchema,
  stateOf,
  statementSchema,
  transactionSchema,
  type GsmaTransaction,
} from './messages';

const STATEMENT_PAGE = 200;
const NAME_CHECK_TIMEOUT_MS = 8_000;

function unknownOutcome(error: unknown): Outcome {
  return {state: 'unknown', detail: error instanceof Error ? error.message : String(error)};
}

function bodyOf(reply: Reply): unknown {
  if (reply.status >= 300) throw new Error(`The provider answered ${reply.status}`);
  return reply.body;
}

function outcomeOf(request: ProviderRequest, transaction: GsmaTransaction): Outcome {
  const providerRef = transaction.transactionReference;
  const ours = transaction.requestingOrganisationTransactionReference;
  if ((ours && ours !== request.id) || providerRef === request.refundOf) {
    throw new Error('The provider answered about another payment');
  }
  const state = stateOf(transaction.transactionStatus);
  if (state === 'pending') {
    return {state, handle: `transactions/${encodeURIComponent(providerRef)}`};
  }
  if (state === 'failed') {
    const reason = transaction.transactionStatus === 'declined' ? 'declined' : 'provider_refused';
    return {state, reason, providerRef, atTheDoor: false};
  }
  // Only a reversal may leave out its amount, and it is then a reversal in full.
  if (request.refundOf && !transaction.amount) {
    return {state, providerRef, amountMinor: request.amountMinor, currency: request.currency};
  }
  const currency = transaction.currency ?? '';
  const amountMinor = isCurrencyCode(currency)
    ? amountFromDecimal(transaction.amount ?? '', currency)
    : null;
  return {state, providerRef, amountMinor, currency};
}

/** One currency on an endpoint of the GSMA Mobile Money API 1.2. */
export class GsmaProvider implements MobileMoneyProvider {
  readonly name: string;
  readonly resendIsSafe: boolean;
  readonly timeoutMs: number;
  private readonly accountId: string;

  constructor(
    private readonly client: GsmaClient,
    settings: ProviderSettings,
    private readonly currency: string,
    readonly limits: RailLimits,
  ) {
    this.name = settings.name;
    this.resendIsSafe = settings.resendIsSafe;
    this.timeoutMs = settings.timeoutMs;
    this.accountId = settings.accountId;
  }

  send(request: ProviderRequest): Promise<Outcome> {
    return this.submit(request, AbortSignal.timeout(this.timeoutMs)).catch(unknownOutcome);
  }

  check(request: ProviderRequest, handle: string | null): Promise<CheckOutcome> {
    return this.lookUp(request, handle, AbortSignal.timeout(this.timeoutMs)).catch(unknownOutcome);
  }

  async holderOf(account: Destination): Promise<AccountHolder> {
    try {
      const signal = AbortSignal.timeout(Math.min(this.timeoutMs, NAME_CHECK_TIMEOUT_MS));
      const reply = await this.client.get(`${accountPath(account)}/accountname`, signal);
      if (errorSchema.safeParse(reply.body).data?.errorCode === 'identifiererror') {
        return {status: 'not_found'};
      }
      const {fullName, firstName, middleName, lastName} = accountNameSchema.parse(
        bodyOf(reply),
      ).name;
      const name = fullName || [firstName, middleName, lastName].filter(Boolean).join(' ');
      return name ? {status: 'found', name} : {status: 'unavailable'};
    } catch {
      return {status: 'unavailable'};
    }
  }

  async *statement(from: Date, to: Date): AsyncIterable<StatementEntry> {
    const path = `accounts/accountid@${encodeURIComponent(this.accountId)}/statemententries`;
    for (let offset = 0; ;) {
      const query = new URLSearchParams({
        fromDateTime: from.toISOString(),
        toDateTime: to.toISOString(),
        limit: String(STATEMENT_PAGE),
        offset: String(offset),
      });
      const reply = await this.client.get(`${path}?${query}`, AbortSignal.timeout(this.timeoutMs));
      const page = statementSchema.parse(bodyOf(reply));
      for (const entry of page) {
        if (entry.currency !== this.currency) continue;
        if (stateOf(entry.transactionStatus) !== 'completed') continue;
        yield {
          providerRef: entry.transactionReference,
          direction: entry.creditParty.some(({value}) => value === this.accountId) ? 'in' : 'out',
          amountMinor: amountFromDecimal(entry.amount, entry.currency),
          currency: entry.currency,
          description: entry.descriptionText ?? '',
          at: entry.creationDate ? new Date(entry.creationDate) : null,
        };
      }
      // A provider may send shorter pages than we ask for, so a short page is not the last.
      offset += page.length;
      const available = Number(reply.headers.get('X-Records-Available-Count') ?? Infinity);
      if (page.length === 0 || offset >= available) return;
    }
  }

  private async submit(request: ProviderRequest, signal: AbortSignal): Promise<Outcome> {
    const {path, fields} = this.instruction(request);
    const reply = await this.client.post(
      path,
      {'X-CorrelationID': request.id, 'X-Callback-URL': request.callbackUrl},
      {
        ...fields,
        amount: amountToDecimal(request.amountMinor, request.currency),
        currency: request.currency,
        requestingOrganisationTransactionReference: request.id,
        descriptionText: `Amps ${request.reference}`,
      },
      signal,
    );
    const error = reply.status < 500 ? errorSchema.safeParse(reply.body).data : undefined;
    if (isRepeat(error)) return this.readFirstAttempt(request, signal);
    if (error && refusesPayment(error)) {
      return {state: 'failed', reason: failureOf(error), providerRef: null, atTheDoor: true};
    }
    return (await this.read(request, reply, signal)) ?? this.readFirstAttempt(request, signal);
  }

  private instruction(request: ProviderRequest): {path: string; fields: object} {
    const us = [{key: 'accountid', value: this.accountId}];
    const them = partyOf(request.party);
    if (request.refundOf) {
      const path = `transactions/${encodeURIComponent(request.refundOf)}/reversals`;
      return {path, fields: {type: 'reversal'}};
    }
    return request.kind === 'collection'
      ? {path: 'transactions/type/merchantpay', fields: {debitParty: them, creditParty: us}}
      : {path: 'transactions/type/disbursement', fields: {debitParty: us, creditParty: them}};
  }

  private async lookUp(
    request: ProviderRequest,
    handle: string | null,
    signal: AbortSignal,
  ): Promise<CheckOutcome> {
    if (handle) {
      const reply = await this.client.get(handle, signal);
      // Request states expire, so a missing one sends us to the lasting record.
      const outcome = reply.status !== 404 && (await this.read(request, reply, signal));
      if (outcome) return outcome;
    }
    const reply = await this.client.get(`responses/${request.id}`, signal);
    if (reply.status === 404) return {state: 'unseen'};
    const {link} = linkSchema.parse(bodyOf(reply));
    const outcome = await this.read(request, await this.client.get(link, signal), signal);
    return outcome ?? {state: 'unknown', detail: 'The provider shows only the refusal of a repeat'};
  }

  private async readFirstAttempt(request: ProviderRequest, signal: AbortSignal): Promise<Outcome> {
    const earlier = await this.lookUp(request, null, signal);
    return earlier.state === 'unseen' ? {state: 'pending', handle: null} : earlier;
  }

  /**
   * Reads a reply that is either the transaction or the state of our request for it. The refusal
   * of a repeat is no outcome, since the first attempt may have been paid.
   */
  private async read(
    request: ProviderRequest,
    reply: Reply,
    signal: AbortSignal,
  ): Promise<Outcome | undefined> {
    const body = bodyOf(reply);
    const transaction = transactionSchema.safeParse(body).data;
    if (transaction) return outcomeOf(request, transaction);

    const {serverCorrelationId, status, objectReference, error, errorReference} =
      requestStateSchema.parse(body);
    if (isRepeat(error ?? errorReference)) return undefined;
    const made =
      objectReference && ['completed', 'failed'].includes(status)
        ? await this.readTransaction(request, objectReference, signal)
        : undefined;
    if (status !== 'failed') {
      const handle = `requeststates/${encodeURIComponent(serverCorrelationId)}`;
      return made ?? {state: 'pending', handle};
    }
    // A request state speaks for one attempt. Only a transaction speaks for the payment.
    const reason = failureOf(error ?? errorReference);
    if (!made) return {state: 'failed', reason, providerRef: null, atTheDoor: true};
    return made.state === 'failed' ? {...made, reason} : made;
  }

  private async readTransaction(
    request: ProviderRequest,
    reference: string,
    signal: AbortSignal,
  ): Promise<Outcome | undefined> {
    const reply = await this.client.get(`transactions/${encodeURIComponent(reference)}`, signal);
    if (reply.status === 404) return undefined;
    return outcomeOf(request, transactionSchema.parse(bodyOf(reply)));
  }
}
