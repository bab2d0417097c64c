import { PHOTO_MAX_BYTES, PHOTO_MAX_PIXELS } from '@after-sales/contract';
import sharp, { type Sharp } from 'sharp';

/** Above the 200-megapixel cameras of today's phones. */
const MAX_INPUT_PIXELS = 210_000_000;
/** HEIC is decoded whole in memory; iPhones go up to 48 megapixels. */
const MAX_HEIC_PIXELS = 65_000_000;
const THUMBNAIL_PIXELS = 400;

// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

/** An iPhone's photo, which sharp cannot read; nothing if it is too large. */
async function openHeic(bytes: Uint8Array): Promise<Sharp | undefined> {
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer: bytes });
  try {
    const [image] = images;
    if (!image) throw new Error('The file holds no image');
    if (image.width * image.height > MAX_HEIC_PIXELS) return undefined;
    const { data, width, height } = await image.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

async function openOther(bytes: Uint8Array): Promise<Sharp | undefined> {
  // Phones often write JPEGs with harmless flaws, which only raise warnings.
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata();
  return width * height > MAX_INPUT_PIXELS ? undefined : image.rotate();
}

const within = (image: Sharp, pixels: number): Sharp =>
  image.resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true });

async function toStoredPhoto(image: Sharp): Promise<Buffer> {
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
}

type Input = { bytes: Uint8Array; mime: string } | { thumbnailOf: string };

/**
 * An upload as an upright JPEG of at most 1600 px and 500 KB with no metadata, or a stored photo's
 * thumbnail; otherwise the reason why not.
 */
export default async function convertPhoto(
  input: Input
): Promise<Buffer | 'too_large' | 'unsupported_file'> {
  if ('thumbnailOf' in input) {
    return within(sharp(input.thumbnailOf), THUMBNAIL_PIXELS).jpeg({ quality: 75 }).toBuffer();
  }
  try {
    const image = await (/^image\/hei[cf]/.test(input.mime) ? openHeic : openOther)(input.bytes);
    return image ? await toStoredPhoto(image) : 'too_large';
  } catch {
    return 'unsupported_file';
  }
}
