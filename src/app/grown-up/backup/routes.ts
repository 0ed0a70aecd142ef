import type { Routes } from '@angular/router';
import { t } from '../../../models/words';
import { RestorePage } from './restore-page';

export const backupRoutes: Routes = [
  {
    path: 'restore',
    title: () => t('Restore from backup'),
    canDeactivate: [(page: RestorePage) => page.mayLeave()],
    component: RestorePage,
  },
];
