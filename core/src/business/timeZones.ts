import {COUNTRY_CODES, countryOf} from '../places';

/** Each country's zone, and the second zone of the one country that has two. */
export const BUSINESS_TIME_ZONES = [
  ...new Set([...COUNTRY_CODES.map(code => countryOf(code).timeZone), 'Africa/Lubumbashi']),
].sort();
