import { WEB_STORE } from './web-engine';

// jeep-sqlite keeps each database's file under one key of an IndexedDB store.

const STORE = 'databases';
const PROBE = 'room-probe';
const PROBE_BYTES = 64 * 1024;
const keyOf = (name: string): string => `${name}SQLite.db`;

/** Removes every file. The plugin's open connection gives way. */
export async function removeWebStore(): Promise<void> {
  await resultOf(indexedDB.deleteDatabase(WEB_STORE));
}

export function removeFromWebStore(name: string): Promise<void> {
  return inOneTransaction((store) => store.delete(keyOf(name)));
}

/** Puts one database in another's place, wholly or not at all. */
export function moveInWebStore(from: string, to: string): Promise<void> {
  return inOneTransaction((store) => {
    const reading = store.get(keyOf(from));
    reading.onsuccess = () => {
      if (!reading.result) return store.transaction.abort();
      store.put(reading.result, keyOf(to));
      store.delete(keyOf(from));
    };
  });
}

/** It tries a small write, since Chromium's `estimate()` reports gigabytes free whatever is left. */
export async function hasRoom(): Promise<boolean> {
  try {
    await inOneTransaction((store) => store.put(new ArrayBuffer(PROBE_BYTES), PROBE), PROBE);
    return true;
  } catch {
    return false;
  } finally {
    indexedDB.deleteDatabase(PROBE);
  }
}

async function inOneTransaction(work: (store: IDBObjectStore) => void, name = WEB_STORE): Promise<void> {
  const opening = indexedDB.open(name);
  opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
  const database = await resultOf(opening);
  await new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE, 'readwrite');
    transaction.oncomplete = resolve;
    transaction.onabort = () => reject(transaction.error ?? new Error('The store was not changed.'));
    work(transaction.objectStore(STORE));
  }).finally(() => database.close());
}

function resultOf<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error ?? new Error('The store did not answer.'));
  });
}
