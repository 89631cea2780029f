import {api, ApiError} from '@api';
import {connectivityStore, recheckConnectivity, useOnline} from '@services/connectivity';
import {useUser} from '@store/session';
import {onSignOut} from '@store/signOutHooks';
import {useEffect, useEffectEvent, useMemo} from 'react';
import {useStore} from 'zustand';
import {itemsAmong, Outbox} from './outbox';
import type {OutboxItem, OutboxKind, OutboxSender} from './types';

export {isAwaited} from './rows';
export type {OutboxItem, OutboxKind, OutboxSender} from './types';

const PROBE_TIMEOUT_MS = 5000;

export const outbox = new Outbox({
  problemOf: error => (error instanceof ApiError && error.problem) || null,
  async checkOnline() {
    if (!connectivityStore.getState().online) return false;
    try {
      await api.get('/health', undefined, {timeout: PROBE_TIMEOUT_MS});
      return true;
    } catch {
      recheckConnectivity();
      return false;
    }
  },
});

/** The unsent items of one kind, oldest first. */
export function useOutboxItems<Payload>(kind: OutboxKind<Payload>): OutboxItem<Payload>[] {
  const rows = useStore(outbox.rows);
  return useMemo(() => itemsAmong(rows, kind), [rows, kind]);
}

/** Says how a kind is sent. Its items wait while the calling component is not mounted. */
export function useOutboxSender<Payload>(
  kind: OutboxKind<Payload>,
  sender: OutboxSender<Payload>,
): void {
  const send = useEffectEvent(sender);
  useEffect(() => outbox.handle(kind, (payload, steps) => send(payload, steps)), [kind]);
}

/** Runs the signed-in user's outbox. After a forced sign-out her items wait for her return. */
export function OutboxRunner(): null {
  const userId = useUser().id;
  const online = useOnline();

  useEffect(() => outbox.setOnline(online), [online]);

  useEffect(() => {
    outbox.open(userId).catch(console.warn);
    const stopListening = onSignOut({
      unsentCount: () => outbox.rows.getState().length,
      run: ({reason}) => (reason === 'forced' ? outbox.close() : outbox.clear()),
    });
    return () => {
      stopListening();
      outbox.close();
    };
  }, [userId]);

  return null;
}
