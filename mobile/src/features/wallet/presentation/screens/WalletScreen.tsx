import {queryClient} from '@api';
import {Button, EmptyState, IconButton, QueryView, Screen, Text} from '@components/ui';
import {OpenPaymentRows, useWallet, WALLET_QUERY_KEY} from '@features/payments';
import {useAppNavigation} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {useUser} from '@store/session';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useHistory} from '../../data/history';
import {BalanceHero} from '../components/BalanceHero';
import {HistoryList} from '../components/HistoryList';
import {SafetyNotice} from '../components/SafetyNotice';
import {WalletActions} from '../components/WalletActions';

const OLD_AFTER_MS = 5 * 60_000;

function WalletHeader(): ReactElement {
  const {t} = useTranslation('wallet');
  const navigation = useAppNavigation();
  const online = useOnline();
  const query = useWallet();
  const isOld = Date.now() - query.dataUpdatedAt > OLD_AFTER_MS;
  const isStale = !online || query.failureCount > 0 || (query.isFetching && isOld);
  return (
    <>
      <QueryView query={query}>
        {wallet => (
          <BalanceHero wallet={wallet} staleSince={isStale ? query.dataUpdatedAt : undefined} />
        )}
      </QueryView>
      <OpenPaymentRows />
      <WalletActions />
      <SafetyNotice />
      <View className="-mb-3 -mr-2 -mt-1 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-4">
          <Text variant="heading">{t('history.title')}</Text>
          <Button
            variant="ghost"
            size="pill"
            label={t('check.title')}
            className="-ml-4"
            onPress={() => navigation.navigate('CheckReceipt')}
          />
        </View>
        <IconButton
          icon={Search}
          tone="accent"
          label={t('history.open')}
          onPress={() => navigation.navigate('History')}
        />
      </View>
    </>
  );
}

export function WalletScreen(): ReactElement {
  const {t} = useTranslation('wallet');
  const {handle} = useUser();
  const history = useHistory({});
  const refetch = (): Promise<void> => queryClient.invalidateQueries({queryKey: WALLET_QUERY_KEY});
  return (
    <Screen title={t('title')} scroll={false} padded={false}>
      <HistoryList
        query={history}
        onRefresh={refetch}
        header={<WalletHeader />}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t('history.empty')}
            message={t('history.emptyHint', {handle})}
          />
        }
      />
    </Screen>
  );
}
