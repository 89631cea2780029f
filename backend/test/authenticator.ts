import {createHash, generateKeyPairSync, randomBytes, sign} from 'node:crypto';
import type {PasskeyAssertion, PasskeyAttestation} from '@amps/core';
import {isoCBOR} from '@simplewebauthn/server/helpers';

const PRESENT = 0x01;
const VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const cbor = (entries: [string | number, unknown][]) =>
  Buffer.from(isoCBOR.encode(new Map(entries) as Parameters<typeof isoCBOR.encode>[0]));

interface Ceremony {
  challenge: string;
  origin?: string;
  userVerified?: boolean;
}

/** One ES256 passkey, answering as a phone's authenticator does. Its counter stays at zero. */
export function softwarePasskey(publicUrl: string) {
  const {origin: home, hostname} = new URL(publicUrl);
  const {publicKey, privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const id = randomBytes(16);

  function answer(type: string, ceremony: Ceremony, flags: number) {
    const {challenge, origin = home, userVerified = true} = ceremony;
    const allFlags = flags | PRESENT | (userVerified ? VERIFIED : 0);
    return {
      client: Buffer.from(JSON.stringify({type, challenge, origin})),
      data: Buffer.concat([sha256(hostname), Buffer.from([allFlags, 0, 0, 0, 0])]),
    };
  }

  return {
    create(ceremony: Ceremony): PasskeyAttestation {
      const {client, data} = answer('webauthn.create', ceremony, HAS_CREDENTIAL);
      const {x, y} = publicKey.export({format: 'jwk'});
      const coseKey = cbor([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x!, 'base64url')],
        [-3, Buffer.from(y!, 'base64url')],
      ]);
      const authData = Buffer.concat([data, Buffer.alloc(16), Buffer.from([0, 16]), id, coseKey]);
      const attestation = cbor([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', authData],
      ]);
      return {
        id: id.toString('base64url'),
        response: {
          clientDataJSON: client.toString('base64url'),
          attestationObject: attestation.toString('base64url'),
        },
      };
    },

    get(ceremony: Ceremony): PasskeyAssertion {
      const {client, data} = answer('webauthn.get', ceremony, 0);
      const signature = sign('sha256', Buffer.concat([data, sha256(client)]), privateKey);
      return {
        id: id.toString('base64url'),
        response: {
          clientDataJSON: client.toString('base64url'),
          authenticatorData: data.toString('base64url'),
          signature: signature.toString('base64url'),
        },
      };
    },
  };
}
