import {localPhotoSchema} from '@features/media';
import {z} from 'zod';

/** A message that waits in the outbox. */
export const outgoingSchema = z.object({
  clientId: z.string(),
  conversationId: z.string(),
  body: z.string().optional(),
  /** The transfer that it asks for back. */
  refId: z.string().optional(),
  photo: localPhotoSchema.optional(),
  /** Set once the photo is uploaded. */
  mediaId: z.string().optional(),
});
export type Outgoing = z.infer<typeof outgoingSchema>;
