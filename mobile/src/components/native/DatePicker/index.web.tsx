import {useState, type ReactElement} from 'react';
import type {DatePickerProps} from './types';

export function DatePicker(props: DatePickerProps): ReactElement {
  const {value, onChange, label, min, max, testID} = props;
  // A half-typed date reads as empty, and must not snap back under the user's fingers.
  const [incomplete, setIncomplete] = useState(false);

  return (
    <input
      type="date"
      aria-label={label}
      data-testid={testID}
      value={incomplete ? '' : (value ?? '')}
      min={min}
      max={max ?? '9999-12-31'}
      onChange={({target}) => {
        setIncomplete(!target.value);
        if (target.value) onChange(target.value);
      }}
      onBlur={() => setIncomplete(false)}
      className="box-border min-h-14 w-full min-w-0 rounded-control border border-solid border-muted/50 bg-card px-4 font-sans text-base text-ink"
    />
  );
}
