import {REFERENCE_ALPHABET} from '@amps/core';
import {customAlphabet, random} from 'nanoid';
import {createHash} from 'node:crypto';
import {v7} from 'uuid';

let idsMade = 0;

/** Ids rise with time, which keeps indexes compact and breaks ties between equal timestamps. */
export function newId(): string {
  idsMade = (idsMade + 1) >>> 0;
  return v7({seq: idsMade, random: random(16)});
}

/** Five random bits a character, in an alphabet without look-alikes. */
export const randomCode: (length: number) => string = customAlphabet(REFERENCE_ALPHABET);

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
