import * as v from 'valibot';
import { MAX_CHILDREN } from '../children/child';
import type { StoredRow } from '../formats/stored-row';
import { MAX_REWARDS } from '../rewards/reward';
import { MAX_TASKS } from '../routines/routine';
import { t } from '../words';
import { damaged } from './backup';
import { type RowOf, ROWS, type Table } from './backup-rows';

const PAGE = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.record(v.string(), v.nullable(v.union([v.string(), v.number()])))),
);

export interface ChildSummary {
  readonly name: string;
  readonly stars: number;
}

/** Checks a backup's rows a page at a time, in the order of its tables, keeping only what later rows refer to. */
export class BackupAudit {
  private readonly children = new Map<
    string,
    { name: string; position: number; stars: number; spent: number }
  >();
  private readonly taskCounts = new Map<string, number>();
  private readonly runs = new Set<number>();
  private readonly rewards = new Set<string>();

  private readonly rules: { [Name in Table]?: (row: RowOf<Name>) => void } = {
    children: ({ id, name, position }) => {
      insist(!this.children.has(id), () => t('a child is in it twice'));
      this.children.set(id, { name, position, stars: 0, spent: 0 });
      insist(this.children.size <= MAX_CHILDREN, () =>
        t('it has more than {max} children', { max: MAX_CHILDREN }),
      );
    },
    routines: (row) => this.taskCounts.set(`${row.child_id} ${row.kind}`, 0),
    tasks: (row) => {
      const routineKey = `${row.child_id} ${row.kind}`;
      const before = this.taskCounts.get(routineKey);
      insist(before !== undefined, () => t('a task belongs to no routine'));
      insist(before < MAX_TASKS, () => t('a routine has more than {max} tasks', { max: MAX_TASKS }));
      this.taskCounts.set(routineKey, before + 1);
    },
    runs: (row) => {
      this.runs.add(row.id);
      this.child(row.child_id).stars += row.stars;
    },
    closed_tasks: (row) => insist(this.runs.has(row.run_id), () => t('a finished task belongs to no run')),
    rewards: ({ id }) =>
      insist(this.rewards.add(id).size <= MAX_REWARDS, () =>
        t('it has more than {max} rewards', { max: MAX_REWARDS }),
      ),
    reward_children: (row) => insist(this.rewards.has(row.reward_id), () => t('a reward is missing')),
    goals: (row) => insist(this.rewards.has(row.reward_id), () => t('a reward is missing')),
    redemptions: (row) => {
      const child = this.child(row.child_id);
      child.spent += row.cost;
      insist(child.spent <= child.stars, () => t('a child has spent more stars than they earned'));
    },
  };

  check(table: Table, rows: readonly StoredRow[]): void {
    const rule = this.rules[table] as ((row: unknown) => void) | undefined;
    for (const row of rows) {
      const { issues, output } = v.safeParse(ROWS[table], row, { abortEarly: true });
      if (issues)
        throw damaged(
          t('“{place}” breaks a rule. {rule}', {
            place: [table, v.getDotPath(issues[0])].filter(Boolean).join('.'),
            rule: issues[0].message.slice(0, 120),
          }),
        );
      if (typeof row['child_id'] === 'string') this.child(row['child_id']);
      rule?.(output);
    }
  }

  /** Call it after the last page. */
  summary(): ChildSummary[] {
    insist(this.children.size > 0, () => t('it has no children'));
    return [...this.children.values()]
      .sort((a, b) => a.position - b.position)
      .map(({ name, stars }) => ({ name, stars }));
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

function insist(holds: boolean, otherwise: () => string): asserts holds {
  if (!holds) throw damaged(otherwise());
}
