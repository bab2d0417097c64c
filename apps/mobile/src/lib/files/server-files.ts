import type { Route, RouteInput } from '@after-sales/contract';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { download, type ServerFileAction } from './download';

async function saveTemporarily<R extends Route>(
  route: R,
  input: RouteInput<R>,
  fileName: string
): Promise<{ uri: string; mimeType: string }> {
  const { bytes, mimeType } = await download(route, input);
  const file = new File(Paths.cache, fileName.replace(/[\\/:*?"<>|%#]/g, '_'));
  file.create({ overwrite: true });
  file.write(bytes);
  return { uri: file.uri, mimeType };
}

export const shareServerFile: ServerFileAction = async (route, input, fileName) => {
  const { uri, mimeType } = await saveTemporarily(route, input, fileName);
  await shareAsync(uri, { mimeType, dialogTitle: fileName });
};

/** On a phone, the share sheet is also how a file is previewed or handed to another app. */
export const openServerFile = shareServerFile;

export const printServerFile: ServerFileAction = async (route, input, fileName) => {
  const { uri } = await saveTemporarily(route, input, fileName);
  await printAsync({ uri }).catch((error: { code?: string }) => {
    // iOS reports closing the print dialog as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
};
