import {MESSAGE_MAX_LENGTH} from '@amps/core';
import {MessageInput} from '@components/form';
import {IconButton, Text, toast} from '@components/ui';
import {discardPhoto, usePhotoPicker} from '@features/media';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDraft} from '../../data/drafts';
import {queueMessage} from '../../data/sending';

const MAX_PHOTOS_AT_ONCE = 4;

export function Composer({conversationId}: {conversationId: string}): ReactElement {
  const {t} = useTranslation('chat');
  const picker = usePhotoPicker();
  const [text, setText] = useDraft(conversationId);
  const body = text.trim();
  const tooLong = body.length > MESSAGE_MAX_LENGTH;

  async function sendText(): Promise<void> {
    setText(() => '');
    try {
      await queueMessage(conversationId, {body});
    } catch {
      setText(typedSince => text + typedSince);
      toast(t('notSaved'), 'danger');
    }
  }

  async function sendPhotos(): Promise<void> {
    for (const photo of await picker.pick(MAX_PHOTOS_AT_ONCE)) {
      try {
        await queueMessage(conversationId, {photo});
      } catch {
        toast(t('notSaved'), 'danger');
        await discardPhoto(photo);
      }
    }
  }

  return (
    <View className="border-t border-line bg-card p-2">
      {tooLong && (
        <Text role="alert" variant="caption" tone="danger" className="px-2 pb-2">
          {t('tooLong', {limit: MESSAGE_MAX_LENGTH, length: body.length})}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <IconButton icon={ImagePlus} tone="muted" label={t('sendPhoto')} onPress={sendPhotos} />
        <MessageInput label={t('message')} value={text} onChange={typed => setText(() => typed)} />
        <IconButton
          icon={SendHorizontal}
          filled
          label={t('send')}
          disabled={!body || tooLong}
          onPress={sendText}
        />
      </View>
      {picker.sheet}
    </View>
  );
}
