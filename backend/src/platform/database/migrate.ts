import {Migrator, sql} from 'kysely';
import type {Config} from '../config';
import {migrations} from '../migrations';
import {sha256} from '../random';
import {StartError} from '../settings';
import type {Db} from './transaction';

async function migrate(db: Db): Promise<void> {
  const steps = Object.entries(migrations).map(([name, text]) => [
    name,
    {up: (tx: Db) => sql.raw(text).execute(tx)},
  ]);
  const provider = {getMigrations: async () => Object.fromEntries(steps)};
  const {error} = await new Migrator({db: db.withoutPlugins(), provider}).migrateToLatest();
  if (error) throw error;
}

async function checkStamp(db: Db, config: Config, pepperCheck: string): Promise<void> {
  const stamp = await db.selectFrom('installation').selectAll().executeTakeFirst();
  if (!stamp) return;
  if ((stamp.mode === 'sandbox') !== config.sandbox) {
    throw new StartError(
      stamp.mode === 'sandbox'
        ? 'This is a sandbox database, with play money. Live mode will not open it.'
        : 'This is a live database. The sandbox will not open it.',
    );
  }
  // With another pepper every right PIN would be wrong, and its owner locked out.
  if (stamp.pepperCheck !== pepperCheck) {
    throw new StartError('AMPS_PIN_PEPPER is not the one that this database was created with.');
  }
}

/** Brings the schema up to date, unless the database belongs to the other mode. */
export async function prepareDatabase(db: Db, config: Config, mustExist: boolean): Promise<void> {
  const pepperCheck = sha256(`pepper check ${config.pinPepper}`).slice(0, 8);
  const {rows} = await sql`select from pg_class where oid = to_regclass('installation')`.execute(
    db,
  );
  if (rows.length > 0) await checkStamp(db, config, pepperCheck);
  else if (mustExist) throw new StartError('This database holds no Amps data.');
  await migrate(db);
  await db
    .insertInto('installation')
    .values({mode: config.sandbox ? 'sandbox' : 'live', pepperCheck})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await checkStamp(db, config, pepperCheck);
}
