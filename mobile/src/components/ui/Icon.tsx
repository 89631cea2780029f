import {useColors} from '@theme';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {TextTone} from './Text';
import {STATUS_TONES, type StatusTone} from './tones';

export type IconType = LucideIcon;

interface IconProps {
  icon: IconType;
  tone?: TextTone;
  size?: number;
  solid?: boolean;
}

/** Decoration only: the control around it carries the label. */
export function Icon({icon: Drawing, tone = 'ink', size = 22, solid}: IconProps): ReactElement {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Drawing color={color} size={size} fill={solid ? color : 'none'} />
    </View>
  );
}

interface IconDiscProps {
  icon: IconType;
  tone?: StatusTone;
  size?: number;
}

export function IconDisc({icon, tone = 'accent', size = 44}: IconDiscProps): ReactElement {
  const {ground, text} = STATUS_TONES[tone];
  return (
    <View
      className={`items-center justify-center rounded-full ${ground}`}
      style={{width: size, height: size}}>
      <Icon icon={icon} tone={text} size={Math.round(size * 0.46)} />
    </View>
  );
}
