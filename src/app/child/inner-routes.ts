import { inject } from '@angular/core';
import type { ResolveFn, Routes } from '@angular/router';
import { Rewards } from '../../helpers/rewards/rewards';
import type { RunKey } from '../../models/runs/run';
import { CalmPage } from './calm/calm-page';
import { CompletePage } from './complete/complete-page';
import { GardenPage } from './garden/garden-page';
import { JarPage } from './jar/jar-page';
import { RewardPage } from './jar/reward-page';
import { PlayerPage } from './player/player-page';

/** A key that names no run makes its screen give way. */
const key: ResolveFn<RunKey> = ({ params }) => {
  const { childId, kind, day } = params as RunKey;
  return { childId, kind, day };
};

const rewardsLoaded: ResolveFn<void> = () => inject(Rewards).loaded;

/** The screens that Routine Home leads to. */
export const innerRoutes: Routes = [
  { path: 'garden', title: 'Garden', component: GardenPage },
  { path: 'jar', title: 'Reward jar', resolve: { rewardsLoaded }, component: JarPage },
  { path: 'reward', title: 'You earned it', resolve: { rewardsLoaded }, component: RewardPage },
  { path: 'calm', title: 'Calm Corner', component: CalmPage },
  {
    path: 'run/:kind/:day',
    resolve: { key },
    children: [
      { path: '', title: 'Task', component: PlayerPage },
      { path: 'calm', title: 'Calm Corner', component: CalmPage },
      { path: 'complete', title: 'All done', component: CompletePage },
    ],
  },
];
