import type {ImageSize} from '@amps/core';
import {useImageUri} from '@api/images';
import {usePickedImageUri} from '@services/images/usePickedImageUri';
import type {LocalPhoto} from '../../data/photos';

/** An image's address on the server, or a photo that is still on the phone. */
export type PhotoSource = string | LocalPhoto;

export function usePhotoUri(source: PhotoSource, size: ImageSize): ReturnType<typeof useImageUri> {
  const isStored = typeof source === 'string';
  const stored = useImageUri(isStored ? source : null, size);
  const localUri = usePickedImageUri(isStored ? null : source);
  return isStored ? stored : {...stored, uri: localUri ?? undefined};
}
