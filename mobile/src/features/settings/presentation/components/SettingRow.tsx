import {IconDisc, ListRow, type IconType} from '@components/ui';
import type {ReactElement} from 'react';

interface SettingRowProps {
  icon: IconType;
  title: string;
  hint?: string;
  tone?: 'accent' | 'warning' | 'danger';
  onPress: () => unknown;
}

export function SettingRow({icon, title, hint, tone, onPress}: SettingRowProps): ReactElement {
  return (
    <ListRow
      plain
      chevron
      title={title}
      subtitle={hint}
      leading={<IconDisc icon={icon} tone={tone} size={40} />}
      onPress={onPress}
    />
  );
}
