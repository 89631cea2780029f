import {FIGURE_PLACES} from './figures';

export interface PricedLine {
  quantity: string;
  unitPriceMinor: number;
}

export interface InvoiceTotals {
  subtotalMinor: number;
  taxMinor: number;
  totalMinor: number;
}

const SCALE = 10 ** FIGURE_PLACES;

/** Quantity times unit price, rounded half-up. */
export function lineTotal(line: PricedLine): number {
  return Number(exactLineTotal(line));
}

/**
 * Each line rounds half-up, then the tax on their sum does. A total above `MAX_AMOUNT_MINOR` is
 * returned, for the caller to refuse.
 */
export function invoiceTotals(items: readonly PricedLine[], taxRatePct: string): InvoiceTotals {
  const subtotal = items.reduce((sum, line) => sum + exactLineTotal(line), BigInt(0));
  const tax = divideHalfUp(subtotal * thousandths(taxRatePct), 100 * SCALE);
  return {
    subtotalMinor: Number(subtotal),
    taxMinor: Number(tax),
    totalMinor: Number(subtotal + tax),
  };
}

function exactLineTotal({quantity, unitPriceMinor}: PricedLine): bigint {
  if (unitPriceMinor < 0) throw new RangeError(`Negative unit price: ${unitPriceMinor}`);
  return divideHalfUp(thousandths(quantity) * BigInt(String(unitPriceMinor)), SCALE);
}

function thousandths(figure: string): bigint {
  const match = /^(\d+)(?:\.(\d{1,3})0*)?$/.exec(figure);
  if (!match) throw new RangeError(`Not a decimal with up to three places: ${figure}`);
  const [, whole = '', fraction = ''] = match;
  return BigInt(whole + fraction.padEnd(FIGURE_PLACES, '0'));
}

function divideHalfUp(dividend: bigint, evenDivisor: number): bigint {
  return (dividend + BigInt(evenDivisor / 2)) / BigInt(evenDivisor);
}
