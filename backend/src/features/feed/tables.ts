import type {Generated, Selectable} from 'kysely';

interface PostsTable {
  id: string;
  authorId: string;
  ownerId: string;
  clientId: string;
  text: string;
  imageIds: string[];
  likeCount: Generated<number>;
  createdAt: Date;
}
export type PostRow = Selectable<PostsTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    posts: PostsTable;
    postLikes: {postId: string; userId: string};
    follows: {followerId: string; followeeId: string; followeeOwnerId: string; createdAt: Date};
  }
}
