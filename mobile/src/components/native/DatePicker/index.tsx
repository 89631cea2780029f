import DateTimePicker from '@react-native-community/datetimepicker';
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

  return (
    <View>
      <Pressable
        testID={testID}
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityValue={{text: shown}}
        accessibilityState={{expanded: open}}
        onPress={() => setOpen(!open)}
        className="min-h-14 justify-center rounded-control border border-muted/50 bg-card px-4 active:bg-sunken">
        <Text className={`font-sans text-base ${value ? 'text-ink' : 'text-muted'}`}>{shown}</Text>
      </Pressable>
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={language}
          value={date}
          minimumDate={min ? moment(dayToDate(min)).startOf('day').toDate() : undefined}
          maximumDate={max ? moment(dayToDate(max)).endOf('day').toDate() : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, picked) => {
            setOpen(false);
            onChange(dateToDay(picked));
          }}
        />
      )}
    </View>
  );
}
