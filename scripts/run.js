import {spawnSync} from 'node:child_process';
import {delimiter, join} from 'node:path';
import {fileURLToPath} from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs a fixed command line with the project's tools on the path, and says if it succeeded. */
export function run(command, {folder = '.', env = {}, quiet = false} = {}) {
  const PATH = [join(root, 'node_modules', '.bin'), process.env.PATH].join(delimiter);
  const {status} = spawnSync(command, {
    shell: true,
    cwd: join(root, folder),
    env: {...process.env, PATH, ...env},
    // Set-up keeps out of standard output, which belongs to the command that it serves.
    stdio: ['ignore', quiet ? process.stderr : 'inherit', 'inherit'],
  });
  return status === 0;
}
