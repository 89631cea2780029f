import {EmptyState, Section} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAccounts} from '../../data/follows';
import {AccountRow} from './AccountRow';

export function EmptyFeed(): ReactElement {
  const {t} = useTranslation('feed');
  const navigation = useAppNavigation();
  const suggestions = useAccounts().data?.items ?? [];
  const search = {label: t('accounts.title'), onPress: () => navigation.navigate('FeedAccounts')};
  return (
    <View className="gap-4">
      <EmptyState
        icon={Newspaper}
        title={t('empty.title')}
        message={t('empty.message')}
        action={suggestions.length ? undefined : search}
      />
      {suggestions.length > 0 && (
        <Section title={t('accounts.suggested')}>
          {suggestions.map(account => (
            <AccountRow key={account.id} account={account} />
          ))}
        </Section>
      )}
    </View>
  );
}
