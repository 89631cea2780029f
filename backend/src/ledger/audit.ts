import {sql} from 'kysely';
import type {Db} from '../platform/database';

const EXAMPLES_SHOWN = 20;

/** Each query lists the things that break one rule. */
const CHECKS: Record<string, string> = {
  'a posting does not sum to zero': `
    select payment_id || ' step ' || step from entries group by payment_id, step having sum(amount_minor) <> 0`,

  "a currency's accounts do not sum to zero": `
    select currency from accounts group by currency having sum(balance_minor) <> 0`,

  'a balance differs from its entries': `
    select name from accounts
    left join (select account_id, sum(amount_minor) as total, count(*) as count from entries group by 1) as sums
      on account_id = id
    where balance_minor <> coalesce(total, 0) or entry_count <> coalesce(count, 0)`,

  'a running balance is wrong, or an entry is missing': `
    select 'account ' || account_id || ' entry ' || position from (
      select *, sum(amount_minor) over running as total, row_number() over running as count
      from entries window running as (partition by account_id order by position)
    ) as entries where total <> balance_after_minor or count <> position`,

  "a user's balance has been below zero": `
    select distinct name from accounts left join entries on account_id = id
    where user_id is not null and (balance_minor < 0 or balance_after_minor < 0)`,

  'an entry has no account or accepted payment in its currency': `
    select 'account ' || account_id || ' entry ' || position from entries
    left join accounts on accounts.id = account_id
    left join payments on payments.id = payment_id and payments.currency = accounts.currency and status <> 'refused'
    where payments.id is null`,

  "a payment's entries differ from its receipt": `
    select reference from (
      select reference, action, status, sender_id, recipient_id, payments.amount_minor as amount,
        coalesce(sum(entries.amount_minor) filter (where kind = 'available' and accounts.user_id = sender_id), 0) as sent,
        coalesce(sum(entries.amount_minor) filter (where kind = 'available' and accounts.user_id = recipient_id), 0) as received,
        coalesce(sum(entries.amount_minor) filter (where kind = 'held'), 0) as held,
        coalesce(sum(entries.amount_minor) filter (where kind = 'losses'), 0) as covered,
        count(*) filter (where accounts.user_id is not null
          and accounts.user_id is distinct from sender_id and accounts.user_id is distinct from recipient_id) as strangers
      from payments left join entries on payment_id = payments.id left join accounts on accounts.id = account_id
      where status <> 'refused' group by payments.id
    ) as effects
    where strangers > 0
      or held <> case when sender_id is not null and status = 'pending' then amount else 0 end
      or not case
        when sender_id is not null and recipient_id is not null
          then status in ('completed', 'reversed') and sent + covered = -amount and received = amount
        when sender_id is not null and status = 'pending' then sent = -amount
        when sender_id is not null and status = 'completed' then sent + covered = -amount
        when sender_id is not null then sent = 0
        when recipient_id is not null and status = 'completed' then received = amount
        else received + covered = 0 or received = 0 end`,

  'a reversed transfer and its return do not match': `
    select coalesce(original.reference, undoing.reference)
    from (select * from payments where action = 'transfer' and status = 'reversed') as original
    full join (select * from payments where action in ('return', 'reversal') and status <> 'refused') as undoing
      on undoing.related_id = original.id
    where (original.amount_minor, original.currency, original.sender_id, original.recipient_id)
      is distinct from (undoing.amount_minor, undoing.currency, undoing.recipient_id, undoing.sender_id)`,

  "one of the database's guards is off": `
    select name from unnest(array[
      'entries_append_only', 'entries_balance', 'payments_kept', 'payments_terms_fixed', 'accounts_kept', 'no_overdraft'
    ]) as name
    where not exists (select from pg_trigger where tgname = name and tgenabled in ('O', 'A'))
      and not exists (select from pg_constraint where conname = name and contype = 'c')`,
};

export interface AuditReport {
  payments: number;
  entries: number;
  faults: {rule: string; examples: string[]}[];
}

/** Reads one snapshot, so it can run while payments go on. */
export function auditLedger(db: Db): Promise<AuditReport> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async tx => {
      const faults: AuditReport['faults'] = [];
      for (const [rule, query] of Object.entries(CHECKS)) {
        const {rows} = await sql<{example: string}>`
          with found (example) as materialized (${sql.raw(query)})
          select example from found limit ${sql.lit(EXAMPLES_SHOWN)}`.execute(tx);
        if (rows.length > 0) faults.push({rule, examples: rows.map(row => row.example)});
      }
      const {rows} = await sql<Omit<AuditReport, 'faults'>>`
        select (select count(*) from payments where status <> 'refused') as payments,
               (select count(*) from entries) as entries`.execute(tx);
      return {payments: 0, entries: 0, ...rows[0], faults};
    });
}
