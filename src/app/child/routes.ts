import { inject } from '@angular/core';
import { RedirectCommand, type ResolveFn, Router, type Routes } from '@angular/router';
import { Children } from '../../helpers/children';
import { Clock } from '../../helpers/clock';
import { Runs } from '../../helpers/runs';
import type { Child } from '../../models/child';
import type { Instant } from '../../models/day';
import { isRoutineKind } from '../../models/routine';
import { feedsGarden, isResumable, type Run, type RunKey } from '../../models/run';
import { CalmPage } from './calm/calm-page';
import { CompletePage } from './complete/complete-page';
import { GardenPage } from './garden/garden-page';
import { HomePage } from './home/home-page';
import { homeUrl } from './links';
import { PickerPage } from './picker/picker-page';
import { PlayerPage } from './player/player-page';

function redirectTo(url: string): RedirectCommand {
  return new RedirectCommand(inject(Router).parseUrl(url), { replaceUrl: true });
}

const child: ResolveFn<Child> = ({ paramMap }) =>
  inject(Children).find(paramMap.get('childId')) ?? redirectTo('/');

function runThat(suits: (run: Run, now: Instant) => boolean): ResolveFn<RunKey> {
  return ({ paramMap }) => {
    const [childId, kind, day] = [
      paramMap.get('childId') ?? '',
      paramMap.get('kind'),
      paramMap.get('day') ?? '',
    ];
    const key = isRoutineKind(kind) && { childId, kind, day };
    const run = key && inject(Runs).find(key);
    return run && suits(run, inject(Clock).now()) ? key : redirectTo(homeUrl(childId));
  };
}

export const childRoutes: Routes = [
  {
    path: 'children',
    title: 'Whose turn is it?',
    canMatch: [(): boolean => inject(Children).all().length > 1],
    component: PickerPage,
  },
  {
    path: 'child/:childId',
    resolve: { child },
    children: [
      { path: '', title: 'Children Routine', component: HomePage },
      { path: 'garden', title: 'Garden', component: GardenPage },
      { path: 'calm', title: 'Calm Corner', component: CalmPage },
      {
        path: 'run/:kind/:day',
        children: [
          { path: '', title: 'Task', resolve: { key: runThat(isResumable) }, component: PlayerPage },
          { path: 'calm', title: 'Calm Corner', resolve: { key: runThat(() => true) }, component: CalmPage },
          {
            path: 'complete',
            title: 'All done',
            resolve: { key: runThat(feedsGarden) },
            component: CompletePage,
          },
        ],
      },
    ],
  },
];
