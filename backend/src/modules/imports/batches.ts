import { deflateSync, inflateSync } from 'node:zlib';

/** Few enough that working through one keeps no other request waiting. */
const BATCH_ROWS = 1000;

/** Rows that stay compressed until their turn, so that the server never holds a whole large file. */
export type Batch<Row> = Uint8Array & { readonly holds?: Row[] };

export function packBatches<Row>(rows: Row[]): Batch<Row>[] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROWS) }, (_, at) =>
    deflateSync(JSON.stringify(rows.slice(at * BATCH_ROWS, (at + 1) * BATCH_ROWS)), { level: 1 })
  );
}

export const unpackBatch = <Row>(batch: Batch<Row>): Row[] =>
  JSON.parse(inflateSync(batch).toString()) as Row[];
