export const feed = `
-- An author or a followee is a user or a business; the owner is always the user behind it.
create table posts (
  id uuid primary key,
  author_id uuid not null,
  owner_id uuid not null references users,
  client_id uuid not null,
  text text not null,
  image_ids text[] not null,
  like_count integer not null default 0 check (like_count >= 0),
  created_at timestamptz not null,
  unique (owner_id, client_id)
);
create index posts_by_author on posts (author_id, created_at desc, id desc);
create index posts_by_time on posts (created_at desc);

create table post_likes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users,
  primary key (post_id, user_id)
);
create index post_likes_by_user on post_likes (user_id);

create table follows (
  follower_id uuid not null references users,
  followee_id uuid not null,
  followee_owner_id uuid not null references users,
  created_at timestamptz not null,
  primary key (follower_id, followee_id)
);
create index follows_by_followee on follows (followee_owner_id, followee_id, follower_id);
`;
