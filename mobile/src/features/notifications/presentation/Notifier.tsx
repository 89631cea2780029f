import {useSocketEvent} from '@api';
import {onIncomingMessage} from '@features/chat';
import {useAppNavigation} from '@navigation/routes';
import {push, type PushMessage} from '@services/push';
import {currentUser} from '@store/session';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useMutedTopics} from '../data/switches';
import {aboutMessage, aboutMoney, aboutRing, aboutSecurity} from '../domain/messages';

function raise(message: PushMessage | null): void {
  const user = currentUser();
  if (!message || !user || useMutedTopics.getState()[user.id]?.[message.topic]) return;
  push.show(message).catch(console.warn);
}

/** Turns socket events into notifications, and opens what a tapped one is about. */
export function Notifier(): null {
  const {t} = useTranslation('notifications');
  const navigation = useAppNavigation();

  useEffect(() => {
    push.register(t('topics', {returnObjects: true})).catch(console.warn);
  }, [t]);

  // The next person to sign in here must not find this one's notifications.
  useEffect(() => () => void push.dismissAll(), []);

  useEffect(
    () =>
      push.onMessage(({conversationId, transactionId, noticeId}) => {
        // A ringing call has opened its own screen already.
        if (conversationId) navigation.navigate('Conversation', {conversationId});
        else if (transactionId) navigation.navigate('Receipt', {transactionId});
        else if (noticeId) navigation.navigate('Settings');
      }),
    [navigation],
  );

  useEffect(() => onIncomingMessage(incoming => raise(aboutMessage(incoming))), []);
  useSocketEvent('wallet:update', ({transaction}) => raise(aboutMoney(transaction)));
  useSocketEvent('security:notice', notice => raise(aboutSecurity(notice)));
  useSocketEvent('call:ring', call => AppState.currentState !== 'active' && raise(aboutRing(call)));
  useSocketEvent(
    'call:state',
    call => call.state !== 'ringing' && push.dismiss(aboutRing(call).id),
  );
  return null;
}
