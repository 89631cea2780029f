import type {Business} from '@amps/core';
import type {Context} from '../../platform/context';
import type {Intent, Setting} from './intent';
import {answerDraft, type Answer} from './proposals';
import {voiceFor} from './replies';
import {
  bestCustomers,
  leftToFormalize,
  overdue,
  owedBy,
  summary,
  whoOwes,
  type Books,
} from './tools';

export async function answerIntent(
  ctx: Context,
  business: Business | null,
  intent: Intent,
  setting: Setting,
): Promise<Answer> {
  const voice = voiceFor(setting);
  const fromBooks = async (
    tool: (books: Books) => string[] | Promise<string[]>,
  ): Promise<Answer> => ({
    text: business ? (await tool({ctx, business, voice})).join('\n') : voice.say('noBusiness'),
  });

  switch (intent.tool) {
    case 'summary':
      return fromBooks(books => summary(books, intent.focus, intent.period));
    case 'top_customers':
      return fromBooks(books => bestCustomers(books, intent.period));
    case 'debtors':
      return fromBooks(books =>
        intent.customerName ? owedBy(books, intent.customerName) : whoOwes(books),
      );
    case 'overdue':
      return fromBooks(overdue);
    case 'formalization':
      return fromBooks(leftToFormalize);
    case 'draft_invoice':
      return answerDraft(intent.draft, setting, voice);
    case 'unsure':
      return {
        text: voice.say(`unsure.${intent.doubt}`, {
          quote: intent.quote,
          currency: setting.currency,
        }),
      };
    case 'decline_transfer':
      return {text: voice.say('declineTransfer')};
    case 'decline_change':
      return {text: voice.say('declineChange')};
    case 'help':
      return {text: voice.say('help')};
  }
}
