// The rules are restated here, so that the model shares no code with what it judges.
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
export const AMOUNT_LIMIT = 500_000;
export const HOURLY_LIMIT = 5;
export const PIN_TRIES = 5;
export const LOCKOUT = HOUR / 2;

/** The shilling's rail carries whole units only. */
export function onRail(amountMinor: number, currency: string, round = Math.ceil) {
  return currency === 'KES' ? round(amountMinor / 100) * 100 : amountMinor;
}
