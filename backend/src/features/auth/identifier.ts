import {cleanTyped, phoneFromText} from '@amps/core';
import {z} from 'zod';
import {Problem} from '../../platform/problem';

export interface Identifier {
  kind: 'phone' | 'email';
  value: string;
}

export function readIdentifier(text: string, country?: string): Identifier {
  const email = z.email().safeParse(cleanTyped(text).toLowerCase()).data;
  if (email) return {kind: 'email', value: email};
  const phone = phoneFromText(text, country);
  if (phone) return {kind: 'phone', value: phone};
  throw new Problem('invalid_identifier', {
    detail: 'That is neither a mobile number nor an e-mail address',
  });
}
