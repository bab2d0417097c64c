import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { download, type Download, type ServerFileAction } from './download';
import { temporaryUri } from './temporary-uri';

export function shareFile(file: Download, fileName: string): Promise<void> {
  return shareAsync(temporaryUri(file, fileName), {
    mimeType: file.mimeType,
    dialogTitle: fileName,
  });
}

export const shareServerFile: ServerFileAction = async (route, input, fileName) =>
  shareFile(await download(route, input), fileName);

/** On a phone, the share sheet is also how a file is previewed or handed to another app. */
export const openServerFile = shareServerFile;

/** iOS reports closing the print dialog as a failure. */
export function ignoreClosedDialog(error: Error & { code?: string }): void {
  if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
}

export const printServerFile: ServerFileAction = async (route, input, fileName) => {
  const uri = temporaryUri(await download(route, input), fileName);
  await printAsync({ uri }).catch(ignoreClosedDialog);
};
