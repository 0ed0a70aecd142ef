import { inject, Injectable, signal } from '@angular/core';
import { dayOf } from '../../models/day';
import { Clock } from '../clock';
import { noteError } from '../errors';
import { connect, isNeverOpened } from './connection';
import { hadFamily } from './family-mark';

import type { Connection, Query, Statement, WriteOptions } from './sql';
import { readTableNames } from './tables';
import { bringUpToDate } from './up-to-date';

/** What to store, and how to show it once it is stored. */
export interface Change {
  readonly statements: readonly Statement[];
  readonly show?: (query: Query) => void | Promise<void>;
}

/**
 * The one queue for every read and write. The plugin fails on overlapping writes, and a change that
 * is planned in its turn always starts from the result of the one before.
 */
@Injectable({ providedIn: 'root' })
export class Database {
  private readonly clock = inject(Clock);
  private connecting = connect();

  /** Whether there are no tables yet. A database that has vanished is not new. */
  private readonly isNew = this.connecting
    .then(async ({ query }) => !hadFamily() && (await readTableNames(query)).length === 0)
    .catch(() => false);

  /** Settles before the tables have been made, and on the web before the engine has started. */
  readonly isFirstLaunch: Promise<boolean> = hadFamily()
    ? Promise.resolve(false)
    : Promise.race([this.isNew, isNeverOpened().then((never) => never || this.isNew)]);

  private opening = this.isNew.then(() => this.open(this.connecting));
  private last: Promise<unknown> = this.opening.catch(() => undefined);

  private isBehind = false;
  private catchUp?: (query: Query) => Promise<void>;

  /** Set by `StorageWatch` on finding no room, until something is stored. */
  readonly isFull = signal(false);

  /** Reads all of memory with `job`: now, and again after a change that was stored but could not be shown. */
  load(job: (query: Query) => Promise<void>): Promise<void> {
    this.catchUp = job;
    return this.read(job);
  }

  /** Reads all of memory again. If that fails, it is tried again before the next change. */
  loadAgain(): Promise<void> {
    return this.enqueue(() => {
      this.isBehind = true;
      return this.catchUpIfBehind();
    });
  }

  read<T>(job: (query: Query) => Promise<T>): Promise<T> {
    return this.enqueue(async () => job((await this.opening).query));
  }

  /** Stores the planned changes in one transaction, and then shows them. It rejects only if nothing was stored. */
  commit(plan: (query: Query) => Change[] | Promise<Change[]>, options?: WriteOptions): Promise<void> {
    return this.enqueue(async () => {
      const connection = await this.opening;
      // Erasing needs nothing from memory, and must work when nothing can be read.
      if (!options?.scrub) await this.catchUpIfBehind();
      const changes = await plan(connection.query);
      const statements = changes.flatMap((change) => change.statements);
      if (statements.length > 0) {
        await connection.write(statements, options);
        this.isFull.set(false);
      }
      try {
        for (const change of changes) await change.show?.(connection.query);
      } catch (error) {
        noteError(error);
        this.isBehind = true;
        await this.catchUpIfBehind().catch(noteError);
      }
    });
  }

  /** Like `read`, but it also works on a database that could not be migrated, and may write to it. */
  asStored<T>(job: (connection: Connection) => Promise<T>): Promise<T> {
    return this.enqueue(async () => job(await this.connecting));
  }

  /** Gives `job` a turn in which to close the connection and replace the file. Memory then follows the file. */
  reopenAfter(job: () => Promise<void>, reconnect: () => Promise<Connection>): Promise<void> {
    return this.enqueue(() =>
      job().finally(() => {
        this.connecting = reconnect();
        this.opening = this.open(this.connecting);
        this.isBehind = true;
        return this.catchUpIfBehind().catch(noteError);
      }),
    );
  }

  private async catchUpIfBehind(): Promise<void> {
    if (this.isBehind) await this.catchUp?.((await this.opening).query);
    this.isBehind = false;
  }

  private async open(connecting: Promise<Connection>): Promise<Connection> {
    const connection = await connecting;
    await bringUpToDate(connection, dayOf(this.clock.now()));
    return connection;
  }

  private enqueue<T>(job: () => Promise<T>): Promise<T> {
    const result = this.last.then(job);
    this.last = result.catch(() => undefined);
    return result;
  }
}
