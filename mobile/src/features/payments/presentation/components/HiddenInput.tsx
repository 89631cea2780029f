import type {ReactElement} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

/** Lies over a drawn figure to take paste, hardware keys and a screen reader, with no keyboard. */
export function HiddenInput(props: TextInputProps): ReactElement {
  return (
    <TextInput
      inputMode="none"
      showSoftInputOnFocus={false}
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
      style={styles.hidden}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view that is wholly transparent.
  hidden: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
