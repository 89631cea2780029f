export const signIn = `
create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  device_label text not null,
  generation integer not null default 0,
  created_account boolean not null default false,
  proven boolean not null default false,
  wrong_pins integer not null default 0,
  wrong_recovery_codes integer not null default 0,
  recovery_tries_reset_at timestamptz,
  created_at timestamptz not null,
  refreshed_at timestamptz not null,
  ended_at timestamptz
);
create index sessions_of_user on sessions (user_id);

create table sign_in_codes (
  identifier_hash text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);
create index sign_in_codes_expiry on sign_in_codes (expires_at);

create table pins (
  user_id uuid primary key references users,
  pin_hash text not null,
  recovery_hash text not null,
  recovery_code_saved boolean not null default false,
  strikes integer not null default 0,
  locked_until timestamptz,
  claimed_by uuid references sessions,
  claim_ends_at timestamptz,
  operator_code_hash text,
  operator_code_expires_at timestamptz
);

create table device_keys (
  session_id uuid primary key references sessions,
  public_key text not null,
  created_at timestamptz not null
);

create table passkeys (
  id uuid primary key,
  user_id uuid not null references users,
  session_id uuid not null references sessions,
  credential_id text not null unique,
  public_key text not null,
  counter bigint not null,
  created_at timestamptz not null,
  last_used_at timestamptz
);
create index passkeys_of_user on passkeys (user_id);

create table security_notices (
  session_id uuid not null references sessions,
  id uuid not null,
  kind text not null,
  device_label text not null,
  created_at timestamptz not null,
  primary key (session_id, id)
);

create table operator_freezes (user_id uuid primary key references users);

-- Who a deleted account was. No route reads it.
create table closed_accounts (
  user_id uuid primary key references users,
  display_name text not null,
  phone text,
  email text
);
`;
