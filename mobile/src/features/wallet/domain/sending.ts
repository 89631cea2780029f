import type {Person, Recipient, WalletBalance} from '@amps/core';

export type SendWarning =
  {kind: 'repeat'; sentAt: string} | {kind: 'firstTime'} | {kind: 'otherCurrency'};

/** The costliest mistake comes first. */
export function sendWarnings(
  {person, firstTime, recentTransfers}: Recipient,
  {amountMinor, currency}: {amountMinor: number; currency: string},
): SendWarning[] {
  const same = recentTransfers.find(
    sent => sent.amountMinor === amountMinor && sent.currency === currency,
  );
  const warnings: SendWarning[] = [];
  if (same) warnings.push({kind: 'repeat', sentAt: same.createdAt});
  if (firstTime) warnings.push({kind: 'firstTime'});
  if (currency !== person.defaultCurrency) warnings.push({kind: 'otherCurrency'});
  return warnings;
}

/** The currencies that she has money in, with the recipient's own first if it is one of them. */
export function sendableCurrencies(balances: WalletBalance[], recipient: Person): string[] {
  const funded = balances
    .filter(balance => balance.availableMinor > 0)
    .map(({currency}) => currency);
  const theirs = recipient.defaultCurrency;
  return funded.includes(theirs) ? [theirs, ...funded.filter(code => code !== theirs)] : funded;
}

/** What tells two people of one name apart. */
export function personDetail({handle, maskedPhone}: Person): string {
  return maskedPhone ? `@${handle} · ${maskedPhone.replace(/ /g, '\u00a0')}` : `@${handle}`;
}
