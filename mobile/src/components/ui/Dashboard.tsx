import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from './Card';
import {IconDisc, type IconType} from './Icon';
import {LargeFigure} from './LargeFigure';
import {Text} from './Text';
import type {StatusTone} from './tones';

interface HeroProps {
  label: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Hero({label, action, children}: HeroProps): ReactElement {
  return (
    <View className="gap-1 rounded-hero bg-hero p-5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="overline" tone="on-hero-muted" className="shrink">
          {label}
        </Text>
        {action ? <View className="-my-3 -mr-2">{action}</View> : null}
      </View>
      {children}
    </View>
  );
}

interface TileProps {
  label: string;
  value?: string;
  children?: ReactNode;
  icon?: IconType;
  tone?: StatusTone;
  onPress?: () => void;
}

const LONGEST_HALF_WIDTH_VALUE = 12;

/** Two fit side by side in a wrapping row, unless a long figure needs the whole width. */
export function Tile({label, value, children, icon, tone, onPress}: TileProps): ReactElement {
  const isLong = (value?.length ?? 0) > LONGEST_HALF_WIDTH_VALUE;
  return (
    <Card onPress={onPress} className={`grow gap-1 ${isLong ? 'basis-full' : 'basis-[45%]'}`}>
      {icon && (
        <View className="mb-1">
          <IconDisc icon={icon} tone={tone} size={36} />
        </View>
      )}
      <Text variant="label" tone={value || children ? 'muted' : 'ink'}>
        {label}
      </Text>
      {value ? (
        <View className="mt-auto">
          <LargeFigure text={value} size={20} />
        </View>
      ) : (
        children
      )}
    </Card>
  );
}
