import {LANGUAGES} from '@amps/core';
import {Chips} from '@components/filters';
import {Avatar, Card, ListRow, QueryView, Screen, Section} from '@components/ui';
import {useSignOut} from '@features/auth';
import {NotificationSettings} from '@features/notifications';
import {useSecurityStatus} from '@features/payments';
import {SupportContact} from '@features/support';
import {LANGUAGE_NAMES, useLanguage} from '@i18n';
import type {ScreenProps} from '@navigation/routes';
import {useUser} from '@store/session';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {chooseLanguage} from '../../data/language';
import {ApprovalSettings} from '../components/ApprovalSettings';
import {FreezeControl} from '../components/FreezeControl';
import {SecurityAlerts} from '../components/SecurityAlerts';
import {SettingRow} from '../components/SettingRow';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}));

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation('settings');
  const user = useUser();
  const language = useLanguage();
  const security = useSecurityStatus();
  const signOut = useSignOut();
  const frozenByOperator = security.data?.frozenByOperator;

  return (
    <Screen title={t('title')} onRefresh={security.refetch}>
      <ListRow
        chevron
        label={t('profile.edit')}
        title={user.displayName}
        subtitle={`@${user.handle}`}
        leading={<Avatar name={user.displayName} photoUrl={user.photoUrl} size={56} />}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <SecurityAlerts />
      <FreezeControl />
      {frozenByOperator && <SupportContact />}
      <Section title={t('sections.approval')}>
        <QueryView query={security}>{status => <ApprovalSettings status={status} />}</QueryView>
      </Section>
      <Section title={t('sections.access')}>
        <Card className="py-2">
          <SettingRow
            icon={Smartphone}
            title={t('devices.title')}
            hint={t('devices.hint')}
            onPress={() => navigation.navigate('Devices')}
          />
          <SettingRow
            icon={KeyRound}
            title={t('passkeys.title')}
            hint={t('passkeys.hint')}
            onPress={() => navigation.navigate('Passkeys')}
          />
        </Card>
      </Section>
      <Section title={t('sections.notifications')}>
        <NotificationSettings />
      </Section>
      <Section title={t('sections.language')}>
        <Chips
          label={t('sections.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={chooseLanguage}
        />
      </Section>
      {!frozenByOperator && <SupportContact />}
      <Section title={t('sections.account')}>
        <Card className="py-2">
          <SettingRow icon={LogOut} title={t('signOut')} onPress={signOut} />
          <SettingRow
            icon={Trash}
            tone="danger"
            title={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </Section>
    </Screen>
  );
}
