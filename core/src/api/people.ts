import {z} from 'zod';
import {countrySchema, instantSchema, languageSchema, lineSchema} from './common';

export const peopleProblems = {
  handle_taken: 409,
  profile_required: 403,
  balance_not_zero: 409,
  payment_pending: 409,
} as const;

export const handleSchema = z
  .string()
  .trim()
  .overwrite(handle => handle.replace(/^@/, ''))
  .regex(/^\w{3,20}$/, 'must be 3 to 20 letters, digits or underscores')
  .toLowerCase();

export const profileRequestSchema = z.object({
  displayName: lineSchema(60).min(1),
  handle: handleSchema,
  country: countrySchema,
  language: languageSchema.optional(),
});
export type ProfileRequest = z.infer<typeof profileRequestSchema>;

/** What other people see of a user. */
export const personSchema = z.object({
  id: z.string(),
  handle: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  country: countrySchema,
  defaultCurrency: z.string(),
  maskedPhone: z.string().nullable(),
  deleted: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

export const userSchema = personSchema.omit({maskedPhone: true, deleted: true}).extend({
  phone: z.string().nullable(),
  email: z.string().nullable(),
  language: languageSchema,
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const peopleSearchSchema = z.object({q: lineSchema(60).min(1)});
