import {generateKeyPairSync, sign, type KeyObject} from 'node:crypto';
import {expect, test} from 'vitest';
import {isSignedBy, readRsaKey} from './rsa';

const spkiOf = (key: KeyObject) => key.export({type: 'spki', format: 'der'}).toString('base64');

test.each([
  {modulusLength: 2048},
  {modulusLength: 2048, publicExponent: 3},
  {modulusLength: 2056},
  {modulusLength: 3072},
])('a key of %o verifies its own signatures alone', options => {
  const {publicKey, privateKey} = generateKeyPairSync('rsa', options);
  const signature = sign('sha256', Buffer.from('pay 2500'), privateKey).toString('base64');
  // Android breaks base64 into lines.
  const asSent = spkiOf(publicKey).replace(/.{76}/g, '$&\n');
  for (const key of [asSent, readRsaKey(asSent)!]) {
    expect(isSignedBy(key, 'pay 2500', signature)).toBe(true);
    expect(isSignedBy(key, 'pay 2600', signature)).toBe(false);
    expect(isSignedBy(key, 'pay 2500', 'AAAA')).toBe(false);
  }
});

test('a key of another kind is not read', () => {
  const curve = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const pss = generateKeyPairSync('rsa-pss', {modulusLength: 2048});
  expect([curve, pss].map(({publicKey}) => readRsaKey(spkiOf(publicKey)))).toEqual([null, null]);
});
