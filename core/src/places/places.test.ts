import {getCountryCallingCode} from 'libphonenumber-js/mobile';
import {expect, test} from 'vitest';
import {
  COUNTRY_CODES,
  countryNameOf,
  countryOf,
  CURRENCY_CODES,
  currencyOf,
  decimalMarkOf,
  localeOf,
} from '.';

test('54 countries use 42 currencies', () => {
  expect(new Set(COUNTRY_CODES).size).toBe(54);
  expect(CURRENCY_CODES).toHaveLength(42);
  expect(new Set(COUNTRY_CODES.map(iso2 => countryOf(iso2).currency))).toEqual(
    new Set(CURRENCY_CODES),
  );
});

test('exponents are those of ISO 4217', () => {
  const withExponent = (exponent: number) =>
    CURRENCY_CODES.filter(code => currencyOf(code).exponent === exponent);
  expect(withExponent(0)).toEqual(['BIF', 'DJF', 'GNF', 'KMF', 'RWF', 'UGX', 'XAF', 'XOF']);
  expect(withExponent(3)).toEqual(['LYD', 'TND']);
  expect(withExponent(2)).toHaveLength(32);
});

test('each country has its calling code and a real time zone', () => {
  for (const iso2 of COUNTRY_CODES) {
    const {callingCode, timeZone} = countryOf(iso2);
    expect(callingCode).toBe(getCountryCallingCode(iso2));
    expect(() => new Intl.DateTimeFormat('en', {timeZone})).not.toThrow();
  }
});

test('countries are named in three languages', () => {
  const names = ['en', 'fr', 'sw'].map(language => countryNameOf('ZA', language));
  expect(names).toEqual(['South Africa', 'Afrique du Sud', 'Afrika Kusini']);
});

test('an unknown code is an error, not a default', () => {
  expect(() => countryOf('FR')).toThrow(RangeError);
  expect(() => currencyOf('constructor')).toThrow(RangeError);
});

test('decimal marks agree with CLDR in the languages spoken across Africa', () => {
  for (const language of ['en', 'fr', 'sw', 'pt', 'ar', 'es', 'af', 'am', 'ha', 'yo', 'zu', 'rw']) {
    for (const locale of COUNTRY_CODES.map(iso2 => localeOf(language, iso2))) {
      const mark = new Intl.NumberFormat(locale, {numberingSystem: 'latn'}).format(1.5)[1];
      expect(decimalMarkOf(locale), locale).toBe(mark);
    }
  }
});

test.each([
  ['fr', ','],
  ['fr_SN.UTF-8', ','],
  ['EN-za', ','],
  ['ar-Arab-TN-u-nu-latn', ','],
  ['fry', '.'],
  ['', '.'],
])('the locale %j writes %s', (locale, mark) => {
  expect(decimalMarkOf(locale)).toBe(mark);
});
