import type {Call} from '@amps/core';
import {useSocketConnect, useSocketEvent} from '@api';
import {useChatAddOn} from '@features/chat';
import {useAppNavigation} from '@navigation/routes';
import {Keyboard} from 'react-native';
import {currentCall, hangUp, hasLeft} from '../../data/calls';
import {conversationAddOn} from './conversationAddOn';

/** Opens the Call screen for a call that rings, or that began while the socket was down. */
export function CallWatcher(): null {
  const navigation = useAppNavigation();
  useChatAddOn(conversationAddOn);

  function open(call: Call | null): void {
    if (!call) return;
    if (hasLeft(call.id)) return hangUp(call.id);
    Keyboard.dismiss();
    navigation.navigate('Call', {callId: call.id}, {pop: true});
  }

  useSocketEvent('call:ring', open);
  // If this fails, so will the socket, and the next connect asks again.
  useSocketConnect(() => currentCall().then(open, () => undefined));
  return null;
}
