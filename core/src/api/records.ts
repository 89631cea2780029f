import {z} from 'zod';
import {blankAsNull, businessRowSchema, editIdSchema, versionSchema} from './business';
import {
  languageSchema,
  amountMinorSchema,
  currencySchema,
  dateSchema,
  idSchema,
  lineSchema,
  pageQuerySchema,
  textSchema,
} from './common';

export const RECORD_NOTE_MAX_LENGTH = 500;

export const recordKindSchema = z.enum(['income', 'expense']);
export type RecordKind = z.infer<typeof recordKindSchema>;

const categorySchema = lineSchema(40).min(1);

export const recordFieldsSchema = z.object({
  kind: recordKindSchema,
  category: categorySchema,
  amountMinor: amountMinorSchema,
  currency: currencySchema.optional().describe("Refused if it is no longer the business's"),
  date: dateSchema,
  note: blankAsNull(textSchema(RECORD_NOTE_MAX_LENGTH)),
  receiptId: idSchema.nullable().default(null).describe('An uploaded photo of the receipt'),
  editId: editIdSchema,
});

export const recordRequestSchema = recordFieldsSchema.extend({clientId: idSchema});
export type RecordRequest = z.infer<typeof recordRequestSchema>;

export const recordEditSchema = recordFieldsSchema.extend({version: versionSchema});
export type RecordEdit = z.infer<typeof recordEditSchema>;

export const recordEntrySchema = businessRowSchema.extend({
  version: z.int(),
  kind: recordKindSchema,
  category: z.string(),
  amountMinor: z.int(),
  currency: z.string(),
  date: z.string(),
  note: z.string().nullable(),
  receiptId: z.string().nullable(),
  receiptUrl: z.string().nullable(),
  invoiceId: z.string().nullable(),
});
export type RecordEntry = z.infer<typeof recordEntrySchema>;

export const recordFilterSchema = z.object({
  kind: recordKindSchema.optional(),
  category: categorySchema.optional().describe('Case is ignored'),
  from: dateSchema.optional().describe('First day'),
  to: dateSchema.optional().describe('Last day, inclusive'),
});
export type RecordFilter = z.infer<typeof recordFilterSchema>;

export const recordExportSchema = recordFilterSchema.extend({
  lang: languageSchema.optional().describe('Words for people. Without it, keys for programs'),
});
export type RecordExport = z.infer<typeof recordExportSchema>;

export const recordQuerySchema = recordFilterSchema.extend(pageQuerySchema.shape);
export type RecordQuery = z.infer<typeof recordQuerySchema>;

export const recordTotalsSchema = z.object({
  currency: z.string(),
  incomeMinor: z.int(),
  expenseMinor: z.int(),
  profitMinor: z.int(),
  categories: z
    .array(
      z.object({kind: recordKindSchema, category: z.string(), count: z.int(), totalMinor: z.int()}),
    )
    .describe('Largest first, with names in lower case'),
});
export type RecordTotals = z.infer<typeof recordTotalsSchema>;
