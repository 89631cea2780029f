export const business = `
-- Every write to a business's books locks its row here first.
create table businesses (
  id uuid primary key,
  owner_id uuid not null unique references users,
  name text not null,
  category text not null,
  logo_id uuid,
  address_text text,
  contact_phone text,
  tax_id text,
  registration_number text,
  registration_status text not null,
  payout_account jsonb,
  country text not null,
  currency text not null,
  currency_fixed boolean not null default false,
  time_zone text not null,
  invoice_prefix text not null,
  next_invoice_number integer not null default 1,
  closed_at timestamptz,
  created_at timestamptz not null
);

create table customers (
  id uuid primary key,
  business_id uuid not null references businesses,
  client_id uuid not null,
  name text not null,
  phone text,
  email text,
  user_id uuid references users,
  sort_name text collate "C" not null,
  search_text text not null,
  created_at timestamptz not null,
  unique (business_id, client_id)
);
create index customers_by_name on customers (business_id, sort_name, id);
create index customers_of_user on customers (user_id) where user_id is not null;

create table invoices (
  id uuid primary key,
  business_id uuid not null references businesses,
  client_id uuid not null,
  version integer not null default 1,
  edit_id uuid,
  customer_id uuid not null constraint invoices_keep_customer references customers,
  items jsonb not null,
  tax_rate_pct text not null,
  subtotal_minor bigint not null,
  tax_minor bigint not null,
  total_minor bigint not null check (total_minor = subtotal_minor + tax_minor),
  due_date date not null,
  notes text,
  status text not null check (status in ('draft', 'sent', 'overdue', 'paid', 'void')),
  number text,
  issue_date date,
  seller jsonb,
  buyer jsonb,
  link_token text collate "C" unique,
  paid_at timestamptz,
  paid_date date,
  paid_via text,
  transaction_id uuid,
  payer_id uuid,
  created_at timestamptz not null,
  unique (business_id, client_id),
  unique (business_id, number),
  constraint paid_has_date check ((status = 'paid') = (paid_date is not null))
);
create index invoices_newest on invoices (business_id, id);
create index invoices_by_status on invoices (business_id, status, id);
create index invoices_by_customer on invoices (customer_id, id);
create index invoices_by_payday on invoices (business_id, paid_date) where status = 'paid';
create index invoices_coming_due on invoices (due_date) where status = 'sent';

-- Each time an invoice was put in a chat. Its recipient may see and pay it.
create table invoice_deliveries (
  invoice_id uuid not null references invoices,
  client_id uuid not null,
  user_id uuid not null references users,
  primary key (invoice_id, client_id)
);

-- Each try at paying on the payment page. Its id is that of its payment in the ledger.
create table invoice_attempts (
  id uuid primary key,
  invoice_id uuid not null references invoices,
  form_key uuid not null,
  phone text not null,
  total_minor bigint not null,
  pending boolean not null,
  created_at timestamptz not null,
  unique (invoice_id, form_key, phone)
);
create index invoice_attempts_by_phone on invoice_attempts (phone, created_at);

create table records (
  id uuid primary key,
  business_id uuid not null references businesses,
  client_id uuid not null,
  version integer not null default 1,
  edit_id uuid,
  kind text not null check (kind in ('income', 'expense')),
  category text not null,
  category_key text collate "C" not null,
  amount_minor bigint not null check (amount_minor > 0),
  date date not null,
  note text,
  receipt_id uuid,
  invoice_id uuid unique references invoices,
  created_at timestamptz not null,
  unique (business_id, client_id)
);
create index records_by_date on records (business_id, date, id);
create index records_by_kind on records (business_id, kind, date, id);
create index records_by_category on records (business_id, category_key, date, id);

-- Running totals, so that a sum reads a few rows however long the books are. Triggers keep
-- them, so no write can forget to.
create table record_totals (
  business_id uuid not null,
  span text not null check (span in ('day', 'month', 'year')),
  start date not null,
  kind text not null,
  category_key text collate "C" not null,
  count integer not null,
  total_minor bigint not null,
  primary key (business_id, span, start, kind, category_key)
) with (fillfactor = 80);

create function count_record(entry records, sign integer) returns void language sql as $$
  insert into record_totals as totals
  select entry.business_id, span, date_trunc(span, entry.date::timestamp)::date, entry.kind,
    entry.category_key, sign, sign * entry.amount_minor
  from unnest(array['day', 'month', 'year']) as span
  on conflict on constraint record_totals_pkey do update
  set count = totals.count + excluded.count, total_minor = totals.total_minor + excluded.total_minor
$$;

create function recount_record() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then perform count_record(old, -1); end if;
  if tg_op <> 'DELETE' then perform count_record(new, 1); end if;
  return null;
end $$;

create trigger records_counted after insert or update or delete on records
  for each row execute function recount_record();

create table invoice_totals (
  business_id uuid not null,
  status text not null,
  paid_month text not null, -- 'YYYY-MM', or empty while unpaid
  count integer not null,
  total_minor bigint not null,
  primary key (business_id, paid_month, status)
) with (fillfactor = 80);

create function count_invoice(invoice invoices, sign integer) returns void language sql as $$
  insert into invoice_totals as totals
  values (invoice.business_id, invoice.status, coalesce(to_char(invoice.paid_date::timestamp, 'YYYY-MM'), ''),
    sign, sign * invoice.total_minor)
  on conflict on constraint invoice_totals_pkey do update
  set count = totals.count + excluded.count, total_minor = totals.total_minor + excluded.total_minor
$$;

create function recount_invoice() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then perform count_invoice(old, -1); end if;
  if tg_op <> 'DELETE' then perform count_invoice(new, 1); end if;
  return null;
end $$;

create trigger invoices_counted after insert or update or delete on invoices
  for each row execute function recount_invoice();
`;
