import {captures, phoneSource, type Project} from './project';

/** What a library needs declared, though the code never names it. */
const NEEDED_BY_LIBRARY: Record<string, {android: string[]; ios: string[]}> = {
  axios: {android: ['INTERNET'], ios: []},
  '@react-native-community/netinfo': {android: ['ACCESS_NETWORK_STATE'], ios: []},
  '@notifee/react-native': {android: ['POST_NOTIFICATIONS'], ios: []},
  'react-native-biometrics': {android: ['USE_BIOMETRIC'], ios: ['NSFaceIDUsageDescription']},
  'react-native-incall-manager': {android: ['VIBRATE', 'WAKE_LOCK'], ios: []},
  'react-native-webview': {android: ['MODIFY_AUDIO_SETTINGS'], ios: []},
};

const pascalCase = (name: string): string =>
  name.toLowerCase().replace(/(?:^|_)(.)/g, (_, letter: string) => letter.toUpperCase());

function compare(file: string, needed: string[], declared: string[]): string[] {
  return [
    ...needed.filter(name => !declared.includes(name)).map(name => `${file} lacks ${name}`),
    ...declared
      .filter(name => !needed.includes(name))
      .map(name => `${file} declares ${name}, which nothing uses`),
  ];
}

/** The manifests must declare each permission that the code asks for, and no other. */
export function permissionFaults(project: Project): string[] {
  const source = phoneSource(project);
  const libraries = Object.entries(NEEDED_BY_LIBRARY)
    .filter(([library]) => source.includes(`from '${library}'`))
    .map(([, needs]) => needs);
  const android = captures(source, /PERMISSIONS\.ANDROID\.(\w+)/g);
  const iosHandlers = captures(source, /PERMISSIONS\.IOS\.(\w+)/g).map(pascalCase);
  const iosKeys = [
    ...iosHandlers.map(handler => `NS${handler}UsageDescription`),
    ...libraries.flatMap(needs => needs.ios),
  ];

  const declaredIn = (file: string, needed: string[], pattern: RegExp): string[] =>
    compare(file, needed, captures(project.read(file), pattern));
  const podHandlers = /^setup_permissions\((.*)\)/m.exec(project.read('ios/Podfile'))?.[1] ?? '';

  return [
    ...declaredIn(
      'android/app/src/main/AndroidManifest.xml',
      [...android, ...libraries.flatMap(needs => needs.android)],
      /<uses-permission android:name="android\.permission\.(\w+)" \/>/g,
    ),
    ...declaredIn(
      'ios/Amps/Info.plist',
      iosKeys,
      /<key>(\w+UsageDescription)<\/key>\s*<string>\w/g,
    ),
    ...['fr', 'sw'].flatMap(language =>
      declaredIn(`ios/Amps/${language}.lproj/InfoPlist.strings`, iosKeys, /^"(\w+)" = "\w/gm),
    ),
    ...compare('ios/Podfile', iosHandlers, captures(podHandlers, /'(\w+)'/g)),
  ];
}
