import {destinationLine, phoneToText, type Destination} from '@amps/core';

export function destinationText(destination: Destination): string {
  return destination.kind === 'mobile_money'
    ? phoneToText(destination.phone)
    : `${destination.bankName} · ${destination.accountNumber}`;
}

/** An account that is offered without typing. Only a `saved` one has an id and can be removed. */
export interface AccountChoice {
  destination: Destination;
  source: 'saved' | 'own' | 'payout';
  id?: string;
}

/** Keeps the first choice of each account, among those that this payment can use. */
export function usableChoices(choices: AccountChoice[], allowBank: boolean): AccountChoice[] {
  const lines = choices.map(choice => destinationLine(choice.destination));
  return choices.filter(
    ({destination}, index) =>
      (allowBank || destination.kind !== 'bank') &&
      lines.indexOf(destinationLine(destination)) === index,
  );
}
