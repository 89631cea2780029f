import {Icon, Text} from '@components/ui';
import Delete from 'lucide-react-native/icons/delete';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {Digit} from '../../domain/keypad';

const ROWS: Digit[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeyProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  /** The label itself, unless given. */
  face?: ReactNode;
}

function Key({label, face = label, ...props}: KeyProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`min-h-12 flex-1 items-center justify-center rounded-control border border-line bg-sunken active:bg-line ${props.disabled ? 'opacity-50' : ''}`}
      {...props}>
      {typeof face === 'string' ? (
        <Text variant="title" role={undefined} weight="semibold" maxFontSizeMultiplier={1.3}>
          {face}
        </Text>
      ) : (
        face
      )}
    </Pressable>
  );
}

interface KeypadProps {
  onDigit: (digit: Digit) => void;
  onErase: () => void;
  onClear: () => void;
  /** The key to the left of 0. */
  corner?: KeyProps;
  disabled?: boolean;
  testID: string;
}

export function Keypad(props: KeypadProps): ReactElement {
  const {onDigit, onErase, onClear, corner, disabled, testID} = props;
  const {t} = useTranslation('payments');
  const digitKey = (digit: Digit): ReactElement => (
    <Key key={digit} label={digit} disabled={disabled} onPress={() => onDigit(digit)} />
  );
  return (
    <View testID={testID} className="gap-2">
      {ROWS.map(row => (
        <View key={row[0]} className="flex-row gap-2">
          {row.map(digitKey)}
        </View>
      ))}
      <View className="flex-row gap-2">
        {corner ? <Key {...corner} disabled={disabled} /> : <View className="flex-1" />}
        {digitKey('0')}
        <Key
          label={t('keys.erase')}
          face={<Icon icon={Delete} size={24} />}
          disabled={disabled}
          onPress={onErase}
          onLongPress={onClear}
        />
      </View>
    </View>
  );
}
