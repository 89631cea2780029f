import {Command} from 'commander';
import {fileURLToPath} from 'node:url';
import {version} from '../../../package.json';
import {Problem} from '../platform/problem';
import {StartError} from '../platform/settings';
import {addOperatorCommands, addUpkeepCommands} from './operate';
import {addServe} from './serve';

// The built command lies as deep as this file, in dist/server/cli.
const webDir = fileURLToPath(new URL('../../../dist/web', import.meta.url));

const program = new Command('amps').version(version).showHelpAfterError('Add --help for usage.');
addServe(program, webDir);
addUpkeepCommands(program);
addOperatorCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartError || error instanceof Problem ? error.message : error);
  process.exitCode = 1;
}
