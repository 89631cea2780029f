import {transformAsync} from '@babel/core';
import {build} from 'esbuild';
import {execFileSync} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {expect, test} from 'vitest';
import {runCases} from './runCases';

const BINARIES: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const machine = `${process.platform}-${process.arch}`;

async function bundleForHermes() {
  const {outputFiles} = await build({
    entryPoints: [fileURLToPath(new URL('onHermes.ts', import.meta.url))],
    bundle: true,
    write: false,
    target: 'es2019',
  });
  const transformed = await transformAsync(outputFiles[0]!.text, {
    configFile: false,
    babelrc: false,
    compact: true,
    filename: 'cases.js',
    presets: [['module:@react-native/babel-preset', {enableBabelRuntime: false}]],
  });
  return transformed!.code!;
}

test('Hermes, without Intl, gives the same answers as Node', {timeout: 120_000}, async context => {
  const binary = BINARIES[machine];
  if (!binary) return context.skip(`hermes-engine-cli has no binary for ${machine}`);
  const hermes = createRequire(import.meta.url).resolve(`hermes-engine-cli/${binary}`);
  const folder = await mkdtemp(join(tmpdir(), 'amps-hermes-'));
  context.onTestFinished(() => rm(folder, {recursive: true}));
  await writeFile(join(folder, 'cases.js'), await bundleForHermes());

  const answers = JSON.parse(execFileSync(hermes, ['-w', join(folder, 'cases.js')]).toString());

  expect(answers.naira).toBe('₦1,234.56');
  expect(answers).toEqual(runCases());
});
