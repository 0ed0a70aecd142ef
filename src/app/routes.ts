import { inject, type Injector, type Type } from '@angular/core';
import { type CanActivateFn, type CanMatchFn, Router, type Routes } from '@angular/router';
import { Children } from '../helpers/children/children';
import { noteError } from '../helpers/errors';
import { Family } from '../helpers/family/family';
import { type AccessState, GrownUpAccess } from '../helpers/gate/grown-up-access';
import { withWords } from '../helpers/words';
import { describeTime } from '../models/day';
import { t } from '../models/words';
import { childRoutes, readyInnerScreens } from './child/routes';
import { childUrl, RESTORE_URL } from './links';
import { WelcomePage } from './welcome/welcome-page';

function onlyWhile(state: AccessState): CanMatchFn {
  return () => inject(GrownUpAccess).state() === state;
}

const loadGrownUpRoutes = (): Promise<Routes> =>
  withWords(withWords(import('./grown-up/routes'), 'grown-up')).then((module) => module.grownUpRoutes);

const loadGate = (): Promise<Type<unknown>> =>
  withWords(import('./gate/gate-page')).then((module) => module.GatePage);

/** Fetches what the first screen leads to, once it has been drawn. */
export function preloadNextScreens(injector: Injector): void {
  Promise.all([readyInnerScreens(injector), loadGate()]).catch(noteError);
}

/** Gets grown-up mode ready while the question is being read. */
const preloadGrownUpMode: CanActivateFn = () => {
  // Formatting a first time of day starts `Intl`, which is slow, and Grown-up Home shows several.
  loadGrownUpRoutes().then(() => describeTime(0), noteError);
  return true;
};

/** Data that did not load leaves one way open: through the gate to Restore. */
const isBarredByProblem: CanMatchFn = (_, segments) =>
  inject(Family).problem !== null && !['/gate', RESTORE_URL].includes(`/${segments.join('/')}`);

function firstScreen(): string {
  const [first, second] = inject(Children).all();
  if (!first) return '/welcome';
  return second ? '/children' : childUrl(first.id);
}

/** A URL that does not match, or whose guard says no, leads to the first screen. */
export const routes: Routes = [
  {
    path: '**',
    title: () => t('Children Routine'),
    canMatch: [isBarredByProblem],
    loadComponent: () => withWords(import('./open-problem-page')).then((module) => module.OpenProblemPage),
  },
  {
    path: 'welcome',
    title: () => t('Children Routine'),
    canMatch: [() => inject(Children).all().length === 0],
    component: WelcomePage,
  },
  {
    path: 'gate',
    title: () => t('Grown-ups only'),
    canMatch: [onlyWhile('asking')],
    canActivate: [preloadGrownUpMode],
    loadComponent: loadGate,
  },
  {
    path: 'grown-up',
    canMatch: [onlyWhile('open')],
    // On a first launch the gate can be answered before the database is open.
    loadChildren: () => inject(Family).loaded.then(loadGrownUpRoutes),
  },
  ...childRoutes,
  { path: '**', redirectTo: () => inject(Router).parseUrl(firstScreen()) },
];
