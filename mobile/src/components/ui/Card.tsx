import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Text} from './Text';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  label?: string;
  className?: string;
  testID?: string;
}

export function Card({onPress, label, className = '', ...props}: CardProps): ReactElement {
  const look = `rounded-card border border-line bg-card p-4 ${className}`;
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`${look} active:bg-sunken`}
      {...props}
    />
  ) : (
    <View className={look} {...props} />
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({title, action, children}: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
