import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { sendFile } from '../http/send-file';
import { csvOf } from './csv';
import type { Sheet } from './sheet';
import { xlsxOf } from './xlsx';

export { readAhead, type Sheet, type SheetColumn } from './sheet';

const formats = {
  csv: { write: csvOf, mime: 'text/csv; charset=utf-8' },
  xlsx: {
    write: xlsxOf,
    mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
};

interface Spreadsheet<Row> extends Sheet<Row> {
  format: keyof typeof formats;
  /** Without its extension. */
  fileName: string;
}

/**
 * Streams rows as a download, reading them only as fast as the client takes the file. Read them
 * outside a transaction, so that a slow client holds no connection.
 */
export function sendSpreadsheet<Row>(
  reply: FastifyReply,
  { format, fileName, ...sheet }: Spreadsheet<Row>
): FastifyReply {
  const { write, mime } = formats[format];
  const content = Readable.from(write(sheet), { objectMode: false });
  return sendFile(reply, { content, mime, fileName: `${fileName}.${format}` });
}
