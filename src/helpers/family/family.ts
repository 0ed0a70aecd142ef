import { inject, Injectable, Injector } from '@angular/core';
import type { SettingName } from '../../models/settings/settings';
import { Children } from '../children/children';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { hadFamily } from '../database/family-mark';
import { type OpenProblem, openProblemOf } from '../database/open-failure';
import { type Query, sql, type Statement } from '../database/sql';
import { emptyEveryTable } from '../database/tables';
import { noteError } from '../errors';
import { FirstThens } from '../first-then/first-thens';
import { StoredChoices } from '../garden/stored-choices';
import { Media } from '../media/media';
import { Rewards } from '../rewards/rewards';
import { Routines } from '../routines/routines';
import { Runs } from '../runs/runs';
import { Draft } from '../saves/draft';
import { Settings } from '../settings/settings';
import { languageChanges, wordsReady } from '../words';

/** Supplied titles are translated as their rows are read, so rows wait for the words. The query itself does not. */
function withWordsReady(query: Query): Query {
  return async <Row>(...asked: Parameters<Query>) =>
    (await Promise.all([query<Row>(...asked), wordsReady()]))[0];
}

/** The family's data as a whole: loading it into memory, and the only two ways of erasing history. */
@Injectable({ providedIn: 'root' })
export class Family {
  private readonly database = inject(Database);
  private readonly clock = inject(Clock);
  private readonly injector = inject(Injector);
  private readonly settings = inject(Settings);
  private readonly runs = inject(Runs);
  private readonly children = inject(Children);
  private readonly media = inject(Media);
  private readonly draft = inject(Draft);
  private readonly parts = [
    this.settings,
    this.children,
    inject(Routines),
    this.runs,
    inject(Rewards),
    inject(FirstThens),
    inject(StoredChoices),
  ];

  /** Why the data did not load. It stays so until the app is started again. */
  problem: OpenProblem | null = null;

  /** Whether the device has been found to have no room for a save. */
  readonly isFull = this.database.isFull.asReadonly();

  /** True once the data has been restored or erased, so that starting again would end the problem. */
  isRepaired = false;

  /** Settles with null once everything is loaded, or with what went wrong. */
  readonly loaded: Promise<OpenProblem | null> = this.start().then((problem) => (this.problem = problem));

  /** True as soon as it is known that there is nothing to load. */
  readonly isFirstLaunch: Promise<boolean> = this.database.isFirstLaunch;

  constructor() {
    this.media.sweepOnlyOnceLoaded(this.loaded);
  }

  /** Replaces all that is in memory with what is stored. Call it in the database's turn, as often as needed. */
  async load(query: Query): Promise<void> {
    // Each part loads even if another fails, so that the PIN still guards a database with a damaged table.
    for (const result of await Promise.allSettled(this.parts.map((part) => part.load(query))))
      if (result.status === 'rejected') throw result.reason;
  }

  /** For when the stored family has been erased or replaced. Files that it no longer names go too. */
  async reload(query: Query): Promise<void> {
    this.draft.load();
    await this.load(query);
    await this.media.sweepAfterErasing(query);
  }

  /** Takes the child's routines and history with it, and any draft, which could name them. */
  deleteChild(id: string): Promise<void> {
    return this.erase(() => [
      sql('DELETE FROM children WHERE id = ?;', id),
      sql('DELETE FROM settings WHERE name = ?;', 'draft' satisfies SettingName),
    ]);
  }

  deleteEverything(): Promise<void> {
    return this.erase(emptyEveryTable);
  }

  private isLost(): boolean {
    return this.children.all().length === 0 && hadFamily();
  }

  private erase(plan: (query: Query) => Statement[] | Promise<Statement[]>): Promise<void> {
    return this.database.commit(
      async (query) => [{ statements: await plan(query), show: () => this.reload(query) }],
      { scrub: true },
    );
  }

  private async start(): Promise<OpenProblem | null> {
    try {
      await this.database.load((query) => this.load(withWordsReady(query)));
      if (this.isLost()) {
        const { DatabaseFile } = await import('../database/database-file');
        await this.injector.get(DatabaseFile).finishReplacing().catch(noteError);
      }
    } catch (error) {
      noteError(error);
      // The PIN also guards a database that could not be migrated.
      await this.database.asStored(({ query }) => this.settings.load(query)).catch(noteError);
      return openProblemOf(error);
    }
    if (this.isLost()) return 'lost';
    // Supplied titles are put into the app's language as they are read.
    languageChanges.subscribe(() => void this.database.loadAgain().catch(noteError));
    // A read that fails is tried again on the next tick, and before any write.
    this.clock.ticks.subscribe(
      () => void this.database.read((query) => this.runs.followToday(query)).catch(noteError),
    );
    return null;
  }
}
