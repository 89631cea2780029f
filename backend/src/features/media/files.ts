import {imageSizeSchema, type ImageSize} from '@amps/core';
import {randomUUID} from 'node:crypto';
import {mkdir, open, rm, type FileHandle} from 'node:fs/promises';
import {dirname, join} from 'node:path';

function pathOf(dataDir: string, id: string, size: ImageSize): string {
  return join(dataDir, 'media', id.slice(-2), `${id}-${size}.jpg`);
}

/** A file without a name, so that not even a crash leaves it behind. */
export async function openScratchFile(dataDir: string): Promise<FileHandle> {
  const path = join(dataDir, 'media', randomUUID());
  await mkdir(dirname(path), {recursive: true, mode: 0o700});
  const file = await open(path, 'w+', 0o600);
  await rm(path);
  return file;
}

export async function writeFiles(
  dataDir: string,
  id: string,
  files: Record<ImageSize, Buffer>,
): Promise<void> {
  for (const size of imageSizeSchema.options) {
    const path = pathOf(dataDir, id, size);
    await mkdir(dirname(path), {recursive: true, mode: 0o700});
    const file = await open(path, 'w', 0o600);
    try {
      await file.writeFile(files[size]);
      // The phone deletes its copy once the upload is acknowledged.
      await file.sync();
    } finally {
      await file.close();
    }
  }
}

export async function openImageFile(
  dataDir: string,
  id: string,
  size: ImageSize,
): Promise<FileHandle | null> {
  try {
    return await open(pathOf(dataDir, id, size));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

export async function deleteFiles(dataDir: string, id: string): Promise<void> {
  await Promise.all(
    imageSizeSchema.options.map(size => rm(pathOf(dataDir, id, size), {force: true})),
  );
}
