import type {Command} from 'commander';
import {resolve} from 'node:path';
import {createApp, type App, type AppOptions} from '../app';

export interface CommonFlags {
  sandbox?: boolean;
  data: string;
}

export function withCommonFlags(command: Command): Command {
  return command
    .option('--sandbox', 'use play money and stand-ins')
    .option('--data <folder>', "where images and the sandbox's database are kept", '.data');
}

export async function usingApp(
  {sandbox = false, data}: CommonFlags,
  work: (app: App) => Promise<void>,
  options: Partial<AppOptions> = {},
): Promise<void> {
  const app = await createApp({sandbox, dataDir: resolve(data), env: process.env, ...options});
  try {
    await work(app);
  } finally {
    await app.close();
  }
}

/** A mistyped folder or address must not become a new, empty and perfectly sound ledger. */
export function usingExistingApp(
  flags: CommonFlags,
  work: (app: App) => Promise<void>,
): Promise<void> {
  return usingApp(flags, work, {mustExist: true, manual: true, besideServer: true});
}
