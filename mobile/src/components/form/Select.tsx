import {foldText} from '@amps/core';
import {FONTS, useColors} from '@theme';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Dropdown, type IDropdownRef} from 'react-native-element-dropdown';
import {SearchBar} from '../filters/SearchBar';
import {Icon, Text} from '../ui';
import {borderOf, Field, type FieldProps} from './Field';

interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export interface SelectProps<Value extends string = string> extends FieldProps {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  options: readonly Option<Value>[];
  placeholder?: string;
  searchable?: boolean;
  disabled?: boolean;
}

/** The library draws the list. The button and the rows are ours, since its own have no roles. */
export function Select<Value extends string>({
  value,
  onChange,
  options,
  placeholder,
  searchable,
  disabled,
  ...field
}: SelectProps<Value>): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const list = useRef<IDropdownRef>(null);
  const [search, setSearch] = useState('');
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('choose');
  // Copies, because the library writes an index into each item.
  const matches = useMemo(
    () =>
      options
        .filter(option => foldText(option.label).includes(foldText(search)))
        .map(option => ({...option})),
    [options, search],
  );

  function renderOption(option: Option<Value>): ReactElement {
    function choose(): void {
      list.current?.close();
      onChange(option.value);
    }
    return (
      <Pressable
        role="button"
        onPress={choose}
        className="min-h-12 flex-row items-center gap-3 px-4 py-2 active:bg-sunken">
        <Text className="flex-1" tone={option.value === value ? 'accent' : 'ink'}>
          {option.label}
        </Text>
        {option.value === value && <Icon icon={Check} tone="accent" size={18} />}
      </Pressable>
    );
  }

  return (
    <Field {...field}>
      <View>
        <View
          pointerEvents="none"
          aria-hidden
          className="absolute inset-0 overflow-hidden opacity-0">
          <Dropdown
            ref={list as {current: IDropdownRef}}
            mode={searchable ? 'modal' : 'default'}
            data={matches}
            labelField="label"
            valueField="value"
            onChange={option => onChange(option.value)}
            onFocus={() => setSearch('')}
            search={searchable}
            renderInputSearch={() => (
              <View className="p-3">
                <SearchBar label={t('search')} value={search} onChange={setSearch} />
              </View>
            )}
            renderItem={renderOption}
            flatListProps={{accessibilityLabel: field.label}}
            autoScroll={false}
            inverted={false}
            fontFamily={FONTS.regular}
            activeColor={colors.card}
            backgroundColor="rgba(0, 0, 0, 0.4)"
            style={StyleSheet.absoluteFill}
            containerStyle={[
              styles.list,
              searchable && styles.tall,
              {backgroundColor: colors.card, borderColor: colors.line},
            ]}
          />
        </View>
        <Pressable
          role="button"
          aria-label={`${field.label}: ${shown}`}
          disabled={disabled}
          onPress={() => list.current?.open()}
          className={`min-h-14 flex-row items-center gap-2 rounded-control border px-4 py-2 active:bg-sunken ${disabled ? 'bg-sunken' : 'bg-card'} ${borderOf(field.error, false)}`}>
          <Text className="flex-1" tone={chosen ? 'ink' : 'muted'}>
            {shown}
          </Text>
          <Icon icon={ChevronDown} tone="muted" size={20} />
        </Pressable>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  list: {borderRadius: 16, borderWidth: 1, overflow: 'hidden'},
  tall: {width: 320, height: 440},
});
