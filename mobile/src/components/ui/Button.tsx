import {useColors} from '@theme';
import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable, type PressableProps} from 'react-native';
import {Icon, type IconType} from './Icon';
import {Text} from './Text';

const VARIANTS = {
  primary: {ground: 'bg-primary active:opacity-80', tone: 'on-primary'},
  secondary: {ground: 'border border-line bg-card active:bg-sunken', tone: 'ink'},
  ghost: {ground: 'active:bg-sunken', tone: 'accent'},
  danger: {ground: 'border border-danger bg-danger-soft active:opacity-80', tone: 'danger'},
} as const;

const SIZES = {
  regular: 'min-h-14 rounded-control px-4 py-2',
  pill: 'min-h-11 rounded-full px-4 py-1',
} as const;

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface ButtonProps extends Action, Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconType;
  loading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const {ground, tone} = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 ${SIZES[size]} ${ground} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}>
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={size === 'pill' ? 18 : 20} />
      )}
      <Text
        variant={size === 'pill' ? 'label' : 'body'}
        weight="semibold"
        tone={tone}
        className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
