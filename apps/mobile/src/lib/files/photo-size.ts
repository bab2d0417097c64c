import { PHOTO_MAX_BYTES, PHOTO_MAX_PIXELS } from '@after-sales/contract';

export interface Size {
  width: number;
  height: number;
}

export type Jpeg = Uint8Array<ArrayBuffer>;

const QUALITIES = [0.8, 0.6, 0.45];
const SHRINK = 0.75;

/** Lowers the quality, and then the size, until the photo is within both limits. */
export async function fitPhoto(
  { width, height }: Size,
  encode: (size: Size, quality: number) => Promise<Jpeg>
): Promise<Jpeg> {
  for (let scale = Math.min(1, PHOTO_MAX_PIXELS / Math.max(width, height)); ; scale *= SHRINK) {
    const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
    for (const quality of QUALITIES) {
      const jpeg = await encode({ width: scaled(width), height: scaled(height) }, quality);
      if (jpeg.byteLength <= PHOTO_MAX_BYTES) return jpeg;
    }
  }
}
