import {getExampleNumber} from 'libphonenumber-js/mobile';
import examples from 'libphonenumber-js/mobile/examples';
import {expect, test} from 'vitest';
import cases from '../../test/cases/phones.json';
import {COUNTRY_CODES} from '../places';
import {maskPhone, phoneFromText, phoneSuggestion, phoneToText} from '.';

test.each(cases)('$country $typed: $note', ({typed, country, e164}) => {
  expect(phoneFromText(typed, country)).toBe(e164);
});

test('a mobile number of every country reads in its national and its shown form', () => {
  for (const iso2 of COUNTRY_CODES) {
    const example = getExampleNumber(iso2, examples)!;
    expect(phoneFromText(example.formatNational(), iso2)).toBe(example.number);
    expect(phoneFromText(phoneToText(example.number))).toBe(example.number);
  }
});

test('without a country, only international forms are read', () => {
  for (const text of ['+254712345678', '00254712345678', '254712345678']) {
    expect(phoneFromText(text)).toBe('+254712345678');
  }
  expect(phoneFromText('0712345678')).toBeNull();
});

test('an old short number gets a suggestion', () => {
  expect(phoneSuggestion('97 12 34 56', 'BJ')).toBe('+2290197123456');
  expect(phoneSuggestion('71 23 45 67', 'CM')).toBe('+237671234567');
  expect(phoneSuggestion('01 97 12 34 56', 'BJ')).toBeNull();
  expect(phoneSuggestion('0803123456', 'NG')).toBeNull();
});

test('a masked number keeps its country and last three digits', () => {
  expect(maskPhone('+2348031234567')).toBe('+234 ••• 567');
});
