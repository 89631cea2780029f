/** Crockford's base 32 has no I, L, O or U, so a reference survives being read aloud. */
export const REFERENCE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const REFERENCE_LENGTH = 12;

const wellFormed = new RegExp(`^[${REFERENCE_ALPHABET}]{${REFERENCE_LENGTH}}$`);
const directionMarks = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const typographicDashes = /[\u2010-\u2015\u2212]/g;

// Any three short words would pass for a reference, so inside longer text it needs a context.
const embeddedForms = [
  /(?:^|[^\w-])(\w{4}-\w{4}-\w{4})(?![\w-])/g,
  /\/(\w{12})(?![\w/-])/g,
  /(?:R[EÉ]F(?:[EÉ]RENCE)?|KUMBUKUMBU)[\s:.#]+(\w{4} ?\w{4} ?\w{4})(?![\w-])/g,
];

/** Groups a reference's 12 characters as XXXX-XXXX-XXXX. */
export function referenceToText(characters: string): string {
  return characters.replace(/(\w{4})(?=\w)/g, '$1-');
}

function readCharacters(text: string): string | null {
  const characters = text
    .replace(/[\s.-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return wellFormed.test(characters) ? referenceToText(characters) : null;
}

/**
 * Reads a reference that was typed, or pasted inside a receipt or a link. Text that holds two
 * different references gives null: a forger could have put one of them in the note.
 */
export function referenceFromText(text: string): string | null {
  const clean = text.replace(directionMarks, '').replace(typographicDashes, '-').toUpperCase();
  const whole = readCharacters(clean);
  if (whole) return whole;

  const found = embeddedForms
    .flatMap(form => Array.from(clean.matchAll(form), match => readCharacters(match[1] ?? '')))
    .filter(reference => reference !== null);
  return new Set(found).size === 1 ? (found[0] ?? null) : null;
}
