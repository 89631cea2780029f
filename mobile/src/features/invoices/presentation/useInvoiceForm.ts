import {
  dateSchema,
  figureToText,
  INVOICE_NOTES_MAX_LENGTH,
  invoiceTotals,
  ITEM_DESCRIPTION_MAX_LENGTH,
  lineSchema,
  quantityFromText,
  rateFromText,
  textSchema,
  type FigureReading,
  type Invoice,
  type InvoiceTotals,
} from '@amps/core';
import {amountTextSchema, amountToInput, useZodForm} from '@components/form';
import {currentLocale} from '@i18n';
import {dayOf} from '@utils/dates';
import moment from 'moment';
import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

const DAYS_TO_PAY = 14;

export interface InvoiceDraft extends Pick<Invoice, 'items' | 'taxRatePct' | 'dueDate' | 'notes'> {
  customerName: string;
  /** Empty for a customer who is only a name so far. */
  customerId: string;
}

export type InvoiceStart = Partial<InvoiceDraft & Pick<Invoice, 'currency'>>;

export interface TypedItem {
  description: string;
  quantity: string;
  unitPriceMinor: string;
}

interface TypedInvoice extends Omit<InvoiceDraft, 'items' | 'notes'> {
  items: TypedItem[];
  notes: string;
}

export type InvoiceForm = UseFormReturn<TypedInvoice, unknown, InvoiceDraft>;

export const BLANK_ITEM: TypedItem = {description: '', quantity: '1', unitPriceMinor: ''};

function figureSchema(
  read: (text: string, locale: string) => FigureReading,
  messages: 'quantity' | 'rate',
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const reading = read(text, currentLocale());
    if (reading.ok) return reading.value;
    const key =
      reading.reason === 'invalid' || reading.reason === 'too_large' ? messages : reading.reason;
    context.addIssue({code: 'custom', message: `invoices:editor.errors.${key}`});
    return z.NEVER;
  });
}

const quantitySchema = figureSchema(quantityFromText, 'quantity');
const rateSchema = figureSchema((text, locale) => rateFromText(text.trim() || '0', locale), 'rate');
const priceSchema = (currency: string): z.ZodType<number, string> =>
  amountTextSchema(currency, {allowZero: true});

export function useInvoiceForm(currency: string, start: InvoiceStart): InvoiceForm {
  const locale = currentLocale();
  const schema = z.object({
    customerName: lineSchema(80).min(1),
    customerId: z.string(),
    items: z.array(
      z.object({
        description: lineSchema(ITEM_DESCRIPTION_MAX_LENGTH).min(1),
        quantity: quantitySchema,
        unitPriceMinor: priceSchema(currency),
      }),
    ),
    taxRatePct: rateSchema,
    dueDate: dateSchema,
    notes: textSchema(INVOICE_NOTES_MAX_LENGTH),
  });
  const items = start.items?.map(({description, quantity, unitPriceMinor}) => ({
    description,
    quantity: figureToText(quantity, locale),
    // Prices that were meant in another currency must be typed again.
    unitPriceMinor:
      (start.currency ?? currency) === currency ? amountToInput(unitPriceMinor, currency) : '',
  }));
  return useZodForm<TypedInvoice, InvoiceDraft>(schema, {
    customerName: start.customerName ?? '',
    customerId: start.customerId ?? '',
    items: items?.length ? items : [BLANK_ITEM],
    taxRatePct: start.taxRatePct ? figureToText(start.taxRatePct, locale) : '',
    dueDate: start.dueDate ?? dayOf(moment().add(DAYS_TO_PAY, 'days').toDate()),
    notes: start.notes ?? '',
  });
}

/** The totals of what can be read so far: a line that is not finished counts as nothing. */
export function typedTotals(
  items: TypedItem[],
  taxRatePct: string,
  currency: string,
): InvoiceTotals {
  const priced = z.object({quantity: quantitySchema, unitPriceMinor: priceSchema(currency)});
  const lines = items.flatMap(item => priced.safeParse(item).data ?? []);
  return invoiceTotals(lines, rateSchema.safeParse(taxRatePct).data ?? '0');
}
