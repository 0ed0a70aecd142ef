import type { Routes } from '@angular/router';

export const daysOffRoutes: Routes = [];
