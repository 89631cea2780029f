import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../ui';

export interface FieldProps {
  label: string;
  error?: string | null;
  hint?: string;
}

export function borderOf(error: FieldProps['error'], focused: boolean): string {
  if (error) return 'border-danger';
  return focused ? 'border-accent' : 'border-muted/50';
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="label" weight="regular" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
