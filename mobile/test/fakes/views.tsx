import {useImperativeHandle, type Ref} from 'react';
import {View} from 'react-native';

/** The scripts that the app has injected into web views. */
export const injectedScripts: string[] = [];

function WebView({ref, ...props}: {ref?: Ref<object>}) {
  useImperativeHandle(ref, () => ({
    injectJavaScript: (script: string) => injectedScripts.push(script),
  }));
  return <View testID="native-web-view" {...props} />;
}

export const webView = {WebView};

function DatePicker(props: object) {
  return <View testID="native-date-picker" {...props} />;
}

export const datePicker = {
  __esModule: true,
  default: DatePicker,
  DateTimePickerAndroid: {open: jest.fn()},
};

const sized = (height: number) => () => ({x: 0, y: 0, width: 360, height});

// Nothing is laid out in a test, and FlashList draws no row until it has sizes.
export const listMeasurements = {
  measureParentSize: sized(2000),
  measureFirstChildLayout: sized(2000),
  measureItemLayout: sized(60),
};
