import {build} from 'esbuild';
import {copyFileSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {root, run} from './run.js';

if (!run('vite build --logLevel error', {folder: 'mobile', quiet: true})) process.exit(1);

const assets = join(root, 'dist/web/assets');
for (const name of readdirSync(assets).filter(each => /\.(js|css)$/.test(each))) {
  writeFileSync(join(assets, `${name}.gz`), gzipSync(readFileSync(join(assets, name))));
}

const {dependencies} = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
const outdir = join(root, 'dist/server/cli');
rmSync(outdir, {recursive: true, force: true});
await build({
  entryPoints: [join(root, 'backend/src/cli/main.ts')],
  outdir,
  bundle: true,
  // The sandbox's stand-ins stay in files that live mode never loads.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: {js: '#!/usr/bin/env node'},
});
copyFileSync(join(root, 'backend/src/features/calls/room/room.js'), join(outdir, 'room.js'));
