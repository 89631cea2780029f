import smpp from 'smpp';
import {SmppLink, type LinkTiming} from './link';

export interface SmsSender {
  /** Resolves once the SMS centre has accepted the text for an E.164 number. */
  send(to: string, text: string): Promise<void>;
  close(): Promise<void>;
}

export interface SmppSettings extends Partial<LinkTiming> {
  /** `smpp://system_id:password@host:port`, or `ssmpp://` for TLS. */
  url: string;
  /** A name of up to 11 characters, a short code, or an E.164 number. */
  senderId: string;
}

const TYPE_OF_NUMBER = {international: 1, shortCode: 3, alphanumeric: 5};
const NUMBERING_PLAN = {unknown: 0, e164: 1};
const GSM = {coding: 0, capacity: 160};
const UCS2 = {coding: 8, capacity: 70};
// SMPP's relative time, YYMMDDhhmmss000R: a code that arrives after five minutes is useless.
const VALIDITY = '000000000500000R';

function sourceOf(senderId: string): Record<string, unknown> {
  const [ton, npi] = senderId.startsWith('+')
    ? [TYPE_OF_NUMBER.international, NUMBERING_PLAN.e164]
    : [
        TYPE_OF_NUMBER[/^\d+$/.test(senderId) ? 'shortCode' : 'alphanumeric'],
        NUMBERING_PLAN.unknown,
      ];
  return {source_addr: senderId.replace(/^\+/, ''), source_addr_ton: ton, source_addr_npi: npi};
}

function contentOf(text: string): Record<string, unknown> {
  const {coding, capacity} = smpp.encodings.ASCII.match(text) ? GSM : UCS2;
  // GSM spends two places on each of these characters.
  const escapes = coding === GSM.coding ? (text.match(/[\f^{}\\[~\]|€]/g)?.length ?? 0) : 0;
  if (text.length + escapes > capacity) throw new Error('The text does not fit in one SMS');
  return {data_coding: coding, short_message: text};
}

/** Binds on first use, keeps the link alive, and binds again after it breaks. */
export function smppSender(settings: SmppSettings): SmsSender {
  const {senderId, timeoutMs = 10_000, keepAliveMs = 30_000} = settings;
  const url = new URL(settings.url);
  let current: SmppLink | undefined;

  return {
    async send(to, text) {
      const content = contentOf(text);
      if (!current || current.broken) current = new SmppLink(url, {timeoutMs, keepAliveMs});
      const link = current;
      await link.bound;
      // Never repeated here: a submit without an answer may still have been sent, and billed.
      await link.request('submit_sm', {
        ...sourceOf(senderId),
        ...content,
        destination_addr: to.replace(/^\+/, ''),
        dest_addr_ton: TYPE_OF_NUMBER.international,
        dest_addr_npi: NUMBERING_PLAN.e164,
        validity_period: VALIDITY,
      });
    },
    async close() {
      await current?.close();
    },
  };
}
