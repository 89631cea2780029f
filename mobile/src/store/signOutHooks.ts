/** `forced` means that the server refused the sign-in; unsent work then waits for the same user. */
export type SignOutReason = 'chosen' | 'forced' | 'deleted';

interface SignOutHook {
  /** How many of the user's items a chosen sign-out would lose. */
  unsentCount?: (userId: string) => number | Promise<number>;
  run?: (event: {userId: string; reason: SignOutReason}) => unknown;
}

const hooks = new Set<SignOutHook>();

export function onSignOut(hook: SignOutHook): () => void {
  hooks.add(hook);
  return () => hooks.delete(hook);
}

export async function countUnsent(userId: string): Promise<number> {
  const counts = await Promise.all([...hooks].map(async hook => hook.unsentCount?.(userId) ?? 0));
  return counts.reduce((sum, count) => sum + count, 0);
}

/** A hook that fails stops neither the others nor the sign-out. */
export async function runSignOutHooks(userId: string, reason: SignOutReason): Promise<void> {
  await Promise.allSettled([...hooks].map(async hook => hook.run?.({userId, reason})));
}
