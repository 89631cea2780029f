import type {Page, Person} from '@amps/core';
import {api} from '@api';
import {SearchBar} from '@components/filters';
import {Avatar, ListRow, QueryView, Sheet, Text} from '@components/ui';
import {useQuery} from '@tanstack/react-query';
import {useDebounced} from '@utils/useDebounced';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

interface PersonPickerProps {
  visible: boolean;
  title: string;
  onPick: (person: Person) => void;
  onClose: () => void;
}

export function PersonPicker({visible, title, onPick, onClose}: PersonPickerProps): ReactElement {
  const {t} = useTranslation('business');
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const query = useQuery({
    queryKey: ['people', 'picker', q],
    queryFn: () => api.get<Page<Person>>('/users/search', {q}),
    enabled: visible && q !== '',
  });
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <SearchBar label={t('people.search')} value={search} onChange={setSearch} />
      {q === '' && (
        <Text variant="label" weight="regular" tone="muted" className="pb-2">
          {t('people.hint')}
        </Text>
      )}
      {q !== '' && (
        <QueryView query={query}>
          {({items}) => (
            <>
              {items.length === 0 && <Text tone="muted">{t('people.none')}</Text>}
              {items.map(person => (
                <ListRow
                  plain
                  key={person.id}
                  title={person.displayName}
                  subtitle={`@${person.handle}`}
                  leading={<Avatar name={person.displayName} photoUrl={person.photoUrl} />}
                  onPress={() => onPick(person)}
                />
              ))}
            </>
          )}
        </QueryView>
      )}
    </Sheet>
  );
}
