import { OpenFailure } from './open-failure';

/** Long enough for the page that a reload replaced to let go. */
const WAIT_FOR_TAB_MS = 1500;

/** Each tab saves its whole copy over the stored one, so only one may have the database open. */
export function claimTab(lockName: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(lockName, { signal: AbortSignal.timeout(WAIT_FOR_TAB_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch((cause: unknown) => {
        reject(new OpenFailure('otherTab', cause));
      });
  });
}

/** Phones have SQLite of their own, and never fetch this. */
export async function loadWebEngine(): Promise<void> {
  const { defineCustomElement } = await import('jeep-sqlite/dist/components/jeep-sqlite');
  defineCustomElement();
  const engine = document.createElement('jeep-sqlite');
  engine.setAttribute('wasmpath', 'assets');
  document.body.append(engine);
}
