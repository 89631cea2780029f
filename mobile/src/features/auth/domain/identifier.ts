import {
  cleanTyped,
  COUNTRY_CODES,
  countryOf,
  phoneFromText,
  phoneSuggestion,
  type CountryCode,
} from '@amps/core';
import {z} from 'zod';

export type IdentifierReading =
  | {ok: true; identifier: string}
  | {ok: false; reason: 'missing' | 'needsCountry' | 'invalid'}
  | {ok: false; reason: 'outdated'; suggestion: string};

/** A mobile number as E.164, or an e-mail address in lower case. */
export function readIdentifier(typed: string, country?: string): IdentifierReading {
  const text = cleanTyped(typed);
  if (!text) return {ok: false, reason: 'missing'};
  if (text.includes('@')) {
    return z.email().safeParse(text).success
      ? {ok: true, identifier: text.toLowerCase()}
      : {ok: false, reason: 'invalid'};
  }
  const phone = phoneFromText(text, country);
  if (phone) return {ok: true, identifier: phone};
  if (!country) return {ok: false, reason: /^\(?\d/.test(text) ? 'needsCountry' : 'invalid'};
  const suggestion = phoneSuggestion(text, country);
  return suggestion ? {ok: false, reason: 'outdated', suggestion} : {ok: false, reason: 'invalid'};
}

export function countryOfNumber(identifier: string): CountryCode | undefined {
  return COUNTRY_CODES.find(code => identifier.startsWith(`+${countryOf(code).callingCode}`));
}

/** A first guess from the phone's time zone, since many phones are set to American English. */
export function countryOfZone(timeZone: string): CountryCode | undefined {
  return COUNTRY_CODES.find(code => countryOf(code).timeZone === timeZone);
}
