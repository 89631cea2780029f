// Letters of African and European alphabets that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ɓ: 'b',
  ɗ: 'd',
  ɖ: 'd',
  đ: 'd',
  ɛ: 'e',
  ǝ: 'e',
  ə: 'e',
  ƒ: 'f',
  ɣ: 'g',
  ƙ: 'k',
  ŋ: 'ng',
  ɲ: 'ny',
  ɔ: 'o',
  ø: 'o',
  ʋ: 'v',
  ƴ: 'y',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  '‘': "'",
  '’': "'",
  ʼ: "'",
};
const specialLetter = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Lower case without accents, so that a search for "ola" finds "Ọlá". Fold both sides. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(specialLetter, letter => PLAIN_LETTERS[letter] ?? letter);
}
