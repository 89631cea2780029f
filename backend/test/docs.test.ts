import {PROBLEM_STATUS} from '@amps/core';
import {execFile, spawnSync} from 'node:child_process';
import {existsSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {describe, expect, onTestFinished, test} from 'vitest';
import {scripts} from '../../package.json';
import {createProgram} from '../src/cli/program';
import {runAmps, serveAmps} from './process';

const root = fileURLToPath(new URL('../../', import.meta.url));
const read = (page: string) => readFileSync(join(root, page), 'utf8');
const manual = readdirSync(join(root, 'docs'))
  .filter(name => name.endsWith('.md'))
  .map(name => `docs/${name}`);
const program = createProgram('');

const FENCED = /^ *```(\w*)\n([^]*?)^ *```$/gm;
const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]!);
const proseOf = (page: string) => read(page).replace(FENCED, '');

/** Each line of a code block, and each span of inline code. */
function codeOf(page: string) {
  const lines = [...read(page).matchAll(FENCED)].flatMap(block =>
    block[2]!.replaceAll('\\\n', ' ').split('\n'),
  );
  return [...lines, ...captures(proseOf(page), /`([^`]+)`/g)];
}

function unknownCommands(code: string) {
  const line = code
    .replace(/"[^"]*"|'[^']*'/g, 'TEXT')
    .replace(/\s+/g, ' ')
    .trim();
  const unknown = captures(
    line,
    /\bnpm (?:run (?:-s |--silent )?|(?=start|test))([a-z][\w:-]*)/g,
  ).filter(name => !(name in scripts));

  const call = /(?:npm run (?:-s |--silent )?amps --|npx amps|^(?:\w+=\S* )*amps) ([^#|;&]*)/.exec(
    line.replace('npm start --', 'npx amps serve'),
  );
  const words = call?.[1]!.split(' ') ?? [];
  const [name = ''] = words;
  // A placeholder such as COMMAND may stand for any of them.
  const named = /^[a-z]/.test(name);
  const commands = program.commands.filter(command => !named || command.name() === name);
  if (commands.length === 0) return [...unknown, name];
  const flags = [
    '--help',
    ...[program, ...commands].flatMap(({options}) => options.map(({long}) => long)),
  ];
  return [
    ...unknown,
    ...captures(words.join(' '), /(--[a-z][\w-]*)/g).filter(flag => !flags.includes(flag)),
  ];
}

function resolves(page: string, link: string) {
  const [path, anchor] = link.split('#');
  const target = path ? join(dirname(page), path) : page;
  if (!existsSync(join(root, target))) return false;
  if (!anchor || !target.endsWith('.md')) return true;
  return captures(proseOf(target), /^#+ (.*)$/gm)
    .map(heading =>
      heading
        .toLowerCase()
        .replace(/[^\p{L}\d _-]/gu, '')
        .replaceAll(' ', '-'),
    )
    .includes(anchor);
}

function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'amps-docs-'));
  onTestFinished(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

describe.each(['README.md', 'CHANGELOG.md', ...manual])('%s', page => {
  test('shows only commands, flags and scripts that exist', () => {
    expect(codeOf(page).flatMap(unknownCommands)).toEqual([]);
  });

  test('links only to files and headings that exist', () => {
    const links = captures(proseOf(page), /(?:\]\(|<img src=")(?!\w+:)([^)"\s]+)/g);
    expect(links.filter(link => !resolves(page, link))).toEqual([]);
  });
});

test('the checks notice a wrong command, flag, script or link', () => {
  const wrong = [
    'npx amps launch',
    'npm run amps -- audit --port 1',
    'npm start -- --fast',
    'A=1 amps audit --all',
    'npm run deploy',
  ];
  expect(wrong.flatMap(unknownCommands)).toEqual(['launch', '--port', '--fast', '--all', 'deploy']);
  expect(['docs/none.md', 'docs/api.md#none'].filter(link => resolves('README.md', link))).toEqual(
    [],
  );
});

test("the API page's error codes have the statuses that it gives", () => {
  const rows = [...read('docs/api.md').matchAll(/^\| `(\w+)` +\| (\d{3}) /gm)];
  expect(rows.length).toBeGreaterThan(0);
  expect(PROBLEM_STATUS).toMatchObject(
    Object.fromEntries(rows.map(([, code, status]) => [code, Number(status)])),
  );
});

const hasCurl = spawnSync('bash', ['-c', 'curl --version']).status === 0;

test.runIf(hasCurl)("the API page's walk-through prints what its comments say", async () => {
  const blocks = [...read('docs/api.md').matchAll(FENCED)].filter(
    ([, language]) => language === 'bash',
  );
  const script = blocks.map(block => block[2]).join('\n');
  const sandbox = await serveAmps(newFolder());
  try {
    const env = {PATH: process.env.PATH, API: sandbox.url};
    const {stdout} = await promisify(execFile)('bash', ['-eu', '-o', 'pipefail', '-c', script], {
      env,
      timeout: 90_000,
    });
    expect(stdout.trim().split('\n')).toEqual(captures(script, / # (\S+)$/gm));
  } finally {
    await sandbox.stop();
  }
  const {stdout} = await sandbox.stop();
  expect(stdout.split('\n')[0]).toBe(`Amps is at ${sandbox.url}/app/`);
  expect(stdout).toMatch(/AMPS_SANDBOX_PROVIDER_URL=http:\/\/127\.0\.0\.1:\d+/);
});

test('--demo is refused without --sandbox, before anything is stored', async () => {
  const folder = newFolder();
  const {code, stderr} = await runAmps(['serve', '--demo', '--data', folder]);
  expect([code, readdirSync(folder)]).toEqual([1, []]);
  expect(stderr).toContain('--demo needs --sandbox');
});
