import type { Routes } from '@angular/router';
import { t } from '../../../models/words';
import { mayLeaveEditor } from '../editing/edit';
import { DaysOffPage } from './days-off-page';

export const daysOffRoutes: Routes = [
  { path: 'days-off', title: () => t('Days off'), canDeactivate: [mayLeaveEditor], component: DaysOffPage },
];
