import type {
  Passkey,
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@amps/core';
import {verifyAuthenticationResponse, verifyRegistrationResponse} from '@simplewebauthn/server';
import {decodeAttestationObject} from '@simplewebauthn/server/helpers';
import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {inTransaction, type Db} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {newId} from '../../platform/random';
import {readUser} from '../people';
import {CHALLENGE_LIFETIME, makeChallenge, takeChallenge} from './challenges';
import {lockAccount} from './devices';
import type {Identifier} from './identifier';
import {notifyOtherDevices} from './notices';
import {relyingParty} from './relying-party';

const MAX_PASSKEYS = 10;
const ES256 = -7;
const RS256 = -257;
const ALGORITHMS = [ES256, RS256];

const badPasskey = (): Problem => new Problem('bad_passkey');
const signInAs = ({value}: Identifier): string => `sign in ${value}`;
const addFrom = ({sessionId}: Caller): string => `add ${sessionId}`;

function asCredential<Answer extends {id: string}>(
  answer: Answer,
): Answer & {rawId: string; type: 'public-key'; clientExtensionResults: object} {
  return {...answer, rawId: answer.id, type: 'public-key', clientExtensionResults: {}};
}

/** Runs the library's check, and only then uses up the challenge that the answer was signed for. */
async function verifyCeremony<Result extends {verified: boolean}>(
  ctx: Context,
  purpose: string,
  verify: (noteChallenge: (challenge: string) => boolean) => Promise<Result>,
): Promise<Result & {verified: true}> {
  let signed = '';
  const result = await verify(challenge => Boolean((signed = challenge))).catch(() => undefined);
  if (!result?.verified || !(await takeChallenge(ctx, purpose, signed))) throw badPasskey();
  return result as Result & {verified: true};
}

export function passkeyRequestOptions(ctx: Context, identifier: Identifier): PasskeyRequestOptions {
  return {
    challenge: makeChallenge(ctx, signInAs(identifier)),
    rpId: relyingParty(ctx).expectedRPID,
    timeout: CHALLENGE_LIFETIME,
    userVerification: 'required',
  };
}

export async function redeemPasskey(
  ctx: Context,
  identifier: Identifier,
  assertion: PasskeyAssertion,
): Promise<void> {
  const {id, publicKey, counter} = await ctx.db
    .selectFrom('passkeys')
    .innerJoin('users', 'users.id', 'passkeys.userId')
    .select(['passkeys.id', 'publicKey', 'counter'])
    .where('credentialId', '=', assertion.id)
    .where(identifier.kind, '=', identifier.value)
    .executeTakeFirstOrThrow(badPasskey);
  const {authenticationInfo} = await verifyCeremony(ctx, signInAs(identifier), expectedChallenge =>
    verifyAuthenticationResponse({
      ...relyingParty(ctx),
      expectedChallenge,
      response: asCredential(assertion),
      credential: {
        id: assertion.id,
        publicKey: new Uint8Array(Buffer.from(publicKey, 'base64url')),
        counter,
      },
      requireUserVerification: true,
    }),
  );
  await ctx.db
    .updateTable('passkeys')
    .set({counter: authenticationInfo.newCounter, lastUsedAt: ctx.clock.now()})
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(badPasskey);
}

/** Refuses when the account has no room for another. */
async function heldCredentials(db: Db, userId: string): Promise<string[]> {
  const held = await db
    .selectFrom('passkeys')
    .select('credentialId')
    .where('userId', '=', userId)
    .execute();
  if (held.length >= MAX_PASSKEYS) throw new Problem('passkey_limit');
  return held.map(({credentialId}) => credentialId);
}

/** Its challenge is what lets this sign-in add a passkey, so check the PIN first. */
export async function passkeyCreationOptions(
  ctx: Context,
  db: Db,
  caller: Caller,
): Promise<PasskeyCreationOptions> {
  const user = await readUser(db, caller.userId);
  const held = await heldCredentials(db, user.id);
  return {
    challenge: makeChallenge(ctx, addFrom(caller)),
    rp: {id: relyingParty(ctx).expectedRPID, name: 'Amps'},
    user: {
      id: Buffer.from(user.id).toString('base64url'),
      name: `@${user.handle}`,
      displayName: user.displayName,
    },
    pubKeyCredParams: ALGORITHMS.map(alg => ({type: 'public-key', alg})),
    excludeCredentials: held.map(id => ({type: 'public-key', id})),
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
    attestation: 'none',
    timeout: CHALLENGE_LIFETIME,
  };
}

export async function addPasskey(
  ctx: Context,
  caller: Caller,
  attestation: PasskeyAttestation,
): Promise<void> {
  if (!isUnattested(attestation)) throw badPasskey();
  const {registrationInfo} = await verifyCeremony(ctx, addFrom(caller), expectedChallenge =>
    verifyRegistrationResponse({
      ...relyingParty(ctx),
      expectedChallenge,
      response: asCredential(attestation),
      requireUserVerification: true,
      supportedAlgorithmIDs: ALGORITHMS,
    }),
  );
  const {id: credentialId, publicKey, counter} = registrationInfo.credential;
  await inTransaction(ctx.db, async tx => {
    const session = await lockAccount(tx, caller);
    await heldCredentials(tx, caller.userId);
    await tx
      .insertInto('passkeys')
      .values({
        id: newId(),
        userId: caller.userId,
        sessionId: session.id,
        credentialId,
        publicKey: Buffer.from(publicKey).toString('base64url'),
        counter,
        createdAt: ctx.clock.now(),
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(badPasskey);
    await notifyOtherDevices(ctx, tx, session, 'passkey_added');
  });
}

/** We ask for no attestation. Checking a certificate chain would fetch the addresses in it. */
function isUnattested({response}: PasskeyAttestation): boolean {
  try {
    const object = decodeAttestationObject(
      new Uint8Array(Buffer.from(response.attestationObject, 'base64url')),
    );
    return (
      object.get('fmt') === 'none' ||
      (object.get('fmt') === 'packed' && !object.get('attStmt').get('x5c'))
    );
  } catch {
    return false;
  }
}

export async function listPasskeys(db: Db, userId: string): Promise<Passkey[]> {
  const rows = await db
    .selectFrom('passkeys')
    .innerJoin('sessions', 'sessions.id', 'passkeys.sessionId')
    .select(['passkeys.id', 'deviceLabel as label', 'passkeys.createdAt', 'lastUsedAt'])
    .where('passkeys.userId', '=', userId)
    .orderBy('passkeys.id')
    .execute();
  return rows.map(row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
  }));
}
