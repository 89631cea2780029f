import {contactPhoneFromText} from '@amps/core';
import {invalidFields} from '../../platform/problem';

export function readContactPhone(
  field: string,
  typed: string | null,
  country: string,
): string | null {
  if (typed === null) return null;
  const phone = contactPhoneFromText(typed, country);
  if (!phone) throw invalidFields([{field, message: 'is not a phone number'}]);
  return phone;
}
