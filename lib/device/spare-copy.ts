import { Directory, File, Paths } from 'expo-file-system';

import { fileIn } from './named-file';

// AsyncStorage on Android deletes its database when one attempt to open it fails.
// So each value is also kept in a file of its own, and an emptied database is filled again from those.

type Pair = readonly [string, string];

type Database = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: readonly Pair[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

/** In the database, so that it is lost with it. It says whether the copy is `whole` or `partial`. */
const MARK = 'spare-copy';
const BATCH = 50;

const folder = () => new Directory(Paths.document, 'spare-copy');

// Plain characters only, so that no key can be read as a path: `calc:settings` is `calc_3a_settings`.
const nameFor = (key: string) =>
  key.replace(/[^a-z0-9-]/gi, (other) => `_${other.charCodeAt(0).toString(16)}_`);
const keyFor = (name: string) =>
  name.replace(/_(\w+?)_/g, (_, code) => String.fromCharCode(parseInt(code, 16)));

const copiedKeys = () =>
  folder().exists
    ? folder()
        .list()
        .map(({ name }) => keyFor(name))
    : [];

const inBatches = (keys: readonly string[]) =>
  Array.from({ length: Math.ceil(keys.length / BATCH) }, (_, at) => keys.slice(at * BATCH, (at + 1) * BATCH));

export function withSpareCopy(database: Database): Database {
  let home: Directory | undefined;
  let opened: Promise<void> | undefined;
  let copying: Promise<unknown> = Promise.resolve();
  let missed = false;

  const fileFor = (key: string): File => fileIn((home ??= folder()), nameFor(key));
  const mark = (state: 'whole' | 'partial') => database.setItem(MARK, state).catch(() => {});

  /** Null removes a key's file. */
  async function copy(pairs: readonly (readonly [string, string | null])[]) {
    const written = await Promise.allSettled(
      pairs.map(async ([key, value]) => {
        const file = fileFor(key);
        if (value !== null) await file.write(value);
        else if (file.exists) file.delete();
      }),
    );
    for (const each of written) if (each.status === 'rejected') throw each.reason;
  }

  /** One job at a time. A failure here fails no save: the next start copies afresh. */
  function inTurn(job: () => Promise<unknown>) {
    return (copying = copying.then(job).catch(() => {
      missed = true;
      return mark('partial');
    }));
  }

  const storedKeys = async () => (await database.getAllKeys()).filter((key) => key !== MARK);

  async function copyEverything() {
    let keys: string[] = [];
    await inTurn(async () => {
      await mark('partial');
      folder().create({ idempotent: true });
      keys = [...new Set([...(await storedKeys()), ...copiedKeys()])];
    });
    // A batch at a time, so that a save waits behind one at most.
    for (const batch of inBatches(keys)) await inTurn(async () => copy(await database.multiGet(batch)));
    await inTurn(async () => missed || mark('whole'));
  }

  async function refill() {
    const stored = new Set(await storedKeys());
    for (const batch of inBatches(copiedKeys().filter((key) => !stored.has(key)))) {
      const pairs = batch.map(async (key): Promise<Pair> => [key, await fileFor(key).text()]);
      await database.multiSet(await Promise.all(pairs));
    }
  }

  async function open() {
    const state = await database.getItem(MARK);
    if (state === null) await refill();
    // A phone restored from Android's backup has the database and no copy.
    if (state !== 'whole' || !folder().exists) void copyEverything();
  }

  /** If the refill fails, so does the call, and the next call tries again: an empty store must never pass for the user's. */
  async function whenOpen<T>(call: () => Promise<T>): Promise<T> {
    await (opened ??= open().catch((failure: unknown) => {
      opened = undefined;
      throw failure;
    }));
    return call();
  }

  const change = (write: () => Promise<void>, pairs: Parameters<typeof copy>[0]) =>
    whenOpen(async () => {
      const written = write();
      // Queued at once, to keep the order of the calls. What the database refused is not copied.
      const copyIfWritten = () =>
        written.then(
          () => copy(pairs),
          () => {},
        );
      await Promise.all([written, inTurn(copyIfWritten)]);
    });

  return {
    getItem: (key) => whenOpen(() => database.getItem(key)),
    multiGet: (keys) => whenOpen(() => database.multiGet(keys)),
    getAllKeys: () => whenOpen(storedKeys),
    setItem: (key, value) => change(() => database.setItem(key, value), [[key, value]]),
    multiSet: (pairs) => change(() => database.multiSet(pairs), [...new Map(pairs)]),
    removeItem: (key) => change(() => database.removeItem(key), [[key, null]]),
    multiRemove: (keys) =>
      change(
        () => database.multiRemove(keys),
        keys.map((key) => [key, null]),
      ),
  };
}
