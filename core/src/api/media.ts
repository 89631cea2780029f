import {z} from 'zod';
import {idSchema} from './common';

export const mediaProblems = {
  not_an_image: 415,
  image_too_large: 413,
  image_too_many_pixels: 422,
  image_unavailable: 422,
  image_quota: 429,
} as const;

export const mediaSchema = z.object({
  id: idSchema,
  url: z.string().describe('A path on this server; fetching it needs the access token'),
  width: z.int(),
  height: z.int(),
});
export type Media = z.infer<typeof mediaSchema>;

export const imageSizeSchema = z.enum(['thumb', 'full']);
export type ImageSize = z.infer<typeof imageSizeSchema>;

export const profilePhotoRequestSchema = z.object({mediaId: idSchema});
export const profilePhotoSchema = z.object({photoUrl: z.string().nullable()});
export type ProfilePhoto = z.infer<typeof profilePhotoSchema>;

export const IMAGE_LIMITS = {bytes: 10 * 1024 * 1024, longSide: 1600} as const;

export function mediaUrlOf(id: string): string {
  return `/media/${id}`;
}
