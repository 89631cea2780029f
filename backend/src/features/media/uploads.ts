import type {Media} from '@amps/core';
import {sql} from 'kysely';
import {writeFile, type FileHandle} from 'node:fs/promises';
import pLimit from 'p-limit';
import {after, DAY} from '../../platform/clock';
import {perContext, type Context} from '../../platform/context';
import {violatesUnique} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {newId} from '../../platform/random';
import {spendRateLimit} from '../../platform/rate-limit';
import {encodeImage, refusalOf, type EncodedImage} from './encode';
import {openScratchFile, writeFiles} from './files';
import {toMedia} from './tables';

interface UploadKey {
  ownerId: string;
  clientId: string;
}

const UPLOADS = {name: 'uploads', max: 200, windowMs: DAY};
const KEPT_UNATTACHED_MS = DAY;
const MAX_IN_FLIGHT = 64;
const MAX_IN_FLIGHT_PER_USER = 8;
// Only these hold an upload in memory, and sharp shares its threads with PIN checks.
const ENCODERS = 2;

const intakeOf = perContext(() => ({encoders: pLimit(ENCODERS), uploaders: [] as string[]}));

/** `chunks` is not read for an upload that has already arrived. */
export async function upload(
  ctx: Context,
  key: UploadKey,
  chunks: AsyncIterable<Buffer>,
): Promise<Media> {
  const earlier = await renewUpload(ctx, key);
  if (earlier) return earlier;

  const {uploaders} = intakeOf(ctx);
  const own = uploaders.filter(id => id === key.ownerId).length;
  if (uploaders.length >= MAX_IN_FLIGHT || own >= MAX_IN_FLIGHT_PER_USER) throw new Problem('busy');
  uploaders.push(key.ownerId);
  try {
    await spendRateLimit(ctx, UPLOADS, key.ownerId).catch((error: unknown) => {
      throw error instanceof Problem ? new Problem('image_quota', error.facts) : error;
    });
    return await store(ctx, key, await receive(ctx, chunks));
  } finally {
    uploaders.splice(uploaders.indexOf(key.ownerId), 1);
  }
}

async function encode(file: FileHandle): Promise<EncodedImage> {
  const {size} = await file.stat();
  const {buffer: bytes} = await file.read(Buffer.alloc(size), 0, size, 0);
  const refusal = await refusalOf(bytes);
  if (refusal) throw new Problem(refusal);
  const image = await encodeImage(bytes);
  if (!image) throw new Problem('not_an_image');
  return image;
}

/** An upload waits for its encoder on disk. */
async function receive(ctx: Context, chunks: AsyncIterable<Buffer>): Promise<EncodedImage> {
  const file = await openScratchFile(ctx.config.dataDir);
  try {
    await writeFile(file, chunks);
    return await intakeOf(ctx).encoders(() => encode(file));
  } finally {
    await file.close();
  }
}

async function store(ctx: Context, key: UploadKey, image: EncodedImage): Promise<Media> {
  // The row comes before the files and its clientId after, so a crash leaves only work for the sweep.
  const now = ctx.clock.now();
  const {width, height} = image;
  const row = {
    id: newId(),
    ownerId: key.ownerId,
    clientId: null,
    width,
    height,
    sweepAt: after(now, KEPT_UNATTACHED_MS),
    createdAt: now,
  };
  await ctx.db.insertInto('media').values(row).execute();
  await writeFiles(ctx.config.dataDir, row.id, image.files);
  try {
    await ctx.db
      .updateTable('media')
      .set({clientId: key.clientId})
      .where('id', '=', row.id)
      .execute();
    return toMedia(row);
  } catch (error) {
    const twin = violatesUnique(error, 'media_client_id_key') && (await renewUpload(ctx, key));
    if (!twin) throw error;
    return twin;
  }
}

/** Finds an earlier upload, and gives its sender a full day again to attach it. */
async function renewUpload(
  ctx: Context,
  {ownerId, clientId}: UploadKey,
): Promise<Media | undefined> {
  const later = after(ctx.clock.now(), KEPT_UNATTACHED_MS);
  const row = await ctx.db
    .updateTable('media')
    .set({sweepAt: sql`case when sweep_at is not null then ${later}::timestamptz end`})
    .where('ownerId', '=', ownerId)
    .where('clientId', '=', clientId)
    .returningAll()
    .executeTakeFirst();
  return row && toMedia(row);
}
