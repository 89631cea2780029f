import {parsePhoneNumberFromString, type PhoneNumber} from 'libphonenumber-js/mobile';
import {isCountryCode} from '../places';
import {cleanTyped} from '../text';

const MAX_TEXT_LENGTH = 100;

// Numbering plans that grew by one fixed prefix, which people still leave out.
const ADDED_PREFIXES: Record<string, string> = {BJ: '01', CM: '6'};

/** A typed or pasted mobile number as E.164, or null. Without a country it must be international. */
export function phoneFromText(text: string, country?: string): string | null {
  const dialled = dialledDigits(text);
  if (dialled === null) return null;
  const asTyped = mobileNumber(dialled, country);
  if (asTyped) return asTyped.number;
  // People dial 00 even where the country's own exit code is another.
  const international = country ? dialled.replace(/^00/, '+') : dialled.replace(/^(00|\+)?/, '+');
  return mobileNumber(international)?.number ?? null;
}

/** For a number in an old, shorter form: today's number, to offer and never to assume. */
export function phoneSuggestion(text: string, country: string): string | null {
  const prefix = ADDED_PREFIXES[country];
  const dialled = dialledDigits(text);
  if (!prefix || dialled === null || phoneFromText(text, country)) return null;
  return mobileNumber(prefix + dialled, country)?.number ?? null;
}

/** '+234 803 123 4567' */
export function phoneToText(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** '+234 ••• 567': enough to recognise a number that one knows, too little to learn it. */
export function maskPhone(e164: string): string {
  const callingCode = parsePhoneNumberFromString(e164)?.countryCallingCode ?? '';
  return `+${callingCode} ••• ${e164.slice(-3)}`;
}

function dialledDigits(text: string): string | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const dialled = cleanTyped(text)
    .replace(/^tel:/i, '')
    .replace(/\uff0b/, '+')
    .replace(/[ ()./\u2010-\u2015\u2212-]/g, '');
  return /^\+?\d+$/.test(dialled) ? dialled : null;
}

function mobileNumber(dialled: string, country = ''): PhoneNumber | null {
  const iso2 = country.toUpperCase();
  const defaultCountry = isCountryCode(iso2) ? iso2 : undefined;
  const phone = parsePhoneNumberFromString(dialled, {defaultCountry, extract: false});
  return phone?.isValid() ? phone : null;
}
