import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import tailwindcss from 'tailwindcss';
import {defineConfig, type Plugin} from 'vite';
import {rnw} from 'vite-plugin-rnw';
import tsconfig from './tsconfig.json' with {type: 'json'};

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));
const bare = (pattern: string): string => pattern.replace('/*', '');

const sourceAliases = Object.fromEntries(
  Object.entries(tsconfig.compilerOptions.paths).map(([alias, [path = '']]) => [
    bare(alias),
    here(bare(path)),
  ]),
);

/** Comes after `rnw`, to override its alias. */
const reactNativeAlias: Plugin = {
  name: 'react-native-alias',
  config: () => ({resolve: {alias: {'react-native': here('web/react-native.js')}}}),
};

/** Without this step Reanimated cannot see what a style depends on, and animations freeze. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {id: /\.[jt]sx?$/, code: /from ['"]react-native-reanimated['"]/},
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        cwd: here('.'),
        configFile: false,
        babelrc: false,
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? source, map: null};
    },
  },
};

export default defineConfig({
  root: here('web'),
  base: '/app/',
  plugins: [rnw({jsxImportSource: 'nativewind'}), reactNativeAlias, worklets],
  // A browser build gets moment's ES module, so its locales must come from the same folder.
  resolve: {alias: {...sourceAliases, 'moment/locale': 'moment/dist/locale'}},
  css: {postcss: {plugins: [tailwindcss(here('tailwind.config.js'))]}},
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    reportCompressedSize: false,
  },
});
