import type {Buyer} from '../api/invoices';
import {foldText} from '../text';

/** What a search looks through. The phone and the server search alike. */
export function customerSearchText({name, phone, email}: Buyer): string {
  return [foldText(name), phone?.replace(/\D/g, ''), email].filter(Boolean).join('\n');
}

/** A typed number loses its spacing and its leading zeros, which the stored form lacks. */
export function customerSearchTerm(typed: string): string {
  const text = foldText(typed).trim();
  const digits = /^\+?[\d ().-]+$/.test(text) ? text.replace(/\D/g, '').replace(/^0+/, '') : '';
  return digits.length >= 4 ? digits : text;
}
