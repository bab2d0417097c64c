import { download, type Download, type ServerFileAction } from './download';
import { temporaryUri } from './temporary-uri.web';

const ADDRESS_LIFETIME_MS = 10 * 60_000;
const VIEWABLE = /^(application\/pdf|image\/(jpeg|png|webp))$/;

function addressOf(file: Download): string {
  const address = temporaryUri(file);
  setTimeout(() => URL.revokeObjectURL(address), ADDRESS_LIFETIME_MS);
  return address;
}

function save(file: Download, fileName: string): void {
  Object.assign(document.createElement('a'), { href: addressOf(file), download: fileName }).click();
}

export function shareFile(file: Download, fileName: string): Promise<void> {
  return Promise.resolve(save(file, fileName));
}

export const shareServerFile: ServerFileAction = async (route, input, fileName) => {
  save(await download(route, input), fileName);
};

/** Shows a PDF or an image in a new tab. Anything else, or with pop-ups blocked, is downloaded. */
export const openServerFile: ServerFileAction = async (route, input, fileName) => {
  const file = await download(route, input);
  const viewable = VIEWABLE.test(file.mimeType) && navigator.pdfViewerEnabled;
  if (!viewable || !open(addressOf(file))) save(file, fileName);
};

/** The browser's own viewer has the print button. */
export const printServerFile = openServerFile;
