import {userInfo} from 'node:os';
import type {Context} from './context';
import {newId} from './random';

declare module './database/tables' {
  interface Tables {
    operatorLog: {
      id: string;
      operator: string;
      command: string;
      input: string;
      reason: string;
      outcome: string | null;
      createdAt: Date;
    };
  }
}

export interface CommandInput {
  args: string[];
  options: Record<string, string | boolean | undefined>;
  reason: string;
}

export interface CommandResult {
  /** Text is printed as it is, anything else as JSON. */
  report: unknown;
  /** Makes the command exit with 1. */
  foundFaults?: boolean;
}

export interface OperatorCommand {
  /** The name and arguments, as in `reverse <reference>`. */
  usage: string;
  summary: string;
  options?: [flags: string, description: string][];
  /** Refuses by throwing a `Problem`, whose `detail` the operator reads. */
  run(ctx: Context, input: CommandInput): Promise<CommandResult>;
}

/** The log's row is written first, so a command that crashes still leaves a trace. */
export async function runOperatorCommand(
  ctx: Context,
  command: OperatorCommand,
  input: CommandInput,
): Promise<CommandResult> {
  const id = newId();
  await ctx.db
    .insertInto('operatorLog')
    .values({
      id,
      operator: ctx.config.env.SUDO_USER ?? userInfo().username,
      command: command.usage.replace(/ .*/, ''),
      input: JSON.stringify({args: input.args, options: input.options}),
      reason: input.reason,
      createdAt: ctx.clock.now(),
    })
    .execute();
  const record = (outcome: string): Promise<unknown> =>
    ctx.db.updateTable('operatorLog').set({outcome}).where('id', '=', id).execute();
  const result = await command.run(ctx, input).catch(async (error: Error) => {
    await record(`failed: ${error.message}`);
    throw error;
  });
  await record(result.foundFaults ? 'found faults' : 'done');
  return result;
}
