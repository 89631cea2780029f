import {railRefusal, type Destination, type Rail} from '@amps/core';
import {z} from 'zod';
import {
  connectMobileMoney,
  mobileMoneySettingsSchema,
  type MobileMoneyProvider,
  type MobileMoneySettings,
} from '../../connectors/mobile-money';
import {perContext, type Context} from '../../platform/context';
import {Problem} from '../../platform/problem';
import {readSettings, type Settings} from '../../platform/settings';

const jsonText = z.string().transform((text, check): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message would quote the credentials.
    check.addIssue('must be JSON');
    return z.NEVER;
  }
});

export const fundingSettings: Settings<{AMPS_MOBILE_MONEY: MobileMoneySettings}> = () =>
  z.object({AMPS_MOBILE_MONEY: jsonText.pipe(mobileMoneySettingsSchema).default([])});

export const providersOf = perContext(({config, clock}) =>
  connectMobileMoney(readSettings(fundingSettings, config).AMPS_MOBILE_MONEY, clock),
);

export function railOf(ctx: Context, currency: string): Rail {
  const provider = providersOf(ctx).get(currency);
  return provider
    ? {enabled: true, currency, ...provider.limits}
    : {enabled: false, currency, reason: 'no_provider'};
}

export function requireProvider(ctx: Context, currency: string): MobileMoneyProvider {
  const provider = providersOf(ctx).get(currency);
  if (!provider)
    throw new Problem('no_provider', {
      currency,
      detail: `No provider is connected for ${currency}`,
    });
  return provider;
}

/** The provider that will carry this payment. Refuses whatever it could not. */
export function requireCarrier(
  ctx: Context,
  {amountMinor, currency}: {amountMinor: number; currency: string},
  party: Destination,
): MobileMoneyProvider {
  const provider = requireProvider(ctx, currency);
  if (party.kind === 'bank' && !provider.limits.bankPayouts)
    throw new Problem('bank_payouts_off', {currency});
  const refusal = railRefusal(provider.limits, amountMinor);
  if (refusal) throw new Problem(refusal.code, {limitMinor: refusal.limitMinor, currency});
  return provider;
}
