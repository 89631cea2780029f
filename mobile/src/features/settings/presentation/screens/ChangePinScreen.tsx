import {Screen, toast} from '@components/ui';
import {NewPinEntry} from '@features/payments';
import type {ScreenProps} from '@navigation/routes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {changeSecurity} from '../../data/security';
import {usePinAction} from '../hooks/usePinAction';

export function ChangePinScreen({navigation}: ScreenProps<'ChangePin'>): ReactElement {
  const {t} = useTranslation('settings');
  const {ask, prompt} = usePinAction();

  const change = (newPin: string): Promise<void> =>
    ask({
      title: t('pin.change'),
      message: t('pin.current'),
      confirmLabel: t('pin.change'),
      run: pin => changeSecurity('/me/pin/change', {pin, newPin}),
      onDone: () => {
        toast(t('pin.changed'), 'success');
        navigation.goBack();
      },
    });

  return <Screen title={t('pin.change')}>{prompt ?? <NewPinEntry onChosen={change} />}</Screen>;
}
