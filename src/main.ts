import { bootstrapApplication } from '@angular/platform-browser';
import {
  provideRouter,
  withComponentInputBinding,
  withDisabledInitialNavigation,
  withHashLocation,
  withRouterConfig,
} from '@angular/router';
import { App } from './app/app';
import { routes } from './app/routes';

void bootstrapApplication(App, {
  providers: [
    provideRouter(
      routes,
      // Hash URLs let any static server answer a reload on any screen.
      withHashLocation(),
      // The shell navigates once the family's data is loaded.
      withDisabledInitialNavigation(),
      withComponentInputBinding(),
      withRouterConfig({ paramsInheritanceStrategy: 'always', resolveNavigationPromiseOnError: true }),
    ),
  ],
});
