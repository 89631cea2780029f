import {Button, ErrorNotice, Sheet, Text, toast} from '@components/ui';
import {clipboard} from '@services/clipboard';
import {useOnline} from '@services/connectivity';
import {outbox} from '@services/outbox';
import {useMutation} from '@tanstack/react-query';
import {formatDateTime} from '@utils/dates';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteForMe} from '../../data/chats';
import type {Entry} from '../../domain/timeline';

interface MessageOptionsProps {
  entry: Entry;
  visible: boolean;
  onClose: () => void;
}

export function MessageOptions({entry, visible, onClose}: MessageOptionsProps): ReactElement {
  const {t} = useTranslation('chat');
  const {t: tc} = useTranslation();
  const online = useOnline();
  const {message, body, mine, status} = entry;
  const removal = useMutation({
    mutationFn: () => (entry.unsent ? outbox.discard(entry.unsent.id) : deleteForMe(entry.message)),
    onSuccess: onClose,
  });
  const hint = message?.kind === 'payment' ? t('deletePaymentHint') : t('deleteHint');

  async function copy(text: string): Promise<void> {
    await clipboard.copy(text);
    onClose();
    toast(tc('copied'));
  }

  return (
    <Sheet visible={visible} onClose={onClose} onHidden={removal.reset} title={t('options')}>
      <Text variant="label" weight="regular" tone="muted">
        {formatDateTime(entry.createdAt)}
        {mine && ` · ${t(`status.${status}`)}`}
      </Text>
      {body ? (
        <Button variant="secondary" icon={Copy} label={tc('copy')} onPress={() => copy(body)} />
      ) : null}
      <Button
        variant="danger"
        icon={Trash}
        label={message ? t('deleteForMe') : tc('delete')}
        loading={removal.isPending}
        disabled={Boolean(message) && !online}
        onPress={removal.mutate}
      />
      {message && <Text variant="caption">{online ? hint : tc('needsConnection')}</Text>}
      <ErrorNotice error={removal.error} />
    </Sheet>
  );
}
