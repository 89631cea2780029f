import {Command} from 'commander';
import {version} from '../../../package.json';
import {addOperatorCommands, addUpkeepCommands} from './operate';
import {addServe} from './serve';

export function createProgram(webDir: string): Command {
  const program = new Command('amps').version(version).showHelpAfterError('Add --help for usage.');
  addServe(program, webDir);
  addUpkeepCommands(program);
  addOperatorCommands(program);
  return program;
}
