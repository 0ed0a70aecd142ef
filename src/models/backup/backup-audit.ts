import * as v from 'valibot';
import { MAX_CHILDREN } from '../children/child';
import type { Instant } from '../day';
import type { StoredRow } from '../formats/stored-row';
import { isPlayable } from '../media/held-files';
import { MEDIA_ENDINGS, mediaIn } from '../media/media';
import type { Refusal } from '../refusal';
import { MAX_REWARDS } from '../rewards/reward';
import { MAX_ROUTINES, MAX_TASKS } from '../routines/routine';
import { isStandardId, STANDARD_IDS } from '../routines/standard-routines';
import { type Message, msg, t } from '../words';
import { damaged } from './zip-kind';
import { type RowOf, ROWS, type Table } from './backup-rows';
import { type Part, partOf } from './losses';

const JSON_TEXT = v.pipe(v.string(), v.parseJson());
const PAGE = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.record(v.string(), v.nullable(v.union([v.string(), v.number()])))),
);

const WRONG_VALUE: Record<Part, Message> = {
  children: msg('a child’s details are not as the app wrote them'),
  routines: msg('a routine or task is not as the app wrote it'),
  rewards: msg('a reward is not as the app wrote it'),
  settings: msg('a setting is not as the app wrote it'),
  history: msg('the history is not as the app wrote it'),
};

export interface ChildSummary {
  readonly id: string;
  readonly name: string;
  readonly stars: number;
}

/**
 * Checks a backup's rows a page at a time, in the order of its tables, keeping only what later rows refer to.
 * A row that is refused leaves no mark, so the rows after it can still be checked.
 */
export class BackupAudit {
  private readonly children = new Map<
    string,
    { name: string; position: number; stars: number; spent: number }
  >();
  private readonly ownRoutines = new Map<string, number>();
  private readonly taskCounts = new Map<string, number>();
  private readonly runs = new Set<number>();
  private readonly runKeys = new Set<string>();
  private readonly rewards = new Set<string>();
  private readonly media = new Set<string>();

  constructor(
    private readonly createdAt: Instant,
    /** Release 0.2 could redeem a reward twice with stars for one, and its backups must still restore. */
    private readonly allowsDebt = false,
  ) {}

  private readonly rules: { [Name in Table]?: (row: RowOf<Name>) => void } = {
    children: ({ id, name, position }) => {
      insist(!this.children.has(id), () => t('a child is in it twice'));
      insist(this.children.size < MAX_CHILDREN, () =>
        t('it has more than {max} children', { max: MAX_CHILDREN }),
      );
      this.children.set(id, { name, position, stars: 0, spent: 0 });
    },
    routines: (row) => {
      const own = (this.ownRoutines.get(row.child_id) ?? 0) + Number(!isStandardId(row.kind) && !row.deleted);
      insist(own + STANDARD_IDS.length <= MAX_ROUTINES, () =>
        t('a child has more than {max} routines', { max: MAX_ROUTINES }),
      );
      this.ownRoutines.set(row.child_id, own);
      this.taskCounts.set(`${row.child_id} ${row.kind}`, 0);
    },
    tasks: (row) => {
      const routineKey = `${row.child_id} ${row.kind}`;
      const before = this.taskCounts.get(routineKey);
      insist(before !== undefined, () => t('a task belongs to no routine'));
      insist(before < MAX_TASKS, () => t('a routine has more than {max} tasks', { max: MAX_TASKS }));
      this.taskCounts.set(routineKey, before + 1);
    },
    runs: (row) => {
      const runKey = `${row.day} ${row.child_id} ${row.kind}`;
      insist(!this.runKeys.has(runKey), () => t('something is in it twice'));
      this.runKeys.add(runKey);
      this.runs.add(row.id);
      this.child(row.child_id).stars += row.stars;
    },
    closed_tasks: (row) => insist(this.runs.has(row.run_id), () => t('a finished task belongs to no run')),
    rewards: ({ id }) => {
      insist(this.rewards.size < MAX_REWARDS, () =>
        t('it has more than {max} rewards', { max: MAX_REWARDS }),
      );
      this.rewards.add(id);
    },
    reward_children: (row) => insist(this.rewards.has(row.reward_id), () => t('a reward is missing')),
    goals: (row) => insist(this.rewards.has(row.reward_id), () => t('a reward is missing')),
    redemptions: (row) => {
      const child = this.child(row.child_id);
      insist(this.allowsDebt || child.spent + row.cost <= child.stars, () =>
        t('a child has spent more stars than they earned'),
      );
      child.spent += row.cost;
    },
  };

  get hasChildren(): boolean {
    return this.children.size > 0;
  }

  /** The photos and recordings that the rows so far name. */
  get mediaNames(): string[] {
    return [...this.media];
  }

  check(table: Table, rows: readonly StoredRow[]): void {
    const rule = this.rules[table] as ((row: unknown) => void) | undefined;
    for (const row of rows) {
      const { issues, output } = v.safeParse(ROWS[table], row, { abortEarly: true });
      if (issues) throw wrongValue(table, issues[0]);
      if (typeof row['child_id'] === 'string') this.child(row['child_id']);
      rule?.(output);
      if (!this.holdsFiles(table, row)) continue;
      for (const name of mediaInRow(row)) this.media.add(name);
    }
  }

  /** Call it after the last page. */
  summary(): ChildSummary[] {
    insist(this.hasChildren, () => t('it has no children'));
    return [...this.children]
      .sort(([, a], [, b]) => a.position - b.position)
      .map(([id, { name, stars }]) => ({ id, name, stars }));
  }

  private holdsFiles(table: Table, { day, touched_at: touchedAt = 0 }: StoredRow): boolean {
    const endsWithItsDay = table === 'runs' || table === 'first_then';
    return !endsWithItsDay || isPlayable({ day: String(day), touchedAt: Number(touchedAt) }, this.createdAt);
  }

  private child(id: string): { stars: number; spent: number } {
    const child = this.children.get(id);
    insist(child !== undefined, () => t('a child is missing'));
    return child;
  }
}

export function rowsOf(page: string): StoredRow[] {
  const { success, output } = v.safeParse(PAGE, page);
  insist(success, () => t('a table cannot be read'));
  return output;
}

/** The column and its rule are for a developer, so they go in the cause. */
function wrongValue(table: Table, issue: v.BaseIssue<unknown>): Refusal {
  const place = [table, v.getDotPath(issue)].filter(Boolean).join('.');
  return damaged(t(WRONG_VALUE[partOf(table)]), { cause: `${place}: ${issue.message.slice(0, 120)}` });
}

/** It looks at the stored text, since a schema drops the fields of JSON that it does not know. */
function mediaInRow(row: StoredRow): string[] {
  return Object.entries(row).flatMap(([column, value]) => {
    if (typeof value !== 'string' || !MEDIA_ENDINGS.some((ending) => value.includes(ending))) return [];
    return mediaIn({ [column]: v.safeParse(JSON_TEXT, value).output });
  });
}

function insist(holds: boolean, otherwise: () => string): asserts holds {
  if (!holds) throw damaged(otherwise());
}
