import {problemText} from '@api';
import type {Transaction} from '@amps/core';
import {Notice, QueryView, Screen} from '@components/ui';
import {useWallet} from '@features/payments';
import {useAppNavigation, type ScreenProps, type SendParams} from '@navigation/routes';
import {CommonActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {listedPerson, useRecipient} from '../../data/recipients';
import {RecipientPicker} from '../components/RecipientPicker';
import {TransferForm} from '../components/TransferForm';

function SendTo({recipientId, amount}: SendParams & {recipientId: string}): ReactElement {
  const {t} = useTranslation('wallet');
  const navigation = useAppNavigation();
  const recipient = useRecipient(recipientId);
  const wallet = useWallet();
  const person = recipient.data?.person ?? listedPerson(recipientId);

  // Going back from the receipt must not land on a form that is ready to pay again.
  function showReceipt({id}: Transaction): void {
    navigation.dispatch(state => {
      const kept = state.routes.filter(route => route.name !== 'Send');
      const routes = [...kept, {name: 'Receipt', params: {transactionId: id}}];
      return CommonActions.reset({...state, routes, index: kept.length} as typeof state);
    });
  }

  if (person && !person.deleted && wallet.data) {
    return (
      <TransferForm
        person={person}
        recipient={recipient}
        wallet={wallet.data}
        start={amount}
        onPaid={showReceipt}
      />
    );
  }
  return (
    <Screen title={t('send.title')}>
      <QueryView<unknown> query={person ? wallet : recipient}>
        {() => <Notice tone="warning" message={problemText({code: 'recipient_not_found'})} />}
      </QueryView>
    </Screen>
  );
}

export function SendScreen({route: {params}, navigation}: ScreenProps<'Send'>): ReactElement {
  return params?.recipientId ? (
    <SendTo key={params.recipientId} recipientId={params.recipientId} amount={params.amount} />
  ) : (
    <RecipientPicker onPick={recipientId => navigation.push('Send', {recipientId})} />
  );
}
