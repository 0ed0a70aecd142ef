import { computed, effect, inject, Injectable, Injector } from '@angular/core';
import { fromEvent, map, merge } from 'rxjs';
import { type Crash, isWorthReporting } from '../../models/online/crash-report';
import { Refusal } from '../../models/refusal';
import { notedErrors, noteError } from '../errors';
import { Settings } from '../settings/settings';
import { readKeys } from './keys';

/** Sentry is loaded and running only while a grown-up has reports switched on. */
@Injectable({ providedIn: 'root' })
export class CrashReports {
  private readonly injector = inject(Injector);
  private readonly settings = inject(Settings);
  private readonly dsn = readKeys().sentryDsn;
  private readonly reported: Crash[] = [];

  readonly offered = this.dsn !== undefined;
  readonly on = computed(() => this.settings.get('crashReports'));

  /** Follows the setting from now on, also through a restore or "Delete all data". */
  start(): void {
    const { dsn, injector } = this;
    if (!dsn) return;
    effect(
      (onCleanup) => {
        if (this.on()) onCleanup(this.report(dsn));
      },
      { injector },
    );
  }

  switchTo(on: boolean): Promise<void> {
    return this.settings.save('crashReports', on);
  }

  /** Reports errors until the returned function is called. */
  private report(dsn: string): () => void {
    const opened = import('./sentry')
      .then(async (sentry) => {
        await sentry.open(dsn, (crash) => this.admit(crash));
        return sentry;
      })
      .catch(noteError);
    const errors = merge(
      notedErrors,
      fromEvent<ErrorEvent>(window, 'error').pipe(map(({ error }): unknown => error)),
      fromEvent<PromiseRejectionEvent>(window, 'unhandledrejection').pipe(
        map(({ reason }): unknown => reason),
      ),
    ).subscribe((error) => {
      // A refusal is the app's answer to bad input, and an event with no error is the browser's own notice.
      if (error && !(error instanceof Refusal)) void opened.then((sentry) => sentry?.captureException(error));
    });
    return () => {
      errors.unsubscribe();
      void opened.then((sentry) => sentry?.close());
    };
  }

  private admit(crash: Crash): boolean {
    const admitted = this.on() && isWorthReporting(crash, this.reported);
    if (admitted) this.reported.push(crash);
    return admitted;
  }
}
