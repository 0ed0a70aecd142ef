import { inject, Injectable } from '@angular/core';
import { sortBy } from 'es-toolkit/array';
import { Refusal, refuseAny } from '../../models/refusal';
import { isFor, type Redemption, type RewardDetails } from '../../models/rewards/reward';
import {
  checkedRedemption,
  checkedReward,
  forChildrenAmong,
  goalToKeep,
  roomForRewardProblem,
} from '../../models/rewards/reward-edits';
import { t } from '../../models/words';
import { Children } from '../children/children';
import { Clock } from '../clock';
import { type Change, Database } from '../database/database';
import { newId } from '../database/new-id';
import {
  insertRedemption,
  readBalance,
  readLog,
  readPickers,
  readRedeemer,
  writeReward,
} from '../database/reward-edit-rows';
import { readSavings, type StoredReward, writeGoal, writeNewGoal } from '../database/reward-rows';
import { sql, type Statement } from '../database/sql';
import { onlyOnce, type Undo } from '../saves/undo';
import { Rewards } from './rewards';

/**
 * What a grown-up does with rewards. None of it touches lifetime stars or the garden. Whatever a change
 * needs to know is read before it is stored, so that showing it cannot fail.
 */
@Injectable({ providedIn: 'root' })
export class RewardEdits {
  private readonly database = inject(Database);
  private readonly children = inject(Children);
  private readonly clock = inject(Clock);
  private readonly rewards = inject(Rewards);

  save(details: RewardDetails, id: string = newId()): Promise<void> {
    return this.database.commit(() => {
      const all = this.rewards.all();
      const before = this.rewards.find(id);
      refuseAny(before ? null : roomForRewardProblem(all));
      const position = before?.position ?? Math.max(-1, ...all.map((each) => each.position)) + 1;
      const reward = { ...checkedReward(id, forChildrenAmong(details, this.childIds())), position };
      const keptGoals = this.childIds().flatMap((childId) => {
        const goal = isFor(reward, childId) ? goalToKeep(this.rewards.of(childId), id) : undefined;
        return goal ? this.planNewGoal(childId, goal.id) : [];
      });
      return [this.planReward(reward), ...keptGoals];
    });
  }

  /** Settles with a function that undoes it, goals included. */
  async delete(id: string): Promise<Undo> {
    let planReturn = (): Change[] => [];
    await this.database.commit(async (query) => {
      const reward = this.rewards.find(id);
      if (!reward) return [];
      planReturn = this.returnOf(reward, await readPickers(query, id));
      const show = (): void =>
        this.rewards.show(({ rewards, goals }) => ({
          rewards: rewards.filter((each) => each.id !== id),
          goals: new Map([...goals].filter(([, goalId]) => goalId !== id)),
        }));
      return [{ statements: [sql('DELETE FROM rewards WHERE id = ?;', id)], show }];
    });
    return onlyOnce(() => this.database.commit(planReturn));
  }

  /** The stored balance is checked in the database's turn, so the same stars are never spent twice. */
  redeem(childId: string, rewardId: string): Promise<void> {
    return this.database.commit(async (query) => {
      const reward = this.rewards.find(rewardId);
      if (!reward) throw new Refusal(t('This reward has been deleted.'));
      const entry = { id: newId(), childId, redeemedAt: this.clock.now() };
      const redemption = checkedRedemption(reward, await readBalance(query, childId), entry);
      const show = (): void =>
        this.rewards.show(({ spent, uncheered }) => ({
          spent: new Map(spent).set(childId, (spent.get(childId) ?? 0) + redemption.cost),
          uncheered: [...uncheered, redemption],
        }));
      return [{ statements: [insertRedemption(redemption)], show }];
    });
  }

  /** A goal that the redemption had reached is the child's again, unless they have picked another. */
  undoRedemption(id: string): Promise<void> {
    return this.database.commit(async (query) => {
      const redeemer = await readRedeemer(query, id);
      const savings = (await readSavings(query, id)).find(({ childId }) => childId === redeemer);
      if (!savings) return [];
      const { childId, goalId } = savings;
      const show = (): void =>
        this.rewards.show(({ spent, uncheered }) => ({
          spent: new Map(spent).set(childId, savings.spent),
          uncheered: uncheered.filter((each) => each.id !== id),
        }));
      return [
        { statements: [sql('DELETE FROM redemptions WHERE id = ?;', id)], show },
        this.planGoal(childId, goalId, []),
      ];
    });
  }

  /** A child's latest redemptions, newest first. */
  logOf(childId: string, count: number): Promise<Redemption[]> {
    return this.database.read((query) => readLog(query, childId, count));
  }

  /** Notes how a reward stands before it is deleted, and gives the plan that brings it back. */
  private returnOf(reward: StoredReward, pickers: readonly string[]): () => Change[] {
    const { id } = reward;
    const savers = pickers.filter((childId) => this.rewards.goalIdOf(childId) === id);
    const inJar = this.childIds().filter((childId) => this.rewards.jarOf(childId)?.goal?.id === id);
    return () => {
      const childIds = this.childIds();
      if (childIds.length === 0 || this.rewards.find(id)) return [];
      refuseAny(roomForRewardProblem(this.rewards.all()));
      const goals = childIds.flatMap((childId) => {
        // Their only reward was their goal without a pick, and others may have joined it since.
        if (inJar.includes(childId) && this.rewards.of(childId).length > 0)
          return this.planNewGoal(childId, id);
        if (!pickers.includes(childId)) return [];
        return this.planGoal(childId, savers.includes(childId) ? id : null, [writeGoal(childId, id)]);
      });
      return [this.planReward(forChildrenAmong(reward, childIds)), ...goals];
    };
  }

  private planReward(reward: StoredReward): Change {
    return {
      statements: writeReward(reward),
      show: () =>
        this.rewards.show(({ rewards }) => ({
          rewards: sortBy([...rewards.filter(({ id }) => id !== reward.id), reward], ['cost', 'position']),
        })),
    };
  }

  private planNewGoal(childId: string, rewardId: string): Change {
    return this.planGoal(childId, rewardId, writeNewGoal(childId, rewardId));
  }

  /** `goalId` is what the child is saving for once the statements are stored. */
  private planGoal(childId: string, goalId: string | null, statements: Statement[]): Change {
    const show = (): void =>
      this.rewards.show(({ goals }) => {
        const others = new Map([...goals].filter(([each]) => each !== childId));
        return { goals: goalId === null ? others : others.set(childId, goalId) };
      });
    return { statements, show };
  }

  private childIds(): string[] {
    return this.children.all().map(({ id }) => id);
  }
}
