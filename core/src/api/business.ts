import {z} from 'zod';
import {BUSINESS_TIME_ZONES} from '../business/timeZones';
import {pinSchema} from './approval';
import {
  countrySchema,
  currencySchema,
  idSchema,
  instantSchema,
  lineSchema,
  pageQuerySchema,
  textSchema,
} from './common';
import {destinationSchema} from './funding';

export const businessProblems = {
  business_exists: 409,
  business_required: 404,
  currency_fixed: 409,
  currency_changed: 409,
  customer_has_invoices: 409,
  customer_not_found: 404,
  version_conflict: 409,
} as const;

/** Blank text means "not given", so that a cleared field and a missing one are stored alike. */
export function blankAsNull(
  text: z.ZodString,
): z.ZodPipe<z.ZodOptional<z.ZodNullable<z.ZodString>>, z.ZodTransform<string | null>> {
  return text.nullish().transform(value => value || null);
}

export const versionSchema = z
  .int32()
  .positive()
  .describe('The version that was edited. If it is not the newest, the edit is refused.');

export const editIdSchema = idSchema
  .optional()
  .describe('Writes that share this never conflict, so a lost reply does not block the next one');

export const registrationStatusSchema = z.enum(['unregistered', 'in_progress', 'registered']);
export type RegistrationStatus = z.infer<typeof registrationStatusSchema>;

const invoicePrefixSchema = z
  .string()
  .trim()
  .toUpperCase()
  .overwrite(prefix => prefix.replace(/-+$/, ''))
  .regex(/^[A-Z0-9]{1,10}$/, 'must be 1 to 10 letters or digits');

export const businessRequestSchema = z.object({
  name: lineSchema(80).min(1),
  category: lineSchema(40).min(1),
  invoicePrefix: invoicePrefixSchema.default('INV'),
  addressText: blankAsNull(textSchema(200)),
  contactPhone: blankAsNull(lineSchema(30)),
  taxId: blankAsNull(lineSchema(40)),
  registrationNumber: blankAsNull(lineSchema(40)),
  registrationStatus: registrationStatusSchema.default('unregistered'),
  currency: currencySchema.optional().describe("Starts as the owner's"),
  timeZone: z.enum(BUSINESS_TIME_ZONES).optional().describe("Starts as the owner's"),
});
export type BusinessRequest = z.infer<typeof businessRequestSchema>;

export const logoRequestSchema = z.object({mediaId: idSchema.nullable()});

export const payoutRequestSchema = z.object({
  payoutAccount: destinationSchema.nullable(),
  pin: pinSchema,
});

/** What anyone may see of a business. */
export const publicBusinessSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  category: z.string(),
  logoUrl: z.string().nullable(),
});
export type PublicBusiness = z.infer<typeof publicBusinessSchema>;

export const businessSchema = publicBusinessSchema.extend({
  addressText: z.string().nullable(),
  contactPhone: z.string().nullable(),
  taxId: z.string().nullable(),
  registrationNumber: z.string().nullable(),
  registrationStatus: registrationStatusSchema,
  payoutAccount: destinationSchema.nullable(),
  country: countrySchema,
  currency: z.string(),
  currencyFixed: z.boolean().describe('It has had an invoice or a record'),
  timeZone: z.string(),
  invoicePrefix: z.string(),
  nextInvoiceNumber: z.int(),
});
export type Business = z.infer<typeof businessSchema>;

export const customerFieldsSchema = z.object({
  name: lineSchema(80).min(1),
  phone: blankAsNull(lineSchema(30)),
  email: blankAsNull(lineSchema(254).toLowerCase()).pipe(z.email().nullable()),
  userId: idSchema.nullable().default(null).describe('The app user who is this customer'),
});
export type CustomerFields = z.infer<typeof customerFieldsSchema>;

export const customerRequestSchema = customerFieldsSchema.extend({clientId: idSchema});
export type CustomerRequest = z.infer<typeof customerRequestSchema>;

/** What a customer, an invoice and a record have in common. */
export const businessRowSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  businessId: z.string(),
  createdAt: instantSchema,
});

export const customerSchema = businessRowSchema.extend({
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  userId: z.string().nullable(),
});
export type Customer = z.infer<typeof customerSchema>;

export const customerListingSchema = pageQuerySchema.extend({
  q: lineSchema(80).optional().describe('Part of a name, phone number or e-mail address'),
});
export type CustomerListing = z.infer<typeof customerListingSchema>;
