import { inject } from '@angular/core';
import { type CanActivateFn, Router, type Routes } from '@angular/router';
import { Rewards } from '../../../helpers/rewards/rewards';
import { mayLeaveEditor } from '../editing/edit';
import { REWARDS_URL } from '../links';
import { RewardEditorPage } from './reward-editor-page';
import { RewardsPage } from './rewards-page';

/** Waits for the rewards to load. The browser's history can name one that has since been deleted. */
const namesWhatExists: CanActivateFn = async ({ paramMap }) => {
  const rewards = inject(Rewards);
  const router = inject(Router);
  const id = paramMap.get('rewardId');
  await rewards.loaded;
  return id === null || rewards.find(id) ? true : router.parseUrl(REWARDS_URL);
};

const editor = {
  canActivate: [namesWhatExists],
  canDeactivate: [mayLeaveEditor],
  component: RewardEditorPage,
};

export const rewardRoutes: Routes = [
  { path: 'rewards', title: 'Rewards', canActivate: [namesWhatExists], component: RewardsPage },
  { path: 'rewards/reward', title: 'New reward', ...editor },
  { path: 'rewards/reward/:rewardId', title: 'Edit reward', ...editor },
];
