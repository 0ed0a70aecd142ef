import { inject } from '@angular/core';
import type { CanMatchFn, Routes } from '@angular/router';
import { GrownUpAccess } from '../../../helpers/gate/grown-up-access';
import { Runs } from '../../../helpers/runs/runs';
import { FULL_GARDEN_RUNS } from '../../../models/garden/garden';
import { t } from '../../../models/words';
import { GardenPage } from './garden-page';

/** A choice is always stored, so "Try it" has no way to one. */
const hasPlaces: CanMatchFn = (_route, _segments, snapshot) =>
  inject(GrownUpAccess).state() !== 'trying' &&
  inject(Runs).shownRunsOf(snapshot?.paramMap.get('childId') ?? '') >= FULL_GARDEN_RUNS;

export const loadPlaceRoutes = (): Promise<Routes> =>
  import('./place-routes').then((module) => module.placeRoutes);

export const gardenRoutes: Routes = [
  { path: 'garden', canMatch: [hasPlaces], loadChildren: loadPlaceRoutes },
  { path: 'garden', title: () => t('Garden'), component: GardenPage },
];
