import { inject, provideEnvironmentInitializer } from '@angular/core';
import { type CanActivateFn, Router, type Routes } from '@angular/router';
import { provideIonicAngular } from '@ionic/angular/provide';
import {
  type AnimationBuilder,
  initialize,
  iosTransitionAnimation,
  mdTransitionAnimation,
  type TransitionOptions,
} from '@ionic/core/components';
import { Children } from '../../helpers/children/children';
import { Routines } from '../../helpers/routines/routines';
import { t } from '../../models/words';
import { GROWN_UP_HOME } from '../links';
import { backupRoutes } from './backup/routes';
import { ChildEditorPage } from './child-editor/child-editor-page';
import { daysOffRoutes } from './days-off/routes';
import { mayLeaveEditor } from './editing/edit';
import { FirstThenEditorPage } from './first-then/first-then-editor-page';
import { GrownUpShell } from './grown-up-shell';
import { GrownUpHomePage } from './home/grown-up-home-page';
import { InsightsPage } from './insights/insights-page';
import { afterBannerIsGone } from './online/ad-slot';
import { PinPage } from './pin/pin-page';
import { rewardRoutes } from './rewards/routes';
import { RoutineEditorPage } from './routine-editor/routine-editor-page';
import type { AddFromFilePage } from './routine-file/add-from-file-page';
import { AddRoutinePage } from './routines/add-routine-page';
import { RoutineNamePage } from './routines/routine-name-page';
import { RoutinesPage } from './routines/routines-page';
import { DefaultTimesPage } from './settings/default-times-page';
import { SettingsPage } from './settings/settings-page';
import { TaskEditorPage } from './task-editor/task-editor-page';
import { TodayPage } from './today/today-page';
import { YesterdayPage } from './today/yesterday-page';

const hasAChild: CanActivateFn = () => inject(Children).all().length > 0 || inject(Router).parseUrl('/');

/** The browser's history can name a child or task that has since been deleted. */
const namesWhatExists: CanActivateFn = ({ paramMap }) => {
  const child = inject(Children).find(paramMap.get('childId'));
  const routineId = paramMap.get('routineId');
  const taskId = paramMap.get('taskId');
  const routine = child && routineId && inject(Routines).find({ childId: child.id, routineId });
  const exists =
    routineId === null
      ? child
      : routine && !routine.deleted && (taskId === null || routine.tasks.some(({ id }) => id === taskId));
  return exists ? true : inject(Router).parseUrl(GROWN_UP_HOME);
};

/** Ionic's own slides. Left to itself it imports one at each tap, which costs a frame or two. */
const navAnimation: AnimationBuilder = (outlet: HTMLElement, options: TransitionOptions) =>
  (options.mode === 'ios' ? iosTransitionAnimation : mdTransitionAnimation)(outlet, options);

const editor = { canActivate: [namesWhatExists], canDeactivate: [mayLeaveEditor] };

export const grownUpRoutes: Routes = [
  {
    path: '',
    component: GrownUpShell,
    canDeactivate: [afterBannerIsGone],
    providers: [
      // Only grown-up screens use Ionic's components, so it starts here and not with the app.
      // A route does not run the app initializer in `provideIonicAngular`, hence the call to it.
      provideIonicAngular(),
      provideEnvironmentInitializer(() => initialize({ hardwareBackButton: false, navAnimation })),
    ],
    children: [
      { path: '', title: () => t('Grown-ups'), canActivate: [hasAChild], component: GrownUpHomePage },
      {
        path: 'today/:childId',
        title: () => t('Today'),
        canActivate: [namesWhatExists],
        component: TodayPage,
      },
      {
        path: 'yesterday/:childId',
        title: () => t('Yesterday'),
        canActivate: [namesWhatExists],
        component: YesterdayPage,
      },
      { path: 'routines', title: () => t('Routines'), component: RoutinesPage },
      { path: 'routines/:childId', title: () => t('Add routine'), ...editor, component: AddRoutinePage },
      {
        path: 'routines/:childId/copy/:routineId',
        title: () => t('Add routine'),
        ...editor,
        component: AddRoutinePage,
      },
      {
        path: 'routines/:childId/name/:routineId',
        title: () => t('Name and picture'),
        ...editor,
        component: RoutineNamePage,
      },
      {
        path: 'routines/:childId/send/:routineId',
        title: () => t('Send this routine'),
        canActivate: [namesWhatExists],
        loadComponent: () =>
          import('./routine-file/send-routine-page').then((module) => module.SendRoutinePage),
      },
      {
        path: 'routines/:childId/file',
        title: () => t('Add from file'),
        canActivate: [namesWhatExists],
        canDeactivate: [(page: AddFromFilePage) => page.mayLeave()],
        loadComponent: () =>
          import('./routine-file/add-from-file-page').then((module) => module.AddFromFilePage),
      },
      {
        path: 'first-then/:childId',
        title: () => t('First, then'),
        ...editor,
        component: FirstThenEditorPage,
      },
      { path: 'insights', title: () => t('Insights'), canActivate: [hasAChild], component: InsightsPage },
      ...rewardRoutes,
      ...backupRoutes,
      ...daysOffRoutes,
      { path: 'pin', title: () => t('PIN'), component: PinPage },
      { path: 'settings', title: () => t('Settings'), component: SettingsPage },
      { path: 'settings/times', title: () => t('Default times'), component: DefaultTimesPage },
      {
        path: 'child',
        title: () => t('New child'),
        canDeactivate: [mayLeaveEditor],
        component: ChildEditorPage,
      },
      { path: 'child/:childId', title: () => t('Edit child'), ...editor, component: ChildEditorPage },
      {
        path: 'child/:childId/:routineId',
        title: () => t('Routine'),
        ...editor,
        component: RoutineEditorPage,
      },
      {
        path: 'child/:childId/:routineId/task',
        title: () => t('New task'),
        ...editor,
        component: TaskEditorPage,
      },
      {
        path: 'child/:childId/:routineId/task/:taskId',
        title: () => t('Edit task'),
        ...editor,
        component: TaskEditorPage,
      },
    ],
  },
];
