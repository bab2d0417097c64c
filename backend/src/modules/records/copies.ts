import type { Annex, RecordCopy, Snapshot } from '@after-sales/contract';
import { eventsForCustomer } from '../orders/service';
import type { recordAnnexes } from './tables';

export function fileKeysOf({ timeline, signatureKey }: Snapshot): string[] {
  const keys = [...timeline.flatMap(({ photoKeys }) => photoKeys), signatureKey];
  return keys.filter((key) => key !== null);
}

export function customersCopyOf(snapshot: Snapshot): Snapshot {
  const copy = { ...snapshot, timeline: eventsForCustomer(snapshot.timeline) };
  const shown = new Set(fileKeysOf(copy));
  return { ...copy, files: snapshot.files.filter(({ key }) => shown.has(key)) };
}

export function annexesIn(copy: RecordCopy, rows: (typeof recordAnnexes.$inferSelect)[]): Annex[] {
  return rows
    .filter(({ shared }) => shared ?? copy === 'internal')
    .map(({ id, kind, at, authorName, shared, internal }) => ({
      ...{ id, kind, at, authorName },
      internal: !shared,
      content: { ...shared, ...(copy === 'internal' && internal) },
    }));
}
