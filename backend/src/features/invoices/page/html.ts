import {
  amountToText,
  htmlDocument,
  INVOICE_ITEMS_CSS,
  INVOICE_WORDS,
  invoiceDatesHtml,
  invoiceItemsHtml,
  invoiceStatusHtml,
  LANGUAGES,
  type InvoiceView,
  type Language,
} from '@amps/core';
import html from 'html-template-tag';
import {PAGE_WORDS} from './words';

type Words = (typeof PAGE_WORDS)[Language];
export type FormError = keyof Words['errors'];
export type UnpaidOutcome = keyof Words['attempts'];

export interface PaymentForm {
  key: string;
  /** What the payer is charged, or null if mobile money cannot carry this invoice. */
  chargeMinor: number | null;
  callingCode: string;
  phone?: string;
  error?: FormError;
}

const MAX_PAGE_BYTES = 30_000;
const SHORT_DESCRIPTION = 30;

const CSS = `${INVOICE_ITEMS_CSS}
.hero{margin:16px 0;padding:20px;border-radius:24px;background:#0f172a;color:#fff}
.hero .amount{margin:0 0 8px}.hero .pill:not(.success,.warning,.danger){color:#0f172a}
.notice.success{background:#f0fdf4;color:#15803d}.notice.danger{background:#fef2f2;color:#b91c1c}
label{display:block;margin-bottom:6px;font-size:.875rem;font-weight:600}
input,button,.button{display:block;width:100%;min-height:56px;padding:15px;border-radius:12px;font:inherit}
input{border:1px solid #5b6b82}
button,.button{margin-top:12px;border:0;background:#2563eb;color:#fff;font-weight:600;text-align:center;text-decoration:none}
button:active,.button:active{opacity:.8}.items{margin-top:0}
.items tr{display:flex;flex-wrap:wrap;padding:8px 0}.items tr>*{flex:auto;padding:0!important;border:0!important}
.items tr>:first-child{flex-basis:8em}.items :not(tfoot)>tr{border-bottom:1px solid #e2e8f0}.items .sum{border-top:2px solid}
nav{text-align:center}nav a{display:inline-block;padding:12px}`;

function page(language: Language, title: string, parts: string[]): string {
  const others = LANGUAGES.filter(other => other !== language).map(
    other => html`<a lang="${other}" href="?lang=$${other}">${PAGE_WORDS[other].languageName}</a>`,
  );
  return htmlDocument({
    language,
    title,
    css: CSS,
    body: html`${parts}
      <nav>${others}</nav>`,
  });
}

function notice(text: string | false, tone = ''): string {
  return text ? html`<p class="notice ${tone}">${text}</p>` : '';
}

function formHtml({invoice, language, locale}: InvoiceView, form: PaymentForm): string {
  const words = PAGE_WORDS[language];
  if (form.chargeMinor === null) return notice(words.unavailable);
  const charge = amountToText(form.chargeMinor, invoice.currency, locale);
  const error = form.error
    ? html`<p class="notice danger" role="alert">${words.errors[form.error]}</p>`
    : '';
  return html`<form class="card" method="post">
    $${notice(invoice.paymentPending && words.otherPending)}
    <input type="hidden" name="key" value="${form.key}" />
    <input type="hidden" name="totalMinor" value="${String(invoice.totalMinor)}" />
    <label for="phone">${words.phone}</label>
    <input
      id="phone"
      name="phone"
      type="tel"
      autocomplete="tel"
      required
      maxlength="40"
      aria-describedby="hint"
      placeholder="+${form.callingCode}"
      value="${form.phone ?? ''}" />
    $${error}
    <p id="hint" class="muted">${words.phoneHint}</p>
    $${notice(form.chargeMinor !== invoice.totalMinor && words.roundedUp(charge))}
    <button>${words.pay(charge)}</button>
  </form>`;
}

function invoiceParts(view: InvoiceView, form: PaymentForm): string[] {
  const {invoice, language, locale} = view;
  const words = INVOICE_WORDS[language];
  return [
    html`<h1>${invoice.seller.name}</h1>
      <p class="muted">${words.billedTo} ${invoice.customer.name}</p>`,
    notice(invoice.sandbox && words.sandbox),
    html`<div class="hero">
      <div>${words.invoice} ${invoice.number ?? ''}</div>
      <p class="amount">${amountToText(invoice.totalMinor, invoice.currency, locale)}</p>
      $${invoiceStatusHtml(view)}
    </div>`,
    invoice.status === 'paid' ? notice(PAGE_WORDS[language].paid, 'success') : formHtml(view, form),
    html`<div class="card">$${invoiceItemsHtml(view)}$${invoiceDatesHtml(view)}</div>`,
  ];
}

export function invoicePage(view: InvoiceView, form: PaymentForm): string {
  const {invoice, language} = view;
  const title = `${INVOICE_WORDS[language].invoice} ${invoice.number}`;
  const whole = page(language, title, invoiceParts(view, form));
  if (Buffer.byteLength(whole) < MAX_PAGE_BYTES) return whole;
  // Only fifty long lines of multi-byte text come to this. The PDF has them in full.
  const items = invoice.items.map(item => ({...item, description: shortened(item.description)}));
  return page(language, title, invoiceParts({...view, invoice: {...invoice, items}}, form));
}

function shortened(text: string): string {
  const letters = [...text];
  return letters.length > SHORT_DESCRIPTION
    ? `${letters.slice(0, SHORT_DESCRIPTION).join('')}…`
    : text;
}

function messagePage(
  language: Language,
  {title, text}: {title: string; text: string},
  extra = '',
): string {
  return page(language, title, [
    html`<p class="brand">Amps</p>
      <div class="card">
        <h1>${title}</h1>
        <p>${text}</p>
        $${extra}
      </div>`,
  ]);
}

export function voidPage({invoice, language}: InvoiceView, accountClosed: boolean): string {
  const title = `${INVOICE_WORDS[language].invoice} ${invoice.number}`;
  return messagePage(language, {
    title,
    text: PAGE_WORDS[language][accountClosed ? 'closed' : 'void'],
  });
}

export function missingPage(language: Language): string {
  return messagePage(language, PAGE_WORDS[language].missing);
}

/** An attempt that has not paid the invoice: not yet, or not ever. */
export function attemptPage(
  {invoice, language, locale}: InvoiceView,
  outcome: UnpaidOutcome,
  facts: {chargeMinor: number; phone: string; invoicePath: string},
): string {
  const words = PAGE_WORDS[language];
  const link =
    outcome !== 'pending'
      ? html`<a class="button" href="$${facts.invoicePath}?lang=$${language}"
          >${words.backToInvoice}</a
        >`
      : html`<a class="button" href="?lang=$${language}">${words.checkAgain}</a>`;
  const summary = html`<p class="amount">
      ${amountToText(facts.chargeMinor, invoice.currency, locale)}
    </p>
    <p class="muted">${invoice.seller.name} · ${invoice.number ?? ''}<br />${facts.phone}</p>`;
  return messagePage(
    language,
    words.attempts[outcome],
    summary + notice(invoice.sandbox && INVOICE_WORDS[language].sandbox) + link,
  );
}
