import type {CurrencyCode} from './currencies';

export const COUNTRY_CODES = [
  'AO',
  'BF',
  'BI',
  'BJ',
  'BW',
  'CD',
  'CF',
  'CG',
  'CI',
  'CM',
  'CV',
  'DJ',
  'DZ',
  'EG',
  'ER',
  'ET',
  'GA',
  'GH',
  'GM',
  'GN',
  'GQ',
  'GW',
  'KE',
  'KM',
  'LR',
  'LS',
  'LY',
  'MA',
  'MG',
  'ML',
  'MR',
  'MU',
  'MW',
  'MZ',
  'NA',
  'NE',
  'NG',
  'RW',
  'SC',
  'SD',
  'SL',
  'SN',
  'SO',
  'SS',
  'ST',
  'SZ',
  'TD',
  'TG',
  'TN',
  'TZ',
  'UG',
  'ZA',
  'ZM',
  'ZW',
] as const;
export type CountryCode = (typeof COUNTRY_CODES)[number];

export interface Country {
  iso2: CountryCode;
  /** In English; see `countryNameOf`. */
  name: string;
  currency: CurrencyCode;
  /** Without the plus sign. */
  callingCode: string;
  timeZone: string;
}

type Row = [name: string, currency: CurrencyCode, callingCode: string, timeZone: string];

const ROWS: Record<CountryCode, Row> = {
  AO: ['Angola', 'AOA', '244', 'Africa/Luanda'],
  BF: ['Burkina Faso', 'XOF', '226', 'Africa/Ouagadougou'],
  BI: ['Burundi', 'BIF', '257', 'Africa/Bujumbura'],
  BJ: ['Benin', 'XOF', '229', 'Africa/Porto-Novo'],
  BW: ['Botswana', 'BWP', '267', 'Africa/Gaborone'],
  CD: ['Democratic Republic of the Congo', 'CDF', '243', 'Africa/Kinshasa'],
  CF: ['Central African Republic', 'XAF', '236', 'Africa/Bangui'],
  CG: ['Republic of the Congo', 'XAF', '242', 'Africa/Brazzaville'],
  CI: ["Côte d'Ivoire", 'XOF', '225', 'Africa/Abidjan'],
  CM: ['Cameroon', 'XAF', '237', 'Africa/Douala'],
  CV: ['Cabo Verde', 'CVE', '238', 'Atlantic/Cape_Verde'],
  DJ: ['Djibouti', 'DJF', '253', 'Africa/Djibouti'],
  DZ: ['Algeria', 'DZD', '213', 'Africa/Algiers'],
  EG: ['Egypt', 'EGP', '20', 'Africa/Cairo'],
  ER: ['Eritrea', 'ERN', '291', 'Africa/Asmara'],
  ET: ['Ethiopia', 'ETB', '251', 'Africa/Addis_Ababa'],
  GA: ['Gabon', 'XAF', '241', 'Africa/Libreville'],
  GH: ['Ghana', 'GHS', '233', 'Africa/Accra'],
  GM: ['Gambia', 'GMD', '220', 'Africa/Banjul'],
  GN: ['Guinea', 'GNF', '224', 'Africa/Conakry'],
  GQ: ['Equatorial Guinea', 'XAF', '240', 'Africa/Malabo'],
  GW: ['Guinea-Bissau', 'XOF', '245', 'Africa/Bissau'],
  KE: ['Kenya', 'KES', '254', 'Africa/Nairobi'],
  KM: ['Comoros', 'KMF', '269', 'Indian/Comoro'],
  LR: ['Liberia', 'LRD', '231', 'Africa/Monrovia'],
  LS: ['Lesotho', 'LSL', '266', 'Africa/Maseru'],
  LY: ['Libya', 'LYD', '218', 'Africa/Tripoli'],
  MA: ['Morocco', 'MAD', '212', 'Africa/Casablanca'],
  MG: ['Madagascar', 'MGA', '261', 'Indian/Antananarivo'],
  ML: ['Mali', 'XOF', '223', 'Africa/Bamako'],
  MR: ['Mauritania', 'MRU', '222', 'Africa/Nouakchott'],
  MU: ['Mauritius', 'MUR', '230', 'Indian/Mauritius'],
  MW: ['Malawi', 'MWK', '265', 'Africa/Blantyre'],
  MZ: ['Mozambique', 'MZN', '258', 'Africa/Maputo'],
  NA: ['Namibia', 'NAD', '264', 'Africa/Windhoek'],
  NE: ['Niger', 'XOF', '227', 'Africa/Niamey'],
  NG: ['Nigeria', 'NGN', '234', 'Africa/Lagos'],
  RW: ['Rwanda', 'RWF', '250', 'Africa/Kigali'],
  SC: ['Seychelles', 'SCR', '248', 'Indian/Mahe'],
  SD: ['Sudan', 'SDG', '249', 'Africa/Khartoum'],
  SL: ['Sierra Leone', 'SLE', '232', 'Africa/Freetown'],
  SN: ['Senegal', 'XOF', '221', 'Africa/Dakar'],
  SO: ['Somalia', 'SOS', '252', 'Africa/Mogadishu'],
  SS: ['South Sudan', 'SSP', '211', 'Africa/Juba'],
  ST: ['São Tomé and Príncipe', 'STN', '239', 'Africa/Sao_Tome'],
  SZ: ['Eswatini', 'SZL', '268', 'Africa/Mbabane'],
  TD: ['Chad', 'XAF', '235', 'Africa/Ndjamena'],
  TG: ['Togo', 'XOF', '228', 'Africa/Lome'],
  TN: ['Tunisia', 'TND', '216', 'Africa/Tunis'],
  TZ: ['Tanzania', 'TZS', '255', 'Africa/Dar_es_Salaam'],
  UG: ['Uganda', 'UGX', '256', 'Africa/Kampala'],
  ZA: ['South Africa', 'ZAR', '27', 'Africa/Johannesburg'],
  ZM: ['Zambia', 'ZMW', '260', 'Africa/Lusaka'],
  ZW: ['Zimbabwe', 'ZWG', '263', 'Africa/Harare'],
};

export function isCountryCode(text: string): text is CountryCode {
  return (COUNTRY_CODES as readonly string[]).includes(text);
}

export function countryOf(iso2: string): Country {
  if (!isCountryCode(iso2)) throw new RangeError(`Unknown country: ${iso2}`);
  const [name, currency, callingCode, timeZone] = ROWS[iso2];
  return {iso2, name, currency, callingCode, timeZone};
}
