import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { ignoreClosedDialog } from '../files/server-files';

/** A4, in points. */
const PAPER = { width: 595, height: 842 };

export async function printPage(html: string): Promise<void> {
  await printAsync({ html, ...PAPER }).catch(ignoreClosedDialog);
}

export async function sharePage(html: string, title: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...PAPER });
  await shareAsync(uri, { mimeType: 'application/pdf', dialogTitle: title });
}
