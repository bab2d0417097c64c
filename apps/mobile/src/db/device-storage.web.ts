import { openDB, type IDBPDatabase } from 'idb';
import {
  shelves,
  type DeviceStorage,
  type FileStorage,
  type LocalStorage,
  type Place,
  type TabChannel,
} from './storage.types';

const FILE_BYTES = 'file-bytes';
const DURABLE = { durability: 'strict' } as const;

type Connect = () => Promise<IDBPDatabase>;

/** Connects on first use, and again after the browser drops the connection, as Safari does. */
function connector(name: string): Connect {
  let connection: Promise<IDBPDatabase> | undefined;
  const forget = (): void => (connection = undefined);
  return () =>
    (connection ??= openDB(name, 1, {
      upgrade(database) {
        for (const store of [...shelves, FILE_BYTES]) database.createObjectStore(store);
      },
      blocking(_from, _to, event) {
        (event.target as IDBDatabase).close();
        forget();
      },
      terminated: forget,
    }).catch((error: unknown) => {
      forget();
      throw error;
    }));
}

function entriesIn(connect: Connect): LocalStorage {
  return {
    read: async ({ shelf, key }): Promise<unknown> => (await connect()).get(shelf, key),

    async readShelf(shelf) {
      const { store } = (await connect()).transaction(shelf);
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
      return keys.map((key, index) => [key as string, values[index]]);
    },

    async write(changes, guard) {
      const touched = [...changes, ...(guard ? [guard] : [])].map(({ shelf }) => shelf);
      if (touched.length === 0) return true;
      const transaction = (await connect()).transaction(touched, 'readwrite', DURABLE);
      const apply = async (): Promise<boolean> => {
        if (guard && !guard.allows(await transaction.objectStore(guard.shelf).get(guard.key))) {
          return false;
        }
        for (const { shelf, key, value } of changes) {
          const store = transaction.objectStore(shelf);
          await (value === undefined ? store.delete(key) : store.put(value, key));
        }
        return true;
      };
      const applied = apply().catch((error: unknown) => {
        // A value that cannot be stored throws without ending the transaction.
        if (!transaction.error) transaction.abort();
        throw error;
      });
      return (await Promise.all([applied, transaction.done]))[0];
    },
  };
}

function filesIn(connect: Connect): FileStorage {
  const addresses = new Map<string, string>();
  const blob = async (key: string): Promise<Blob | null> => {
    const bytes = (await (await connect()).get(FILE_BYTES, key)) as BlobPart | undefined;
    return bytes ? new Blob([bytes]) : null;
  };
  return {
    blob,
    async put(key, bytes) {
      const transaction = (await connect()).transaction(FILE_BYTES, 'readwrite', DURABLE);
      await Promise.all([transaction.store.put(bytes, key), transaction.done]);
    },
    async uri(key) {
      const file = addresses.has(key) ? null : await blob(key);
      if (file) addresses.set(key, URL.createObjectURL(file));
      return addresses.get(key) ?? null;
    },
    async remove(key) {
      await (await connect()).delete(FILE_BYTES, key);
      URL.revokeObjectURL(addresses.get(key) ?? '');
      addresses.delete(key);
    },
  };
}

function tabsSharing(name: string): TabChannel {
  let channel: BroadcastChannel | undefined;
  return {
    tell: (changed) => channel?.postMessage(changed),
    listen(listener) {
      channel = new BroadcastChannel(name);
      channel.onmessage = (event: MessageEvent<Place[]>) => listener(event.data);
    },
    close() {
      channel?.close();
      channel = undefined;
    },
  };
}

export function openDeviceStorage(name: string): DeviceStorage {
  const connect = connector(name);
  return { entries: entriesIn(connect), files: filesIn(connect), tabs: tabsSharing(name) };
}
