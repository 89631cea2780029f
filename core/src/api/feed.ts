import {z} from 'zod';
import {idSchema, instantSchema, textSchema} from './common';

export const feedProblems = {self_follow: 422, follow_limit: 422} as const;

export const FEED_LIMITS = {characters: 1000, images: 4, postsPerHour: 30, follows: 1000} as const;

/** A person or a business: whoever can post and be followed. */
export const authorSchema = z.object({
  id: z.string(),
  kind: z.enum(['person', 'business']),
  ownerId: z.string().describe("The person herself, or the business's owner"),
  name: z.string(),
  handle: z.string().describe("The owner's handle. Unlike a name, nobody else can take it."),
  photoUrl: z.string().nullable(),
});
export type Author = z.infer<typeof authorSchema>;

export const followableSchema = authorSchema.extend({following: z.boolean()});
export type Followable = z.infer<typeof followableSchema>;

export const followablesSchema = z.object({items: z.array(followableSchema)});
export type Followables = z.infer<typeof followablesSchema>;

export const likesSchema = z.object({likeCount: z.int(), liked: z.boolean()});
export type Likes = z.infer<typeof likesSchema>;

export const postSchema = likesSchema.extend({
  id: z.string(),
  authorId: z.string(),
  author: authorSchema,
  text: z.string(),
  imageUrls: z.array(z.string()),
  createdAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;

/** Counts code points, so that a simple emoji is one character and not two. */
export function postLength(text: string): number {
  return [...text.trim()].length;
}

export const postRequestSchema = z
  .object({
    clientId: idSchema,
    text: textSchema(2 * FEED_LIMITS.characters)
      .refine(
        text => postLength(text) <= FEED_LIMITS.characters,
        `must be at most ${FEED_LIMITS.characters} characters`,
      )
      .default(''),
    imageIds: z
      .array(idSchema)
      .max(FEED_LIMITS.images)
      .refine(ids => new Set(ids).size === ids.length, 'must all differ')
      .default([]),
    asBusiness: z.boolean().default(false),
  })
  .refine(post => post.text !== '' || post.imageIds.length > 0, {
    path: ['text'],
    message: 'a post needs text or an image',
  });
export type PostRequest = z.infer<typeof postRequestSchema>;

export interface FeedEvents {
  /** Only the ids: a follower's phone fetches the post when she asks for it. */
  'feed:new': {postId: string; authorId: string};
}
