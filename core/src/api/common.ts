import {z} from 'zod';
import {MAX_AMOUNT_MINOR} from '../money';
import {CURRENCY_CODES, COUNTRY_CODES} from '../places';

export const LANGUAGES = ['en', 'fr', 'sw'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});
export const instantSchema = z.iso.datetime().regex(/^[12]/, 'must be between 1000 and 2999');
export const dateSchema = z.iso.date().regex(/^(19|2\d)/, 'must be between 1900 and 2999');
export const amountMinorSchema = z.int().positive().max(MAX_AMOUNT_MINOR);

const codeSchema = z.string().trim().toUpperCase();
export const currencySchema = codeSchema.pipe(z.enum(CURRENCY_CODES));
export const countrySchema = codeSchema.pipe(z.enum(COUNTRY_CODES));

// Control characters, broken surrogates, and overrides that would make a name read backwards.
// eslint-disable-next-line no-control-regex
const unprintable = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\u202d\u202e\ud800-\udfff]/u;

/** Text that people type, trimmed. Line breaks are allowed. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !unprintable.test(text), 'contains a control character');
}

/** One line of text, such as a name, with runs of white space closed up. */
export function lineSchema(maxLength: number): z.ZodString {
  return textSchema(maxLength).overwrite(text => text.replace(/\s+/g, ' '));
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(30),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString>}> {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}

/** The reply of a route that has nothing to return. */
export const doneSchema = z.object({});

export const healthSchema = z.object({status: z.literal('ready'), sandbox: z.boolean()});
export type Health = z.infer<typeof healthSchema>;
