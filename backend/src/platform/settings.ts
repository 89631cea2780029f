import type {z} from 'zod';

export type Environment = Readonly<Record<string, string | undefined>>;

/** Environment variables, checked at start-up. The schema may differ between sandbox and live. */
export type Settings<Values = unknown> = (sandbox: boolean) => z.ZodType<Values>;

/** The server cannot start. The message tells the operator why, and needs no stack trace. */
export class StartError extends Error {}

export function readSettings<Values>(
  settings: Settings<Values>,
  {sandbox, env}: {sandbox: boolean; env: Environment},
): Values {
  return settings(sandbox).parse(env);
}

/** Names every missing or wrong setting at once. */
export function checkSettings(all: Settings[], sandbox: boolean, env: Environment): void {
  const faults = all
    .flatMap(settings => settings(sandbox).safeParse(env).error?.issues ?? [])
    .map(({path, message, code}) => {
      const missing = code === 'invalid_type' && env[String(path[0])] === undefined;
      const name = path.length > 0 ? `${path.join('.')}: ` : '';
      return `  ${name}${missing ? 'is not set' : message}`;
    });
  if (faults.length === 0) return;
  const mode = sandbox ? 'The sandbox' : 'Live mode';
  const hint = sandbox ? [] : ['To try Amps with play money, add --sandbox.'];
  throw new StartError([`${mode} cannot start:`, ...faults, ...hint].join('\n'));
}
