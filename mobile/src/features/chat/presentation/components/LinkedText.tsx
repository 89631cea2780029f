import {Text, toast} from '@components/ui';
import {useColors} from '@theme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import ParsedText from 'react-native-parsed-text';
import {LINK_PATTERN, linkAddress} from '../../domain/links';

export function LinkedText({text}: {text: string}): ReactElement {
  const {t} = useTranslation('chat');
  const colors = useColors();
  const link = {
    pattern: LINK_PATTERN,
    role: 'link',
    style: {color: colors.accent, textDecorationLine: 'underline'},
    onPress: (found: string) =>
      void Linking.openURL(linkAddress(found)).catch(() => toast(t('linkFailed'), 'danger')),
  } as const;
  return (
    <Text>
      <ParsedText parse={[link]}>{text}</ParsedText>
    </Text>
  );
}
