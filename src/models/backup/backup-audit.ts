import * as v from 'valibot';
import { MAX_CHILDREN } from '../children/child';
import { MAX_REWARDS } from '../rewards/reward';
import { MAX_TASKS } from '../routines/routine';
import { damaged } from './backup';
import { type RowOf, ROWS, type Table } from './backup-rows';

const PAGE = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.record(v.string(), v.nullable(v.union([v.string(), v.number()])))),
);

export type StoredRow = v.InferOutput<typeof PAGE>[number];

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
      insist(!this.children.has(id), 'a child is in it twice');
      this.children.set(id, { name, position, stars: 0, spent: 0 });
      insist(this.children.size <= MAX_CHILDREN, `it has more than ${MAX_CHILDREN} children`);
    },
    routines: (row) => this.taskCounts.set(`${row.child_id} ${row.kind}`, 0),
    tasks: (row) => {
      const routineKey = `${row.child_id} ${row.kind}`;
      const before = this.taskCounts.get(routineKey);
      insist(before !== undefined, 'a task belongs to no routine');
      insist(before < MAX_TASKS, `a routine has more than ${MAX_TASKS} tasks`);
      this.taskCounts.set(routineKey, before + 1);
    },
    runs: (row) => {
      this.runs.add(row.id);
      this.child(row.child_id).stars += row.stars;
    },
    closed_tasks: (row) => insist(this.runs.has(row.run_id), 'a finished task belongs to no run'),
    rewards: ({ id }) =>
      insist(this.rewards.add(id).size <= MAX_REWARDS, `it has more than ${MAX_REWARDS} rewards`),
    reward_children: (row) => insist(this.rewards.has(row.reward_id), 'a reward is missing'),
    goals: (row) => insist(this.rewards.has(row.reward_id), 'a reward is missing'),
    redemptions: (row) => {
      const child = this.child(row.child_id);
      child.spent += row.cost;
      insist(child.spent <= child.stars, 'a child has spent more stars than they earned');
    },
  };

  check(table: Table, page: string): void {
    const rule = this.rules[table] as ((row: unknown) => void) | undefined;
    for (const row of rowsOf(page)) {
      const { issues, output } = v.safeParse(ROWS[table], row, { abortEarly: true });
      if (issues)
        throw damaged(
          `“${[table, v.getDotPath(issues[0])].filter(Boolean).join('.')}” breaks a rule. ${issues[0].message.slice(0, 120)}`,
        );
      if (typeof row['child_id'] === 'string') this.child(row['child_id']);
      rule?.(output);
    }
  }

  /** Call it after the last page. */
  summary(): ChildSummary[] {
    insist(this.children.size > 0, 'it has no children');
    return [...this.children.values()]
      .sort((a, b) => a.position - b.position)
      .map(({ name, stars }) => ({ name, stars }));
  }

  private child(id: string): { stars: number; spent: number } {
    const child = this.children.get(id);
    insist(child !== undefined, 'a child is missing');
    return child;
  }
}

export function rowsOf(page: string): StoredRow[] {
  const { success, output } = v.safeParse(PAGE, page);
  insist(success, 'a table cannot be read');
  return output;
}

function insist(holds: boolean, otherwise: string): asserts holds {
  if (!holds) throw damaged(otherwise);
}
