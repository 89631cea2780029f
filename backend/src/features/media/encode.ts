import {IMAGE_LIMITS, type ImageSize} from '@amps/core';
import sharp, {type Sharp} from 'sharp';

export interface EncodedImage {
  files: Record<ImageSize, Buffer>;
  width: number;
  height: number;
}

export type ImageRefusal = 'not_an_image' | 'image_too_many_pixels';

const THUMB_SIDE = 400;
const MAX_PIXELS = 52_000_000;
const MAX_SIDE = 20_000;
const TIMEOUT_SECONDS = 15;

// Only the three parsers that we need ever see a user's bytes. SVG, above all, stays shut.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No image is read twice.
sharp.cache(false);

/** Reads only the header, so a refusal costs next to nothing. */
export async function refusalOf(upload: Buffer): Promise<ImageRefusal | null> {
  try {
    const {width, height} = await sharp(upload, {limitInputPixels: false}).metadata();
    const isHuge = width * height > MAX_PIXELS || Math.max(width, height) > MAX_SIDE;
    return isHuge ? 'image_too_many_pixels' : null;
  } catch {
    return 'not_an_image';
  }
}

/** Upright JPEGs made from the pixels alone, so no EXIF or location survives. Null if damaged. */
export async function encodeImage(upload: Buffer): Promise<EncodedImage | null> {
  // Phone cameras write files with harmless warnings, which must not be refused.
  const source = sharp(upload, {limitInputPixels: MAX_PIXELS, failOn: 'error', autoOrient: true});
  try {
    const {data, info} = await fitted(source, IMAGE_LIMITS.longSide, 80).toBuffer({
      resolveWithObject: true,
    });
    const thumb = await fitted(sharp(data), THUMB_SIDE, 70).toBuffer();
    return {files: {full: data, thumb}, width: info.width, height: info.height};
  } catch {
    return null;
  }
}

function fitted(image: Sharp, side: number, quality: number): Sharp {
  return image
    .resize(side, side, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality})
    .timeout({seconds: TIMEOUT_SECONDS});
}
