import type { Routes } from '@angular/router';
import { mayLeaveEditor } from '../edit';
import { DaysOffPage } from './days-off-page';

export const daysOffRoutes: Routes = [
  { path: 'days-off', title: 'Days off', canDeactivate: [mayLeaveEditor], component: DaysOffPage },
];
