import { File } from 'expo-file-system';
import type { PickedFile } from './picked-file.types';

export function blobOf({ uri }: PickedFile): Promise<Blob> {
  return Promise.resolve(new File(uri));
}
