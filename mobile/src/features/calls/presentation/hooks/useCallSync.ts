import {isLiveCall, laterSignal, type Call, type CallSignal, type CallSync} from '@amps/core';
import {api, useSocketConnect, useSocketEvent} from '@api';
import {useCallback, useEffect, useRef, useState} from 'react';
import {laterCall} from '../../domain/progress';

const SYNC_EVERY_MS = 5000;

interface Known extends Omit<CallSync, 'call'> {
  call: Call | null;
  /** The call is active on another of this user's devices. */
  elsewhere: boolean;
  error: unknown;
}

interface Synced extends Known {
  sync: () => void;
  publish: (signal: CallSignal) => void;
}

/**
 * Follows one call. Events make it quick; the regular sync repairs whatever they lose, and tells
 * the server that this side is still there.
 */
export function useCallSync(callId: string, stopped: boolean): Synced {
  const [known, setKnown] = useState<Known>({
    call: null,
    ice: null,
    peerSignal: null,
    elsewhere: false,
    error: null,
  });
  const unsent = useRef<CallSignal>(undefined);
  const knownRevision = useRef(0);
  knownRevision.current = known.peerSignal?.revision ?? 0;
  const following = !stopped && (known.call === null || isLiveCall(known.call));

  const sync = useCallback(() => {
    const signal = unsent.current;
    const request = {signal, knownRevision: knownRevision.current};
    api.post<CallSync>(`/calls/${callId}/sync`, request).then(
      reply => {
        if (unsent.current === signal) unsent.current = undefined;
        setKnown(before => ({
          call: laterCall(before.call, reply.call),
          ice: reply.ice ?? before.ice,
          peerSignal: laterSignal(before.peerSignal, reply.peerSignal),
          elsewhere: before.elsewhere || (reply.call.state === 'active' && !reply.ice),
          error: null,
        }));
      },
      (error: unknown) => setKnown(before => ({...before, error})),
    );
  }, [callId]);

  useEffect(() => {
    if (!following) return;
    sync();
    const timer = setInterval(sync, SYNC_EVERY_MS);
    return () => clearInterval(timer);
  }, [following, sync]);

  useSocketConnect(() => following && known.call && sync());
  useSocketEvent('call:state', call => {
    if (call.id !== callId) return;
    setKnown(before => ({...before, call: laterCall(before.call, call)}));
    if (call.state === 'active') sync();
  });
  useSocketEvent('call:signal', event => {
    if (event.callId !== callId) return;
    setKnown(before => ({...before, peerSignal: laterSignal(before.peerSignal, event.signal)}));
  });

  function publish(signal: CallSignal): void {
    unsent.current = signal;
    sync();
  }

  return {...known, sync, publish};
}
