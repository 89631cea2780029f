import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import cases from '../../test/cases/amounts.json';
import {COUNTRY_CODES, CURRENCY_CODES, localeOf} from '../places';
import {
  amountFromDecimal,
  amountFromText,
  amountToDecimal,
  amountToDigits,
  amountToText,
  MAX_AMOUNT_MINOR,
} from '.';

const seeded = {seed: 4217, numRuns: 3000};
const currencies = fc.constantFrom(...CURRENCY_CODES);
const locales = fc.oneof(
  fc
    .tuple(
      fc.constantFrom('en', 'fr', 'sw', 'pt', 'ar', 'af', 'am'),
      fc.constantFrom(...COUNTRY_CODES),
    )
    .map(([language, country]) => localeOf(language, country)),
  fc.string(),
);
// Each length of number is as likely as any other: the doubtful forms are the short ones.
const amounts = fc
  .integer({min: 1, max: 12})
  .chain(length => fc.integer({min: 0, max: 10 ** length - 1}));

describe('reading an amount', () => {
  test.each(cases)('$text in $currency, $locale', ({text, currency, locale, minor, reason}) => {
    expect(amountFromText(text, currency, locale)).toEqual(
      reason ? {ok: false, reason} : {ok: true, minor},
    );
  });

  test.each([
    ['1,500', 'XOF', 'fr-SN', 1500],
    ['1.500', 'UGX', 'en-UG', 1500],
    ['1.500', 'MAD', 'fr-MA', 150000],
    ['1,500', 'ZAR', 'en-ZA', 'ambiguous'],
    ['12.340', 'KES', 'en-KE', 'ambiguous'],
    ['1.500', 'LYD', 'en-LY', 1500],
    ['1,500', 'LYD', 'en-LY', 'ambiguous'],
    ['0,500', 'NGN', 'en-NG', 50],
    ['1234,500', 'NGN', 'en-NG', 123450],
    ['1234.567', 'XOF', 'fr-SN', 'too_many_decimals'],
    ['1.234.567', 'NGN', 'en-NG', 123456700],
    ['1.234,5', 'NGN', 'en-NG', 123450],
    ['1,234.567', 'NGN', 'en-NG', 'too_many_decimals'],
    ['12,34.5', 'NGN', 'en-NG', 'invalid'],
    ['1,234.567,890', 'NGN', 'en-NG', 'invalid'],
    ['1.2.3', 'NGN', 'en-NG', 'invalid'],
    ['.', 'NGN', 'en-NG', 'invalid'],
    ['₦', 'NGN', 'en-NG', 'invalid'],
    ['N2,500', 'NGN', 'en-NG', 250000],
    ['2500 NGN', 'NGN', 'en-NG', 250000],
    ['25₦00', 'NGN', 'en-NG', 'invalid'],
    ['₦2500', 'GHS', 'en-GH', 'invalid'],
    ['5000 XAF', 'XOF', 'fr-SN', 'invalid'],
    ['N$20', 'NGN', 'en-NG', 'invalid'],
    ['500/-', 'KES', 'en-KE', 50000],
    ['500/= KES', 'KES', 'en-KE', 50000],
    ['Ksh. 50', 'KES', 'en-KE', 5000],
    ['Ksh.500', 'KES', 'en-KE', 50000],
    ['Rs.50', 'MUR', 'en-MU', 'ambiguous'],
    ['Sh.So.50', 'SOS', 'en-SO', 5000],
    ['K5', 'ZMW', 'en-ZM', 500],
    ['5k', 'ZMW', 'en-ZM', 'invalid'],
    ['2m', 'LSL', 'en-LS', 'invalid'],
    ['1e3', 'SZL', 'en-SZ', 'invalid'],
    ['1.500$00', 'CVE', 'pt-CV', 150000],
    ['12$500', 'CVE', 'pt-CV', 1250],
    ['$20', 'CVE', 'pt-CV', 'invalid'],
    ['١٬٢٥٠٫٥', 'EGP', 'ar-EG', 125050],
    ['٧٥٫٢٥٠', 'TND', 'fr-TN', 75250],
    ['9,999,999,999.99', 'NGN', 'en-NG', MAX_AMOUNT_MINOR],
    ['10000000000', 'NGN', 'en-NG', 'too_large'],
    ['0000000000000005', 'XOF', 'fr-SN', 5],
  ])('%s in %s, %s is %s', (text, currency, locale, expected) => {
    const reading = amountFromText(text, currency, locale);
    expect(reading.ok ? reading.minor : reading.reason).toBe(expected);
  });

  test('any text gives whole minor units within range, or a reason', () => {
    const texts = fc.string({unit: fc.constantFrom(...'0019.,$ -/=eKN₦٫٬٥')});
    fc.assert(
      fc.property(texts, currencies, locales, (text, currency, locale) => {
        const reading = amountFromText(text, currency, locale);
        return (
          !reading.ok ||
          (Number.isInteger(reading.minor) &&
            reading.minor >= 0 &&
            reading.minor <= MAX_AMOUNT_MINOR)
        );
      }),
      seeded,
    );
  });
});

describe('showing an amount', () => {
  test.each([
    [123456, 'NGN', 'en-NG', '₦1,234.56'],
    [-500, 'NGN', 'en-NG', '-₦5.00'],
    [5, 'KES', 'sw-KE', 'KSh 0.05'],
    [1234550, 'ZAR', 'en-ZA', 'R 12 345,50'],
    [15000, 'XOF', 'fr-SN', '15 000 F CFA'],
    [-150000, 'XOF', 'fr-SN', '-150 000 F CFA'],
    [75250, 'TND', 'fr-TN', '75,250 DT'],
    [123456, 'MAD', 'fr-MA', '1.234,56 DH'],
    [100, 'MGA', 'en-MG', 'Ar 1.00'],
  ])('%i %s in %s is %s, and never wraps', (minor, currency, locale, text) => {
    expect(amountToText(minor, currency, locale)).toBe(text.replace(/ /g, '\u00a0'));
  });

  test('refuses a fraction of a minor unit', () => {
    expect(() => amountToText(12.5, 'NGN', 'en-NG')).toThrow(RangeError);
  });

  test('any amount in any currency and locale reads back as itself', () => {
    fc.assert(
      fc.property(amounts, currencies, locales, (minor, currency, locale) => {
        for (const show of [amountToText, amountToDigits]) {
          const text = show(minor, currency, locale);
          expect(amountFromText(text, currency, locale)).toEqual({ok: true, minor});
        }
      }),
      seeded,
    );
  });
});

describe('plain decimals', () => {
  test.each([
    [123450, 'NGN', '1234.50'],
    [-5, 'XOF', '-5'],
    [5, 'TND', '0.005'],
  ])('%i %s is %s', (minor, currency, text) => {
    expect(amountToDecimal(minor, currency)).toBe(text);
  });

  test.each([
    ['5000.0000', 'XOF', 5000],
    ['19.9', 'KES', 1990],
    ['-0.00', 'KES', 0],
    ['19.999', 'KES', null],
    ['1,000', 'KES', null],
    ['1e3', 'KES', null],
    ['', 'KES', null],
    ['10000000000', 'KES', null],
  ])('%s %s is %s', (text, currency, minor) => {
    expect(amountFromDecimal(text, currency)).toBe(minor);
  });

  test('any amount, of either sign, reads back as itself', () => {
    fc.assert(
      fc.property(amounts, fc.boolean(), currencies, (size, negative, currency) => {
        const minor = negative ? 0 - size : size;
        expect(amountFromDecimal(amountToDecimal(minor, currency), currency)).toBe(minor);
      }),
      seeded,
    );
  });
});
