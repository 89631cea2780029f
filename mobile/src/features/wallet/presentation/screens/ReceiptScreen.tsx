import {receiptText, type Transaction} from '@amps/core';
import {errorText} from '@api';
import {Button, Notice, QueryView, Screen, Text, toast} from '@components/ui';
import {SupportContact} from '@features/support';
import {useTransaction} from '@features/payments';
import {useAppNavigation, type ScreenProps} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {sharing} from '@services/sharing';
import Share from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ReceiptActions} from '../components/ReceiptActions';
import {ReceiptCard, ReceiptQr} from '../components/ReceiptCard';
import {useReceiptInput} from '../hooks/useReceiptInput';

function ReceiptBody({
  transaction,
  isLive,
}: {
  transaction: Transaction;
  isLive: boolean;
}): ReactElement {
  const {t} = useTranslation('wallet');
  const input = useReceiptInput(transaction);
  const {action, direction, status} = transaction;
  const isRegrettable = action === 'transfer' && direction === 'out' && status === 'completed';
  const mayNeedHelp = (action === 'topup' || action === 'withdrawal') && status !== 'completed';
  return (
    <>
      {!isLive && <Notice tone="neutral" message={t('receipt.saved')} />}
      <ReceiptCard {...input}>
        <ReceiptActions {...input} />
      </ReceiptCard>
      {isRegrettable && (
        <Text variant="caption" className="text-center">
          {t('receipt.wrongPerson')}
        </Text>
      )}
      {mayNeedHelp && <SupportContact />}
      <ReceiptQr {...input} />
    </>
  );
}

function ReceiptFooter({transaction}: {transaction: Transaction}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const input = useReceiptInput(transaction);

  async function share(): Promise<void> {
    try {
      if ((await sharing.text(receiptText(input))) === 'copied') toast(t('copied'));
    } catch (error) {
      toast(errorText(error), 'danger');
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        icon={Share}
        label={t('share')}
        className="min-w-[45%] grow"
        onPress={share}
      />
      <Button label={t('done')} className="min-w-[45%] grow" onPress={navigation.goBack} />
    </View>
  );
}

export function ReceiptScreen({route}: ScreenProps<'Receipt'>): ReactElement {
  const {t} = useTranslation('wallet');
  const online = useOnline();
  const query = useTransaction(route.params.transactionId);
  return (
    <Screen
      title={t('receipt.title')}
      onRefresh={query.refetch}
      footer={query.data && <ReceiptFooter transaction={query.data} />}>
      <QueryView query={query}>
        {transaction => (
          <ReceiptBody
            key={transaction.id}
            transaction={transaction}
            isLive={online && !query.isError}
          />
        )}
      </QueryView>
    </Screen>
  );
}
