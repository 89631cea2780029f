import {foldText, type Page, type Person} from '@amps/core';
import {api} from '@api';
import {Avatar, EmptyState, ListRow, QueryList} from '@components/ui';
import {useUser} from '@store/session';
import {useQuery} from '@tanstack/react-query';
import {useDebounced} from '@utils/useDebounced';
import UserSearch from 'lucide-react-native/icons/user-search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {savedList} from '../../data/cache';
import {detailOf} from '../previews';

const TYPING_PAUSE_MS = 400;

interface PeopleResultsProps {
  text: string;
  onPick: (userId: string) => unknown;
}

/** People the user already chats with, found by name and offline too, then the server's matches. */
export function PeopleResults({text, onPick}: PeopleResultsProps): ReactElement {
  const {t} = useTranslation('chat');
  const me = useUser();
  const q = useDebounced(text.trim(), TYPING_PAUSE_MS);
  const search = useQuery({
    queryKey: ['people', 'search', q],
    queryFn: ({signal}) => api.get<Page<Person>>('/users/search', {q}, {signal}),
    enabled: q !== '',
    staleTime: 30_000,
  });

  const wanted = foldText(text.trim().replace(/^@/, ''));
  const known = (savedList()?.items ?? [])
    .map(conversation => conversation.peer)
    .filter(
      peer => !peer.deleted && foldText(`${peer.displayName} ${peer.handle}`).includes(wanted),
    );
  const shown = new Set([me.id, ...known.map(person => person.id)]);
  const found = search.data?.items.filter(person => !shown.has(person.id)) ?? [];

  return (
    <QueryList
      query={search}
      items={[...known, ...found]}
      keyOf={person => person.id}
      renderItem={person => (
        <ListRow
          leading={<Avatar name={person.displayName} photoUrl={person.photoUrl} />}
          title={person.displayName}
          subtitle={detailOf(person)}
          chevron
          onPress={() => onPick(person.id)}
        />
      )}
      empty={
        <EmptyState icon={UserSearch} title={t('nobodyFound')} message={t('nobodyFoundHint')} />
      }
    />
  );
}
