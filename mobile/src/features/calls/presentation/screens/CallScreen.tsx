import {Button, ErrorNotice, Screen, usePauseModals} from '@components/ui';
import type {ScreenProps} from '@navigation/routes';
import {useIsFocused} from '@react-navigation/native';
import {useOnline} from '@services/connectivity';
import Phone from 'lucide-react-native/icons/phone';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CallControls} from '../components/CallControls';
import {CallStage} from '../components/CallStage';
import {PermissionExplainer} from '../components/PermissionExplainer';
import {useCall} from '../hooks/useCall';

function OneCall({route, navigation}: ScreenProps<'Call'>): ReactElement {
  const {t} = useTranslation(['calls', 'common']);
  const live = useCall(route.params.callId);
  const {call, gone} = live;
  const online = useOnline();
  const focused = useIsFocused();
  usePauseModals(focused);

  useEffect(() => {
    if (gone && focused) navigation.goBack();
  }, [gone, focused, navigation]);

  return (
    <Screen>
      <CallStage live={live} />
      <ErrorNotice error={live.error} />
      {live.denied && <PermissionExplainer device={live.denied} />}
      {call && live.over ? (
        <View className="gap-3">
          <Button label={t('common:close')} onPress={navigation.goBack} />
          <Button
            label={t('callAgain')}
            icon={Phone}
            variant="secondary"
            disabled={!online}
            onPress={() => navigation.replace('Dial', {conversationId: call.conversationId})}
          />
        </View>
      ) : (
        <CallControls live={live} />
      )}
    </Screen>
  );
}

export function CallScreen(props: ScreenProps<'Call'>): ReactElement {
  // A new call can ring while the last one's result is still showing.
  return <OneCall key={props.route.params.callId} {...props} />;
}
