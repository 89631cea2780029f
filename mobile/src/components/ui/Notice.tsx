import {errorText, isRefusal} from '@api';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, type Action} from './Button';
import {Icon, type IconType} from './Icon';
import {Text} from './Text';
import {STATUS_TONES, type StatusTone} from './tones';

const ICONS = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: IconType;
  action?: Action;
  /** Turn off for text that keeps changing, such as a countdown. */
  live?: boolean;
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon,
  action,
  live = true,
}: NoticeProps): ReactElement {
  const {ground, text} = STATUS_TONES[tone];
  return (
    <View
      role={live && tone === 'danger' ? 'alert' : undefined}
      aria-live={live ? 'polite' : undefined}
      className={`flex-row gap-3 rounded-control p-3 ${ground}`}>
      <Icon icon={icon ?? ICONS[tone]} tone={text} size={20} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="label" tone={text}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" weight="regular" tone={text}>
          {message}
        </Text>
        {action && (
          <Button
            {...action}
            variant="secondary"
            size="pill"
            className="mt-1 max-w-full self-start"
          />
        )}
      </View>
    </View>
  );
}

/** Says why a request failed. Retry is offered only where the same request could yet succeed. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => unknown;
}): ReactElement | null {
  const {t} = useTranslation();
  if (!error) return null;
  const action = onRetry && !isRefusal(error) ? {label: t('retry'), onPress: onRetry} : undefined;
  return <Notice tone="danger" message={errorText(error)} action={action} />;
}
