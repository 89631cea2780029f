import {invoiceTotals} from '../src/invoices';
import {amountFromText, amountToText, MAX_AMOUNT_MINOR} from '../src/money';
import {phoneFromText} from '../src/phones';
import {CURRENCY_CODES} from '../src/places';
import {foldText} from '../src/text';
import amounts from './cases/amounts.json';
import invoices from './cases/invoices.json';
import phones from './cases/phones.json';

export function runCases() {
  return {
    amounts: amounts.map(({text, currency, locale}) => amountFromText(text, currency, locale)),
    phones: phones.map(({typed, country}) => phoneFromText(typed, country)),
    invoices: invoices.map(({items, taxRatePct}) => invoiceTotals(items, taxRatePct)),
    hugeInvoice: invoiceTotals([{quantity: '0.999', unitPriceMinor: MAX_AMOUNT_MINOR}], '0.001'),
    naira: amountToText(123456, 'NGN', 'en-NG'),
    folded: foldText('Ọlá Côte'),
    roundTrips: CURRENCY_CODES.flatMap(currency =>
      ['en-NG', 'en-ZA', 'fr-SN', 'fr-MA', 'sw-KE'].flatMap(locale =>
        [0, 5, 1500, 1_500_000, MAX_AMOUNT_MINOR].map(minor => {
          const text = amountToText(minor, currency, locale);
          return {text, reading: amountFromText(text, currency, locale)};
        }),
      ),
    ),
  };
}
