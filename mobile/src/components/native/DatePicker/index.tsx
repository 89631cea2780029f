import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, Pressable, Text, View} from 'react-native';
import {dateToDay, dayToDate} from './days';
import type {DatePickerProps} from './types';

export function DatePicker(props: DatePickerProps): ReactElement {
  const {value, onChange, label, placeholder = '', min, max, testID} = props;
  const {language} = useTranslation().i18n;
  const [open, setOpen] = useState(false);
  const date = value ? dayToDate(value) : new Date();
  const shown = value ? moment(date).locale(language).format('LL') : placeholder;
  const picker = {
    mode: 'date' as const,
    value: date,
    minimumDate: min ? moment(dayToDate(min)).startOf('day').toDate() : undefined,
    maximumDate: max ? moment(dayToDate(max)).endOf('day').toDate() : undefined,
    onValueChange(_event: unknown, picked: Date): void {
      setOpen(false);
      onChange(dateToDay(picked));
    },
  };

  function press(): void {
    // As a component, Android's dialog would jump back to `value` at every render.
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setOpen(!open);
  }

  return (
    <View>
      <Pressable
        testID={testID}
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityValue={{text: shown}}
        accessibilityState={{expanded: open}}
        onPress={press}
        className="min-h-14 justify-center rounded-control border border-muted/50 bg-card px-4 active:bg-sunken">
        <Text className={`font-sans text-base ${value ? 'text-ink' : 'text-muted'}`}>{shown}</Text>
      </Pressable>
      {open && <DateTimePicker {...picker} display="inline" locale={language} />}
    </View>
  );
}
