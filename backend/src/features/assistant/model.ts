import {dateSchema, ITEM_DESCRIPTION_MAX_LENGTH, rateFromText} from '@amps/core';
import {z} from 'zod';
import type {LanguageModel} from '../../connectors/language-model';
import type {Draft, Intent, Period, Setting} from './intent';
import {dayFrom} from './interpreter/dateWords';
import {thisMonth} from './interpreter/periods';
import {isNumeric, readPrice, readQuantity, tokenize} from './interpreter/tokens';
import {countOf, foldInPlace, tidy} from './interpreter/words';

const day = z.string().max(10).nullable();
const figure = z.string().max(30);

const choiceSchema = z.discriminatedUnion('tool', [
  z.object({tool: z.enum(['sales', 'expenses', 'profit', 'top_customers']), from: day, to: day}),
  z.object({tool: z.literal('debtors'), customerName: z.string().max(80).nullable()}),
  z.object({
    tool: z.literal('draft_invoice'),
    customerName: z.string().max(80).nullable(),
    items: z
      .array(
        z.object({
          description: z.string().max(ITEM_DESCRIPTION_MAX_LENGTH),
          quantity: figure,
          unitPrice: figure.nullable(),
        }),
      )
      .max(50),
    taxRatePct: figure.nullable(),
    dueDate: day,
  }),
  z.object({
    tool: z.enum(['overdue', 'formalization', 'decline_transfer', 'decline_change', 'help']),
  }),
]);
type Choice = z.infer<typeof choiceSchema>;

function instructionsFor(today: string): string {
  return `You route a shop owner's request, written in English, French or Swahili, to one tool. Answer with JSON only.
Today is ${dayFrom(today).format('dddd YYYY-MM-DD')}. Write dates as YYYY-MM-DD, and null for anything that the request does not say.
Tools:
- sales, expenses, profit, top_customers {from, to}: figures for a period.
- debtors {customerName}: who owes her money, or what one customer owes.
- overdue: invoices past their due date.
- formalization: what is left to register her business.
- draft_invoice {customerName, items: [{description, quantity, unitPrice}], taxRatePct, dueDate}: copy names and numbers exactly as written, without currency signs. Never calculate or invent a price.
- decline_transfer: she asks you to send, pay, withdraw or move money.
- decline_change: she asks you to save, edit or delete something.
- help: anything else.`;
}

/**
 * Lets the model pick the tool. It is shown the request and the date, never the books, and its words
 * never reach the user. Rejects if its choice does not hold up against the request.
 */
export async function askModel(
  model: LanguageModel,
  request: string,
  setting: Setting,
): Promise<Intent> {
  const text = tidy(request);
  const choice = await model.complete(instructionsFor(setting.today), text, choiceSchema);
  switch (choice.tool) {
    case 'sales':
    case 'expenses':
    case 'profit':
      return {
        tool: 'summary',
        focus: choice.tool,
        period: periodOf(choice) ?? thisMonth(setting.today),
      };
    case 'top_customers':
      return {tool: 'top_customers', period: periodOf(choice)};
    case 'debtors':
      return {
        tool: 'debtors',
        customerName: choice.customerName ? quoted(text, choice.customerName) : null,
      };
    case 'draft_invoice':
      return {tool: 'draft_invoice', draft: draftOf(choice, text, setting)};
    default:
      return {tool: choice.tool};
  }
}

function periodOf({from, to}: {from: string | null; to: string | null}): Period {
  if (from === null && to === null) return null;
  const period = {from: dateSchema.parse(from), to: dateSchema.parse(to)};
  if (period.from > period.to)
    throw new Error('The model gave a period that ends before it starts');
  return period;
}

function draftOf(
  choice: Extract<Choice, {tool: 'draft_invoice'}>,
  text: string,
  setting: Setting,
): Draft {
  const unused = tokenize(text, setting.currency).flatMap(token =>
    isNumeric(token) ? token.text : (countOf(token.folded)?.toString() ?? []),
  );
  // Each figure must be one that the user wrote, and is read as she wrote it.
  const asWritten = (value: string): string => {
    const index = unused.findIndex(
      each => each === value || each.replace(/ |[.,](?=\d{3}\b)/g, '') === value,
    );
    const [written] = index < 0 ? [] : unused.splice(index, 1);
    if (written === undefined)
      throw new Error('The model gave a figure that is not in the request');
    return written;
  };

  const draft: Draft = {
    customerName: choice.customerName ? quoted(text, choice.customerName) : null,
    lines: choice.items.map(({description, quantity, unitPrice}) => ({
      description: quoted(text, description),
      quantity: quantity === '1' ? quantity : readQuantity(asWritten(quantity), setting),
      unitPriceMinor: unitPrice === null ? null : readPrice(asWritten(unitPrice), setting),
    })),
  };
  if (choice.taxRatePct !== null) {
    const rate = rateFromText(asWritten(choice.taxRatePct.replace(/ ?%/, '')), setting.locale);
    if (!rate.ok) throw new Error('The model gave an impossible tax rate');
    draft.taxRatePct = rate.value;
  }
  if (choice.dueDate !== null) {
    draft.dueDate = dateSchema.parse(choice.dueDate);
    if (draft.dueDate < setting.today) throw new Error('The model gave a due date in the past');
  }
  return draft;
}

/** The user's own spelling of words that the model says are hers. */
function quoted(text: string, words: string): string {
  const wanted = foldInPlace(tidy(words));
  const start = foldInPlace(text).indexOf(wanted);
  if (start < 0) throw new Error('The model gave words that are not in the request');
  return text.slice(start, start + wanted.length);
}
