export const chat = `
-- Both members share one row, so a message costs one update. "Low" has the lower user id.
create table conversations (
  id uuid primary key,
  low_id uuid not null,
  high_id uuid not null,
  last_seq integer not null default 0,
  last_message_at timestamptz,
  low_unread integer not null default 0,
  high_unread integer not null default 0,
  low_delivered integer not null default 0,
  high_delivered integer not null default 0,
  low_read integer not null default 0,
  high_read integer not null default 0,
  low_deleted integer not null default 0,
  high_deleted integer not null default 0,
  low_blocks boolean not null default false,
  high_blocks boolean not null default false,
  check (low_id < high_id)
) with (fillfactor = 80);
create index conversations_of_low on conversations (low_id, last_message_at, id);
create index conversations_of_high on conversations (high_id, last_message_at, id);

-- Each conversation twice, once as each member sees it.
create view conversation_sides as
  select id, low_id as user_id, high_id as peer_id, last_seq, last_message_at,
    low_unread as unread_count, low_deleted as deleted_count, low_blocks as blocked,
    low_delivered as delivered_seq, low_read as read_seq,
    high_delivered as peer_delivered_seq, high_read as peer_read_seq
  from conversations
  union all
  select id, high_id, low_id, last_seq, last_message_at, high_unread, high_deleted, high_blocks,
    high_delivered, high_read, low_delivered, low_read
  from conversations;

create table messages (
  conversation_id uuid not null,
  seq integer not null,
  id uuid not null,
  sender_id uuid not null,
  client_id uuid not null,
  kind text not null check (kind in ('text', 'image', 'payment', 'invoice', 'call')),
  body text,
  media_id uuid,
  ref_id uuid,
  details jsonb,
  silent boolean not null,
  hidden_from uuid[] not null default '{}',
  created_at timestamptz not null,
  primary key (conversation_id, seq)
);
-- Leaves out the server's own messages, so that no client can take a card's id before it.
create unique index messages_sent_once on messages (sender_id, client_id)
  where kind in ('text', 'image');
`;
