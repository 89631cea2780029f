import {
  idParamsSchema,
  IMAGE_LIMITS,
  imageSizeSchema,
  mediaSchema,
  profilePhotoRequestSchema,
  profilePhotoSchema,
  type ProfilePhoto,
} from '@amps/core';
import multipart from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {inTransaction} from '../../platform/database';
import type {Api} from '../../platform/http';
import {invalidFields, notFound, Problem} from '../../platform/problem';
import {lockUser} from '../people';
import {maySee, setAttachments} from './attachments';
import {openImageFile} from './files';
import {upload} from './uploads';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
// An image never changes, and data is dear.
const CACHE_FOR_A_WEEK = 'private, max-age=604800, immutable';

const uploadQuerySchema = z.object({clientId: z.string().regex(/^[\w.-]{1,64}$/)});
const imageQuerySchema = z.object({size: imageSizeSchema.default('full')});

export async function mediaRoutes(api: Api, ctx: Context): Promise<void> {
  await api.register(multipart, {
    limits: {fileSize: IMAGE_LIMITS.bytes, files: 1, fields: 4, fieldSize: 1024},
  });

  api.post(
    '/media',
    {
      schema: {
        summary: 'Upload an image, as the multipart field "file"',
        querystring: uploadQuerySchema,
        response: {200: mediaSchema},
      },
    },
    request =>
      upload(
        ctx,
        {ownerId: request.caller.userId, clientId: request.query.clientId},
        receiveFile(request),
      ),
  );

  api.get(
    '/media/:id',
    {schema: {summary: 'An image, as JPEG', params: idParamsSchema, querystring: imageQuerySchema}},
    async ({caller, params, query}, reply) => {
      const allowed = await maySee(ctx.db, caller.userId, params.id);
      const image = allowed && (await openImageFile(ctx.config.dataDir, params.id, query.size));
      if (!image) throw notFound();
      const {size} = await image.stat();
      return reply
        .headers({'cache-control': CACHE_FOR_A_WEEK, 'content-length': size})
        .type('image/jpeg')
        .send(image.createReadStream());
    },
  );

  api.put(
    '/me/photo',
    {
      schema: {
        summary: 'Set your profile photo',
        body: profilePhotoRequestSchema,
        response: {200: profilePhotoSchema},
      },
    },
    ({caller, body}) => setProfilePhoto(ctx, caller.userId, [body.mediaId]),
  );

  api.delete(
    '/me/photo',
    {schema: {summary: 'Remove your profile photo', response: {200: profilePhotoSchema}}},
    ({caller}) => setProfilePhoto(ctx, caller.userId, []),
  );
}

function notOneFile(): Problem {
  return invalidFields([
    {field: 'file', message: 'must be one whole file, sent as multipart/form-data'},
  ]);
}

async function* receiveFile(request: FastifyRequest): AsyncGenerator<Buffer> {
  if (Number(request.headers['content-length']) > IMAGE_LIMITS.bytes + MULTIPART_OVERHEAD_BYTES) {
    throw new Problem('image_too_large');
  }
  // The parser would wait for ever on a request whose client has already gone.
  const part = request.raw.destroyed ? undefined : await request.file().catch(() => undefined);
  if (!part) throw notOneFile();
  try {
    for await (const chunk of part.file) yield chunk as Buffer;
  } catch {
    if (!part.file.truncated) throw notOneFile();
  }
  if (part.file.truncated) throw new Problem('image_too_large');
}

function setProfilePhoto(ctx: Context, userId: string, mediaIds: string[]): Promise<ProfilePhoto> {
  return inTransaction(ctx.db, async tx => {
    await lockUser(tx, userId);
    const [photo] = await setAttachments(tx, {
      ownerId: userId,
      subject: `profile:${userId}`,
      mediaIds,
      audience: 'everyone',
      now: ctx.clock.now(),
    });
    const photoUrl = photo?.url ?? null;
    await tx.updateTable('users').set({photoUrl}).where('id', '=', userId).execute();
    return {photoUrl};
  });
}
