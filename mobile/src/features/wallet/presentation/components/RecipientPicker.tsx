import {SearchBar} from '@components/filters';
import {Avatar, EmptyState, ListRow, QueryList, Screen, Text} from '@components/ui';
import {useUser} from '@store/session';
import {useDebounced} from '@utils/useDebounced';
import SearchX from 'lucide-react-native/icons/search-x';
import UserSearch from 'lucide-react-native/icons/user-search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePeople} from '../../data/recipients';
import {personDetail} from '../../domain/sending';

export function RecipientPicker({onPick}: {onPick: (personId: string) => void}): ReactElement {
  const {t} = useTranslation('wallet');
  const me = useUser();
  const [text, setText] = useState('');
  const search = useDebounced(text.trim(), 400);
  const query = usePeople(search);
  const people = query.data?.items.filter(person => person.id !== me.id && !person.deleted);
  return (
    <Screen title={t('send.title')} scroll={false} padded={false}>
      <View className="px-5 py-2">
        <SearchBar label={t('send.search')} value={text} onChange={setText} />
      </View>
      <QueryList
        query={query}
        items={people}
        keyOf={person => person.id}
        header={
          !search && people?.length ? <Text variant="overline">{t('send.recent')}</Text> : null
        }
        renderItem={person => (
          <ListRow
            leading={<Avatar name={person.displayName} photoUrl={person.photoUrl} />}
            title={person.displayName}
            subtitle={personDetail(person)}
            chevron
            onPress={() => onPick(person.id)}
          />
        )}
        empty={
          search ? (
            <EmptyState icon={SearchX} title={t('send.nobody')} message={t('send.nobodyHint')} />
          ) : (
            <EmptyState icon={UserSearch} title={t('send.who')} message={t('send.whoHint')} />
          )
        }
      />
    </Screen>
  );
}
