import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import type {Chat} from '../../data/cache';
import {showChat} from '../../data/incoming';
import {markRead} from '../../data/seen';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks messages as read for as long as their conversation is really in front of the user. */
export function useReading({conversation, thread}: Chat): void {
  const {id, peer, progress, unreadCount} = conversation;
  const foreground = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  const reading = useIsFocused() && foreground;
  const hasNews =
    unreadCount > 0 ||
    thread.messages.some(message => message.senderId === peer.id && message.seq > progress.readSeq);
  const readUpTo = reading && hasNews && thread.syncedSeq > progress.readSeq ? thread.syncedSeq : 0;

  useEffect(() => (reading ? showChat(id) : undefined), [id, reading]);
  useEffect(() => {
    if (readUpTo > 0) markRead(id, readUpTo);
  }, [id, readUpTo]);
}
