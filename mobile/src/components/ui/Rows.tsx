import {useColors} from '@theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, Switch, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => unknown;
  onLongPress?: () => void;
  chevron?: boolean;
  /** Without its own border, for use inside a card or a sheet. */
  plain?: boolean;
  label?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  onLongPress,
  chevron,
  plain,
  label,
  testID,
}: ListRowProps): ReactElement {
  const look = `min-h-14 flex-row items-center gap-3 ${plain ? 'rounded-control py-2' : 'rounded-card border border-line bg-card p-3'}`;
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text
            variant="label"
            weight="regular"
            tone="muted"
            // A handle or an address is shortened, since it has no place to break.
            numberOfLines={subtitle.includes(' ') ? 2 : 1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing ? <View className="max-w-[50%] items-end gap-1">{trailing}</View> : null}
      {chevron && <Icon icon={ChevronRight} tone="muted" size={20} />}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      testID={testID}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={`${look} active:bg-sunken`}>
      {content}
    </Pressable>
  ) : (
    <View testID={testID} className={look}>
      {content}
    </View>
  );
}

interface LedgerRowProps {
  leading: ReactNode;
  title: string;
  /** A name is shortened to keep the amount beside it. Other titles send the amount below. */
  titleIsName?: boolean;
  amount: ReactNode;
  detail: string;
  status?: ReactNode;
  onPress: () => unknown;
  testID: string;
}

/** An amount over its status. Each takes a line of its own sooner than be squeezed. */
export function LedgerRow(props: LedgerRowProps): ReactElement {
  const {leading, title, titleIsName, amount, detail, status, onPress, testID} = props;
  const line = 'flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5';
  return (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 rounded-card border border-line bg-card p-3 active:bg-sunken">
      {leading}
      <View className="flex-1 gap-0.5">
        <View className={line}>
          <Text
            weight="semibold"
            numberOfLines={titleIsName ? 1 : 2}
            className={titleIsName ? 'grow basis-24' : 'shrink'}>
            {title}
          </Text>
          <View className="max-w-full">{amount}</View>
        </View>
        <View className={line}>
          <Text variant="caption" numberOfLines={3} className="grow basis-28">
            {detail}
          </Text>
          {status}
        </View>
      </View>
    </Pressable>
  );
}

interface DetailRowProps {
  label: string;
  value?: string;
  children?: ReactNode;
}

/** A label and its value, which drops to its own line when the two do not fit. */
export function DetailRow({label, value, children}: DetailRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 py-2">
      <Text variant="label" weight="regular" tone="muted" className="shrink">
        {label}
      </Text>
      {children ?? (
        <Text variant="label" selectable className="shrink">
          {value}
        </Text>
      )}
    </View>
  );
}

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** A tap on the label flips the switch too. */
export function SwitchRow({label, hint, value, onChange, disabled}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <View
      className={`min-h-14 flex-row items-center gap-3 py-2 ${disabled ? 'opacity-50' : ''}`}
      aria-disabled={disabled}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="min-h-11 flex-1 justify-center gap-0.5 active:opacity-70">
        <Text weight="semibold">{label}</Text>
        {hint ? (
          <Text variant="label" weight="regular" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        hitSlop={12}
        onValueChange={next => void onChange(next)}
        trackColor={{false: colors.muted, true: colors.primary}}
        thumbColor={colors['on-primary']}
        // The browser's switch colours its thumb separately when on.
        {...{activeThumbColor: colors['on-primary']}}
      />
    </View>
  );
}
