import { readFile } from 'node:fs/promises';
import type { recordRoutes, RouteReply, ServiceRecord, Snapshot } from '@after-sales/contract';
import type { Context } from '../../core/context';
import { mediaPath } from '../../core/disk';
import { sha256 } from '../../core/tokens';

/** JSON with sorted keys and no white space (RFC 8785), the same however a value was stored. */
function canonicalJson(value: unknown): string {
  if (Array.isArray(value)) return `[${value.map(canonicalJson).join(',')}]`;
  if (value === null || typeof value !== 'object') return JSON.stringify(value);
  const members = Object.entries(value)
    .filter(([, member]) => member !== undefined)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([key, member]) => `${JSON.stringify(key)}:${canonicalJson(member)}`);
  return `{${members.join(',')}}`;
}

/** The snapshot lists each file's own hash, so this covers the files too. */
export const hashOf = (snapshot: Snapshot): string => sha256(canonicalJson(snapshot));

/** Takes the internal copy, which is the snapshot as stored. */
export async function verifyRecord(
  ctx: Context,
  { snapshot, contentHash }: ServiceRecord
): Promise<RouteReply<typeof recordRoutes.verify>> {
  let damagedFiles = 0;
  for (const file of snapshot.files) {
    const onDisk = await readFile(mediaPath(ctx, file.key)).then(sha256, () => null);
    if (onDisk !== file.sha256) damagedFiles++;
  }
  const snapshotIntact = hashOf(snapshot) === contentHash;
  return { intact: snapshotIntact && damagedFiles === 0, snapshotIntact, damagedFiles };
}
