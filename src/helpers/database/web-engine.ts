import { afterPaint } from '../after-paint';
import { noteError } from '../errors';
import { OpenFailure } from './open-failure';

/** Long enough for the page that a reload replaced to let go. */
const WAIT_FOR_TAB_MS = 1500;
/** Longer than a slow phone takes to make a screen, or the save would come first after all. */
const WAIT_FOR_FRAME_MS = 400;

/** The IndexedDB database in which the engine keeps its files. */
export const WEB_STORE = 'jeepSqliteStore';

/** The browser can tell this well before the engine has started. */
export async function hasEngineRunBefore(): Promise<boolean> {
  return (await indexedDB.databases()).some(({ name }) => name === WEB_STORE);
}

export async function startWebEngine(lockName: string): Promise<void> {
  if (!isSecureContext) throw new OpenFailure('insecure');
  if (!('locks' in navigator && 'WebAssembly' in window)) throw new OpenFailure('oldBrowser');
  await Promise.all([claimTab(lockName), loadWebEngine()]);
}

/** Each tab saves its whole copy over the stored one, so only one may have the database open. */
function claimTab(lockName: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(lockName, { signal: AbortSignal.timeout(WAIT_FOR_TAB_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch((cause: unknown) => {
        reject(new OpenFailure((cause as Error).name === 'SecurityError' ? 'noStorage' : 'otherTab', cause));
      });
  });
}

/** Phones have SQLite of their own, and never fetch this. */
async function loadWebEngine(): Promise<void> {
  // Asks the browser not to evict the database when the disk runs low. WebKitGTK has no one to ask.
  (navigator.storage as StorageManager | undefined)?.persist().catch(noteError);
  // The engine would ask for its wasm only once it has started.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<link rel="preload" as="fetch" crossorigin href="assets/sql-wasm.wasm">',
  );
  document.body.insertAdjacentHTML('beforeend', '<jeep-sqlite wasmpath="assets"></jeep-sqlite>');
  const { defineCustomElement } = await import('jeep-sqlite/dist/components/jeep-sqlite');
  defineCustomElement();
}

/** Saving copies the whole database on the main thread, so the answer to a tap is drawn first. */
export function letFramePass(): Promise<void> {
  return new Promise((resolve) => {
    afterPaint(resolve);
    // A hidden tab draws no frames.
    setTimeout(resolve, document.hidden ? 0 : WAIT_FOR_FRAME_MS);
  });
}
