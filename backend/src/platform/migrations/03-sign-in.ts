export const signIn = `
create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  device_label text not null,
  generation integer not null default 0,
  created_at timestamptz not null,
  refreshed_at timestamptz not null,
  ended_at timestamptz
);
create index sessions_of_user on sessions (user_id);

create table pins (
  user_id uuid primary key references users,
  pin_hash text not null,
  recovery_hash text not null,
  recovery_code_saved boolean not null default false,
  strikes integer not null default 0,
  locked_until timestamptz
);

create table device_keys (
  session_id uuid primary key references sessions,
  public_key text not null,
  created_at timestamptz not null
);
`;
