import {confirm, IconButton, QueryView, Screen, toast, useMoneyText} from '@components/ui';
import {ReturnSheet} from '@features/payments';
import {useAppNavigation, type ScreenProps} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import Banknote from 'lucide-react-native/icons/banknote';
import {useEffect, useState, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Chat} from '../../data/cache';
import {useChat} from '../../data/chats';
import {trimChat} from '../../data/incoming';
import {queueMessage} from '../../data/sending';
import type {Entry} from '../../domain/timeline';
import {useAddOns} from '../addOns';
import {ClosedNotice, ContactButton} from '../components/Blocking';
import {Composer} from '../components/Composer';
import {MessageList} from '../components/MessageList';
import {MessageOptions} from '../components/MessageOptions';
import type {PaymentActions} from '../components/PaymentCardView';
import {useReading} from '../hooks/useReading';
import {nameOf} from '../previews';

function HeaderActions({conversation}: Pick<Chat, 'conversation'>): ReactElement | null {
  const {t} = useTranslation('chat');
  const navigation = useAppNavigation();
  const online = useOnline();
  const addOns = Object.values(useAddOns());
  const {peer, blocked} = conversation;
  if (peer.deleted) return null;
  return (
    <>
      {!blocked &&
        addOns.map(
          ({kind, HeaderButton}) =>
            HeaderButton && <HeaderButton key={kind} conversation={conversation} />,
        )}
      <IconButton
        icon={Banknote}
        tone="accent"
        label={t('sendMoney')}
        disabled={!online}
        onPress={() => navigation.navigate('Send', {recipientId: peer.id})}
      />
    </>
  );
}

function OpenConversation({chat}: {chat: Chat}): ReactElement {
  const {t} = useTranslation('chat');
  const moneyText = useMoneyText();
  const [options, setOptions] = useState<{entry: Entry; visible: boolean}>();
  const [returning, setReturning] = useState<ComponentProps<typeof ReturnSheet>['payment']>(null);
  const {conversation} = chat;
  const {id, peer} = conversation;
  const name = nameOf(peer);
  const closed = conversation.blocked || peer.deleted;
  useReading(chat);

  const askBack: PaymentActions['askBack'] = async (refId, {amountMinor, currency}) => {
    const amount = moneyText(amountMinor, currency);
    const sure = await confirm({
      title: t('payment.askTitle', {amount}),
      message: t('payment.askHint', {name}),
      confirmLabel: t('payment.ask'),
    });
    if (!sure) return;
    await queueMessage(id, {body: t('payment.askText', {amount}), refId}).catch(() =>
      toast(t('notSaved'), 'danger'),
    );
  };

  const giveBack: PaymentActions['giveBack'] = (transactionId, {amountMinor, currency}) =>
    setReturning({id: transactionId, amountMinor, currency, senderName: name});

  return (
    <Screen
      title={name}
      subtitle={peer.deleted ? undefined : `@${peer.handle}`}
      leading={peer.deleted ? undefined : <ContactButton conversation={conversation} />}
      actions={<HeaderActions conversation={conversation} />}
      scroll={false}
      padded={false}>
      <MessageList
        chat={chat}
        paymentActions={{
          askBack: closed ? null : askBack,
          giveBack: peer.deleted ? null : giveBack,
        }}
        onOptions={entry => setOptions({entry, visible: true})}
      />
      {closed ? <ClosedNotice conversation={conversation} /> : <Composer conversationId={id} />}
      {options && (
        <MessageOptions {...options} onClose={() => setOptions({...options, visible: false})} />
      )}
      <ReturnSheet payment={returning} onClose={() => setReturning(null)} />
    </Screen>
  );
}

export function ConversationScreen({route}: ScreenProps<'Conversation'>): ReactElement {
  const {t} = useTranslation('chat');
  const {conversationId} = route.params;
  const chat = useChat(conversationId);
  useEffect(() => () => trimChat(conversationId), [conversationId]);

  if (chat.data) return <OpenConversation key={conversationId} chat={chat.data} />;
  return (
    <Screen title={t('conversation')}>
      <QueryView query={chat}>{() => null}</QueryView>
    </Screen>
  );
}
