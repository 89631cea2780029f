import * as chrono from 'chrono-node';
import moment from 'moment-timezone';
import {countOf} from './words';

// French and Swahili dates are put into English words, so that one set of rules reads all three.
// Order matters: phrases come before the words that they contain.
const IN_ENGLISH: [string, string][] = [
  ["aujourd'? ?hui|ce jour|du jour|leo", 'today'],
  ['avant[- ]hier|juzi|day before yesterday', '2 days ago'],
  ['apres[- ]demain|kesho ?kutwa|day after tomorrow', 'in 2 days'],
  ['hier|jana', 'yesterday'],
  ['demain|kesho', 'tomorrow'],
  [
    '(?:en |la )?fin (?:du|de|de ce) mois|mwisho(?:ni)? m?wa mwezi(?: huu)?|month[- ]end',
    'end of month',
  ],
  [
    'depuis (?:le debut|toujours)|au total|tangu (?:mwanzo|nianze)|muda wote|wakati wote',
    'all time',
  ],
  ['mois(?:-ci)?|mwezi', 'month'],
  ['miezi', 'months'],
  ['semaines?|wiki|juma', 'week'],
  ['trimestre|robo(?: ya)? mwaka|robo', 'quarter'],
  ['annees?|an|ans|mwaka', 'year'],
  ['jours?|siku', 'days'],
  ['year yesterday', 'last year'],
  ['month yesterday', 'last month'],
  [
    'dernier(?:e|s|es)?|passe(?:e|s|es)?|precedente?|[uiz]i?(?:li|i)[oyz]o?pita|iliyopita|zilizopita|uliopita|previous|past',
    'last',
  ],
  ['prochaine?|ujao|ijayo', 'next'],
  ['ce|cet|cette|huu|hii|current', 'this'],
  ['depuis|tangu', 'since'],
  ['dans|sous|ndani ya|baada ya|within', 'in'],
  ["jusqu'au?|au|hadi|mpaka|until|till", 'to'],
  ['le|la|les|tarehe|the', ''],
  ['lundi|jumatatu', 'monday'],
  ['mardi|jumanne', 'tuesday'],
  ['mercredi|jumatano', 'wednesday'],
  ['jeudi|alhamisi', 'thursday'],
  ['vendredi|ijumaa', 'friday'],
  ['samedi|jumamosi', 'saturday'],
  ['dimanche|jumapili', 'sunday'],
  ['janvier|januari', 'january'],
  ['fevrier|februari', 'february'],
  ['mars|machi', 'march'],
  ['avril|aprili', 'april'],
  ['mai|mei', 'may'],
  ['juin|juni', 'june'],
  ['juillet|julai', 'july'],
  ['aout|agosti', 'august'],
  ['septembre|septemba', 'september'],
  ['octobre|oktoba', 'october'],
  ['novembre|novemba', 'november'],
  ['decembre|desemba', 'december'],
  ['1er', '1st'],
];
const TRANSLATIONS = IN_ENGLISH.map(
  ([words, english]) => [new RegExp(`\\b(?:${words})\\b`, 'g'), english] as const,
);

const UNIT = '(?:day|week|month|quarter|year)s?';
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';

/** Folded text with its date words in English, in English order. */
export function dateWordsInEnglish(folded: string): string {
  // "an" is a year only in French, where an article or a number comes first.
  const guarded = folded.replace(/(?<!l'|\d |cet |un )\ban\b/g, 'a');
  return TRANSLATIONS.reduce((text, [words, english]) => text.replace(words, english), guarded)
    .replace(/\b[ld]'/g, '')
    .replace(/ +/g, ' ')
    .replace(new RegExp(`\\b(\\w+)(?= (?:last )?${UNIT}\\b)|(?<=\\b${UNIT} )\\w+`, 'g'), word =>
      String(countOf(word) ?? word),
    )
    .replace(new RegExp(`\\b(${UNIT}) (\\d{1,3})\\b`, 'g'), '$2 $1')
    .replace(new RegExp(`\\b(\\d+) last (${UNIT})`, 'g'), 'last $1 $2')
    .replace(
      new RegExp(`\\b((?:\\d+ )?${UNIT}|${WEEKDAY}) (last|next|this)\\b(?! (?:${UNIT}|\\d))`, 'g'),
      '$2 $1',
    )
    .replace(
      new RegExp(`\\b(${MONTH}) (${DAY}(?: ?(?:to|-) ?${DAY})?)\\b(?! ${MONTH}\\b)`, 'g'),
      '$2 $1',
    )
    .trim();
}

export type Day = moment.Moment;

export function dayFrom(date: string): Day {
  return moment.utc(date, 'YYYY-MM-DD');
}

export function dateOf(day: Day): string {
  return day.format('YYYY-MM-DD');
}

/** Dates in English text, day before month. The server's own time zone plays no part. */
export function findDates(
  text: string,
  today: string,
  forwardDate: boolean,
): chrono.ParsedResult[] {
  const reference = {instant: new Date(`${today}T12:00:00Z`), timezone: 0};
  return chrono.en.GB.parse(text, reference, {forwardDate});
}

export function dayOfParts(parts: chrono.ParsedComponents): Day {
  return dayFrom(`${parts.get('year')}-${parts.get('month')}-${parts.get('day')}`);
}
