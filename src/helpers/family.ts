import { inject, Injectable } from '@angular/core';
import { Children } from './children';
import { Database } from './database/database';
import { OpenFailure, type OpenProblem } from './database/open-failure';
import { Routines } from './routines';
import { Runs } from './runs';
import { Settings } from './settings';

/** The family's data as a whole: loading it at start, and the only two ways of erasing history. */
@Injectable({ providedIn: 'root' })
export class Family {
  private readonly database = inject(Database);
  private readonly children = inject(Children);
  private readonly settings = inject(Settings);
  private readonly parts = [this.children, inject(Routines), inject(Runs), this.settings];

  /** Settles with null once everything is loaded, or with what went wrong. */
  readonly loaded: Promise<OpenProblem | null> = this.database
    .read(async (query) => {
      for (const part of this.parts) await part.load(query);
      return null;
    })
    .catch((error: unknown) => {
      console.warn(error);
      return error instanceof OpenFailure ? error.problem : 'unreadable';
    });

  deleteChild(id: string): Promise<void> {
    return this.database.commit(() => [this.children.planRemoval(id)], { scrub: true });
  }

  deleteEverything(): Promise<void> {
    return this.database.commit(
      () => [
        ...this.children.all().map(({ id }) => this.children.planRemoval(id)),
        this.settings.planReset(),
      ],
      { scrub: true },
    );
  }
}
