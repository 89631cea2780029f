import {COUNTRY_CODES, countrySchema} from '@amps/core';
import {z} from 'zod';
import {perContext} from '../../platform/context';
import {readSettings} from '../../platform/settings';

const count = z.coerce.number().int().positive();
const list = z.string().transform(text => text.split(/[\s,;]+/).filter(Boolean));

const serverUrl = (scheme: string, secureScheme: string): z.ZodURL =>
  z.url({
    protocol: new RegExp(`^(${scheme}|${secureScheme})$`),
    hostname: /./,
    error: `must look like ${scheme}://user:password@host:port, or ${secureScheme}:// for TLS`,
  });

const fingerprint = z
  .string()
  .overwrite(text => text.replaceAll(':', '').toUpperCase())
  .regex(/^[0-9A-F]{64}$/, 'must be SHA-256 fingerprints, in hexadecimal');

const schema = z.object({
  AMPS_SMPP_URL: serverUrl('smpp', 'ssmpp').optional(),
  AMPS_SMS_SENDER: z
    .string()
    .regex(/^(\+?\d{3,15}|[\w .-]{1,11})$/, 'must be a number, or a name of up to 11 characters')
    .default('Amps'),
  AMPS_SMS_COUNTRIES: list.pipe(z.array(countrySchema)).default([...COUNTRY_CODES]),
  AMPS_SMS_PER_BLOCK_HOUR: count.default(30),
  AMPS_SMS_PER_COUNTRY_HOUR: count.default(1000),
  AMPS_SMS_PER_DAY: count.default(5000),
  AMPS_SMTP_URL: serverUrl('smtp', 'smtps').optional(),
  AMPS_EMAIL_FROM: z.string().regex(/\S@\S/, 'must hold an e-mail address').optional(),
  AMPS_EMAILS_PER_DAY: count.default(20_000),
  AMPS_CODES_PER_ADDRESS_HOUR: count.default(300),
  AMPS_ANDROID_PACKAGE: z.string().default('app.amps'),
  AMPS_ANDROID_CERTIFICATES: list.pipe(z.array(fingerprint)).default([]),
  AMPS_IOS_APP_IDS: list
    .pipe(
      z.array(z.string().regex(/^\w{10}\.[\w.-]+$/, 'must look like TEAMID1234.com.example.app')),
    )
    .default([]),
});
export type AuthSettings = z.infer<typeof schema>;

const always = (): boolean => true;

const liveSchema = schema
  .refine(values => values.AMPS_SMPP_URL ?? values.AMPS_SMTP_URL, {
    error: 'No sender for sign-in codes: set AMPS_SMPP_URL, AMPS_SMTP_URL or both',
    when: always,
  })
  .refine(values => !values.AMPS_SMTP_URL || values.AMPS_EMAIL_FROM, {
    path: ['AMPS_EMAIL_FROM'],
    error: 'is not set, and AMPS_SMTP_URL needs it',
    when: always,
  });

export function authSettings(sandbox: boolean): z.ZodType<AuthSettings> {
  return sandbox ? schema : liveSchema;
}

export const settingsOf = perContext(ctx => readSettings(authSettings, ctx.config));
