import type {ServerEventName, ServerEvents} from '@amps/core';
import {env} from '@config/env';
import {connectivityStore, recheckConnectivity} from '@services/connectivity';
import {useSession} from '@store/session';
import {useEffect, useEffectEvent} from 'react';
import {io} from 'socket.io-client';
import {renewAccess} from './refresh';

const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;

let offeredToken = '';

export const socket = io(env.serverUrl, {
  autoConnect: false,
  transports: ['websocket'],
  reconnectionDelay: FIRST_DELAY_MS,
  reconnectionDelayMax: LONGEST_DELAY_MS,
  auth: offer => {
    offeredToken = useSession.getState().tokens?.accessToken ?? '';
    offer({token: offeredToken});
  },
});

/**
 * Keeps the socket up until the returned function is called. Socket.IO comes back by itself from a
 * broken link, but not once the server has turned it away, which is how an expired token shows.
 */
export function keepSocketConnected(): () => void {
  let wanted = true;
  let refusals = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function follow(): void {
    if (!wanted || !connectivityStore.getState().online) socket.disconnect();
    else if (!socket.active) socket.connect();
  }

  function renewAndConnect(): void {
    clearTimeout(timer);
    const delay = Math.min(FIRST_DELAY_MS * (2 ** refusals++ - 1), LONGEST_DELAY_MS);
    timer = setTimeout(() => renewAccess(offeredToken).then(follow, follow), delay);
  }

  function onConnect(): void {
    refusals = 0;
  }

  function onDisconnect(reason: string): void {
    if (reason === 'io server disconnect') renewAndConnect();
    else if (reason !== 'io client disconnect') recheckConnectivity();
  }

  function onError(): void {
    if (!socket.active) renewAndConnect();
  }

  socket.on('connect', onConnect).on('disconnect', onDisconnect).on('connect_error', onError);
  const stopFollowing = connectivityStore.subscribe((now, before) => {
    if (now.online !== before.online) follow();
  });
  follow();

  return () => {
    wanted = false;
    clearTimeout(timer);
    stopFollowing();
    socket.off('connect', onConnect).off('disconnect', onDisconnect).off('connect_error', onError);
    socket.disconnect();
    // Anything still buffered belongs to the user who is leaving.
    socket.sendBuffer = [];
  };
}

export function useSocketEvent<Name extends ServerEventName>(
  name: Name,
  handler: (payload: ServerEvents[Name]) => unknown,
): void {
  const handle = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload: ServerEvents[Name]): unknown => handle(payload);
    socket.on<string>(name, listener);
    return () => void socket.off<string>(name, listener);
  }, [name]);
}

/** Runs on each connect, and at once if connected: the time to fetch whatever was missed. */
export function useSocketConnect(handler: () => unknown): void {
  const handle = useEffectEvent(handler);
  useEffect(() => {
    const listener = (): unknown => handle();
    socket.on('connect', listener);
    if (socket.connected) listener();
    return () => void socket.off('connect', listener);
  }, []);
}
