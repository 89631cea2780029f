import {tokensSchema, userSchema, type SignIn, type Tokens, type User} from '@amps/core';
import {newId} from '@services/ids';
import {useRef} from 'react';
import {z} from 'zod';
import {create} from 'zustand';
import {addPastSignIn} from './pastSignIns';
import {secureRecord} from './secureRecord';
import {runSignOutHooks, type SignOutReason} from './signOutHooks';

interface Session {
  /** Null while signed out. */
  tokens: Tokens | null;
  /** Null until Profile setup is done. */
  user: User | null;
  /** Changes with each sign-in and sign-out, so that late replies can be told from current ones. */
  generation: number;
  endedBy: SignOutReason | null;
}

// A browser's tabs share this record, so each changes it only while it holds that tab's sign-in.
const record = secureRecord(
  'session',
  z.object({id: z.string().default(''), tokens: tokensSchema, user: userSchema.nullable()}),
);
let signInId = '';

export const useSession = create<Session>(() => ({
  tokens: null,
  user: null,
  generation: 0,
  endedBy: null,
}));

let ending: Promise<void> | null = null;

/** Rejects if the keystore cannot be read, which is not the same as being signed out. */
export async function restoreSession(): Promise<void> {
  const stored = await record.read();
  if (!stored) return;
  signInId = stored.id;
  useSession.setState({tokens: stored.tokens, user: stored.user});
}

export function startSession({user, ...tokens}: SignIn): Promise<void> {
  signInId = newId();
  const saved = record.write({id: signInId, tokens, user});
  useSession.setState(({generation}) => ({
    tokens,
    user,
    endedBy: null,
    generation: generation + 1,
  }));
  return saved;
}

/**
 * The stored one comes first. Another tab may have rotated it, or its successor may not have been
 * saved, and the server takes a retired token for a stolen one.
 */
export async function latestRefreshToken(): Promise<string | undefined> {
  const stored = await record.read();
  return (stored?.id === signInId ? stored : useSession.getState()).tokens?.refreshToken;
}

/** A slow reply never lands on top of the tokens of a later refresh. */
export function replaceTokens(spentRefreshToken: string, tokens: Tokens): Promise<void> {
  useSession.setState({tokens});
  return record.change(stored =>
    stored?.tokens.refreshToken === spentRefreshToken ? {...stored, tokens} : stored,
  );
}

export function setUser(user: User): void {
  if (!useSession.getState().tokens) return;
  const id = signInId;
  useSession.setState({user});
  void record.change(stored => (stored?.id === id ? {...stored, user} : stored));
}

/** Forgets the sign-in on this phone, once `after` is done. The first reason given stands. */
export function endSession(reason: SignOutReason, after?: Promise<unknown>): Promise<void> {
  ending ??= forget(reason, after).finally(() => (ending = null));
  return ending;
}

async function forget(reason: SignOutReason, after?: Promise<unknown>): Promise<void> {
  await after;
  const {tokens, user, generation} = useSession.getState();
  if (!tokens) return;
  if (user) await runSignOutHooks(user.id, reason);
  if (tokens.deviceToken && reason !== 'deleted') await addPastSignIn(tokens.deviceToken);
  const stored = await record.read().catch(() => null);
  if (!stored || stored.id === signInId) await record.write(null);
  useSession.setState({tokens: null, user: null, endedBy: reason, generation: generation + 1});
}

export function currentUser(): User | null {
  return useSession.getState().user;
}

/** For signed-in screens. Keeps the last user for the moment in which they are torn down. */
export function useUser(): User {
  const user = useSession(state => state.user);
  const last = useRef(user);
  last.current = user ?? last.current;
  if (!last.current) throw new Error('useUser needs a signed-in user');
  return last.current;
}
