const invisible = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const otherDigit = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Typed or pasted text with ASCII digits, single plain spaces and no direction marks. */
export function cleanTyped(text: string): string {
  return (
    text
      .replace(invisible, '')
      // Each of these digit blocks starts at a multiple of 16.
      .replace(otherDigit, digit => String(digit.charCodeAt(0) % 16))
      .replace(/\s+/g, ' ')
      .trim()
  );
}
