import type {ParsedComponents} from 'chrono-node';
import type {Period} from '../intent';
import {dateOf, dateWordsInEnglish, dayFrom, dayOfParts, findDates, type Day} from './dateWords';
import {Unsure} from './unsure';

type Unit = 'day' | 'week' | 'month' | 'quarter' | 'year';
type Span = [first: Day, last: Day];

const allTime =
  /\b(all[- ]time|ever|overall|since (i|we) (started|began|opened)|since (start|beginning))\b/;
const mentionsTime =
  /\b(since|between|ago|weekend|season|christmas|easter|ramadan|noel|krismasi|(19|20)\d\d)\b/;

export function thisMonth(today: string): Period {
  return periodOf(whole(dayFrom(today), 'month'));
}

/** The period that folded text names; undefined if it names none. Weeks start on Monday. */
export function readPeriod(folded: string, today: string): Period | undefined {
  const text = dateWordsInEnglish(folded.replace(/\bmay (i|we)\b/, ''));
  if (allTime.test(text)) return null;
  const now = dayFrom(today);
  const span = relativeSpan(text, now) ?? calendarSpan(text, today);
  if (!span) {
    if (mentionsTime.test(text)) throw new Unsure('period', '');
    return undefined;
  }
  const [first, last] = /\bsince\b/.test(text) ? [span[0], now] : span;
  if (first.isAfter(last) || first.year() < 1900 || last.year() > 2999)
    throw new Unsure('period', '');
  return periodOf([first, last]);
}

function relativeSpan(text: string, now: Day): Span | null {
  const rolling = /\blast (\d{1,3}) (day|week|month|year)s?\b/.exec(text);
  if (rolling) {
    return [
      now
        .clone()
        .subtract(Number(rolling[1]), rolling[2] as Unit)
        .add(1, 'day'),
      now,
    ];
  }
  const ago = /\b(\d{1,3}) (day|week|month|year)s? ago\b/.exec(text);
  if (ago) return whole(now.clone().subtract(Number(ago[1]), ago[2] as Unit), ago[2] as Unit);

  const quarter = /\b[qt]([1-4])\b(?: (20\d\d))?/.exec(text);
  if (quarter) {
    const day = now
      .clone()
      .year(Number(quarter[2] ?? now.year()))
      .quarter(Number(quarter[1]));
    if (!quarter[2] && day.isAfter(now)) day.subtract(1, 'year');
    return whole(day, 'quarter');
  }
  if (
    /\b(january|february|march|april|may|june|july|august|september|october|november|december|20\d\d)\b/.test(
      text,
    )
  ) {
    return null;
  }
  const named = /\b(?:(last|next) )?(week|month|quarter|year)(?:ly|s)?\b/.exec(text);
  if (!named) return null;
  const step = named[1] === undefined ? 0 : named[1] === 'last' ? -1 : 1;
  return whole(now.clone().add(step, named[2] as Unit), named[2] as Unit);
}

function calendarSpan(text: string, today: string): Span | null {
  const now = dayFrom(today);
  const dated = text
    .replace(/\b(?:between|entre|kati ya) (.+?) (?:and|et|na) /, '$1 to ')
    .replace(/\blast year\b/, String(now.year() - 1))
    .replace(/\bthis year\b/, String(now.year()))
    .replace(/\b(from|month|year|de|du|wa)\b ?/g, '')
    // chrono takes "may" for a month only after "in".
    .replace(/(?<!\d(?:st|nd|rd|th)? (?:of )?|in )\bmay\b(?! \d)/, 'in may');
  // Read together, "20 feb to 5 march" would be taken for February 2005.
  const found = dated
    .split(/(?<!\b\d\d?(?:st|nd|rd|th)?) to /)
    .flatMap(part => findDates(part, today, false));
  const [opening, closing] = found;
  if (!opening) {
    const year = /\b20\d\d\b/.exec(dated);
    return year && whole(dayFrom(`${year[0]}-01-01`), 'year');
  }
  const isClock = found.some(({start}) => start.isCertain('hour'));
  if (isClock || found.length > 2 || (closing && !dated.includes(' to ')))
    throw new Unsure('period', '');
  const [first] = pastSpan(opening.start, now);
  const [, last] = pastSpan(closing?.start ?? opening.end ?? opening.start, now);
  if (!opening.start.isCertain('year')) {
    first.year(last.year());
    if (first.isAfter(last)) first.subtract(1, 'year');
  }
  return [first, last];
}

/** Books are about the past, so "December" and "Friday" are the latest ones. */
function pastSpan(parts: ParsedComponents, now: Day): Span {
  const day = dayOfParts(parts);
  const isWeekday = parts.isCertain('weekday') && !parts.isCertain('day');
  const unit = parts.isCertain('month') && !parts.isCertain('day') ? 'month' : 'day';
  if (isWeekday && day.isAfter(now)) day.subtract(1, 'week');
  if (!isWeekday && !parts.isCertain('year') && day.isAfter(now, 'month')) day.subtract(1, 'year');
  return whole(day, unit);
}

function whole(day: Day, unit: Unit): Span {
  const calendarUnit = unit === 'week' ? 'isoWeek' : unit;
  return [day.clone().startOf(calendarUnit), day.clone().endOf(calendarUnit).startOf('day')];
}

function periodOf([first, last]: Span): Period {
  return {from: dateOf(first), to: dateOf(last)};
}
