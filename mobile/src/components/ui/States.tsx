import {errorText} from '@api';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, type Action} from './Button';
import {IconDisc, type IconType} from './Icon';
import {SkeletonRows} from './Skeleton';
import {Text} from './Text';
import type {StatusTone} from './tones';

interface EmptyStateProps {
  icon: IconType;
  tone?: StatusTone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({icon, tone, title, message, action}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 rounded-card border border-line bg-card px-5 py-8">
      <IconDisc icon={icon} tone={tone} size={56} />
      <Text variant="heading" className="mt-1 text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="label" weight="regular" tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-3 self-stretch" />}
    </View>
  );
}

function ErrorState({error, onRetry}: {error: unknown; onRetry: () => unknown}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={t('notLoaded')}
      message={errorText(error)}
      action={{label: t('retry'), onPress: onRetry}}
    />
  );
}

/** The part of a react-query result that the kit reads. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

/** What stands in for data that has not come: offline, failed or loading. */
export function QueryPlaceholder({query}: {query: QueryState}): ReactElement {
  const {t} = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState icon={WifiOff} tone="warning" title={t('notSaved')} message={t('notSavedHint')} />
    );
  }
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <SkeletonRows />;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Data from the cache wins over an error, so a failed refetch hides nothing. */
export function QueryView<Data>({query, children}: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? <QueryPlaceholder query={query} /> : children(query.data);
}
