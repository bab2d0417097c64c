import type { LocalData, TypedChange } from '@/db/local-data';
import { catalogueKey } from './cache-sync';
import { catalogues, generalReads, readsForOrder } from './fetched-ahead';
import type { KeptFiles } from './kept-files';

const UNUSED_FOR_MS = 14 * 24 * 3_600_000;
const ANY_KEY = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Frees the space of replies and files that are old and that nothing on the device mentions. */
export async function tidyUp(data: LocalData, files: KeptFiles): Promise<void> {
  const { steps, orders, drafts, replies } = data.now;
  const isOld = (time: number): boolean => Date.now() - time > UNUSED_FOR_MS;

  const wanted = new Set([
    ...generalReads,
    ...catalogues.map(catalogueKey),
    ...[...orders.values()].flatMap(readsForOrder),
  ]);
  const unused = [...replies].filter(([key, { savedAt }]) => isOld(savedAt) && !wanted.has(key));
  await data.write(unused.map(([key]): TypedChange => ({ shelf: 'replies', key })));

  const oldFiles = [...data.now.files].filter(([, { keptAt }]) => isOld(keptAt));
  if (oldFiles.length === 0) return;
  const holders = [steps, orders, drafts, data.now.replies].map((shelf) => [...shelf.values()]);
  const mentioned = new Set(JSON.stringify(holders).match(ANY_KEY));
  for (const [key] of oldFiles) if (!mentioned.has(key)) await files.remove(key);
}

/** On signing out: forgets the server's data, unless there is unsent work that needs it. */
export async function forgetCopies(data: LocalData, files: KeptFiles): Promise<void> {
  if ([...data.now.steps.values()].some((step) => step.state !== 'sent')) return;
  await data.write(
    (['steps', 'orders', 'replies', 'marks'] as const).flatMap((shelf) =>
      [...data.now[shelf].keys()].map((key) => ({ shelf, key }))
    )
  );
  for (const [key, { onServer }] of data.now.files) if (onServer) await files.remove(key);
}
