import decode from 'heic-decode';

interface Input {
  bytes: Uint8Array;
  maxPixels: number;
}

/** Upright RGBA pixels of an iPhone photo, which sharp cannot read; nothing if it is too large. */
export default async function decodeHeic({ bytes, maxPixels }: Input) {
  const images = await decode.all({ buffer: bytes });
  try {
    const [image] = images;
    if (!image) throw new Error('The file holds no image');
    return image.width * image.height > maxPixels ? undefined : await image.decode();
  } finally {
    images.dispose();
  }
}
