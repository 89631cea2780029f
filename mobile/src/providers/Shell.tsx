import {ConfirmHost, ToastHost} from '@components/ui';
import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StatusBar, useColorScheme, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {StatusStrips} from './StatusStrips';

/** Keeps every screen below the status bar, above the keyboard and no wider than a phone. */
export function Shell({children}: {children: ReactNode}): ReactElement {
  const {top, left, right} = useSafeAreaInsets();
  const dark = useColorScheme() === 'dark';
  return (
    <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <View className="flex-1 bg-sunken">
        <View
          className="w-full max-w-phone flex-1 self-center overflow-hidden bg-page"
          style={{paddingTop: top, paddingLeft: left, paddingRight: right}}>
          <StatusStrips />
          {children}
          <ToastHost />
        </View>
      </View>
      <ConfirmHost />
    </KeyboardAvoidingView>
  );
}
