import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** A client id. Phones have no global random source, and plain HTTP has no `randomUUID`. */
export function newId(): string {
  return v7({ random: getRandomValues(new Uint8Array(16)) });
}
