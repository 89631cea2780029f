import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {freePort} from './free-port';

const root = fileURLToPath(new URL('../../', import.meta.url));

type Settings = Record<string, string | undefined>;

/** The child gets none of the caller's settings, so it can only reach the database it is given. */
function spawnAmps(args: string[], settings: Settings) {
  const {PATH, TMPDIR} = process.env;
  const child = spawn(process.execPath, ['--import', 'tsx', 'backend/src/cli/main.ts', ...args], {
    cwd: root,
    env: {PATH, TMPDIR, ...settings},
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = {stdout: '', stderr: ''};
  child.stdout.setEncoding('utf8').on('data', text => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', text => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({code: code as number | null, ...output}));
  return {child, output, ended};
}

/** Runs an `amps` command to its end, and gives its exit code and output. */
export function runAmps(args: string[], settings: Settings = {}) {
  return spawnAmps(args, settings).ended;
}

/** Starts the sandbox in a process of its own, on a free port. */
export async function serveAmps(dataDir: string, settings: Settings = {}, flags: string[] = []) {
  const port = String(await freePort());
  const args = ['serve', '--sandbox', '--port', port, '--data', dataDir, ...flags];
  const {child, output, ended} = spawnAmps(args, settings);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const origin = /(https?:\/\/\S+)\/app\//.exec(output.stdout)?.[1];
      if (origin) resolve(origin);
    });
    ended.then(({stderr}) => reject(new Error(`The server did not start: ${stderr}`)), reject);
  });
  return {
    url,
    /** Safe to call again once the process has ended. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
