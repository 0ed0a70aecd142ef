import type { ResolveFn, Routes } from '@angular/router';
import type { RunKey } from '../../models/runs/run-record';
import { t } from '../../models/words';
import { CalmPage } from './calm/calm-page';
import { CompletePage } from './complete/complete-page';
import { FirstThenPage } from './first-then/first-then-page';
import { gardenRoutes } from './garden/routes';
import { JarPage } from './jar/jar-page';
import { RewardPage } from './jar/reward-page';
import { PlayerPage } from './player/player-page';
import { StarsPage } from './stars/stars-page';

/** It need not name a run: `nextScreen` then leads home. */
const key: ResolveFn<RunKey> = ({ params }) => {
  const { childId, routineId, day } = params as RunKey;
  return { childId, routineId, day };
};

/** The screens that Routine Home leads to. */
export const innerRoutes: Routes = [
  ...gardenRoutes,
  { path: 'jar', title: () => t('Reward jar'), component: JarPage },
  { path: 'reward', title: () => t('You earned it'), component: RewardPage },
  { path: 'calm', title: () => t('Calm Corner'), component: CalmPage },
  { path: 'stars', title: () => t('Your stars'), component: StarsPage },
  { path: 'first-then', title: () => t('First, then'), component: FirstThenPage },
  {
    path: 'run/:routineId/:day',
    resolve: { key },
    children: [
      { path: '', title: () => t('Task'), component: PlayerPage },
      { path: 'calm', title: () => t('Calm Corner'), component: CalmPage },
      { path: 'complete', title: () => t('All done'), component: CompletePage },
    ],
  },
];
