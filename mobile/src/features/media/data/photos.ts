import type {Media, ProfilePhoto} from '@amps/core';
import {api} from '@api';
import {fetchImage} from '@api/images';
import {images, type PickedImage} from '@services/images';
import {isAwaited} from '@services/outbox';
import {z} from 'zod';

/** A picked photo that may not be uploaded yet. It is plain JSON, and outlives a restart. */
export type LocalPhoto = PickedImage;
export const localPhotoSchema = z.object({id: z.string(), width: z.number(), height: z.number()});

const UPLOAD_TIMEOUT_MS = 120_000;
/** A younger copy may belong to a form that is open in another window. */
const STRAY_AFTER_MS = 3_600_000;

/** Uploading the same photo again gives the same image. */
export async function uploadPhoto(photo: LocalPhoto): Promise<Media> {
  const form = new FormData();
  await images.appendTo(form, 'file', photo);
  return api.post<Media>('/media', form, {
    params: {clientId: photo.id},
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

/** Never rejects: a copy left behind must not fail the save that has just succeeded. */
export async function discardPhoto(photo: LocalPhoto): Promise<void> {
  await images.discard(photo).catch(() => undefined);
}

/** Lets go of a form's photo. One that the form handed to the outbox stays until it is sent. */
export async function abandonPhoto(photo: Pick<LocalPhoto, 'id'>): Promise<void> {
  if (!(await isAwaited(photo.id))) await images.discard(photo);
}

/** Deletes the photos of forms that were open when the app was last stopped. */
export async function sweepPhotos(): Promise<void> {
  for (const photo of await images.keptBefore(Date.now() - STRAY_AFTER_MS))
    await abandonPhoto(photo);
}

/** Sets or removes the profile photo, and gives its new address. */
export async function saveProfilePhoto(photo: LocalPhoto | null): Promise<string | null> {
  if (!photo) return (await api.delete<ProfilePhoto>('/me/photo')).photoUrl;
  const {id} = await uploadPhoto(photo);
  const {photoUrl} = await api.put<ProfilePhoto>('/me/photo', {mediaId: id});
  return photoUrl;
}

/** The thumbnail, to be inlined in a document. */
export function photoDataUri(url: string): Promise<string> {
  return fetchImage(url, 'thumb');
}
