export const platform = `
create table installation (
  only_row boolean primary key default true check (only_row),
  mode text not null check (mode in ('sandbox', 'live')),
  pepper_check text not null
);

create table users (
  id uuid primary key,
  phone text unique,
  email text unique,
  handle text collate "C" unique,
  display_name text not null default '',
  photo_url text,
  country text not null,
  default_currency text not null,
  language text not null default 'en',
  frozen_at timestamptz,
  hold_until timestamptz,
  deleted_at timestamptz,
  created_at timestamptz not null
);

create table rate_limits (
  bucket text primary key,
  used integer not null,
  resets_at timestamptz not null
);

create table operator_log (
  id uuid primary key,
  operator text not null,
  command text not null,
  input text not null,
  reason text not null,
  outcome text,
  created_at timestamptz not null
);

create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz default now(),
  payload bytea
);
`;
