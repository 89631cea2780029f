import {FEED_LIMITS, postLength} from '@amps/core';
import {Chips} from '@components/filters';
import {Field, TextField, useLeaveGuard} from '@components/form';
import {Button, ErrorNotice, Notice, Screen, Text, toast} from '@components/ui';
import {useBusiness} from '@features/business';
import {discardPhoto} from '@features/media';
import type {ScreenProps} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {newId} from '@services/ids';
import {useUser} from '@store/session';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {publish, type Draft} from '../../data/posts';
import {DraftPhotos} from '../components/DraftPhotos';

export function ComposeScreen({route, navigation}: ScreenProps<'Compose'>): ReactElement {
  const {t} = useTranslation('feed');
  const user = useUser();
  const online = useOnline();
  const business = useBusiness().data;
  const [draft, setDraft] = useState<Draft>(() => ({
    clientId: newId(),
    text: '',
    photos: [],
    asBusiness: route.params?.asBusiness ?? false,
  }));
  const [triedEmpty, setTriedEmpty] = useState(false);
  const length = postLength(draft.text);
  const left = FEED_LIMITS.characters - length;
  const empty = length === 0 && draft.photos.length === 0;
  const leave = useLeaveGuard(!empty);

  const discardPhotos = useEffectEvent(() =>
    draft.photos.forEach(photo => void discardPhoto(photo)),
  );
  useEffect(() => () => discardPhotos(), []);

  const post = useMutation({mutationFn: publish});
  const edit = (change: Partial<Draft>): void => setDraft(before => ({...before, ...change}));

  function submit(): void {
    setTriedEmpty(empty);
    if (empty || left < 0) return;
    post.mutate(draft, {
      onSuccess: () => {
        toast(t('compose.done'), 'success');
        leave(() => navigation.popTo('Tabs', {screen: 'Feed'}));
      },
    });
  }

  function textError(): string | null {
    if (left < 0) return t('compose.over', {count: -left});
    return triedEmpty && empty ? t('compose.empty') : null;
  }

  return (
    <Screen
      title={t('compose.title')}
      footer={
        <>
          {online ? (
            <ErrorNotice error={post.error} />
          ) : (
            <Notice tone="warning" message={t('compose.offline')} />
          )}
          <Button
            label={t('compose.submit')}
            disabled={!online}
            loading={post.isPending}
            onPress={submit}
          />
        </>
      }>
      {business && (
        <Field label={t('compose.postAs')}>
          <Chips
            label={t('compose.postAs')}
            options={[
              {value: false, label: user.displayName},
              {value: true, label: business.name},
            ]}
            value={draft.asBusiness}
            onChange={asBusiness => edit({asBusiness})}
          />
        </Field>
      )}
      <TextField
        label={t('compose.text')}
        value={draft.text}
        onChange={text => edit({text})}
        hint={t('compose.left', {count: left})}
        error={textError()}
        editable={!post.isPending}
        multiline
        autoFocus
      />
      <DraftPhotos
        photos={draft.photos}
        onChange={photos => edit({photos})}
        disabled={post.isPending}
      />
      <Text variant="caption">{t('compose.audience')}</Text>
    </Screen>
  );
}
