import type { PickedFile } from '../picked-file.types';
import type { PhotoSource } from './pick-photos';

// expo-image-picker drops the whole choice when the browser knows no type for one file, as for HEIC.
export function pickPhotos(source: PhotoSource, limit: number): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: source === 'library' && limit > 1,
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari only reports the choice of an input that is in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map((file) => ({ uri: file.name, file })));
      input.remove();
    };
    input.click();
  });
}
