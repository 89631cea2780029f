import html from 'html-template-tag';
import type {Language} from '../api/common';
import type {Transaction, TransactionStatus} from '../api/wallet';
import {amountToText} from '../money';
import {htmlDocument, htmlRows, qrSvg, type LabelledValue} from './document';
import {RECEIPT_WORDS} from './words';

/** What anybody who holds the link may learn. */
export type ReceiptFacts = Pick<
  Transaction,
  | 'action'
  | 'amountMinor'
  | 'currency'
  | 'senderName'
  | 'recipientName'
  | 'status'
  | 'reference'
  | 'sandbox'
>;

export interface ReceiptInput<Facts = Transaction> {
  receipt: Facts;
  language: Language;
  /** How the reader writes numbers, such as 'en-ZA'. The language's own way if left out. */
  locale?: string;
  /** When the payment was made, already formatted, with its zone. */
  time: string;
}

export const STATUS_TONES = {
  pending: 'warning',
  completed: 'success',
  failed: 'danger',
  reversed: 'danger',
} as const satisfies Record<TransactionStatus, string>;

/** Several currencies share a symbol, so a receipt also gives the code. */
function amountWithCode({amountMinor, currency}: ReceiptFacts, locale: string): string {
  const amount = amountToText(amountMinor, currency, locale);
  return amount.includes(currency) ? amount : `${amount} (${currency})`;
}

/** "Ama Serwaa Owusu" becomes "Ama O.", and a phone or account number keeps four digits. */
function shortName(name: string): string {
  const digits = name.replace(/\D/g, '');
  if (digits.length >= 4) return `••• ${digits.slice(-4)}`;
  const [first = '', ...others] = name.trim().split(/\s+/);
  const [initial] = Array.from(others.pop() ?? '');
  return initial ? `${first} ${initial}.` : first;
}

/** The rows under the amount, the same for both parties. */
export function receiptRows(input: ReceiptInput): LabelledValue[] {
  const {receipt, language, locale = language, time} = input;
  const words = RECEIPT_WORDS[language];
  return [
    {label: words.reference, value: receipt.reference},
    {label: words.from, value: receipt.senderName},
    {label: words.to, value: receipt.recipientName},
    {label: words.type, value: words.actions[receipt.action]},
    {label: words.fee, value: amountToText(receipt.feeMinor, receipt.currency, locale)},
    {label: words.time, value: time},
    // On one line, so that a note cannot pose as further rows of a shared receipt.
    {label: words.note, value: receipt.note?.replace(/\s+/g, ' ') ?? ''},
  ].filter(row => row.value !== '');
}

export function receiptText(input: ReceiptInput): string {
  const {receipt, language, locale = language} = input;
  const words = RECEIPT_WORDS[language];
  return [
    words.receipt,
    ...(receipt.sandbox ? [words.sandbox] : []),
    words.statuses[receipt.status] + words.colon + amountWithCode(receipt, locale),
    ...receiptRows(input).map(({label, value}) => label + words.colon + value),
    '',
    words.verify + words.colon + receipt.receiptUrl,
  ].join('\n');
}

function receiptPage(
  {receipt, language, locale = language}: ReceiptInput<ReceiptFacts>,
  rows: LabelledValue[],
  footer: string,
): string {
  const words = RECEIPT_WORDS[language];
  const sandbox = receipt.sandbox ? [html`<p class="notice">${words.sandbox}</p>`] : [];
  const body = html`<h1 class="brand">${words.receipt}</h1>
    ${sandbox}
    <div class="card">
      <span class="pill ${STATUS_TONES[receipt.status]}">${words.statuses[receipt.status]}</span>
      <p class="amount">${amountToText(receipt.amountMinor, receipt.currency, locale)}</p>
      <p class="muted">${receipt.currency} · ${words.meanings[receipt.status]}</p>
      ${[htmlRows(rows)]}
    </div>
    ${[footer]}`;
  const title = `${words.receipt} ${receipt.reference}`;
  return htmlDocument({language, title, body, css: 'footer{text-align:center}'});
}

/** The whole receipt, for a PDF. */
export function receiptHtml(input: ReceiptInput): string {
  const words = RECEIPT_WORDS[input.language];
  const {receiptUrl} = input.receipt;
  const footer = html`<footer>
    <div class="qr" aria-hidden="true">${[qrSvg(receiptUrl)]}</div>
    <p><strong>${words.verify}</strong></p>
    <p class="muted">${words.scan}<br />${receiptUrl}</p>
  </footer>`;
  return receiptPage(input, receiptRows(input), footer);
}

/** The page behind a receipt's link. It needs no sign-in, so it shortens names and has no note. */
export function publicReceiptHtml(input: ReceiptInput<ReceiptFacts>): string {
  const {receipt, language, time} = input;
  const words = RECEIPT_WORDS[language];
  const rows = [
    {label: words.reference, value: receipt.reference},
    {label: words.from, value: shortName(receipt.senderName)},
    {label: words.to, value: shortName(receipt.recipientName)},
    {label: words.type, value: words.actions[receipt.action]},
    {label: words.time, value: time},
  ];
  return receiptPage(input, rows, html`<p class="muted">${words.live}</p>`);
}

export function missingReceiptHtml(language: Language): string {
  const {missingTitle, missing} = RECEIPT_WORDS[language];
  const body = html`<p class="brand">Amps</p>
    <div class="card">
      <h1>${missingTitle}</h1>
      <p>${missing}</p>
    </div>`;
  return htmlDocument({language, title: missingTitle, body});
}
