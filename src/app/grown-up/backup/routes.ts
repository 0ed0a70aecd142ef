import type { Routes } from '@angular/router';
import { RestorePage } from './restore-page';

export const backupRoutes: Routes = [
  {
    path: 'restore',
    title: 'Restore from backup',
    canDeactivate: [(page: RestorePage): boolean => page.mayLeave()],
    component: RestorePage,
  },
];
