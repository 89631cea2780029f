import {REFERENCE_ALPHABET} from '@amps/core';
import {createHash, randomInt} from 'node:crypto';
import {v7} from 'uuid';

// Drawing from the system for each id would cost more than the rest of a posting.
const randomByte = (): number => randomInt(256);

let idsMade = 0;

/** Ids rise with time, which keeps indexes compact and breaks ties between equal timestamps. */
export function newId(): string {
  idsMade = (idsMade + 1) >>> 0;
  return v7({seq: idsMade, random: new Uint8Array(16).map(randomByte)});
}

/** Five random bits a character, in an alphabet without look-alikes. */
export function randomCode(length: number): string {
  let code = '';
  while (code.length < length) code += REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)];
  return code;
}

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
