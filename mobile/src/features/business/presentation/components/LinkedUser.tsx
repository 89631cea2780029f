import type {Person} from '@amps/core';
import {api, queryClient} from '@api';
import {Avatar, Button, IconButton, ListRow, Text} from '@components/ui';
import {useQuery} from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PersonPicker} from './PersonPicker';

interface LinkedUserProps {
  userId: string | null | undefined;
  onChange: (person: Person | null) => void;
}

const personKey = (id: LinkedUserProps['userId']): unknown[] => ['people', 'linked', id];

export function LinkedUser({userId, onChange}: LinkedUserProps): ReactElement {
  const {t} = useTranslation('business');
  const [picking, setPicking] = useState(false);
  const {data: person} = useQuery({
    queryKey: personKey(userId),
    queryFn: () => api.get<Person>(`/users/${userId}`),
    enabled: Boolean(userId),
  });
  function pick(picked: Person): void {
    queryClient.setQueryData(personKey(picked.id), picked);
    setPicking(false);
    onChange(picked);
  }
  const name = person?.displayName ?? t('customers.onAmps');
  return (
    <View className="gap-1">
      {userId ? (
        <ListRow
          title={name}
          subtitle={person && `@${person.handle}`}
          leading={<Avatar name={name} photoUrl={person?.photoUrl} />}
          trailing={
            <IconButton icon={X} label={t('customers.unlink')} onPress={() => onChange(null)} />
          }
        />
      ) : (
        <Button
          variant="secondary"
          icon={Link}
          label={t('customers.link')}
          onPress={() => setPicking(true)}
        />
      )}
      <Text variant="caption">{t('customers.linkHint')}</Text>
      <PersonPicker
        visible={picking}
        title={t('customers.link')}
        onPick={pick}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}
