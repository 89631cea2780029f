import {localeOf, type Language} from '@amps/core';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import phrasings from '../../../../test/phrasings.json';
import type {Intent, Setting} from '../intent';
import {interpret} from '.';
import {languageOf} from './language';

const HOMES = {en: ['GH', 'GHS'], fr: ['SN', 'XOF'], sw: ['KE', 'KES']} as const;

function settingFor(language: Language): Setting {
  const [country, currency] = HOMES[language];
  return {language, locale: localeOf(language, country), currency, today: '2027-03-17'};
}

/** Reads each turn of "first >> second", and puts the last intent on one line. */
function meaningOf(conversation: string): string {
  const setting = settingFor(languageOf(conversation, 'en'));
  const intent = conversation
    .split(' >> ')
    .reduce<Intent | null>((previous, text) => interpret(text, setting, previous), null)!;
  if (intent.tool === 'unsure') return `unsure of ${intent.doubt}`;
  if (intent.tool === 'debtors') return `debtors ${intent.customerName ?? 'all'}`;
  if ('period' in intent) {
    const {period} = intent;
    return `${'focus' in intent ? intent.focus : intent.tool} ${period ? `${period.from}..${period.to}` : 'all'}`;
  }
  if (intent.tool !== 'draft_invoice') return intent.tool;
  const {customerName, lines, taxRatePct, dueDate} = intent.draft;
  return [
    customerName ?? '?',
    ...lines.map(
      line => `${line.quantity} × ${line.description || '?'} @ ${line.unitPriceMinor ?? '?'}`,
    ),
    ...(taxRatePct ? [`tax ${taxRatePct}`] : []),
    ...(dueDate ? [`due ${dueDate}`] : []),
  ].join(' | ');
}

describe('on Wednesday 17 March 2027', () => {
  test.each(Object.entries(phrasings))('%s', (conversation, meaning) => {
    expect(meaningOf(conversation)).toBe(meaning);
  });
});

test('no jumble of words breaks it, or yields a price that was not written', () => {
  const words = fc.constantFrom(
    ...`invoice facture ankara Ama bags sacs at à kwa for pour each chacun and et , ; . - x @ % VAT due
      Friday March since last month sales two 3 7 20 45.50 1,500 2027 $ GH₵ k owes ( ) /= 😀`.split(
      /\s+/,
    ),
  );
  const requests = fc.array(words, {minLength: 1, maxLength: 12}).map(list => list.join(' '));
  const languages = fc.constantFrom<Language>('en', 'fr', 'sw');
  fc.assert(
    fc.property(requests, requests, languages, (first, second, language) => {
      const setting = {...settingFor(language), currency: 'GHS', locale: 'en-GH'};
      const intent = interpret(second, setting, interpret(`invoice ${first}`, setting, null));
      for (const {quantity, unitPriceMinor} of intent.tool === 'draft_invoice'
        ? intent.draft.lines
        : []) {
        if (unitPriceMinor === null) continue;
        const written = [300, 700, 2000, 4550, 150000, 202700];
        expect(
          [unitPriceMinor, unitPriceMinor * Number(quantity)].some(minor =>
            written.includes(minor),
          ),
        ).toBe(true);
      }
    }),
    {seed: 11, numRuns: 1500},
  );
}, 60_000);

test.each([
  ['Qui me doit de l’argent ?', 'en', 'fr'],
  ['Mauzo ya leo', 'fr', 'sw'],
  ['Who owes me?', 'sw', 'en'],
  ['2000', 'fr', 'fr'],
] as const)('%s, with the app in %s, is answered in %s', (text, usual, language) => {
  expect(languageOf(text, usual)).toBe(language);
});
