import { blobOf } from '../picked-file';
import type { PickedFile } from '../picked-file.types';
import { fitPhoto, type Jpeg } from './photo-size';

// expo-image-manipulator resamples in JavaScript on the web, which freezes the page for seconds.
export async function compressPhoto(picked: PickedFile): Promise<Jpeg> {
  const file = await blobOf(picked);
  const image = await createImageBitmap(file).catch((error: unknown) => {
    if (!/\.hei[cf]$/i.test(picked.uri)) throw error;
  });
  // Only Safari decodes HEIC. Elsewhere it is sent as it is, and the server makes the JPEG.
  if (!image) return new Uint8Array(await file.arrayBuffer());
  return fitPhoto(image, async ({ width, height }, quality) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    if (context) {
      // JPEG has no transparency, and would turn it black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, width, height);
    }
    const jpeg = await new Promise<Blob | null>((done) =>
      canvas.toBlob(done, 'image/jpeg', quality)
    );
    if (!context || !jpeg) throw new Error('The browser could not encode the photo');
    return new Uint8Array(await jpeg.arrayBuffer());
  }).finally(() => image.close());
}
