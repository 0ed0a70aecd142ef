import type { Routes } from '@angular/router';
import { t } from '../../../models/words';
import { AlbumPage } from './album-page';
import { AlbumVisitPage } from './album-visit-page';
import { NewPlacePage } from './new-place-page';
import { ParcelPage } from './parcel-page';
import { PlacePage } from './place-page';

/** What Garden leads to once the first garden is full. */
export const placeRoutes: Routes = [
  { path: '', pathMatch: 'full', title: () => t('Garden'), component: PlacePage },
  { path: 'new', title: () => t('New place'), component: NewPlacePage },
  { path: 'parcel', title: () => t('Parcel'), component: ParcelPage },
  { path: 'album', title: () => t('Album'), component: AlbumPage },
  { path: 'album/:page', title: () => t('Album'), component: AlbumVisitPage },
];
