import fc from 'fast-check';
import {expect, test} from 'vitest';
import cases from '../../test/cases/invoices.json';
import {figureToText, invoiceTotals, lineTotal, quantityFromText, rateFromText} from '.';

test.each(cases)('sums to $totalMinor at $taxRatePct%', ({items, taxRatePct, ...totals}) => {
  expect(invoiceTotals(items, taxRatePct)).toEqual(totals);
});

test('a line is within half a minor unit of the true product, and a tie goes up', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 9_000_000}),
      fc.integer({min: 0, max: 999_999_999_999}),
      (thousandths, unitPriceMinor) => {
        const quantity = String(thousandths)
          .padStart(4, '0')
          .replace(/\d{3}$/, '.$&');
        const error =
          BigInt(lineTotal({quantity, unitPriceMinor})) * 1000n -
          BigInt(thousandths) * BigInt(unitPriceMinor);
        return error > -500n && error <= 500n;
      },
    ),
    {seed: 8, numRuns: 3000},
  );
});

test.each(['', '-1', '1e3', '1,5', '1.0005'])('the quantity %j is never summed', quantity => {
  expect(() => lineTotal({quantity, unitPriceMinor: 100})).toThrow(RangeError);
});

test.each([
  ['2', 'en-GH', '2'],
  ['02.50', 'en-GH', '2.5'],
  ['1,5', 'en-GH', '1.5'],
  ['.25', 'fr-SN', '0.25'],
  ['1 500', 'fr-SN', '1500'],
  ['1,250', 'fr-SN', '1.25'],
  ['1,500', 'en-GH', 'ambiguous'],
  ['0.0005', 'en-GH', 'too_many_decimals'],
  ['1000000000', 'en-GH', 'too_large'],
  ['0.0', 'en-GH', 'invalid'],
  ['2 bags', 'en-GH', 'invalid'],
])('the quantity %s in %s is %s', (text, locale, expected) => {
  const reading = quantityFromText(text, locale);
  expect(reading.ok ? reading.value : reading.reason).toBe(expected);
});

test.each([
  ['7,5 %', 'en-NG', '7.5'],
  ['9,975', 'en-NG', '9.975'],
  ['9.975%', 'fr-SN', '9.975'],
  ['0', 'en-NG', '0'],
  ['100.000', 'en-NG', '100'],
  ['100.001', 'en-NG', 'too_large'],
  ['-5', 'en-NG', 'invalid'],
  ['%', 'en-NG', 'invalid'],
])('the rate %s in %s is %s', (text, locale, expected) => {
  const reading = rateFromText(text, locale);
  expect(reading.ok ? reading.value : reading.reason).toBe(expected);
});

test.each(['en-NG', 'fr-SN'])('a shown quantity reads back in %s', locale => {
  expect(quantityFromText(figureToText('1.125', locale), locale)).toEqual({
    ok: true,
    value: '1.125',
  });
});
