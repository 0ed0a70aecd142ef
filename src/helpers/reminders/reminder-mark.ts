import { noteError } from '../errors';

// A mark outside the database that reminders may be pending or shown. It outlives "Delete all data" and a
// restore, so that they are cleared even if the app is closed first. Without it, the plugin is left alone.

const MARK = 'hasReminders';

export function hadReminders(): boolean {
  try {
    return localStorage.getItem(MARK) !== null;
  } catch {
    return true;
  }
}

export function markReminders(exist: boolean): void {
  try {
    if (exist) localStorage.setItem(MARK, '');
    else localStorage.removeItem(MARK);
  } catch (error) {
    noteError(error);
  }
}
