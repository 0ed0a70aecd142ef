import type { Day } from '../day';
import { EVERY_DAY } from '../routines/schedule';
import type { StoredRow } from './stored-row';

// The database reaches format 2 by SQL alone, and no backup has format 1. This does what that SQL does,
// for backing up a database that could not be migrated.

export const FORMAT_1_TABLES: readonly string[] = [
  'children',
  'routines',
  'tasks',
  'runs',
  'closed_tasks',
  'calm_sessions',
  'settings',
];

export function format2Row(table: string, row: StoredRow, today: Day): StoredRow {
  const earnedNothing = row['stars'] === 0;
  const changes: Partial<Record<string, StoredRow>> = {
    children: { plans_known_from: today, photo: null, voice_language: null },
    routines: { other_times: null, show_time_left: 0 },
    tasks: { photo: null, voice: null, weekdays: EVERY_DAY, with_grown_up: 0 },
    runs: { cheer_due: 0, repeated: 0, ...(earnedNothing && { completed_at: null }) },
    closed_tasks: { skipped_at: null, outcome: earnedNothing ? 'deleted' : 'done' },
  };
  return { ...row, ...changes[table] };
}
