import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedFile } from '../picked-file.types';
import { fitPhoto, type Jpeg } from './photo-size';

export async function compressPhoto({ uri }: PickedFile): Promise<Jpeg> {
  // The picker's own width and height can be those from before the photo is turned upright.
  const upright = await ImageManipulator.manipulate(uri).renderAsync();
  return fitPhoto(upright, async (size, compress) => {
    const resized = await ImageManipulator.manipulate(upright).resize(size).renderAsync();
    const file = new File((await resized.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
    const jpeg = await file.bytes();
    file.delete();
    resized.release();
    return jpeg;
  }).finally(() => upright.release());
}
