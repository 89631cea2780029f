import {GsmaClient} from './gsma/client';
import {GsmaProvider} from './gsma/gsma-provider';
import type {MobileMoney} from './provider';
import type {MobileMoneySettings} from './settings';

export type * from './provider';
export {mobileMoneySettingsSchema, type MobileMoneySettings} from './settings';

export function connectMobileMoney(
  settings: MobileMoneySettings,
  clock: {now(): Date},
): MobileMoney {
  return new Map(
    settings.flatMap(provider => {
      const client = new GsmaClient(provider, clock);
      return provider.rails.map(
        ({currency, ...limits}) =>
          [currency, new GsmaProvider(client, provider, currency, limits)] as const,
      );
    }),
  );
}
