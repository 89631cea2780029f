export const calls = `
create table calls (
  id uuid primary key,
  conversation_id uuid not null,
  caller_id uuid not null references users,
  callee_id uuid not null references users,
  state text not null check (state in ('ringing', 'active', 'ended', 'missed', 'declined')),
  busy boolean not null default false,
  due_at timestamptz,
  started_at timestamptz,
  ended_at timestamptz,
  created_at timestamptz not null,
  check ((due_at is not null) = (state in ('ringing', 'active')))
);
create index calls_due on calls (due_at) where due_at is not null;

-- A row lasts as long as its call is live, and its key keeps a user to one call at a time.
create table call_seats (
  user_id uuid primary key references users,
  call_id uuid not null references calls,
  ticket text not null unique,
  session_id uuid,
  signal jsonb,
  seen_at timestamptz not null
);
create index call_seats_of_call on call_seats (call_id);
`;
