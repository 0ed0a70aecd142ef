import { computed, effect, inject, Injectable } from '@angular/core';
import { isEqual } from 'es-toolkit/predicate';
import { nextTasks } from '../../models/agenda/agenda';
import { isPhoto, mediaIn } from '../../models/media/media';
import { Agendas } from '../agenda/agendas';
import { Children } from '../children/children';
import { Media } from './media';

/** Keeps the photos of each child's current and next task decoded, so that they appear as soon as a drawing does. */
@Injectable({ providedIn: 'root' })
export class NextPhotos {
  private readonly media = inject(Media);
  private ready = new Map<string, HTMLImageElement>();

  constructor() {
    const children = inject(Children);
    const agendas = inject(Agendas);
    const wanted = computed(
      () => mediaIn(children.all().map(({ id }) => nextTasks(agendas.of(id)))).filter(isPhoto),
      { equal: isEqual },
    );
    effect(() => {
      const names = wanted();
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
