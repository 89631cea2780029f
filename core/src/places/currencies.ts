export const CURRENCY_CODES = [
  'AOA',
  'BIF',
  'BWP',
  'CDF',
  'CVE',
  'DJF',
  'DZD',
  'EGP',
  'ERN',
  'ETB',
  'GHS',
  'GMD',
  'GNF',
  'KES',
  'KMF',
  'LRD',
  'LSL',
  'LYD',
  'MAD',
  'MGA',
  'MRU',
  'MUR',
  'MWK',
  'MZN',
  'NAD',
  'NGN',
  'RWF',
  'SCR',
  'SDG',
  'SLE',
  'SOS',
  'SSP',
  'STN',
  'SZL',
  'TND',
  'TZS',
  'UGX',
  'XAF',
  'XOF',
  'ZAR',
  'ZMW',
  'ZWG',
] as const;
export type CurrencyCode = (typeof CURRENCY_CODES)[number];

export interface Currency {
  code: CurrencyCode;
  /** Decimal places, from ISO 4217. `Intl` disagrees for several, MGA and SOS among them. */
  exponent: number;
  symbol: string;
}

const FACTS: Record<CurrencyCode, Omit<Currency, 'code'>> = {
  AOA: {exponent: 2, symbol: 'Kz'},
  BIF: {exponent: 0, symbol: 'FBu'},
  BWP: {exponent: 2, symbol: 'P'},
  CDF: {exponent: 2, symbol: 'FC'},
  CVE: {exponent: 2, symbol: 'Esc'},
  DJF: {exponent: 0, symbol: 'Fdj'},
  DZD: {exponent: 2, symbol: 'DA'},
  EGP: {exponent: 2, symbol: 'ج.م.'},
  ERN: {exponent: 2, symbol: 'Nfk'},
  ETB: {exponent: 2, symbol: 'Br'},
  GHS: {exponent: 2, symbol: 'GH₵'},
  GMD: {exponent: 2, symbol: 'D'},
  GNF: {exponent: 0, symbol: 'FG'},
  KES: {exponent: 2, symbol: 'KSh'},
  KMF: {exponent: 0, symbol: 'CF'},
  LRD: {exponent: 2, symbol: 'L$'},
  LSL: {exponent: 2, symbol: 'M'},
  LYD: {exponent: 3, symbol: 'د.ل.'},
  MAD: {exponent: 2, symbol: 'DH'},
  MGA: {exponent: 2, symbol: 'Ar'},
  MRU: {exponent: 2, symbol: 'UM'},
  MUR: {exponent: 2, symbol: 'Rs'},
  MWK: {exponent: 2, symbol: 'MK'},
  MZN: {exponent: 2, symbol: 'MT'},
  NAD: {exponent: 2, symbol: 'N$'},
  NGN: {exponent: 2, symbol: '₦'},
  RWF: {exponent: 0, symbol: 'RF'},
  SCR: {exponent: 2, symbol: 'SR'},
  SDG: {exponent: 2, symbol: 'ج.س.'},
  SLE: {exponent: 2, symbol: 'Le'},
  SOS: {exponent: 2, symbol: 'Sh.So.'},
  SSP: {exponent: 2, symbol: 'SSP'},
  STN: {exponent: 2, symbol: 'Db'},
  SZL: {exponent: 2, symbol: 'E'},
  TND: {exponent: 3, symbol: 'DT'},
  TZS: {exponent: 2, symbol: 'TSh'},
  UGX: {exponent: 0, symbol: 'USh'},
  XAF: {exponent: 0, symbol: 'FCFA'},
  XOF: {exponent: 0, symbol: 'F CFA'},
  ZAR: {exponent: 2, symbol: 'R'},
  ZMW: {exponent: 2, symbol: 'K'},
  ZWG: {exponent: 2, symbol: 'ZiG'},
};

export function isCurrencyCode(text: string): text is CurrencyCode {
  return (CURRENCY_CODES as readonly string[]).includes(text);
}

export function currencyOf(code: string): Currency {
  if (!isCurrencyCode(code)) throw new RangeError(`Unknown currency: ${code}`);
  return {code, ...FACTS[code]};
}
