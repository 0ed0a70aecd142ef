/** Removes the IndexedDB database in which jeep-sqlite keeps the file. Its open connection gives way. */
export function removeWebStore(): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.deleteDatabase('jeepSqliteStore');
    request.onsuccess = () => resolve();
    request.onerror = () => reject(request.error ?? new Error('The store was not removed.'));
  });
}
