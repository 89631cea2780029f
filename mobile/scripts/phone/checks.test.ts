import path from 'node:path';
import {pathFaults, registrationFaults} from './paths';
import {permissionFaults} from './permissions';
import {projectAt, type Project} from './project';

const real = projectAt(path.join(__dirname, '../..'));
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const faultsOf = (project: Project) =>
  [permissionFaults, pathFaults, registrationFaults].flatMap(check => check(project));

it('finds nothing wrong with the native projects', () => {
  expect(faultsOf(real)).toEqual([]);
});

it.each([
  [MANIFEST, 'RECORD_AUDIO', 'READ_CONTACTS', 'lacks RECORD_AUDIO'],
  [MANIFEST, 'VIBRATE', 'READ_CONTACTS', 'declares READ_CONTACTS'],
  ['src/services/permissions/index.ts', 'IOS.CAMERA', 'IOS.CONTACTS', 'lacks NSContactsUsage'],
  ['ios/Amps/Info.plist', 'NSFaceID', 'NSMotion', 'lacks NSFaceIDUsageDescription'],
  ['ios/Amps/Info.plist', 'Inter-Bold', 'Inter-Black', 'lacks Inter-Bold.ttf'],
  ['ios/Podfile', "'Microphone', ", '', 'lacks Microphone'],
  ['ios/Podfile', "'../../node_modules/expo", "'../node_modules/expo", 'does not exist'],
  ['android/app/build.gradle', '"../../../node', '"../../node', 'does not exist'],
  ['ios/Amps.xcodeproj/project.pbxproj', 'Amps/Info.plist', 'Amps/Gone.plist', 'does not exist'],
  ['app.json', '"name": "Amps"', '"name": "Other"', 'lacks withModuleName'],
])('notices in %s that %s became %s', (broken, from, to, fault) => {
  const read = (file: string) =>
    file === broken ? real.read(file).replace(from, to) : real.read(file);
  expect(faultsOf({...real, read})).toContainEqual(expect.stringContaining(fault));
});
