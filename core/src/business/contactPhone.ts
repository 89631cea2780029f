import {phoneFromText} from '../phones';
import {cleanTyped} from '../text';

/**
 * A number to ring, or null if the text is not one. A mobile becomes E.164. A shop may also have a
 * landline, which is kept as typed: no money is ever sent to it.
 */
export function contactPhoneFromText(text: string, country: string): string | null {
  const typed = cleanTyped(text);
  const looksLikeNumber = /^\+?\d{7,15}$/.test(typed.replace(/[ ().-]/g, ''));
  return phoneFromText(text, country) ?? (looksLikeNumber ? typed : null);
}
