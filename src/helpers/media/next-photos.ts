import { effect, inject, Injectable } from '@angular/core';
import { maxBy } from 'es-toolkit';
import { isPhoto, mediaIn } from '../../models/media/media';
import { Children } from '../children/children';
import { Runs } from '../runs/runs';
import { Media } from './media';

/** Keeps the photos of each child's current and next task decoded, so that they appear as soon as a drawing does. */
@Injectable({ providedIn: 'root' })
export class NextPhotos {
  private readonly media = inject(Media);
  private ready = new Map<string, HTMLImageElement>();

  constructor() {
    const children = inject(Children);
    const runs = inject(Runs);
    effect(() => {
      const tasks = children
        .all()
        .flatMap(({ id }) => maxBy(runs.of(id), ({ touchedAt }) => touchedAt)?.queue.slice(0, 2) ?? []);
      const names = mediaIn(tasks).filter(isPhoto);
      this.ready = new Map(names.map((name) => [name, this.ready.get(name) ?? this.decode(name)]));
    });
  }

  private decode(name: string): HTMLImageElement {
    const image = new Image();
    // One that is missing or damaged is dealt with where it is shown.
    this.media
      .urlOf(name)
      .then((url) => (url ? Object.assign(image, { src: url }).decode() : undefined))
      .catch(() => undefined);
    return image;
  }
}
