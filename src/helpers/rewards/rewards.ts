import { computed, inject, Injectable, signal } from '@angular/core';
import { sumBy } from 'es-toolkit/math';
import { type Jar, jarOf } from '../../models/rewards/jar';
import { isFor, type Redemption, type Reward } from '../../models/rewards/reward';
import { Database } from '../database/database';
import {
  readRewards,
  readSavings,
  readUncheered,
  type StoredReward,
  writeNewGoal,
} from '../database/reward-rows';
import { type Query, sql } from '../database/sql';
import { noteError } from '../errors';
import { Runs } from '../runs/runs';

export interface StoredRewards {
  readonly rewards: readonly StoredReward[];
  readonly goals: ReadonlyMap<string, string>;
  readonly spent: ReadonlyMap<string, number>;
  readonly uncheered: readonly Redemption[];
}

/** The rewards as they stand, and what a child does with them. Grown-ups go through `RewardEdits`. */
@Injectable({ providedIn: 'root' })
export class Rewards {
  private readonly database = inject(Database);
  private readonly runs = inject(Runs);
  private readonly stored = signal<StoredRewards>({
    rewards: [],
    goals: new Map(),
    spent: new Map(),
    uncheered: [],
  });

  readonly all = computed(() => this.stored().rewards);

  async load(query: Query): Promise<void> {
    const [rewards, savings] = await Promise.all([readRewards(query), readSavings(query)]);
    this.stored.set({
      rewards,
      goals: new Map(savings.flatMap(({ childId, goalId }) => (goalId === null ? [] : [[childId, goalId]]))),
      spent: new Map(savings.map(({ childId, spent }) => [childId, spent])),
      uncheered: savings.some(({ uncheered }) => uncheered > 0) ? await readUncheered(query) : [],
    });
  }

  /** For the change that has just stored it. */
  show(change: (stored: StoredRewards) => Partial<StoredRewards>): void {
    this.stored.update((all) => ({ ...all, ...change(all) }));
  }

  find(id: string | null): StoredReward | undefined {
    return this.all().find((reward) => reward.id === id);
  }

  of(childId: string): Reward[] {
    return this.all().filter((reward) => isFor(reward, childId));
  }

  balanceOf(childId: string): number {
    return this.runs.earningsOf(childId).stars - this.spentBy(childId);
  }

  goalIdOf(childId: string): string | undefined {
    return this.stored().goals.get(childId);
  }

  /** Stars stay in the jar until their reward has been celebrated. "Try it" brings its own `lifetimeStars`. */
  jarOf(childId: string, lifetimeStars: number = this.runs.shownStarsOf(childId)): Jar | null {
    const spent = this.spentBy(childId) - sumBy(this.uncheeredOf(childId), ({ cost }) => cost);
    return jarOf(this.of(childId), this.goalIdOf(childId), lifetimeStars - spent);
  }

  uncheeredOf(childId: string): Redemption[] {
    return this.stored().uncheered.filter((redemption) => redemption.childId === childId);
  }

  pickGoal(childId: string, rewardId: string): Promise<void> {
    return this.database.commit(() => [
      {
        statements: writeNewGoal(childId, rewardId),
        show: () =>
          this.stored.update((all) => ({ ...all, goals: new Map(all.goals).set(childId, rewardId) })),
      },
    ]);
  }

  /**
   * A goal that has been reached makes way for the next, so that the child never sees its jar emptied.
   * This holds in memory even if it cannot be saved, or a full disk would celebrate for ever.
   */
  markCheered({ id, childId, rewardId }: Redemption): Promise<void> {
    this.stored.update((all) => ({
      ...all,
      goals: new Map([...all.goals].filter(([child, goal]) => child !== childId || goal !== rewardId)),
      uncheered: all.uncheered.filter((each) => each.id !== id),
    }));
    const statements = [sql('UPDATE redemptions SET cheer_due = 0, ends_goal = 1 WHERE id = ?;', id)];
    return this.database.commit(() => [{ statements }]).catch(noteError);
  }

  private spentBy(childId: string): number {
    return this.stored().spent.get(childId) ?? 0;
  }
}
