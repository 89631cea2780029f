import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {captures, type Project} from './project';

const GRADLE_PATH = /"(?:\$rootDir\/)?(\.\.\/[^"]+)"/g;

/** Each file, the folder that its paths start from, and how to find them. */
const BUILD_FILES = [
  {file: 'android/settings.gradle', from: 'android', pattern: GRADLE_PATH},
  {file: 'android/build.gradle', from: 'android', pattern: GRADLE_PATH},
  {file: 'android/app/build.gradle', from: 'android/app', pattern: GRADLE_PATH},
  {file: 'ios/Podfile', from: 'ios', pattern: /require_relative '([^']+)'/g, suffix: '.rb'},
  {
    file: 'ios/Amps.xcodeproj/project.pbxproj',
    from: 'ios',
    pattern: /= "?((?:Amps|\.\.)\/[^";]+)"?;/g,
  },
];

export function pathFaults(project: Project): string[] {
  return BUILD_FILES.flatMap(({file, from, pattern, suffix = ''}) => {
    const named = captures(project.read(file), pattern);
    if (named.length === 0) return [`${file} names no paths`];
    return named
      .filter(target => !existsSync(path.join(project.root, from, target + suffix)))
      .map(target => `${file} points at ${target}, which does not exist`);
  });
}

/** A font or an entry point that one platform misses fails only on the device. */
export function registrationFaults(project: Project): string[] {
  const {name} = JSON.parse(project.read('app.json')) as {name: string};
  const fonts = readdirSync(path.join(project.root, 'assets/fonts')).filter(file =>
    file.endsWith('.ttf'),
  );
  const expected: Record<string, string[]> = {
    'android/app/src/main/java/app/amps/MainActivity.kt': [`String = "${name}"`],
    'ios/Amps/AppDelegate.swift': [`withModuleName: "${name}"`],
    'ios/Amps/Info.plist': fonts,
    'ios/Amps.xcodeproj/project.pbxproj': fonts.map(font => `${font} in Resources`),
  };
  return Object.entries(expected).flatMap(([file, texts]) =>
    texts.filter(text => !project.read(file).includes(text)).map(text => `${file} lacks ${text}`),
  );
}
