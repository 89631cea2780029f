import {countryOfNumber, countryOfZone, readIdentifier} from './identifier';

it.each([
  ['0803 123 4567', 'NG', '+2348031234567'],
  ['\u202a+254 712 345678\u202c', 'NG', '+254712345678'],
  ['00233241234567', undefined, '+233241234567'],
  [' Ama@Example.com ', undefined, 'ama@example.com'],
])('reads %s', (typed, country, identifier) => {
  expect(readIdentifier(typed, country)).toEqual({ok: true, identifier});
});

it.each([
  ['  ', 'NG', 'missing'],
  ['0803 123 4567', undefined, 'needsCountry'],
  ['0803', 'NG', 'invalid'],
  ['ama@', 'NG', 'invalid'],
  ['ama', undefined, 'invalid'],
  ['97 12 34 56', 'BJ', 'outdated'],
])('says what is wrong with "%s"', (typed, country, reason) => {
  expect(readIdentifier(typed, country)).toMatchObject({ok: false, reason});
});

it('guesses the country from a number or a time zone', () => {
  expect(countryOfNumber('+221701234567')).toBe('SN');
  expect(countryOfNumber('ama@example.com')).toBeUndefined();
  expect(countryOfZone('Africa/Nairobi')).toBe('KE');
  expect(countryOfZone('UTC')).toBeUndefined();
});
