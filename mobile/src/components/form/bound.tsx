import type {ComponentType, ReactElement} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {AmountField, type AmountFieldProps} from './AmountField';
import {CountryPicker, type CountryPickerProps} from './CountryPicker';
import {DateField, type DateFieldProps} from './DateField';
import {Select, type SelectProps} from './Select';
import {TextField, type TextFieldProps} from './TextField';

type BoundField<Props> = <Values extends FieldValues, Output>(
  props: Omit<Props, 'value' | 'onChange'> & {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
  },
) => ReactElement;

/** Ties a field to react-hook-form. A typed field also takes the focus when it is the first at fault. */
function bind<Props>(Input: ComponentType<Props>, typed: boolean): BoundField<Props> {
  return function Bound({control, name, ...rest}) {
    const {field, fieldState} = useController({control, name});
    const props = {
      ...rest,
      ...(typed && {ref: field.ref, onBlur: field.onBlur}),
      ...(fieldState.error && {error: fieldState.error.message}),
      value: field.value ?? '',
      onChange: field.onChange,
    };
    return <Input {...(props as unknown as Props & object)} />;
  };
}

export const FormText = bind<TextFieldProps>(TextField, true);
export const FormAmount = bind<AmountFieldProps>(AmountField, true);
export const FormSelect = bind<SelectProps>(Select, false);
export const FormCountry = bind<CountryPickerProps>(CountryPicker, false);
export const FormDate = bind<DateFieldProps>(DateField, false);
