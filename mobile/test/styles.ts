import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {Platform} from 'react-native';

const APP = path.join(__dirname, '..');

/** Compiles the app's classes as Metro does and hands them to NativeWind, which skips that in tests. */
export function loadStyles(): void {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '-i', 'global.css'],
    {
      cwd: APP,
      env: {...process.env, NATIVEWIND_OS: Platform.OS},
      stdio: 'pipe',
    },
  );
  const {cssToReactNativeRuntimeOptions} = require('nativewind/dist/metro/common');
  const {cssToReactNativeRuntime} = require('react-native-css-interop/css-to-rn');
  require('react-native-css-interop/dist/runtime/components');
  require('react-native-css-interop/dist/runtime/native/styles').injectData(
    cssToReactNativeRuntime(css.toString(), {...cssToReactNativeRuntimeOptions, inlineRem: 16}),
  );
}
