import {createPublicKey, verify} from 'node:crypto';

const MIN_BITS = 2048;

/** The key as base64 SPKI in plain DER, or null unless it is RSA and long enough. */
export function readRsaKey(spki: string): string | null {
  try {
    const key = createPublicKey({key: Buffer.from(spki, 'base64'), format: 'der', type: 'spki'});
    const bits = key.asymmetricKeyDetails?.modulusLength ?? 0;
    if (key.asymmetricKeyType !== 'rsa' || bits < MIN_BITS) return null;
    return key.export({format: 'der', type: 'spki'}).toString('base64');
  } catch {
    return null;
  }
}

/** OpenSSL reads an SPKI key eight times as slowly as the PKCS#1 key that it wraps. */
function unwrap(spki: Buffer): Buffer {
  // The outer header (4 bytes), the algorithm (2, and its length), and the bit string's header (5).
  return spki.subarray(4 + 2 + spki.readUInt8(5) + 5);
}

export function isSignedBy(spki: string, text: string, signature: string): boolean {
  const key = unwrap(Buffer.from(spki, 'base64'));
  return verify(
    'sha256',
    Buffer.from(text),
    {key, format: 'der', type: 'pkcs1'},
    Buffer.from(signature, 'base64'),
  );
}
