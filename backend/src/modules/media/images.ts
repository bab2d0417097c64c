import { PHOTO_MAX_BYTES, PHOTO_MAX_PIXELS } from '@after-sales/contract';
import sharp, { type Sharp } from 'sharp';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/errors';
import type decodeHeic from './heic.worker';

/** Above the 200-megapixel cameras of today's phones. */
const MAX_INPUT_PIXELS = 210_000_000;
/** HEIC is decoded whole in memory; iPhones go up to 48 megapixels. */
const MAX_HEIC_PIXELS = 65_000_000;
const THUMBNAIL_PIXELS = 400;

// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

async function open(ctx: Context, bytes: Uint8Array, isHeic: boolean): Promise<Sharp> {
  if (!isHeic) {
    // Phones often write JPEGs with harmless flaws, which only raise warnings.
    const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
    const { width, height } = await image.metadata();
    if (width * height > MAX_INPUT_PIXELS) throw new Refusal('too_large');
    return image.rotate();
  }
  const input = { bytes, maxPixels: MAX_HEIC_PIXELS };
  const decoded = await ctx.workers.run<typeof decodeHeic>('heic', input);
  if (!decoded) throw new Refusal('too_large');
  return sharp(decoded.data, {
    raw: { width: decoded.width, height: decoded.height, channels: 4 },
  });
}

const within = (image: Sharp, pixels: number): Sharp =>
  image.resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true });

/** An upright JPEG of at most 1600 px and 500 KB, with no metadata. */
export async function toStoredPhoto(
  ctx: Context,
  bytes: Uint8Array,
  mime: string
): Promise<Buffer> {
  try {
    const image = await open(ctx, bytes, /^image\/hei[cf]/.test(mime));
    const { data, info } = await within(image, PHOTO_MAX_PIXELS)
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    const raw = { width: info.width, height: info.height, channels: info.channels };
    for (let quality = 82, pixels = PHOTO_MAX_PIXELS; ;) {
      const jpeg = await within(sharp(data, { raw }), pixels).jpeg({ quality }).toBuffer();
      if (jpeg.length <= PHOTO_MAX_BYTES) return jpeg;
      if (quality > 50) quality -= 12;
      else pixels = Math.round(pixels * 0.8);
    }
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unsupported_file');
  }
}

export function toThumbnail(path: string): Promise<Buffer> {
  return within(sharp(path), THUMBNAIL_PIXELS).jpeg({ quality: 75 }).toBuffer();
}
