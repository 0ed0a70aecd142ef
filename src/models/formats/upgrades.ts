import { FORMAT } from './format';
import { TO_FORMAT_3 } from './format-3';
import type { Rewrite, StoredRow } from './stored-row';

/** By the format that they lead to. */
export const REWRITES: Readonly<Record<number, readonly Rewrite[]>> = { 3: TO_FORMAT_3 };

/** A row of a backup in `format`, as the present format has it. */
export function upgradedRow(table: string, row: StoredRow, format: number): StoredRow {
  if (format >= FORMAT) return row;
  const rewrites = (REWRITES[format + 1] ?? []).filter((rewrite) => rewrite.table === table);
  const upgraded = rewrites.reduce((each, rewrite) => ({ ...each, ...rewrite.changes(each) }), row);
  return upgradedRow(table, upgraded, format + 1);
}
