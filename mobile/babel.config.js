const {readdirSync} = require('node:fs');
const path = require('node:path');

// Each folder of src/ is an alias, as in tsconfig.json: src/services is @services.
const source = path.join(__dirname, 'src');
const alias = Object.fromEntries(
  readdirSync(source, {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(({name}) => [`@${name}`, path.join(source, name)]),
);

module.exports = {
  // NativeWind's preset brings the worklets plugin that Reanimated needs.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod is published with `export * as`, which React Native's preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      exclude: file => /node_modules/.test(file ?? ''),
      plugins: [['module-resolver', {alias, extensions: ['.ts', '.tsx', '.js']}]],
    },
  ],
};
