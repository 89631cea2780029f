import type {Passkey, PasskeyCreationOptions} from '@amps/core';
import {api, errorText, usePagedQuery} from '@api';
import {
  Button,
  EmptyState,
  IconButton,
  IconDisc,
  ListRow,
  Notice,
  QueryView,
  Screen,
  toast,
} from '@components/ui';
import {PasskeyAddressNotice} from '@features/auth';
import {useOnline} from '@services/connectivity';
import {passkeys} from '@services/passkeys';
import {formatDate} from '@utils/dates';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {changeSecurity, PASSKEYS_KEY} from '../../data/security';
import {usePinAction} from '../hooks/usePinAction';

export function PasskeysScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const {t: tc} = useTranslation();
  const online = useOnline();
  const list = usePagedQuery<Passkey>({queryKey: PASSKEYS_KEY, path: '/me/passkeys'});
  const adding = usePinAction<PasskeyCreationOptions>();
  const removing = usePinAction();
  const [error, setError] = useState<string>();

  async function register(options: PasskeyCreationOptions): Promise<void> {
    setError(undefined);
    const outcome = await passkeys.create(options);
    if (outcome.status === 'cancelled') return;
    if (outcome.status !== 'done') return setError(t(`passkeys.${outcome.status}`));
    await changeSecurity('/me/passkeys', {passkey: outcome.credential}).then(
      () => toast(t('passkeys.added'), 'success'),
      failure => setError(errorText(failure)),
    );
  }

  const add = (): Promise<void> =>
    adding.ask({
      title: t('passkeys.add'),
      message: t('passkeys.about'),
      confirmLabel: tc('continue'),
      run: pin => api.post('/me/passkeys/options', {pin}),
      onDone: register,
    });

  function renderPasskey({id, label, createdAt}: Passkey): ReactElement {
    const device = label || t('devices.unnamed');
    const title = t('passkeys.removeNamed', {device});
    const remove = (): Promise<void> =>
      removing.ask({
        title,
        message: t('passkeys.removeMessage'),
        confirmLabel: tc('remove'),
        destructive: true,
        run: pin => changeSecurity(`/me/passkeys/${id}/remove`, {pin}),
        onDone: () => toast(t('passkeys.removed'), 'success'),
      });

    return (
      <ListRow
        key={id}
        testID="passkey"
        title={device}
        subtitle={t('passkeys.addedOn', {when: formatDate(createdAt)})}
        leading={<IconDisc icon={KeyRound} />}
        trailing={<IconButton icon={Trash} tone="danger" label={title} onPress={remove} />}
      />
    );
  }

  const supported = passkeys.supported();
  const address = passkeys.betterAddress();
  return (
    <Screen
      title={t('passkeys.title')}
      onRefresh={list.refetch}
      footer={
        supported &&
        !address && <Button label={t('passkeys.add')} disabled={!online} onPress={add} />
      }>
      {!supported && <Notice tone="neutral" message={t('passkeys.unsupported')} />}
      {address && <PasskeyAddressNotice address={address} />}
      {error && <Notice tone="danger" message={error} />}
      <QueryView query={list}>
        {() =>
          list.items.length > 0 ? (
            list.items.map(renderPasskey)
          ) : (
            <EmptyState icon={KeyRound} title={t('passkeys.empty')} message={t('passkeys.about')} />
          )
        }
      </QueryView>
      {adding.prompt}
      {removing.prompt}
    </Screen>
  );
}
