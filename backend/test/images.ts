import type {Media} from '@amps/core';
import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import type {Client} from './client';

export function plainImage(width = 40, height = 30, background = 'red') {
  return sharp({create: {width, height, channels: 4, background}});
}

export function postImage(user: Client, bytes: Buffer, clientId: string = randomUUID()) {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(bytes)], {type: 'image/jpeg'}), 'photo.jpg');
  return user.post(`/media?clientId=${clientId}`, form);
}

export async function uploadTestImage(user: Client): Promise<Media> {
  const reply = await postImage(user, await plainImage().png().toBuffer());
  if (reply.status !== 200) throw new Error(`The upload failed: ${reply.text}`);
  return reply.body;
}
