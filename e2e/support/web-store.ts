import type { Page } from '@playwright/test';

/** Where jeep-sqlite keeps the database file. */
const PLACE = { database: 'jeepSqliteStore', store: 'databases', key: 'children-routineSQLite.db' };

/** Reads the stored file, after replacing it if `file` is given. The page must be on the app's origin. */
export async function storedFile(page: Page, file?: Buffer): Promise<Buffer> {
  const base64 = await page.evaluate(
    async ({ database, store, key, file }) => {
      // A method, since tsx, which runs the benchmark, wraps a named function in a helper that the page lacks.
      const { open } = {
        open(version?: number) {
          return new Promise<IDBDatabase>((resolve) => {
            const opening = indexedDB.open(database, version);
            opening.onupgradeneeded = () => opening.result.createObjectStore(store);
            opening.onsuccess = () => resolve(opening.result);
          });
        },
      };
      let opened = await open();
      // A first launch that was left at Welcome may have made the database, and not yet its store.
      if (!opened.objectStoreNames.contains(store)) {
        opened.close();
        opened = await open(opened.version + 1);
      }
      const transaction = opened.transaction(store, 'readwrite');
      if (file)
        transaction.objectStore(store).put(
          Uint8Array.from(atob(file), (byte) => byte.charCodeAt(0)),
          key,
        );
      const reading = transaction.objectStore(store).get(key);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
      opened.close();
      return file ? '' : btoa(Array.from(reading.result ?? [], (byte) => String.fromCharCode(byte)).join(''));
    },
    { ...PLACE, file: file?.toString('base64') },
  );
  return file ?? Buffer.from(base64, 'base64');
}

/** As the browser does to a store that it finds damaged, or when the disk runs low. */
export function evictStore(page: Page): Promise<void> {
  return page.evaluate(
    (name) => new Promise((resolve) => (indexedDB.deleteDatabase(name).onsuccess = () => resolve())),
    PLACE.database,
  );
}
