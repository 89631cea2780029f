import type {Language} from '@amps/core';
import {createRequire} from 'node:module';
import type {en as english} from '../../mobile/src/i18n/en';

export type Words = typeof english;

// The app's package is CommonJS, whose exports Node cannot import by name.
const load = (language: Language): Words =>
  createRequire(import.meta.url)(`../../mobile/src/i18n/${language}/index.ts`)[language];

export const WORDS: Record<Language, Words> = {en: load('en'), fr: load('fr'), sw: load('sw')};

function flatten(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

export function stringsOf(language: Language): string[] {
  return flatten(WORDS[language]).map(([, text]) => text);
}

const KEYS = new Set(
  Object.values(WORDS.en).flatMap(feature => flatten(feature).map(([key]) => key)),
);

/** Those texts that are a bare key, hold an unfilled gap, or were left in English. */
export function untranslated(texts: string[], language: Language): string[] {
  const own = new Set(stringsOf(language));
  const english = new Set(stringsOf('en'));
  return texts.filter(
    text =>
      !own.has(text) &&
      (english.has(text) ||
        KEYS.has(text.replace(/^\w+:/, '')) ||
        /\{\{|\bundefined\b|\bNaN\b|Invalid date/.test(text)),
  );
}

/** Matches a string whatever fills its gaps. */
export function filled(template: string): RegExp {
  const literal = template.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
  return new RegExp(literal.replace(/\{\{.*?\}\}/g, '.+'));
}
