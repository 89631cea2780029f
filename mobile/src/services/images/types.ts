export const LONG_SIDE_PX = 1600;
export const MAX_BYTES = 10 * 1024 * 1024;
export const JPEG_QUALITY = 0.8;

/** Names the app's own copy of a picked image. It is plain JSON, and outlives a restart. */
export interface PickedImage {
  id: string;
  width: number;
  height: number;
}

type PickOutcome =
  | {status: 'picked'; images: PickedImage[]}
  | {status: 'cancelled' | 'denied' | 'too_large' | 'unreadable'};

export interface Images {
  pick(options: {source: 'library' | 'camera'; limit?: number}): Promise<PickOutcome>;
  /** An address that `Image` can show. */
  uri(image: PickedImage): Promise<string>;
  /** Rejects if the copy is gone. */
  appendTo(form: FormData, field: string, image: PickedImage): Promise<void>;
  /** Deletes the copy, once it is uploaded or abandoned. */
  discard(image: Pick<PickedImage, 'id'>): Promise<void>;
  /** The copies that were made before this time. */
  keptBefore(time: number): Promise<Pick<PickedImage, 'id'>[]>;
}
