import type { Routes } from '@angular/router';
import { mayLeaveEditor } from '../editing/edit';
import { DaysOffPage } from './days-off-page';

export const daysOffRoutes: Routes = [
  { path: 'days-off', title: 'Days off', canDeactivate: [mayLeaveEditor], component: DaysOffPage },
];
