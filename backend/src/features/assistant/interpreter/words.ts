import {cleanTyped, foldText} from '@amps/core';

/** One line of clean text. Line breaks separate things as commas do. */
export function tidy(text: string): string {
  return cleanTyped(text.normalize('NFC').replace(/\s*\n\s*/g, '; '));
}

/** Like `foldText`, but of the same length, so that a match in it is a slice of the original. */
export function foldInPlace(text: string): string {
  return text.replace(/[^]/g, unit => {
    const folded = foldText(unit);
    return folded.length === 1 ? folded : unit;
  });
}

export function wordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Matches any of the patterns as whole words of folded text. */
export function anyOf(...patterns: string[]): RegExp {
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`);
}

const COUNTS = [
  'one une un moja mmoja kimoja',
  'two deux mbili miwili viwili mawili wawili',
  'three trois tatu mitatu vitatu matatu watatu',
  'four quatre nne minne vinne manne wanne',
  'five cinq tano mitano vitano matano watano',
  'six sita',
  'seven sept saba',
  'eight huit nane minane vinane manane',
  'nine neuf tisa',
  'ten dix kumi',
  'eleven onze',
  'twelve douze',
].map(wordSet);

/** The value of a number word from one to twelve. */
export function countOf(word: string): number | null {
  return COUNTS.findIndex(words => words.has(word)) + 1 || null;
}

/** Number words above twelve. They are never read: the user is asked for digits. */
export const largeNumbers = wordSet(`thirteen fourteen fifteen sixteen seventeen eighteen nineteen
  twenty thirty forty fifty sixty seventy eighty ninety hundred thousand grand million millions billion
  treize quatorze quinze seize vingt vingts trente quarante cinquante soixante cent cents mille milles
  ishirini thelathini arobaini hamsini sitini sabini themanini tisini mia elfu laki milioni`);
