export const assistant = `
create table assistant_messages (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users,
  client_id uuid not null,
  role text not null check (role in ('user', 'assistant')),
  text text not null,
  proposal jsonb,
  intent jsonb,
  created_at timestamptz not null,
  constraint assistant_messages_client_id_key unique (user_id, client_id, role)
);
create index on assistant_messages (user_id, seq);

create table assistant_usage (
  user_id uuid primary key references users,
  used integer not null,
  resets_at timestamptz not null
);
`;
