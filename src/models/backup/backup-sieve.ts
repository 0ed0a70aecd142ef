import * as v from 'valibot';
import { dayOf, type Instant } from '../day';
import { FORMAT_1_TABLES, format2Row } from '../formats/format-2';
import { NEW_TABLES } from '../formats/format-3';
import type { StoredRow } from '../formats/stored-row';
import { upgradedRow } from '../formats/upgrades';
import { EVERY_DAY } from '../routines/schedule';
import { travellingRows } from './backup';
import { BackupAudit } from './backup-audit';
import { ROWS, type Table, TABLES } from './backup-rows';
import { partOf, type Unread } from './losses';

/** The emptiest value of each sort, to stand in for a damaged one. */
const BLANKS = [null, 0, '?', '[]'];
/** A routine's two times are checked as a pair, so either or both may be the damaged one. */
const BLANK_TIMES: readonly StoredRow[] = [
  { start_time: '00:00' },
  { end_time: '23:59' },
  { start_time: '00:00', end_time: '23:59' },
];
/** A blank here would give the row to someone else. */
const IDENTIFIES = /^(id|kind)$|_id$/;

/** Lets into a new backup only the rows that a restore will take, and remembers where it could not. */
export class BackupSieve {
  private readonly audit: BackupAudit;
  private readonly damaged = new Set<Unread>();

  /** `format` is the database's, which is an older one if it could not be migrated. */
  constructor(
    private readonly format: number,
    private readonly createdAt: Instant,
  ) {
    this.audit = new BackupAudit(createdAt);
  }

  /** Those that the database has, in the order in which to sift them. */
  get tables(): Table[] {
    return TABLES.filter((table) =>
      this.format === 1 ? FORMAT_1_TABLES.includes(table) : this.format > 2 || !NEW_TABLES.includes(table),
    );
  }

  get unread(): Unread[] {
    return [...this.damaged];
  }

  get mediaNames(): string[] {
    return this.audit.mediaNames;
  }

  get hasChildren(): boolean {
    return this.audit.hasChildren;
  }

  noteLostRows(table: Table): void {
    this.damaged.add(table === 'children' ? 'wholeChild' : partOf(table));
  }

  sift(table: Table, rows: readonly StoredRow[]): StoredRow[] {
    // The upgrade comes first, since it renames a setting.
    const upgraded = rows.map((row) => this.upgraded(table, row));
    return travellingRows(table, upgraded).flatMap<StoredRow>((row) => {
      if (this.admits(table, row)) return row;
      // Bad values must not cost a child, and with them all their stars.
      const repaired = repairsOf(table, row).find((each) => this.admits(table, each));
      if (repaired) this.damaged.add(partOf(table));
      else this.noteLostRows(table);
      return repaired ?? [];
    });
  }

  private upgraded(table: Table, row: StoredRow): StoredRow {
    return this.format === 1
      ? upgradedRow(table, format2Row(table, row, dayOf(this.createdAt)), 2)
      : upgradedRow(table, row, this.format);
  }

  private admits(table: Table, row: StoredRow): boolean {
    try {
      this.audit.check(table, [row]);
      return true;
    } catch {
      return false;
    }
  }
}

/** The least changed first. */
function repairsOf(table: Table, row: StoredRow): StoredRow[] {
  const blanks = blanksFor(table, row);
  // A run without its place would pass for one that has been finished and waits for its cheer.
  const blanked = { ...row, ...blanks, ...('place' in blanks && { cheer_due: 0 }) };
  return [blanked, ...(table === 'routines' ? BLANK_TIMES.map((times) => ({ ...blanked, ...times })) : [])];
}

/** A blank for each wrong value that can have one. A cost cannot: the reward would come to cost less. */
function blanksFor(table: Table, row: StoredRow): StoredRow {
  const { entries } = ROWS[table] as { entries: Partial<Record<string, v.GenericSchema>> };
  return Object.fromEntries(
    Object.entries(row).flatMap(([column, value]) => {
      const schema = entries[column];
      if (!schema || v.is(schema, value) || IDENTIFIES.test(column)) return [];
      const { options = [] } = schema as { options?: (string | number)[] };
      const choices = column === 'weekdays' ? [EVERY_DAY] : [...options, ...BLANKS];
      const blank = choices.find((choice): boolean => v.is(schema, choice));
      return blank === undefined ? [] : [[column, blank] as const];
    }),
  );
}
