// Runs inside Hermes, which has `print` and no console. The test compares its output with Node's.
import {runCases} from './runCases';

declare function print(text: string): void;

const escaped = (character: string) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
Object.assign(globalThis, {Intl: undefined});
print(JSON.stringify(runCases()).replace(/[^ -~]/g, escaped));
