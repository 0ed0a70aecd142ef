import { inject, Injectable } from '@angular/core';
import { Refusal, refuseAny } from '../../models/refusal';
import type { Redemption, RewardDetails } from '../../models/rewards/reward';
import {
  checkedRedemption,
  checkedReward,
  forChildrenAmong,
  roomForRewardProblem,
} from '../../models/rewards/reward-edits';
import { t } from '../../models/words';
import { Children } from '../children/children';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { newId } from '../database/new-id';
import { insertRedemption, readLog, writeGoal, writeReward } from '../database/reward-rows';
import { sql, type Statement } from '../database/sql';
import { Rewards } from './rewards';

/** What a grown-up does with rewards. None of it touches lifetime stars or the garden. */
@Injectable({ providedIn: 'root' })
export class RewardEdits {
  private readonly database = inject(Database);
  private readonly children = inject(Children);
  private readonly clock = inject(Clock);
  private readonly rewards = inject(Rewards);

  save(details: RewardDetails, id: string = newId()): Promise<void> {
    return this.commit(() => {
      const all = this.rewards.all();
      const before = this.rewards.find(id);
      refuseAny(before ? null : roomForRewardProblem(all));
      const position = before?.position ?? Math.max(-1, ...all.map((each) => each.position)) + 1;
      return writeReward({ ...checkedReward(id, forChildrenAmong(details, this.childIds())), position });
    });
  }

  /** Settles with a function that undoes it, goals included. */
  async delete(id: string): Promise<() => Promise<void>> {
    const reward = this.rewards.find(id);
    const savers = this.childIds().filter((childId) => this.rewards.goalIdOf(childId) === id);
    await this.commit(() => [sql('DELETE FROM rewards WHERE id = ?;', id)]);
    return () =>
      this.commit(() => {
        const childIds = this.childIds();
        if (!reward || childIds.length === 0) return [];
        refuseAny(roomForRewardProblem(this.rewards.all()));
        return [
          ...writeReward(forChildrenAmong(reward, childIds)),
          ...savers.filter((childId) => childIds.includes(childId)).map((childId) => writeGoal(childId, id)),
        ];
      });
  }

  /** The balance is checked in the database's turn, so two at once cannot spend the same stars. */
  redeem(childId: string, rewardId: string): Promise<void> {
    return this.commit(() => {
      const reward = this.rewards.find(rewardId);
      if (!reward) throw new Refusal(t('This reward has been deleted.'));
      const entry = { id: newId(), childId, redeemedAt: this.clock.now() };
      return [insertRedemption(checkedRedemption(reward, this.rewards.balanceOf(childId), entry))];
    });
  }

  undoRedemption(id: string): Promise<void> {
    return this.commit(() => [sql('DELETE FROM redemptions WHERE id = ?;', id)]);
  }

  /** A child's latest redemptions, newest first. */
  logOf(childId: string, count: number): Promise<Redemption[]> {
    return this.database.read((query) => readLog(query, childId, count));
  }

  private childIds(): string[] {
    return this.children.all().map(({ id }) => id);
  }

  private commit(plan: () => Statement[]): Promise<void> {
    return this.database.commit(() => [{ statements: plan(), show: (query) => this.rewards.load(query) }]);
  }
}
