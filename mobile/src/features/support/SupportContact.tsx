import type {SupportContacts} from '@amps/core';
import {api} from '@api';
import {Button, Text, toast, type IconType} from '@components/ui';
import {useQuery} from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';

interface Channel {
  icon: IconType;
  label: string;
  link: string;
}

function channelsOf({phone, email, url}: SupportContacts): Channel[] {
  const channels: Channel[] = [];
  if (phone)
    channels.push({icon: Phone, label: phone, link: `tel:${phone.replace(/[^+\d]/g, '')}`});
  if (email) channels.push({icon: Mail, label: email, link: `mailto:${email}`});
  if (url) channels.push({icon: Globe, label: url.split(/[/?#]/)[2] ?? url, link: url});
  return channels;
}

/** The ways to reach the operator's support. Draws nothing if the operator has set none. */
export function SupportContact(): ReactElement | null {
  const {t} = useTranslation('settings');
  const {data: channels = []} = useQuery({
    queryKey: ['support'],
    queryFn: () => api.get<SupportContacts>('/support'),
    select: channelsOf,
    meta: {persist: true},
  });

  if (channels.length === 0) return null;
  return (
    <View testID="support" className="gap-2">
      <Text variant="overline" tone="muted">
        {t('support.title')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {channels.map(({link, ...look}) => (
          <Button
            key={link}
            {...look}
            variant="secondary"
            size="pill"
            className="max-w-full"
            onPress={() => Linking.openURL(link).catch(() => toast(t('support.noApp'), 'danger'))}
          />
        ))}
      </View>
    </View>
  );
}
