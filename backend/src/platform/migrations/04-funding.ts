export const funding = `
-- What we have asked of a provider. The id is the correlation id that the provider sees.
create table provider_requests (
  id uuid primary key,
  payment_id uuid not null references payments,
  kind text not null check (kind in ('collection', 'payout', 'refund')),
  provider text not null,
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null,
  party jsonb not null,
  reference text not null,
  refund_of text,
  callback_secret text not null unique,
  state text not null default 'open' check (state in ('open', 'completed', 'failed', 'mismatched')),
  handle text,
  provider_ref text,
  reported_minor bigint,
  sends integer not null default 0,
  polls integer not null default 0,
  next_poll_at timestamptz,
  created_at timestamptz not null,
  finished_at timestamptz
);
create index provider_requests_of_payment on provider_requests (payment_id);
create index provider_requests_due on provider_requests (next_poll_at) where next_poll_at is not null;
create index provider_requests_by_age on provider_requests (currency, created_at);

-- A finding is filed once, so one that was settled does not come back with each replayed callback.
create table provider_reviews (
  request_id uuid not null references provider_requests,
  cause text not null,
  detail text not null,
  opened_at timestamptz not null,
  closed_at timestamptz,
  resolution text,
  primary key (request_id, cause, detail)
);
create index provider_reviews_open on provider_reviews (opened_at) where closed_at is null;

create table saved_destinations (
  id uuid primary key,
  user_id uuid not null references users,
  line text not null,
  destination jsonb not null,
  used_at timestamptz not null,
  unique (user_id, line)
);
`;
