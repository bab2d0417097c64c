import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceStorage, FileStorage } from './storage.types';
import { watermelonSchema, watermelonStorage } from './watermelon-storage';

/** In the documents folder, which the system never clears to free space. */
function filesIn(name: string): FileStorage {
  const folder = new Directory(Paths.document, `${name}-files`);
  folder.create({ idempotent: true });
  const existing = (key: string): File | null => {
    const file = new File(folder, key);
    return file.exists ? file : null;
  };
  return {
    put: (key, bytes) => Promise.resolve(new File(folder, key).write(bytes)),
    blob: (key) => Promise.resolve(existing(key)),
    uri: (key) => Promise.resolve(existing(key)?.uri ?? null),
    remove: (key) => Promise.resolve(existing(key)?.delete()),
  };
}

// WatermelonDB cannot close a database, so a user who signs in again gets the open one.
const opened = new Map<string, DeviceStorage>();

export function openDeviceStorage(name: string): DeviceStorage {
  const storage = opened.get(name) ?? {
    entries: watermelonStorage(
      new SQLiteAdapter({ dbName: name, schema: watermelonSchema, jsi: false })
    ),
    files: filesIn(name),
  };
  opened.set(name, storage);
  return storage;
}
