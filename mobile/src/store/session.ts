import {tokensSchema, userSchema, type SignIn, type Tokens, type User} from '@amps/core';
import {secureStorage} from '@services/secureStorage';
import {useRef} from 'react';
import {z} from 'zod';
import {create} from 'zustand';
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

const STORAGE_KEY = 'session';
const storedSchema = z.object({tokens: tokensSchema, user: userSchema.nullable()});

export const useSession = create<Session>(() => ({
  tokens: null,
  user: null,
  generation: 0,
  endedBy: null,
}));

let writes = Promise.resolve();
let ending: Promise<void> | null = null;

/** Writes go one at a time, so that an old token can never land on top of a new one. */
function update(change: Partial<Session>): Promise<void> {
  useSession.setState(change);
  const {tokens, user} = useSession.getState();
  writes = writes
    .then(() =>
      tokens
        ? secureStorage.set(STORAGE_KEY, JSON.stringify({tokens, user}))
        : secureStorage.remove(STORAGE_KEY),
    )
    .catch(console.warn);
  return writes;
}

/** Rejects if the keystore cannot be read, which is not the same as being signed out. */
export async function restoreSession(): Promise<void> {
  const text = await secureStorage.get(STORAGE_KEY);
  try {
    if (text) useSession.setState(storedSchema.parse(JSON.parse(text)));
  } catch {
    await secureStorage.remove(STORAGE_KEY);
  }
}

export function startSession({user, ...tokens}: SignIn): Promise<void> {
  return update({tokens, user, endedBy: null, generation: useSession.getState().generation + 1});
}

export function setTokens(tokens: Tokens): Promise<void> {
  return update({tokens});
}

export function setUser(user: User): void {
  if (useSession.getState().tokens) void update({user});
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
  await update({tokens: null, user: null, endedBy: reason, generation: generation + 1});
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
