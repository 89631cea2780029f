import {useColors} from '@theme';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {borderOf} from '../form/Field';
import {Icon, IconButton} from '../ui';

interface SearchBarProps extends Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBar({label, value, onChange, ...input}: SearchBarProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center gap-2 rounded-control border bg-card pl-3 pr-1 ${borderOf(null, focused)}`}>
      <Icon icon={Search} tone="muted" size={20} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={60}
        maxFontSizeMultiplier={2}
        {...input}
        // The prompt is set smaller than what is typed, so that it fits with large text.
        className={`min-h-12 min-w-0 flex-1 px-0 py-2 font-regular text-ink web:outline-none ${value ? 'text-base' : 'text-sm'}`}
      />
      {value ? (
        <IconButton icon={X} tone="muted" label={t('clearSearch')} onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}
