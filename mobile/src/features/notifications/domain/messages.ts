import {
  amountToText,
  type Call,
  type Message,
  type SecurityNotice,
  type Transaction,
} from '@amps/core';
import {currentLocale, i18n} from '@i18n';
import type {PushMessage} from '@services/push';

const t = i18n.getFixedT(null, 'notifications');

interface Incoming {
  conversationId: string;
  title: string;
  preview: string;
  message: Message;
}

/** One notification for each conversation, showing its latest message. */
export function aboutMessage({
  conversationId,
  title,
  preview,
  message,
}: Incoming): PushMessage | null {
  // A payment card has the wallet's own notification.
  if (message.silent || message.kind === 'payment') return null;
  const topic = message.kind === 'call' ? 'calls' : 'messages';
  return {id: `${topic}:${conversationId}`, topic, title, body: preview, data: {conversationId}};
}

export function aboutRing({id, peer}: Call): PushMessage {
  const body = t('incomingCall');
  return {id: `ring:${id}`, topic: 'calls', title: peer.displayName, body, data: {callId: id}};
}

const PROVIDER_NEWS = {
  topup: {completed: 'added', failed: 'addFailed'},
  withdrawal: {completed: 'withdrawn', failed: 'withdrawalFailed'},
} as const;

/** Money that arrived, or a provider's verdict. A pending payment is never announced. */
export function aboutMoney(transaction: Transaction): PushMessage | null {
  const {id, type, status, direction, amountMinor, currency, senderName} = transaction;
  if (status !== 'completed' && status !== 'failed') return null;
  const amount = amountToText(amountMinor, currency, currentLocale());
  const about = {id: `money:${id}`, topic: 'money', data: {transactionId: id}} as const;
  if (type === 'topup' || type === 'withdrawal') {
    const title = t(`money.${PROVIDER_NEWS[type][status]}`, {amount});
    return {...about, title, body: t('money.seeReceipt')};
  }
  if (direction === 'out' || status === 'failed') return null;
  const body = senderName ? t('money.from', {name: senderName}) : t('money.seeReceipt');
  return {...about, title: t('money.received', {amount}), body};
}

export function aboutSecurity({id, kind}: SecurityNotice): PushMessage {
  const title = t(`security.${kind}`);
  const body = t('security.notYou');
  return {id: `security:${id}`, topic: 'security', title, body, data: {noticeId: id}};
}
