import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { download, type ServerFileAction } from './download';
import { temporaryUri } from './temporary-uri';

export const shareServerFile: ServerFileAction = async (route, input, fileName) => {
  const file = await download(route, input);
  await shareAsync(temporaryUri(file, fileName), {
    mimeType: file.mimeType,
    dialogTitle: fileName,
  });
};

/** On a phone, the share sheet is also how a file is previewed or handed to another app. */
export const openServerFile = shareServerFile;

export const printServerFile: ServerFileAction = async (route, input, fileName) => {
  const uri = temporaryUri(await download(route, input), fileName);
  await printAsync({ uri }).catch((error: { code?: string }) => {
    // iOS reports closing the print dialog as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
};
