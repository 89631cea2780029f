const published = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'html-element-attributes',
  'nativewind',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/{src,test,scripts}/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/setup/index.ts', 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/lifecycle.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${published.join('|')})/)`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/setup/stylesheet.ts',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^uuid$': '<rootDir>/../node_modules/uuid/dist/cjs-browser/index.js',
  },
  // Tests wait for conditions; this bounds only a hang, on a slow machine with a cold cache.
  testTimeout: 180_000,
};
