import {IconDisc, ListRow, Text, type IconType} from '@components/ui';
import type {ReactElement} from 'react';

interface SettingRowProps {
  icon: IconType;
  title: string;
  hint?: string;
  tone?: 'accent' | 'warning' | 'danger';
  onPress: () => unknown;
}

/** Its hint is never cut short, since some are warnings. */
export function SettingRow({icon, title, hint, tone, onPress}: SettingRowProps): ReactElement {
  return (
    <ListRow
      plain
      chevron
      title={title}
      subtitle={
        hint ? (
          <Text variant="label" weight="regular" tone="muted">
            {hint}
          </Text>
        ) : null
      }
      leading={<IconDisc icon={icon} tone={tone} size={40} />}
      onPress={onPress}
    />
  );
}
