import type {Command} from 'commander';
import {features} from '../app';
import {auditLedger} from '../ledger';
import {runOperatorCommand, type CommandInput} from '../platform/operator';
import {StartError} from '../platform/settings';
import {usingExistingApp, usingApp, withCommonFlags, type CommonFlags} from './open';

export function addUpkeepCommands(program: Command): void {
  withCommonFlags(program.command('migrate'))
    .summary("Bring the database's schema up to date")
    .action((flags: CommonFlags) =>
      usingApp(flags, async () => console.log('The database is up to date.'), {
        manual: true,
        besideServer: true,
      }),
    );

  withCommonFlags(program.command('audit'))
    .summary('Check the ledger; exits with 0 only if it is sound')
    .action((flags: CommonFlags) =>
      usingExistingApp(flags, async ({ctx}) => {
        const {payments, entries, faults} = await auditLedger(ctx.db);
        for (const {rule, examples} of faults)
          console.log(`Fault: ${rule}\n  ${examples.join('\n  ')}`);
        const verdict = faults.length === 0 ? 'sound' : 'NOT sound';
        console.log(`The ledger is ${verdict}: ${payments} payments, ${entries} entries.`);
        if (faults.length > 0) process.exitCode = 1;
      }),
    );

  withCommonFlags(program.command('log'))
    .summary("Show the last 100 of the operator's commands")
    .action((flags: CommonFlags) =>
      usingExistingApp(flags, async ({ctx}) => {
        const rows = await ctx.db
          .selectFrom('operatorLog')
          .selectAll()
          .orderBy('id', 'desc')
          .limit(100)
          .execute();
        for (const row of rows.reverse()) console.log(JSON.stringify(row));
      }),
    );
}

export function addOperatorCommands(program: Command): void {
  for (const definition of features.flatMap(({commands = []}) => commands)) {
    const command = withCommonFlags(program.command(definition.usage))
      .summary(definition.summary)
      .requiredOption('--reason <text>', "why, for the operator's log");
    for (const [flags, description] of definition.options ?? []) command.option(flags, description);

    command.action(() => {
      const {sandbox, data, reason, ...options} = command.opts<CommonFlags & {reason: string}>();
      if (!reason.trim()) throw new StartError('--reason must say why.');
      const input: CommandInput = {args: command.args, options, reason};
      return usingExistingApp({sandbox, data}, async ({ctx}) => {
        const {report, foundFaults} = await runOperatorCommand(ctx, definition, input);
        console.log(typeof report === 'string' ? report : JSON.stringify(report, null, 2));
        if (foundFaults) process.exitCode = 1;
      });
    });
  }
}
