import {amountToText, recordCategoryName} from '@amps/core';
import {createInstance} from 'i18next';
import type {Period, Setting} from '../intent';
import {dateOf, dayFrom} from '../interpreter/dateWords';
import {en} from './en';
import {fr} from './fr';
import {sw} from './sw';

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Key extends `${infer Base}_${'one' | 'other'}`
      ? Base
      : Key
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

/** Puts a reply into the asker's language, currency and way of writing dates. */
export interface Voice {
  say(key: Paths<typeof en>, values?: Record<string, string | number>): string;
  money(minor: number): string;
  date(day: string): string;
  period(period: Period): string;
  category(name: string): string;
}

const translations = createInstance();
void translations.init({
  initAsync: false,
  resources: {en: {translation: en}, fr: {translation: fr}, sw: {translation: sw}},
  // Replies are shown as plain text. Braces in a name must not be taken for a placeholder.
  interpolation: {
    escapeValue: true,
    escape: value => value.replace(/([{$])(?=\{|t\()/g, '$1\u200b'),
  },
});

export function voiceFor({language, locale, currency}: Setting): Voice {
  const say: Voice['say'] = (key, values = {}) => translations.t(key, {...values, lng: language});
  const format = (day: string, options: Intl.DateTimeFormatOptions): string =>
    new Date(day).toLocaleDateString(language === 'en' ? 'en-GB' : language, {
      ...options,
      timeZone: 'UTC',
    });
  const date = (day: string): string => format(day, {dateStyle: 'long'});

  return {
    say,
    date,
    money: minor => amountToText(minor, currency, locale),
    period: period => {
      if (!period) return say('period.all');
      const {from, to} = period;
      if (from === to) return date(from);
      const isMonth = from.endsWith('-01') && to === dateOf(dayFrom(from).endOf('month'));
      if (!isMonth) return say('period.range', {from: date(from), to: date(to)});
      return format(from, {month: 'long', year: 'numeric'}).replace(/^./, first =>
        first.toUpperCase(),
      );
    },
    category: name => recordCategoryName(name, language),
  };
}
