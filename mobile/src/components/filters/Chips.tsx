import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Text} from '../ui';

interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few. They wrap, so that none hides off the side of the screen. */
export function Chips<Value>({label, options, value, onChange}: ChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(option => {
        const checked = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 max-w-full items-center justify-center rounded-full border px-4 active:opacity-70 ${checked ? 'border-accent bg-accent-soft' : 'border-line bg-card'}`}>
            <Text variant="label" tone={checked ? 'accent' : 'ink'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
