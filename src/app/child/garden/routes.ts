import type { Routes } from '@angular/router';
import { t } from '../../../models/words';
import { GardenPage } from './garden-page';

export const gardenRoutes: Routes = [{ path: 'garden', title: () => t('Garden'), component: GardenPage }];
