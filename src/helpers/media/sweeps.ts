import { computed, DestroyRef, inject, Injectable } from '@angular/core';
import { difference } from 'es-toolkit/array';
import { debounceTime, filter, Subject } from 'rxjs';
import { SECOND } from '../../models/day';
import { isPlayable } from '../../models/media/held-files';
import { mediaIn } from '../../models/media/media';
import { Children } from '../children/children';
import { Clock } from '../clock';
import { FirstThens } from '../first-then/first-thens';
import { Runs } from '../runs/runs';
import { Media } from './media';

/** Sweeps while the app is in use, since a tablet on a wall may not be restarted for months. */
@Injectable({ providedIn: 'root' })
export class Sweeps {
  private readonly asked = new Subject<void>();
  private editors = 0;

  constructor() {
    const media = inject(Media);
    const clock = inject(Clock);
    const children = inject(Children);
    const runs = inject(Runs);
    const firstThens = inject(FirstThens);
    this.asked
      .pipe(
        // The pause keeps the search out of a page's transition.
        debounceTime(SECOND),
        filter(() => this.editors === 0),
      )
      .subscribe(() => void media.sweepAfterEditing());

    // A run or a "First, then" lets go of its files as the child goes through it, and when its day is over.
    const holders = computed(() =>
      [
        ...children.all().flatMap(({ id }) => runs.of(id)),
        ...firstThens.all().map((each) => ({ ...each, touchedAt: 0 })),
      ].map((run) => ({ run, names: mediaIn(run) })),
    );
    const heldNow = (): string[] =>
      holders().flatMap(({ run, names }) => (names.length > 0 && isPlayable(run, clock.now()) ? names : []));
    let held = heldNow();
    clock.ticks.subscribe(() => {
      const before = held;
      held = heldNow();
      if (difference(before, held).length > 0) this.soon();
    });
  }

  /** For when a file may have lost its last use. */
  soon(): void {
    this.asked.next();
  }

  /** Holds the sweeps back until the returned function is called. */
  editorOpened(): () => void {
    this.editors++;
    return () => {
      this.editors--;
      this.soon();
    };
  }
}

/** Keeps the files that only an unsaved form names, for as long as the calling component lives. */
export function keepUnsavedFiles(): void {
  inject(DestroyRef).onDestroy(inject(Sweeps).editorOpened());
}
