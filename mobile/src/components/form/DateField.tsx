import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DatePicker} from '../native/DatePicker';
import {Field, type FieldProps} from './Field';

export interface DateFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (day: string) => void;
  minimum?: string;
  maximum?: string;
}

export function DateField({
  value,
  onChange,
  minimum,
  maximum,
  ...field
}: DateFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Field {...field}>
      <DatePicker
        label={field.label}
        placeholder={t('choose')}
        value={value || null}
        onChange={onChange}
        min={minimum}
        max={maximum}
      />
    </Field>
  );
}
