import { inject, type Injector } from '@angular/core';
import { RedirectCommand, type ResolveFn, Router, type Routes } from '@angular/router';
import { Children } from '../../helpers/children/children';
import { GrownUpAccess } from '../../helpers/gate/grown-up-access';
import { withWords } from '../../helpers/words';
import type { Child } from '../../models/children/child';
import { t } from '../../models/words';
import { ChildShell } from './child-shell';
import { HomePage } from './home/home-page';
import { PickerPage } from './picker/picker-page';

const child: ResolveFn<Child> = ({ paramMap }) =>
  inject(Children).find(paramMap.get('childId')) ??
  new RedirectCommand(inject(Router).parseUrl('/'), { replaceUrl: true });

/** Only a screen that can be the first is loaded with the app. */
const loadInnerRoutes = (): Promise<Routes> =>
  withWords(import('./inner-routes')).then((module) => module.innerRoutes);

/** Gets the code and pictures of the screens that follow ready, and starts what serves them all. */
export async function readyInnerScreens(injector: Injector): Promise<void> {
  const [{ startChildMode }] = await Promise.all([
    withWords(import('./start-child-mode')),
    loadInnerRoutes(),
  ]);
  startChildMode(injector);
}

export const childRoutes: Routes = [
  {
    path: 'children',
    title: () => t('Whose turn is it?'),
    canMatch: [() => inject(Children).all().length > 1],
    component: PickerPage,
  },
  {
    path: 'child/:childId',
    resolve: { child },
    component: ChildShell,
    children: [
      { path: '', pathMatch: 'full', title: () => t('Children Routine'), component: HomePage },
      { path: '', loadChildren: loadInnerRoutes },
    ],
  },
  {
    path: 'try/:childId',
    canMatch: [() => inject(GrownUpAccess).state() === 'trying'],
    resolve: { child },
    loadComponent: () => withWords(import('./trial-shell')).then((module) => module.TrialShell),
    children: [{ path: '', component: ChildShell, loadChildren: loadInnerRoutes }],
  },
];
