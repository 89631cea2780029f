import {Chips, SearchBar} from '@components/filters';
import {EmptyState, QueryList, Screen} from '@components/ui';
import {useDebounced} from '@utils/useDebounced';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAccounts, useFollowed} from '../../data/follows';
import {AccountRow} from '../components/AccountRow';

const LISTS = ['suggested', 'following'] as const;
const EMPTY_TITLES = {
  suggested: 'accounts.noSuggestions',
  following: 'accounts.noFollows',
  search: 'accounts.noMatch',
} as const;

export function AccountsScreen(): ReactElement {
  const {t} = useTranslation('feed');
  const [text, setText] = useState('');
  const [list, setList] = useState<(typeof LISTS)[number]>('suggested');
  const search = useDebounced(text.trim());
  const shown = search ? 'search' : list;
  const found = useAccounts(search);
  const followed = useFollowed(shown === 'following');
  return (
    <Screen title={t('accounts.title')} scroll={false} padded={false}>
      <View className="gap-3 px-5 py-1">
        <SearchBar label={t('accounts.search')} value={text} onChange={setText} />
        {!search && (
          <Chips
            label={t('accounts.show')}
            options={LISTS.map(value => ({value, label: t(`accounts.${value}`)}))}
            value={list}
            onChange={setList}
          />
        )}
      </View>
      <QueryList
        query={shown === 'following' ? followed : found}
        items={shown === 'following' ? followed.items : found.data?.items}
        keyOf={account => account.id}
        renderItem={account => <AccountRow key={account.id} account={account} />}
        empty={
          <EmptyState
            icon={Users}
            title={t(EMPTY_TITLES[shown])}
            message={t('accounts.searchHint')}
          />
        }
      />
    </Screen>
  );
}
