export const ledger = `
create table accounts (
  id bigint generated always as identity primary key,
  name text collate "C" not null unique,
  kind text not null check (kind in ('available', 'held', 'clearing', 'suspense', 'losses')),
  user_id uuid references users,
  currency text not null,
  balance_minor bigint not null default 0,
  entry_count bigint not null default 0,
  constraint users_own_wallets check ((user_id is not null) = (kind in ('available', 'held'))),
  constraint no_overdraft check (user_id is null or balance_minor >= 0),
  constraint safe_integer check (abs(balance_minor) <= 9007199254740991)
) with (fillfactor = 60);
create index accounts_of_user on accounts (user_id);

-- One row for each idempotency key: a payment, or the refusal or cancel that closed the key.
create table payments (
  id uuid primary key,
  user_id uuid not null,
  idempotency_key uuid not null,
  action text,
  target text,
  amount_minor bigint check (amount_minor > 0),
  currency text,
  status text not null check (status in ('pending', 'completed', 'failed', 'reversed', 'refused')),
  refusal text,
  sender_id uuid,
  recipient_id uuid,
  sender_name text,
  recipient_name text,
  sender_search text,
  recipient_search text,
  note text,
  reference text collate "C" unique,
  receipt_secret text,
  related_id uuid,
  provider_ref text,
  failure_reason text,
  last_step integer not null default 0,
  created_at timestamptz not null,
  unique (user_id, idempotency_key)
);
create index payments_sent on payments (sender_id, created_at, id) where sender_id is not null;
create index payments_received on payments (recipient_id, created_at, id) where recipient_id is not null;
create unique index payments_undone_once on payments (related_id) where action in ('return', 'reversal');

-- A posting is the entries of one step of one payment.
create table entries (
  account_id bigint not null,
  position bigint not null,
  payment_id uuid not null,
  step integer not null,
  amount_minor bigint not null check (amount_minor <> 0),
  balance_after_minor bigint not null,
  created_at timestamptz not null,
  primary key (account_id, position)
);

-- Payments between two users that their conversation has yet to show.
create table payment_follow_ups (payment_id uuid primary key)
  with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 2000);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception 'the ledger is append-only: % on % is refused', tg_op, tg_table_name;
end $$;

create trigger entries_append_only before update or delete or truncate on entries
  for each statement execute function refuse_change();
create trigger payments_kept before delete or truncate on payments
  for each statement execute function refuse_change();
create trigger payments_terms_fixed
  before update of id, user_id, idempotency_key, action, target, amount_minor, currency, reference
  on payments for each statement execute function refuse_change();
create trigger accounts_kept before delete or truncate on accounts
  for each statement execute function refuse_change();

create function refuse_unbalanced() returns trigger language plpgsql as $$
begin
  if exists (select from added group by payment_id, step having sum(amount_minor) <> 0) then
    raise exception 'the entries of a posting must sum to zero';
  end if;
  return null;
end $$;

create trigger entries_balance after insert on entries referencing new table as added
  for each statement execute function refuse_unbalanced();
`;
