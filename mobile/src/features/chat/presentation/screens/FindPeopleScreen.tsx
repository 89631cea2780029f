import {SearchBar} from '@components/filters';
import {EmptyState, Screen} from '@components/ui';
import {useUser} from '@store/session';
import UserSearch from 'lucide-react-native/icons/user-search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PeopleResults} from '../components/PeopleResults';
import {useOpenChat} from '../hooks/useOpenChat';

export function FindPeopleScreen(): ReactElement {
  const {t} = useTranslation('chat');
  const {handle} = useUser();
  const openChat = useOpenChat('replace');
  const [search, setSearch] = useState('');
  const searching = search.trim() !== '';
  return (
    <Screen title={t('findPeople')} scroll={false} padded={false}>
      <View className="gap-3 px-5 pb-1">
        <SearchBar label={t('search')} value={search} onChange={setSearch} autoFocus />
        {!searching && (
          <EmptyState icon={UserSearch} title={t('findTitle')} message={t('findHint', {handle})} />
        )}
      </View>
      {searching && <PeopleResults text={search} onPick={openChat} />}
    </Screen>
  );
}
