import {fileURLToPath} from 'node:url';
import {Problem} from '../platform/problem';
import {StartError} from '../platform/settings';
import {createProgram} from './program';

// The built command lies as deep as this file, in dist/server/cli.
const webDir = fileURLToPath(new URL('../../../dist/web', import.meta.url));

try {
  await createProgram(webDir).parseAsync();
} catch (error) {
  console.error(error instanceof StartError || error instanceof Problem ? error.message : error);
  process.exitCode = 1;
}
