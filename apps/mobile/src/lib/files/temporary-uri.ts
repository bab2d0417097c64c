import { File, Paths } from 'expo-file-system';
import type { Download } from './download';

/** In the cache folder, which the system clears when it needs the space. */
export function temporaryUri({ bytes }: Download, name: string): string {
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|%#]/g, '_'));
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}
