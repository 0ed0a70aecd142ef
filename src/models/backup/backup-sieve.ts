import * as v from 'valibot';
import type { Instant } from '../day';
import type { StoredRow } from '../formats/stored-row';
import { upgradedRow } from '../formats/upgrades';
import { travellingRows } from './backup';
import { BackupAudit } from './backup-audit';
import { ROWS, type Table } from './backup-rows';
import { type Part, partOf } from './losses';

/** The emptiest value of each sort, to stand in for a damaged one. */
const BLANKS = [null, 0, '?', '[]', '00:00', '23:59'];
/** A blank here would give the row to someone else. */
const IDENTIFIES = /^(id|kind)$|_id$/;

/** Lets into a new backup only the rows that a restore will take, and remembers where it could not. */
export class BackupSieve {
  private readonly audit: BackupAudit;
  private readonly damaged = new Set<Part>();

  /** `format` is the database's, which is an older one if it could not be migrated. */
  constructor(
    private readonly format: number,
    createdAt: Instant,
  ) {
    this.audit = new BackupAudit(createdAt);
  }

  get unread(): Part[] {
    return [...this.damaged];
  }

  get mediaNames(): string[] {
    return this.audit.mediaNames;
  }

  get hasChildren(): boolean {
    return this.audit.hasChildren;
  }

  noteUnread(table: Table): void {
    this.damaged.add(partOf(table));
  }

  /** Call it in the order of the tables. */
  sift(table: Table, rows: readonly StoredRow[]): StoredRow[] {
    return travellingRows(table, rows).flatMap<StoredRow>((stored) => {
      const row = this.admitted(table, stored);
      if (row) return row;
      this.noteUnread(table);
      // One bad value must not cost a child, and with them all their stars.
      for (const mended of withOneBlank(table, stored)) {
        const kept = this.admitted(table, mended);
        if (kept) return kept;
      }
      return [];
    });
  }

  private admitted(table: Table, stored: StoredRow): StoredRow | null {
    try {
      const row = upgradedRow(table, stored, this.format);
      this.audit.check(table, [row]);
      return row;
    } catch {
      return null;
    }
  }
}

function* withOneBlank(table: Table, row: StoredRow): Generator<StoredRow> {
  const { entries } = ROWS[table] as { entries: Partial<Record<string, v.GenericSchema>> };
  for (const [column, value] of Object.entries(row)) {
    const schema = entries[column];
    // Only a value that is wrong is replaced, or a reward that costs too much would come to cost less.
    const mayBeWrong = schema && (typeof value === 'string' || !v.is(schema, value));
    if (!mayBeWrong || IDENTIFIES.test(column)) continue;
    const [firstChoice = null] = (schema as { options?: (string | number)[] }).options ?? [];
    for (const blank of new Set([firstChoice, ...BLANKS]))
      if (v.is(schema, blank)) yield { ...row, [column]: blank };
  }
}
