import { noteError } from '../errors';

// A mark outside the database that it holds a family. Without it, one that has vanished looks like a new one.

const MARK = 'hasFamily';

export function hadFamily(): boolean {
  try {
    return localStorage.getItem(MARK) !== null;
  } catch {
    return false;
  }
}

export function markFamily(exists: boolean): void {
  try {
    if (exists) localStorage.setItem(MARK, '');
    else localStorage.removeItem(MARK);
  } catch (error) {
    noteError(error);
  }
}
