import { hasMark, setMark } from '../device/marks';

// A mark outside the database that it holds a family. Without it, one that has vanished looks like a new one.

const MARK = 'hasFamily';

export function hadFamily(): boolean {
  return hasMark(MARK, false);
}

export function markFamily(exists: boolean): void {
  setMark(MARK, exists);
}
