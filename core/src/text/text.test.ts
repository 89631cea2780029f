import {expect, test} from 'vitest';
import {cleanTyped, foldText} from '.';

test.each([
  ['Ọlá', 'ola'],
  ['CÔTE D’IVOIRE', "cote d'ivoire"],
  ['Ɗanjuma Ɔsɛe', 'danjuma osee'],
  ['Cœur', 'coeur'],
  ['ሰላም', 'ሰላም'],
])('%s folds to %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('pasted text loses direction marks and gets ASCII digits', () => {
  expect(cleanTyped('\u200f ٠٩\u202f۰۹\u00a0 ０９\u2069')).toBe('09 09 09');
});
