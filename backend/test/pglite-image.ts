import {PGlite} from '@electric-sql/pglite';
import {existsSync, mkdirSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {dependencies} from '../../package.json';

const folder = fileURLToPath(new URL('../../.cache/', import.meta.url));
const path = `${folder}pglite-${dependencies['@electric-sql/pglite']}.tar`;

/** An empty database, which loads several times as fast as one can be made. */
export async function emptyPgliteImage() {
  if (!existsSync(path)) {
    const pglite = await PGlite.create();
    const dump = await pglite.dumpDataDir('none');
    await pglite.close();
    mkdirSync(folder, {recursive: true});
    writeFileSync(`${path}.${process.pid}`, Buffer.from(await dump.arrayBuffer()));
    renameSync(`${path}.${process.pid}`, path);
  }
  return new Blob([readFileSync(path)]);
}
