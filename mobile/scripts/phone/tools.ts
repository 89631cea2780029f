import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, readdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import type {Project} from './project';

export const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const packageFile = (project: Project, file: string): string =>
  path.join(project.root, '../node_modules', file);

function run(project: Project, program: string, args: string[], env = process.env): string {
  const options = {cwd: project.root, env, stdio: 'pipe', maxBuffer: 2 ** 26} as const;
  return execFileSync(program, args, options).toString();
}

const runScript = (project: Project, script: string, args: string[]): string =>
  run(project, process.execPath, [packageFile(project, script), ...args]);

function dependencies(project: Project): string[] {
  return Object.keys(
    (JSON.parse(project.read('package.json')) as {dependencies: object}).dependencies,
  );
}

/** Every dependency with native code must be linked on both platforms. */
export function linkingFaults(project: Project): string[] {
  const linked = JSON.parse(runScript(project, 'react-native/cli.js', ['config'])) as {
    project: Record<Platform, unknown>;
    dependencies: Record<string, {platforms: Record<Platform, unknown>} | undefined>;
  };
  const native = dependencies(project).filter(
    name => name !== 'react-native' && existsSync(packageFile(project, `${name}/android`)),
  );
  return PLATFORMS.flatMap(platform => {
    if (!linked.project[platform]) return [`React Native finds no ${platform} project`];
    const search = ['resolve', '--json', '--platform', platform === 'ios' ? 'apple' : platform];
    const {modules} = JSON.parse(runScript(project, 'expo/bin/autolinking', search)) as {
      modules: {packageName: string}[];
    };
    return native
      .filter(name => !linked.dependencies[name]?.platforms[platform])
      .filter(name => !modules.some(({packageName}) => packageName === name))
      .map(name => `${name} is not linked on ${platform}`);
  });
}

/** Generates the C++, Java and Objective-C glue from each library's specification. */
export function codegenFaults(project: Project, output: string): string[] {
  return PLATFORMS.flatMap(platform => {
    const folder = path.join(output, `codegen-${platform}`);
    rmSync(folder, {recursive: true, force: true});
    mkdirSync(folder, {recursive: true});
    const args = ['-p', project.root, '-t', platform, '-o', folder, '--forceOutputPath'];
    const script = packageFile(project, 'react-native/scripts/generate-codegen-artifacts.js');
    // It leaves its temporary folders behind.
    run(project, process.execPath, [script, ...args], {...process.env, TMPDIR: output});
    const made = readdirSync(folder, {recursive: true, encoding: 'utf8'});
    return made.some(file => file.includes('Keychain')) ? [] : [`No glue was made for ${platform}`];
  });
}

export function patchFaults(project: Project): string[] {
  const source = project.read(
    '../node_modules/react-native-biometrics/ios/ReactNativeBiometrics.m',
  );
  return source.includes('kSecAccessControlBiometryAny')
    ? ['react-native-biometrics is unpatched, so a newly enrolled face could approve payments']
    : [];
}

/** Makes the release bundle, compiles it as a release build does, and returns the bytecode's size. */
export function hermesBundleBytes(project: Project, platform: Platform, output: string): number {
  const bundle = path.join(output, `${platform}.bundle`);
  const bytecode = path.join(output, `${platform}.hbc`);
  runScript(project, 'react-native/cli.js', [
    ...['bundle', '--platform', platform, '--entry-file', 'index.js', '--dev', 'false'],
    ...['--minify', 'false', '--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
  ]);
  const host = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  run(project, packageFile(project, `hermes-compiler/hermesc/${host}/hermesc`), [
    ...['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode, bundle],
  ]);
  return statSync(bytecode).size;
}
