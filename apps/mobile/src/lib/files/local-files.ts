import { openWorkspace } from '@/stores/workspace.store';
import { newId } from '../ids';

export async function keepBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const key = newId();
  await (await openWorkspace()).files.keep(key, bytes);
  return key;
}

/** Stores a drawn image, given as base64 or a data URL, and returns the key it will always have. */
export function keepFile(base64: string): Promise<string> {
  const binary = atob(base64.slice(base64.indexOf(',') + 1).replace(/\s/g, ''));
  return keepBytes(Uint8Array.from(binary, (character) => character.charCodeAt(0)));
}

/** For writes that do not go through the queue: call it before sending the keys. */
export async function uploadFiles(keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await (await openWorkspace()).files.upload(keys);
}
