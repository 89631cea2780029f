import {amountMinorSchema, currencySchema, MAX_AMOUNT_MINOR} from '@amps/core';
import {z} from 'zod';

const LOOPBACK_HOSTS = ['127.0.0.1', '[::1]', 'localhost'];

const endpointSchema = z
  .url({protocol: /^https?$/, abort: true})
  .refine(
    url => url.startsWith('https:') || LOOPBACK_HOSTS.includes(new URL(url).hostname),
    'must be https, unless it is on this machine',
  );

const authSchema = z.discriminatedUnion('type', [
  z.strictObject({type: z.literal('basic'), username: z.string(), password: z.string()}),
  z.strictObject({
    type: z.literal('oauth2'),
    tokenUrl: endpointSchema,
    clientId: z.string(),
    clientSecret: z.string(),
  }),
]);

const railSettingsSchema = z
  .strictObject({
    currency: currencySchema,
    stepMinor: amountMinorSchema.default(1),
    minMinor: amountMinorSchema.default(1),
    maxMinor: amountMinorSchema.default(MAX_AMOUNT_MINOR),
    bankPayouts: z.boolean().default(false),
  })
  .refine(rail => rail.minMinor <= rail.maxMinor, 'minMinor must not exceed maxMinor');

const providerSettingsSchema = z.strictObject({
  name: z.string().regex(/^[a-z0-9-]{1,40}$/, 'must be lower-case letters, digits or dashes'),
  url: endpointSchema,
  accountId: z.string().regex(/^[^$\n]{1,200}$/),
  auth: authSchema,
  apiKey: z.string().optional(),
  timeoutMs: z.int().min(100).max(120_000).default(20_000),
  resendIsSafe: z.boolean().default(true),
  rails: z.array(railSettingsSchema).min(1),
});
export type ProviderSettings = z.infer<typeof providerSettingsSchema>;

export const mobileMoneySettingsSchema = z.array(providerSettingsSchema).refine(providers => {
  const currencies = providers.flatMap(({rails}) => rails.map(rail => rail.currency));
  return new Set(currencies).size === currencies.length;
}, 'each currency may have only one provider');
export type MobileMoneySettings = z.infer<typeof mobileMoneySettingsSchema>;
