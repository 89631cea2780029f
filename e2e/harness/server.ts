import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {appendFileSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {freePort} from '../../backend/test/free-port';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const RESULTS = join(ROOT, 'e2e/test-results');

export interface Server {
  /** The origin, without `/app/`. */
  url: string;
  log(): string;
  /** Kills the process outright, and starts another on the same port and data. */
  restart(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs the real `amps serve` in a folder of its own. */
export async function startServer(name: string, env: Record<string, string>): Promise<Server> {
  if (!existsSync(join(ROOT, 'dist/web/index.html')))
    throw new Error('Build the app first: `npx vite build` in mobile/.');
  const data = mkdtempSync(join(tmpdir(), 'amps-e2e-'));
  const logFile = join(RESULTS, `${name}.log`);
  mkdirSync(RESULTS, {recursive: true});
  writeFileSync(logFile, '');
  let log = '';
  let child: ChildProcess;

  function launch(port: string): Promise<string> {
    const from = log.length;
    const command = [
      'backend/src/cli/main.ts',
      'serve',
      '--sandbox',
      '--port',
      port,
      '--data',
      data,
    ];
    child = spawn(process.execPath, ['--import', 'tsx', ...command], {
      cwd: ROOT,
      env: {...process.env, DATABASE_URL: undefined, AMPS_LOG_LEVEL: 'debug', ...env},
    });
    return new Promise((resolve, reject) => {
      function read(chunk: Buffer): void {
        log += chunk;
        appendFileSync(logFile, chunk);
        const origin = /Amps is at (http:\/\/[^/\s]+)\/app\//.exec(
          log.slice(from, from + 100_000),
        )?.[1];
        if (origin) resolve(origin);
      }
      child.stdout!.on('data', read);
      child.stderr!.on('data', read);
      child.once('close', () => reject(new Error(`The server did not start:\n${log.slice(from)}`)));
    });
  }

  async function kill(): Promise<void> {
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }

  const url = await launch(String(await freePort()));
  return {
    url,
    log: () => log,
    async restart() {
      await kill();
      await launch(new URL(url).port);
    },
    async stop() {
      await kill();
      rmSync(data, {recursive: true, force: true});
    },
  };
}
