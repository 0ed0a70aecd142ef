import { PhoneSqlite } from '../../src/helpers/database/phone-sqlite.fixture';
import { type ChildPlan, familyFile } from '../../src/helpers/family/family-file.fixture';

/** A family that leaves at 08:10, with the time left showing. */
export function familyLeavingAt0810(...plans: ChildPlan[]): Buffer {
  const sqlite = new PhoneSqlite(familyFile(...plans));
  sqlite.rows(
    "UPDATE routines SET start_time = '06:30', end_time = '08:10', show_time_left = 1 WHERE kind = 'morning';",
  );
  return sqlite.file();
}
