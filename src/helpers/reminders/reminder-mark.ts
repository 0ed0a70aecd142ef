import { hasMark, setMark } from '../device/marks';

// A mark outside the database that reminders may be pending or shown. It outlives "Delete all data" and a
// restore, so that they are cleared even if the app is closed first. Without it, the plugin is left alone.

const MARK = 'hasReminders';

export function hadReminders(): boolean {
  return hasMark(MARK, true);
}

export function markReminders(exist: boolean): void {
  setMark(MARK, exist);
}
