import {readBalances} from '../../ledger';
import type {Context} from '../../platform/context';
import {inTransaction, type Tx, type UserRow} from '../../platform/database';
import type {OperatorCommand} from '../../platform/operator';
import {Problem} from '../../platform/problem';
import {forgetGuesses, freezeAsOperator, issueOperatorCode, liftFreezes} from '../approval';
import {endSessions, lockUser, readIdentifier} from '../auth';
import {findAccount} from '../people';

/** A command that changes one open account, under its lock, and reports in a sentence. */
function changing(
  usage: string,
  summary: string,
  change: (ctx: Context, tx: Tx, user: UserRow, args: string[]) => Promise<string>,
): OperatorCommand {
  return {
    usage,
    summary,
    run: (ctx, {args: [who = '', ...rest]}) =>
      inTransaction(ctx.db, async tx => {
        const user = await findAccount(tx, who);
        if (user.deletedAt)
          throw new Problem('account_closed', {detail: `@${user.handle} is deleted`});
        await lockUser(tx, user.id);
        return {report: await change(ctx, tx, user, rest)};
      }),
  };
}

const lookUp: OperatorCommand = {
  usage: 'account <user>',
  summary: 'Look up an account, deleted or not, by handle, id, number or e-mail',
  async run({db}, {args: [who = '']}) {
    const user = await findAccount(db, who);
    const identity = await db
      .selectFrom('closedAccounts')
      .select(['displayName', 'phone', 'email'])
      .where('userId', '=', user.id)
      .executeTakeFirst();
    const signIns = await db
      .selectFrom('sessions')
      .select([
        'deviceLabel',
        'createdAt',
        'refreshedAt',
        'endedAt',
        'endCause',
        'proven',
        'wrongPins',
      ])
      .where('userId', '=', user.id)
      .orderBy('id', 'desc')
      .limit(50)
      .execute();
    return {report: {...user, ...identity, balances: await readBalances(db, user.id), signIns}};
  },
};

const freeze = changing(
  'freeze <user>',
  'Freeze outgoing money; the user cannot lift it',
  async (ctx, tx, user) => {
    await freezeAsOperator(ctx, tx, user.id);
    return `Froze @${user.handle}.`;
  },
);

const unfreeze = changing(
  'unfreeze <user>',
  "Lift a freeze, the user's own too",
  async (_ctx, tx, user) => {
    await liftFreezes(tx, user.id);
    return `Unfroze @${user.handle}.`;
  },
);

const allowPinReset = changing(
  'allow-pin-reset <user>',
  'Issue a recovery code that lasts 24 hours',
  async (ctx, tx, user) => {
    const code = await issueOperatorCode(ctx, tx, user.id);
    return `Give ${code} to the owner of @${user.handle} alone. She enters it under Forgot PIN within 24 hours.`;
  },
);

const moveNumber = changing(
  'move-number <user> <number>',
  'Move an account to a new number or e-mail, and sign out every device',
  async (ctx, tx, user, [typed = '']) => {
    const {kind, value} = readIdentifier(typed, user.country);
    const holder = await tx
      .selectFrom('users')
      .select(['id', 'handle'])
      .where(kind, '=', value)
      .forUpdate()
      .executeTakeFirst();
    if (holder?.handle)
      throw new Problem('invalid_request', {detail: `${value} belongs to @${holder.handle}`});
    if (holder) {
      // Trying the new number in the app leaves a sign-up without a profile, which gives way.
      await tx
        .updateTable('users')
        .set({[kind]: null})
        .where('id', '=', holder.id)
        .execute();
      await endSessions(ctx, tx, holder.id);
    }
    await tx
      .updateTable('users')
      .set({phone: null, email: null, [kind]: value})
      .where('id', '=', user.id)
      .execute();
    await tx.deleteFrom('passkeys').where('userId', '=', user.id).execute();
    await endSessions(ctx, tx, user.id);
    await forgetGuesses(tx, user.id);
    return `@${user.handle} now signs in with ${value}. Its PIN is unchanged.`;
  },
);

export const accountCommands = [lookUp, freeze, unfreeze, allowPinReset, moveNumber];
