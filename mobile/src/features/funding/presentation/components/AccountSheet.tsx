import type {Destination} from '@amps/core';
import {useSandbox} from '@api';
import {
  Button,
  ErrorNotice,
  IconButton,
  IconDisc,
  ListRow,
  Notice,
  Sheet,
  Text,
} from '@components/ui';
import {useMutation} from '@tanstack/react-query';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {forgetDestination} from '../../data/queries';
import {destinationText, type AccountChoice} from '../../domain/destinations';
import {DestinationFields, useDestinationForm} from './DestinationFields';

export function AccountIcon({destination}: {destination: Destination | null}): ReactElement {
  return (
    <IconDisc icon={destination?.kind === 'bank' ? Landmark : Smartphone} tone="accent" size={36} />
  );
}

interface AccountSheetProps {
  visible: boolean;
  title: string;
  choices: AccountChoice[];
  allowBank: boolean;
  onChoose: (destination: Destination) => void;
  onClose: () => void;
}

export function AccountSheet(props: AccountSheetProps): ReactElement {
  const {visible, title, choices, allowBank, onChoose, onClose} = props;
  const {t} = useTranslation('funding');
  const sandbox = useSandbox();
  const form = useDestinationForm();
  const forget = useMutation({mutationFn: forgetDestination});

  function caption({source, destination}: AccountChoice): string {
    if (source !== 'saved') return t(`sources.${source}`);
    return destination.kind === 'bank' ? destination.accountName : t('sources.saved');
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={<Button label={t('useAccount')} onPress={form.handleSubmit(onChoose)} />}>
      {choices.map(choice => {
        const {id, destination} = choice;
        const account = destinationText(destination);
        return (
          <View key={id ?? choice.source} className="flex-row items-center gap-1">
            <View className="flex-1">
              <ListRow
                title={account}
                subtitle={caption(choice)}
                leading={<AccountIcon destination={destination} />}
                onPress={() => onChoose(destination)}
              />
            </View>
            {id && (
              <IconButton
                icon={Trash}
                tone="muted"
                label={t('forget', {account})}
                disabled={forget.isPending}
                onPress={() => forget.mutate(id)}
              />
            )}
          </View>
        );
      })}
      <ErrorNotice error={forget.error} />
      {choices.length > 0 && (
        <Text variant="overline" tone="muted" className="mt-2">
          {t('anotherAccount')}
        </Text>
      )}
      <DestinationFields form={form} allowBank={allowBank} />
      {sandbox && (
        <Notice tone="neutral" title={t('sandbox.title')} message={t('sandbox.numbers')} />
      )}
    </Sheet>
  );
}
