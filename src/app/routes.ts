import { inject } from '@angular/core';
import { type CanActivateFn, type CanMatchFn, Router, type Routes } from '@angular/router';
import { Children } from '../helpers/children';
import { type AccessState, GrownUpAccess } from '../helpers/grown-up-access';
import { childRoutes } from './child/routes';
import { GatePage } from './gate/gate-page';
import { WelcomePage } from './welcome/welcome-page';

function onlyWhile(state: AccessState): CanMatchFn {
  return () => inject(GrownUpAccess).state() === state;
}

const loadGrownUpRoutes = (): Promise<Routes> =>
  import('./grown-up/routes').then((module) => module.grownUpRoutes);

/** Gets grown-up mode ready while the question is being read. */
const preloadGrownUpMode: CanActivateFn = () => {
  loadGrownUpRoutes().catch(console.warn);
  return true;
};

function firstScreen(): string {
  const [first, second] = inject(Children).all();
  if (!first) return '/welcome';
  return second ? '/children' : `/child/${first.id}`;
}

/** A URL that does not match, or whose guard says no, leads to the first screen. */
export const routes: Routes = [
  {
    path: 'welcome',
    title: 'Children Routine',
    canMatch: [(): boolean => inject(Children).all().length === 0],
    component: WelcomePage,
  },
  {
    path: 'gate',
    title: 'Grown-ups only',
    canMatch: [onlyWhile('asking')],
    canActivate: [preloadGrownUpMode],
    component: GatePage,
  },
  {
    path: 'grown-up',
    canMatch: [onlyWhile('open')],
    loadChildren: loadGrownUpRoutes,
  },
  ...childRoutes,
  { path: '**', redirectTo: () => inject(Router).parseUrl(firstScreen()) },
];
