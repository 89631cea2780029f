import html from 'html-template-tag';
import type {Language} from '../api/common';
import type {Invoice, InvoiceStatus} from '../api/invoices';
import {figureToText, lineTotal} from '../invoices';
import {amountToText} from '../money';
import {phoneToText} from '../phones';
import {htmlDocument, htmlRows, qrSvg} from '../receipts';
import {calendarDateToText, INVOICE_WORDS} from './invoiceWords';

export interface InvoiceView {
  invoice: Invoice;
  language: Language;
  locale: string;
}

export const INVOICE_TONES = {
  draft: 'neutral',
  sent: 'warning',
  overdue: 'danger',
  paid: 'success',
  void: 'neutral',
} as const satisfies Record<InvoiceStatus, string>;

export const INVOICE_ITEMS_CSS = `
.items{width:100%;border-collapse:collapse;margin:16px 0;text-align:left}
.items td,.items th{padding:8px 0;vertical-align:top;overflow-wrap:anywhere}
.items thead th,.items tbody td{border-bottom:1px solid #E2E8F0}
.items tr>:last-child{text-align:right;padding-left:12px;white-space:nowrap;font-variant-numeric:tabular-nums}
.items tr{break-inside:avoid}.items small{display:block}
.items tfoot{display:table-row-group;break-inside:avoid}.items tfoot th{font-weight:400}
.items .sum>*{font-weight:700;font-size:1.15em;border-top:2px solid}
.lines{unicode-bidi:isolate;white-space:pre-line;overflow-wrap:anywhere}`;

const SHEET_CSS = `
body,main{max-width:none;background:#fff;color:#0F172A;font-size:13px;text-align:left}
.sheet h1,.sheet h2,.sheet p{margin:0 0 4px;text-align:inherit;overflow-wrap:anywhere}
.pair{display:flex;justify-content:space-between;gap:32px;margin-bottom:24px}
.pair>*{flex:1;min-width:0}.right{text-align:right}.sheet dl{margin:0}
.sheet .muted{font-size:12px}.logo{max-width:120px;max-height:72px;margin-bottom:8px}
.pay{display:flex;gap:16px;align-items:center;margin-top:24px;break-inside:avoid}
.pay svg{flex:none;width:110px;height:110px}`;

/** The lines and sums, as both the PDF and the payment page show them. */
export function invoiceItemsHtml({invoice, language, locale}: InvoiceView): string {
  const words = INVOICE_WORDS[language];
  const money = (minor: number): string => amountToText(minor, invoice.currency, locale);
  const table = html`<table class="items">
    <thead>
      <tr>
        <th>${words.description}</th>
        <th>${words.amount}</th>
      </tr>
    </thead>
    <tbody>
      ${invoice.items.map(
        item =>
          html`<tr>
            <td>
              ${item.description}<small class="muted"
                >${figureToText(item.quantity, locale)} × ${money(item.unitPriceMinor)}</small
              >
            </td>
            <td>${money(lineTotal(item))}</td>
          </tr>`,
      )}
    </tbody>
    <tfoot>
      <tr>
        <th scope="row">${words.subtotal}</th>
        <td>${money(invoice.subtotalMinor)}</td>
      </tr>
      <tr>
        <th scope="row">${words.tax} (${figureToText(invoice.taxRatePct, locale)}%)</th>
        <td>${money(invoice.taxMinor)}</td>
      </tr>
      <tr class="sum">
        <th scope="row">${words.total}</th>
        <td>${money(invoice.totalMinor)}</td>
      </tr>
    </tfoot>
  </table>`;
  // The template's indentation, times fifty lines, would be a third of the payment page.
  return table.replace(/\n\s*/g, ' ') + paragraphs([invoice.notes]);
}

export function invoiceDatesHtml({invoice, language}: InvoiceView): string {
  const words = INVOICE_WORDS[language];
  const dates = [
    {label: words.issued, date: invoice.issueDate},
    {label: words.due, date: invoice.dueDate},
    {label: words.paidOn, date: invoice.paidDate},
  ];
  return htmlRows(
    dates.flatMap(({label, date}) =>
      date ? [{label, value: calendarDateToText(date, language)}] : [],
    ),
  );
}

export function invoiceStatusHtml({invoice: {status}, language}: InvoiceView): string {
  const label = INVOICE_WORDS[language].status[status];
  return html`<span class="pill ${INVOICE_TONES[status]}">${label}</span>`;
}

/** The A4 document. A printer loads no files, so the logo comes as a data URI. */
export function invoiceHtml(view: InvoiceView, logoDataUri: string | null): string {
  const {invoice, language} = view;
  const {seller, customer} = invoice;
  const words = INVOICE_WORDS[language];
  const title = `${words.invoice} ${invoice.number ?? ''}`.trim();
  const logo = logoDataUri?.startsWith('data:image/')
    ? html`<img class="logo" alt="" src="$${html`${logoDataUri}`}" />`
    : '';
  const sellerLines = paragraphs([
    seller.addressText,
    seller.contactPhone && phoneToText(seller.contactPhone),
    seller.taxId && `${words.taxId} ${seller.taxId}`,
    seller.registrationNumber && `${words.registrationNumber} ${seller.registrationNumber}`,
  ]);
  const customerLines = paragraphs([customer.phone && phoneToText(customer.phone), customer.email]);
  const body = html`<div class="sheet">
    $${
      invoice.sandbox
        ? html`<p class="notice">${words.sandbox}</p>
            <br />`
        : ''
    }
    <div class="pair">
      <div>
        $${logo}
        <h2>${seller.name}</h2>
        $${sellerLines}
      </div>
      <div class="right">
        <h1>${title}</h1>
        $${invoiceStatusHtml(view)}
      </div>
    </div>
    <div class="pair">
      <div>
        <p class="muted">${words.billedTo}</p>
        <p><b>${customer.name}</b></p>
        $${customerLines}
      </div>
      <div>$${invoiceDatesHtml(view)}</div>
    </div>
    $${invoiceItemsHtml(view)} $${howToPayHtml(view)}
  </div>`;
  return htmlDocument({language, title, body, css: INVOICE_ITEMS_CSS + SHEET_CSS});
}

function howToPayHtml({invoice: {paymentLinkUrl, status}, language}: InvoiceView): string {
  if (!paymentLinkUrl || status === 'paid' || status === 'void') return '';
  return html`<div class="pay">
    $${qrSvg(paymentLinkUrl)}
    <div>$${paragraphs([INVOICE_WORDS[language].howToPay, paymentLinkUrl])}</div>
  </div>`;
}

function paragraphs(texts: (string | null)[]): string {
  return texts.map(text => (text ? html`<p class="lines">${text}</p>` : '')).join('');
}
