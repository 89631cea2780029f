import type {Doubt, Intent} from '../intent';

/** Thrown wherever reading on would mean guessing. `quote` is the part of the request in doubt. */
export class Unsure extends Error {
  constructor(
    readonly doubt: Doubt,
    readonly quote: string,
  ) {
    super(`Unsure of the ${doubt}`);
  }
}

export function orUnsure<Reading>(read: () => Reading): Reading | Intent {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof Unsure)) throw error;
    return {tool: 'unsure', doubt: error.doubt, quote: error.quote.trim().slice(0, 80)};
  }
}
