import {COUNTRY_CODES, countryNameOf, countryOf, foldText, type CountryCode} from '@amps/core';
import {useLanguage} from '@i18n';
import {useMemo, type ReactElement} from 'react';
import {Select, type SelectProps} from './Select';

export type CountryPickerProps = Omit<
  SelectProps<CountryCode>,
  'options' | 'searchable' | 'value'
> & {value: string | null | undefined};

export function CountryPicker({value, ...props}: CountryPickerProps): ReactElement {
  const language = useLanguage();
  const options = useMemo(
    () =>
      COUNTRY_CODES.map(code => ({
        value: code,
        label: `${countryNameOf(code, language)} (+${countryOf(code).callingCode})`,
      })).sort((a, b) => (foldText(a.label) < foldText(b.label) ? -1 : 1)),
    [language],
  );
  return <Select searchable options={options} value={value as CountryCode} {...props} />;
}
