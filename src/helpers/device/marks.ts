import { noteError } from '../errors';

// A mark is one fact that has to outlive the database.

export function hasMark(name: string, ifUnreadable: boolean): boolean {
  try {
    return localStorage.getItem(name) !== null;
  } catch {
    return ifUnreadable;
  }
}

export function setMark(name: string, isSet: boolean): void {
  try {
    if (isSet) localStorage.setItem(name, '');
    else localStorage.removeItem(name);
  } catch (error) {
    noteError(error);
  }
}
