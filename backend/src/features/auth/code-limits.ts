import {countryOf} from '@amps/core';
import {DAY, HOUR, SECOND} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {inTransaction} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {spendRateLimit, type RateLimit} from '../../platform/rate-limit';
import type {Identifier} from './identifier';
import {settingsOf, type AuthSettings} from './settings';

type Budget = [limit: RateLimit, subject: string];

const PER_IDENTIFIER: RateLimit[] = [
  {name: 'code-gap', max: 1, windowMs: 30 * SECOND},
  {name: 'codes-hourly', max: 5, windowMs: HOUR},
  {name: 'codes-daily', max: 10, windowMs: DAY},
];

/** The last fifth of a shared limit is kept for known devices. */
function withoutReserve(limit: RateLimit): RateLimit {
  return {...limit, max: limit.max - Math.floor(limit.max / 5)};
}

function smsBudgets(settings: AuthSettings, phone: string): Budget[] {
  const country = settings.AMPS_SMS_COUNTRIES.find(code =>
    phone.startsWith(`+${countryOf(code).callingCode}`),
  );
  if (!country)
    throw new Problem('channel_unavailable', {detail: 'Codes are not sent to that country'});
  // SMS pumping walks through neighbouring numbers, so each block of 10,000 has its own limit.
  const block = phone.slice(0, -4);
  return [
    [
      {name: 'AMPS_SMS_PER_BLOCK_HOUR', max: settings.AMPS_SMS_PER_BLOCK_HOUR, windowMs: HOUR},
      block,
    ],
    [
      {name: 'AMPS_SMS_PER_COUNTRY_HOUR', max: settings.AMPS_SMS_PER_COUNTRY_HOUR, windowMs: HOUR},
      country,
    ],
    [{name: 'AMPS_SMS_PER_DAY', max: settings.AMPS_SMS_PER_DAY, windowMs: DAY}, ''],
  ];
}

/**
 * A refused request uses none of any limit. An account's known devices have an allowance apart from
 * strangers'. For a stranger, no limit depends on whether the account exists.
 */
export async function spendCodeLimits(
  ctx: Context,
  {kind, value}: Identifier,
  address: string,
  fromKnownDevice: boolean,
): Promise<void> {
  const settings = settingsOf(ctx);
  const perAddress = {
    name: 'AMPS_CODES_PER_ADDRESS_HOUR',
    max: settings.AMPS_CODES_PER_ADDRESS_HOUR,
    windowMs: HOUR,
  };
  const emails = {name: 'AMPS_EMAILS_PER_DAY', max: settings.AMPS_EMAILS_PER_DAY, windowMs: DAY};
  const shared: Budget[] = kind === 'phone' ? smsBudgets(settings, value) : [[emails, '']];
  const asker = fromKnownDevice ? `known device of ${value}` : value;

  await inTransaction(ctx.db, async db => {
    for (const limit of PER_IDENTIFIER) await spendRateLimit({...ctx, db}, limit, asker);
    for (const [limit, subject] of [[perAddress, address] as Budget, ...shared]) {
      const open = fromKnownDevice ? limit : withoutReserve(limit);
      await spendRateLimit({...ctx, db}, open, subject).catch((error: unknown) => {
        if (error instanceof Problem)
          ctx.log.warn({limit: limit.name}, 'a shared limit refused a sign-in code');
        throw error;
      });
    }
  });
}
