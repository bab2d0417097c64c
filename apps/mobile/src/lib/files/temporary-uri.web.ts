import type { Download } from './download';

export function temporaryUri({ bytes, mimeType }: Download): string {
  return URL.createObjectURL(new Blob([bytes], { type: mimeType }));
}
