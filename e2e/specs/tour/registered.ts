import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

const APP = fileURLToPath(new URL('../../../mobile/src', import.meta.url));

function namesIn(file: string, pattern: RegExp): string[] {
  return [...readFileSync(join(APP, file), 'utf8').matchAll(pattern)].map(([, name]) => name!);
}

/** Read from the sources, which only a phone or a bundler could run. */
export function registeredScreens(): string[] {
  return [
    ...namesIn('features/auth/presentation/navigators.tsx', /\.Screen\s+name="(\w+)"/g),
    ...namesIn('navigation/features.ts', /\b([A-Z][a-z]\w*): \w+Feature\b/g),
    ...readdirSync(join(APP, 'features')).flatMap(feature =>
      namesIn(`features/${feature}/index.ts`, /\b([A-Z]\w*): \w+Screen\b/g),
    ),
  ];
}
