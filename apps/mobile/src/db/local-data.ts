import { createStore } from 'zustand/vanilla';
import {
  shelves,
  type Change,
  type DeviceStorage,
  type FileStorage,
  type Guard,
  type Place,
  type Shelf,
} from './storage.types';
import { storedSchemas, type Stored } from './stored.schema';

export type Shelves = { [Name in Shelf]: ReadonlyMap<string, Stored<Name>> };
export type TypedChange = {
  [Name in Shelf]: { shelf: Name; key: string; value?: Stored<Name> };
}[Shelf];

export const emptyShelves: Shelves = {
  steps: new Map(),
  orders: new Map(),
  replies: new Map(),
  files: new Map(),
  drafts: new Map(),
  marks: new Map(),
};

/** An entry that this release cannot read is left on disk and out of sight. */
function decode({ shelf, key, value }: Change): Change {
  return { shelf, key, value: storedSchemas[shelf].safeParse(value).data };
}

/**
 * One user's storage, mirrored in memory for screens to observe. The mirror changes only after
 * the disk has, so nothing is shown as saved that a crash could lose.
 */
export class LocalData {
  readonly mirror = createStore<Shelves>(() => emptyShelves);
  readonly files: FileStorage;
  private turn: Promise<unknown> = Promise.resolve();

  private constructor(private readonly storage: DeviceStorage) {
    this.files = storage.files;
  }

  static async open(storage: DeviceStorage): Promise<LocalData> {
    const data = new LocalData(storage);
    storage.tabs?.listen((changed) => void data.reread(changed));
    await data.reload(...shelves);
    return data;
  }

  get now(): Shelves {
    return this.mirror.getState();
  }

  write(changes: TypedChange[], guard?: Guard): Promise<boolean> {
    return this.inTurn(async () => {
      if (!(await this.storage.entries.write(changes, guard))) return false;
      this.show(changes);
      this.storage.tabs?.tell(changes.map(({ shelf, key }) => ({ shelf, key })));
      return true;
    });
  }

  reload(...names: Shelf[]): Promise<void> {
    return this.inTurn(async () => {
      const stored = await Promise.all(
        names.map(async (shelf) => [
          ...[...this.now[shelf].keys()].map((key) => ({ shelf, key })),
          ...(await this.storage.entries.readShelf(shelf)).map(([key, value]) =>
            decode({ shelf, key, value })
          ),
        ])
      );
      this.show(stored.flat());
    });
  }

  close(): void {
    this.storage.tabs?.close();
  }

  private reread(places: Place[]): Promise<void> {
    const read = async (place: Place): Promise<Change> =>
      decode({ ...place, value: await this.storage.entries.read(place) });
    return this.inTurn(async () => this.show(await Promise.all(places.map(read))));
  }

  private show(changes: Change[]): void {
    const changed: Partial<Record<Shelf, Map<string, unknown>>> = {};
    for (const { shelf, key, value } of changes) {
      const entries = (changed[shelf] ??= new Map<string, unknown>(this.now[shelf]));
      if (value === undefined) entries.delete(key);
      else entries.set(key, value);
    }
    this.mirror.setState(changed as Partial<Shelves>);
  }

  /** Reads and writes take turns, so that a slow read cannot undo a later write in the mirror. */
  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.turn.then(work);
    this.turn = result.catch(() => undefined);
    return result;
  }
}
