import {useSocketConnect, useSocketEvent} from '@api';
import {useUser} from '@store/session';
import {useQueries, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useBiometricApproval} from '../../data/deviceKey';
import {
  findOpenPayment,
  readSavedIntents,
  recordProgress,
  reopenPayments,
  unloadPayments,
  useOpenPayments,
} from '../../data/intents';
import {noteSecurityChange} from '../../data/security';
import {lookUpPayment} from '../../data/submit';
import {applyWalletUpdate, refreshEverything, useWallet} from '../../data/wallet';
import {dropResumedPayment, resumePayment} from './OpenPayments';

const EAGER_POLLS = 15;
const EAGER_POLL_MS = 2_000;
const PATIENT_POLL_MS = 15_000;

function useSavedIntents(): void {
  const userId = useUser().id;
  const {data: saved} = useQuery({
    queryKey: ['saved-intents', userId],
    queryFn: () => readSavedIntents(userId),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    retry: true,
  });
  useEffect(() => {
    if (!saved) return;
    reopenPayments(saved);
    if (saved[0]) resumePayment(saved[0]);
  }, [saved]);
  useEffect(
    () => () => {
      dropResumedPayment();
      unloadPayments();
    },
    [userId],
  );
}

/** It only ever asks. Sending again is the user's choice. */
function usePolling(): void {
  const unanswered = useOpenPayments().filter(
    ({progress}) => progress.state === 'unknown' || progress.state === 'unseen',
  );
  useQueries({
    queries: unanswered.map(({intent}) => ({
      queryKey: ['payment-by-key', intent.idempotencyKey],
      queryFn: () => lookUpPayment(intent).then(() => null),
      retry: false,
      gcTime: 0,
      refetchInterval: ({state}: {state: {dataUpdateCount: number}}) =>
        state.dataUpdateCount < EAGER_POLLS ? EAGER_POLL_MS : PATIENT_POLL_MS,
    })),
  });
}

/** Keeps the wallet live, and learns the outcome of every payment that got no answer. */
export function PaymentWatcher(): null {
  useSavedIntents();
  usePolling();
  // Fetched from the start, so that paying waits for neither.
  useWallet();
  useBiometricApproval();

  useSocketConnect(refreshEverything);
  useSocketEvent('security:notice', () => noteSecurityChange({}));
  useSocketEvent('wallet:update', update => {
    const {transaction} = update;
    applyWalletUpdate(update);
    // Keys are per user, so the key on a payment from someone else settles nothing.
    const isMine = transaction.direction === 'out' || transaction.action === 'topup';
    if (isMine && findOpenPayment(transaction.idempotencyKey)) {
      recordProgress(transaction.idempotencyKey, {state: 'paid', transaction});
    }
  });
  return null;
}
