/** Every date is `YYYY-MM-DD`: a day on the calendar, never an instant. */
export interface DatePickerProps {
  value: string | null;
  onChange: (day: string) => void;
  /** Names the control for screen readers; the visible label is the form's. */
  label: string;
  placeholder?: string;
  min?: string;
  max?: string;
  testID?: string;
}
