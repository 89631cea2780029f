import {PROBLEM_STATUS} from '@amps/core';
import {problemText} from '@api/messages';
import {formatAge, formatDate, dayOf} from '@utils/dates';
import {i18n, setLanguage} from '.';
import {en} from './en';
import {fr} from './fr';
import {sw} from './sw';

function flatten(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

// A singular may spell its number out.
const placeholders = ([key, text]: [string, string]) => [
  key,
  [...new Set(text.match(/{{.*?}}/g))]
    .filter(name => !(key.endsWith('_one') && name === '{{count}}'))
    .sort(),
];

afterAll(() => setLanguage('en'));

describe.each(Object.entries({fr, sw}))('%s', (_language, strings) => {
  it('has every English key, with the same placeholders', () => {
    expect(Object.fromEntries(flatten(strings).map(placeholders))).toEqual(
      Object.fromEntries(flatten(en).map(placeholders)),
    );
  });

  it('leaves no string empty and no sentence in English', () => {
    const english = new Map(flatten(en));
    const isSentence = (text: string) =>
      (text.replace(/{{.*?}}/g, '').match(/[a-z]{2,}/gi) ?? []).length > 2;
    expect(
      flatten(strings).filter(
        ([key, text]) => !text.trim() || (text === english.get(key) && isSentence(text)),
      ),
    ).toEqual([]);
  });
});

it('never lets French punctuation wrap onto a line of its own', () => {
  expect(flatten(fr).filter(([, text]) => / [?:!;»]|« /.test(text))).toEqual([]);
});

it('words each problem code in exactly one feature', () => {
  const keys = flatten(en).map(([key]) => key.replace(/_other$/, ''));
  const owners = (code: string) => keys.filter(key => key.endsWith(`.problems.${code}`));
  const faults = Object.keys(PROBLEM_STATUS)
    .map(code => [code, owners(code)] as const)
    .filter(([, features]) => features.length !== 1);
  expect(faults).toEqual([]);
});

it("fills in a problem's facts, and falls back for a code from a newer server", () => {
  setLanguage('en');
  expect(problemText({code: 'amount_limit', currency: 'NGN', limitMinor: 500_000})).toContain(
    '₦5,000.00',
  );
  expect(problemText({code: 'not_yet_invented'})).toBe('Something went wrong. Try again.');
});

it('picks plurals by each language’s own rule', () => {
  setLanguage('fr');
  expect(i18n.t('feed:compose.left', {count: 0})).toBe('0 caractère restant');
  setLanguage('en');
  expect(i18n.t('feed:compose.left', {count: 0})).toBe('0 characters left');
});

it('writes dates in the chosen language, and days for the server in one form', () => {
  setLanguage('fr');
  expect(formatDate('2027-01-31')).toBe('31 janv. 2027');
  expect(dayOf(new Date(2027, 0, 31, 0, 30))).toBe('2027-01-31');
  expect(formatAge(Date.now() - 300_000)).toBe('il y a 5 minutes');
  setLanguage('sw');
  expect(formatDate('2027-08-01')).toBe('1 Ago 2027');
  expect(formatAge(Date.now() - 300_000)).toBe('dakika 5 zilizopita');
  setLanguage('en');
  expect(formatAge(Date.now() + 3_600_000)).toBe('a few seconds ago');
});
