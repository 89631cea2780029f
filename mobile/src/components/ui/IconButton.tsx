import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import type {Action} from './Button';
import {Icon, type IconType} from './Icon';
import type {TextTone} from './Text';

interface IconButtonProps extends Action {
  icon: IconType;
  tone?: TextTone;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  filled,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${filled ? 'bg-primary active:opacity-80' : 'active:bg-muted/20'} ${disabled ? 'opacity-40' : ''}`}>
      <Icon icon={icon} tone={filled ? 'on-primary' : tone} />
    </Pressable>
  );
}
