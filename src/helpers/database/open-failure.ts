export type OpenProblem =
  | 'otherTab'
  | 'newerVersion'
  | 'upgradeFailed'
  | 'unreadable'
  | 'lost'
  | 'missingFile'
  | 'insecure'
  | 'oldBrowser'
  | 'noStorage'
  | 'noRoom';

export class OpenFailure extends Error {
  constructor(
    readonly problem: OpenProblem,
    cause?: unknown,
  ) {
    super(`The database did not open: ${problem}`, { cause });
  }
}

/** Browsers and the SQLite plugin tell this only in words: a script or the engine's wasm did not arrive. */
export function isMissingFile(error: unknown): boolean {
  return /module|wasm|WebAssembly|fetch/i.test(String(error));
}

export function isDamage(error: unknown): boolean {
  return /malformed|corrupt|not a database/i.test(String(error));
}

export function isOutOfSpace(error: unknown): boolean {
  return /quota|full|space/i.test(String(error));
}

export function openProblemOf(error: unknown): OpenProblem {
  if (error instanceof OpenFailure) return error.problem;
  if (isMissingFile(error)) return 'missingFile';
  // jeep-sqlite drops the cause when it cannot make its first, empty entry.
  if (isOutOfSpace(error) || String(error).includes('SetInitialDBToStore')) return 'noRoom';
  return /storage method|backing store|denied|insecure/i.test(String(error)) ? 'noStorage' : 'unreadable';
}

export function upgradeProblemOf(error: unknown): OpenProblem {
  if (isDamage(error)) return 'unreadable';
  return error instanceof TypeError && isMissingFile(error) ? 'missingFile' : 'upgradeFailed';
}
