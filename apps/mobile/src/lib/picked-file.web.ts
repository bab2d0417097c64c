import type { PickedFile } from './picked-file.types';

export async function blobOf({ uri, file }: PickedFile): Promise<Blob> {
  return file ?? (await fetch(uri)).blob();
}
