import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DateField} from '../form/DateField';
import {Button} from '../ui';

interface Range {
  from?: string;
  to?: string;
}

export function DateRange({
  value,
  onChange,
}: {
  value: Range;
  onChange: (range: Range) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {from, to} = value;
  return (
    <View className="gap-3">
      <DateField
        label={t('range.from')}
        value={from}
        maximum={to}
        onChange={day => onChange({from: day, to})}
      />
      <DateField
        label={t('range.to')}
        value={to}
        minimum={from}
        onChange={day => onChange({from, to: day})}
      />
      {from || to ? (
        <Button
          label={t('range.clear')}
          variant="ghost"
          size="pill"
          onPress={() => onChange({from: undefined, to: undefined})}
        />
      ) : null}
    </View>
  );
}
