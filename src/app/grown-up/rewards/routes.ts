import { inject } from '@angular/core';
import { type CanActivateFn, Router, type Routes } from '@angular/router';
import { Rewards } from '../../../helpers/rewards/rewards';
import { t } from '../../../models/words';
import { mayLeaveEditor } from '../editing/edit';
import { REWARDS_URL } from '../links';
import { RewardEditorPage } from './reward-editor-page';
import { RewardsPage } from './rewards-page';

/** The browser's history can name a reward that has since been deleted. */
const namesWhatExists: CanActivateFn = ({ paramMap }) => {
  const rewards = inject(Rewards);
  const router = inject(Router);
  const id = paramMap.get('rewardId');

  return id === null || rewards.find(id) ? true : router.parseUrl(REWARDS_URL);
};

const editor = {
  canActivate: [namesWhatExists],
  canDeactivate: [mayLeaveEditor],
  component: RewardEditorPage,
};

export const rewardRoutes: Routes = [
  { path: 'rewards', title: () => t('Rewards'), component: RewardsPage },
  { path: 'rewards/reward', title: () => t('New reward'), ...editor },
  { path: 'rewards/reward/:rewardId', title: () => t('Edit reward'), ...editor },
];
