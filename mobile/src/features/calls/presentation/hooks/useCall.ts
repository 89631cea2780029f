import {isLiveCall, RING_SECONDS, type Call, type RoomOrders, type RoomReport} from '@amps/core';
import {api} from '@api';
import {callAudio} from '@services/callAudio';
import {permissions} from '@services/permissions';
import {useUser} from '@store/session';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useMemo, useRef, useState} from 'react';
import {hangUp} from '../../data/calls';
import {statusOf, type CallStatus, type Link} from '../../domain/progress';
import {useCallSync} from './useCallSync';

export type Toggle = 'mute' | 'speaker' | 'camera';

// The server ends the ringing. This is for a phone that has lost the server meanwhile.
const GIVE_UP_RINGING_MS = (RING_SECONDS + 15) * 1000;

export interface LiveCall {
  call: Call | null;
  status: CallStatus | null;
  error: unknown;
  over: boolean;
  /** There is nothing to show: it was missed, declined or answered on another device. */
  gone: boolean;
  connectedAt: number | null;
  denied: 'microphone' | 'camera' | null;
  toggles: Record<Toggle, boolean>;
  /** Null while the room page should not be open. */
  orders: RoomOrders | null;
  answering: boolean;
  answer: () => void;
  end: () => void;
  toggle: (name: Toggle) => Promise<void>;
  onReport: (report: RoomReport) => void;
}

function useCallSounds(status: CallStatus | null, onCall: boolean, speaker: boolean): void {
  useEffect(() => (status === 'incoming' ? callAudio.ring() : undefined), [status]);
  useEffect(() => (onCall ? callAudio.enterCall() : undefined), [onCall]);
  useEffect(() => (status === 'ringing' ? callAudio.ringBack() : undefined), [status]);
  useEffect(() => (onCall ? callAudio.setSpeaker(speaker) : undefined), [onCall, speaker]);
}

export function useCall(callId: string): LiveCall {
  const user = useUser();
  const [left, setLeft] = useState(false);
  const [link, setLink] = useState<Link>('connecting');
  const [connectedAt, setConnectedAt] = useState<number | null>(null);
  const [denied, setDenied] = useState<LiveCall['denied']>(null);
  const [toggles, setToggles] = useState({mute: false, speaker: false, camera: false});
  const {call, ice, peerSignal, elsewhere, error, sync, publish} = useCallSync(callId, left);

  const outgoing = call?.callerId === user.id;
  const over = left || (call !== null && !isLiveCall(call));
  const status = call && (left && link !== 'failed' ? 'ended' : statusOf(call, outgoing, link));
  const inRoom = !over && ice !== null;
  useCallSounds(status, inRoom || status === 'ringing', toggles.speaker);

  // Leaving the screen in any way, the Back button included, hangs up.
  const needsHangUp = useRef(true);
  needsHangUp.current = !over;
  useEffect(() => () => void (needsHangUp.current && hangUp(callId)), [callId]);

  const ringing = call?.state === 'ringing';
  useEffect(() => {
    if (!ringing) return;
    const timer = setTimeout(() => setLeft(true), GIVE_UP_RINGING_MS);
    return () => clearTimeout(timer);
  }, [ringing]);

  const answering = useMutation({
    async mutationFn() {
      const allowed = await permissions.request('microphone');
      setDenied(allowed ? null : 'microphone');
      if (allowed) await api.post(`/calls/${callId}/answer`).finally(sync);
    },
  });

  function end(): void {
    setLeft(true);
    hangUp(callId);
  }

  function setCamera(camera: boolean, refused: boolean): void {
    setDenied(refused ? 'camera' : null);
    setToggles(before => ({...before, camera, speaker: before.speaker || camera}));
  }

  async function toggle(name: Toggle): Promise<void> {
    if (name !== 'camera' || toggles.camera)
      return setToggles({...toggles, [name]: !toggles[name]});
    const allowed = await permissions.request('camera');
    setCamera(allowed, !allowed);
  }

  function onReport(report: RoomReport): void {
    if (report.type === 'ready') return;
    if (report.type === 'signal') return publish(report.signal);
    if (report.type === 'no_camera') return setCamera(false, true);
    if (report.type === 'no_microphone') setDenied('microphone');
    else setLink(report.type);
    if (report.type === 'connected') setConnectedAt(since => since ?? Date.now());
    else if (report.type !== 'reconnecting') end();
  }

  const {mute: muted, camera} = toggles;
  const orders = useMemo(
    () => (inRoom ? {offers: outgoing, muted, camera, ice, peerSignal} : null),
    [inRoom, outgoing, muted, camera, ice, peerSignal],
  );

  return {
    call,
    status,
    error: call ? (status === 'incoming' ? answering.error : null) : error,
    over,
    gone: elsewhere || (over && !outgoing && !call?.startedAt),
    connectedAt,
    denied,
    toggles,
    orders,
    answering: answering.isPending,
    answer: answering.mutate,
    end,
    toggle,
    onReport,
  };
}
