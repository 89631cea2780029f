export const media = `
create table media (
  id uuid primary key,
  owner_id uuid not null references users,
  client_id text,
  width integer not null,
  height integer not null,
  sweep_at timestamptz,
  created_at timestamptz not null,
  constraint media_client_id_key unique (owner_id, client_id)
);
create index on media (sweep_at) where sweep_at is not null;

create table media_attachments (
  subject text not null,
  media_id uuid not null references media on delete cascade,
  everyone boolean not null,
  viewer_id uuid,
  primary key (subject, media_id)
);
create index on media_attachments (media_id);
`;
