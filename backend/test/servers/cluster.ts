import {execFile} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

const run = promisify(execFile);

/** A PostgreSQL that a test may crash. It listens only on a socket in its own folder. */
export async function startCluster() {
  const bin = (await run('pg_config', ['--bindir'])).stdout.trim();
  const folder = mkdtempSync(join(tmpdir(), 'amps-cluster-'));
  const isRoot = process.getuid?.() === 0;
  if (isRoot) await run('chown', ['postgres', folder]);
  const options = {cwd: folder, env: {PATH: process.env.PATH}};

  // PostgreSQL refuses to run as root.
  const asOwner = (tool: string, ...args: string[]) =>
    isRoot
      ? run('runuser', ['-u', 'postgres', '--', join(bin, tool), '-D', folder, ...args], options)
      : run(join(bin, tool), ['-D', folder, ...args], options);
  const listenOn = `-k ${folder} -c listen_addresses=''`;
  const start = () => asOwner('pg_ctl', 'start', '--wait', '--log=log', '-o', listenOn);
  const crash = () => asOwner('pg_ctl', 'stop', '--wait', '--mode=immediate');

  await asOwner(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--no-sync',
    '--no-locale',
    '--encoding=UTF8',
  );
  await start();
  return {
    start,
    crash,
    socketFile: join(folder, '.s.PGSQL.5432'),
    urlOf: (database: string) => `postgres://postgres@/${database}?host=${folder}`,
    client: (tool: string, ...args: string[]) => run(join(bin, tool), args, options),
    remove: () => crash().finally(() => rmSync(folder, {recursive: true, force: true})),
  };
}
