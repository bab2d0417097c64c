export const shelves = ['steps', 'orders', 'replies', 'files', 'drafts', 'marks'] as const;
export type Shelf = (typeof shelves)[number];

export interface Place {
  shelf: Shelf;
  key: string;
}

/** Without a value, the entry is removed. */
export interface Change extends Place {
  value?: unknown;
}

/** A test of one entry, made in the same transaction as the write that it guards. */
export interface Guard extends Place {
  allows: (stored: unknown) => boolean;
}

/** JSON values by shelf and key. A write is all or nothing, and on disk when it resolves. */
export interface LocalStorage {
  read(place: Place): Promise<unknown>;
  readShelf(shelf: Shelf): Promise<[key: string, value: unknown][]>;
  /** Resolves to false, having changed nothing, if the guard refuses. */
  write(changes: Change[], guard?: Guard): Promise<boolean>;
}

export interface FileStorage {
  put(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** The file as a part of a multipart form. */
  blob(key: string): Promise<Blob | null>;
  /** An address that an image can be drawn from. */
  uri(key: string): Promise<string | null>;
  remove(key: string): Promise<void>;
}

/** How the tabs of one browser tell each other which entries they changed. */
export interface TabChannel {
  tell(changed: Place[]): void;
  listen(listener: (changed: Place[]) => void): void;
  close(): void;
}

export interface DeviceStorage {
  entries: LocalStorage;
  files: FileStorage;
  tabs?: TabChannel;
}
