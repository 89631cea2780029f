import type {Conversation} from '@amps/core';
import {Avatar, Button, ErrorNotice, ListRow, Sheet, Text} from '@components/ui';
import {useOnline} from '@services/connectivity';
import {useMutation} from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {setBlocked} from '../../data/chats';
import {detailOf} from '../previews';

interface Props {
  conversation: Conversation;
}

function BlockButton({
  conversation: {id, blocked},
  onDone,
}: Props & {onDone?: () => void}): ReactElement {
  const {t} = useTranslation('chat');
  const online = useOnline();
  const change = useMutation({mutationFn: () => setBlocked(id, !blocked), onSuccess: onDone});
  return (
    <>
      <Button
        variant={blocked ? 'secondary' : 'danger'}
        icon={blocked ? undefined : Ban}
        label={t(blocked ? 'unblock' : 'block')}
        loading={change.isPending}
        disabled={!online}
        onPress={change.mutate}
      />
      <ErrorNotice error={change.error} />
    </>
  );
}

export function ContactButton({conversation}: Props): ReactElement {
  const {t} = useTranslation('chat');
  const [open, setOpen] = useState(false);
  const {peer} = conversation;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('contact')}
        onPress={() => setOpen(true)}
        className="-mx-1 h-11 w-11 items-center justify-center active:opacity-70">
        <Avatar name={peer.displayName} photoUrl={peer.photoUrl} size={38} />
      </Pressable>
      <Sheet visible={open} onClose={() => setOpen(false)} title={t('contact')}>
        <ListRow
          plain
          leading={<Avatar name={peer.displayName} photoUrl={peer.photoUrl} size={56} />}
          title={peer.displayName}
          subtitle={detailOf(peer)}
        />
        <BlockButton conversation={conversation} onDone={() => setOpen(false)} />
        <Text variant="caption">{t('blockHint')}</Text>
      </Sheet>
    </>
  );
}

/** Stands where the composer would, and says why nothing can be written. */
export function ClosedNotice({conversation}: Props): ReactElement {
  const {t} = useTranslation('chat');
  const {peer} = conversation;
  return (
    <View className="gap-2 border-t border-line bg-card px-5 py-3">
      <Text variant="label" weight="regular" tone="muted" className="text-center">
        {peer.deleted ? t('problems.chat_closed') : t('youBlocked', {name: peer.displayName})}
      </Text>
      {!peer.deleted && <BlockButton conversation={conversation} />}
    </View>
  );
}
