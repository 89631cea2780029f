// Checks as much of the Android and iOS builds as can be checked without their SDKs.
// Leaves the bytecode sizes in .cache/phone/sizes.json, for the benchmark to report.
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {pathFaults, registrationFaults} from './phone/paths';
import {permissionFaults} from './phone/permissions';
import {projectAt} from './phone/project';
import {
  codegenFaults,
  hermesBundleBytes,
  linkingFaults,
  patchFaults,
  PLATFORMS,
} from './phone/tools';

// Every megabyte is paid for in a data bundle, at each update.
const LIMIT_BYTES = 7_000_000;

const project = projectAt(path.join(__dirname, '..'));
const output = path.join(project.root, '.cache/phone');

function bundleFaults(): string[] {
  const sizes = PLATFORMS.map(
    platform => [platform, hermesBundleBytes(project, platform, output)] as const,
  );
  const report = JSON.stringify({...Object.fromEntries(sizes), limit: LIMIT_BYTES});
  writeFileSync(path.join(output, 'sizes.json'), report);
  console.log(`Hermes bytecode, in bytes: ${report}`);
  return sizes
    .filter(([, bytes]) => bytes > LIMIT_BYTES)
    .map(([platform]) => `The ${platform} bundle is over the limit`);
}

const checks: Record<string, () => string[]> = {
  permissions: () => permissionFaults(project),
  paths: () => pathFaults(project),
  'fonts and entry point': () => registrationFaults(project),
  'biometrics patch': () => patchFaults(project),
  autolinking: () => linkingFaults(project),
  codegen: () => codegenFaults(project, output),
  'release bundles': bundleFaults,
};

rmSync(output, {recursive: true, force: true});
mkdirSync(output, {recursive: true});
for (const [name, check] of Object.entries(checks)) {
  const faults = check();
  console.log(`${faults.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  faults.forEach(fault => console.log(`     ${fault}`));
  if (faults.length > 0) process.exitCode = 1;
}
