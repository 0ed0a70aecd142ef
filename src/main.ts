import { ErrorHandler } from '@angular/core';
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
import { startWords } from './helpers/words';

startWords();

void bootstrapApplication(App, {
  providers: [
    // An error that Angular catches is still a crash: it goes where uncaught errors go.
    { provide: ErrorHandler, useValue: { handleError: (error: unknown) => reportError(error) } },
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
