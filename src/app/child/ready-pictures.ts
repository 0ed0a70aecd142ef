import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { Agendas } from '../../helpers/agenda/agendas';
import { Children } from '../../helpers/children/children';
import { noteError } from '../../helpers/errors';
import { StoredChoices } from '../../helpers/garden/stored-choices';
import { Routines } from '../../helpers/routines/routines';
import { Runs } from '../../helpers/runs/runs';
import { nextTasks } from '../../models/agenda/agenda';
import { FULL_GARDEN_RUNS, type Garden, plantsOf } from '../../models/garden/garden';
import { lookOf } from '../../models/routines/task';
import { ART } from '../art';
import { HeldPictures } from '../held-pictures';
import { sceneryOf, thirstyIn } from './garden/garden-layout';
import type { partsOfPlace } from './garden/place-parts';
import { loadPlaceRoutes } from './garden/routes';

/** Gets ready the pictures that a child's next tap may show. A full garden has some 25. */
@Injectable({ providedIn: 'root' })
export class ReadyPictures {
  constructor() {
    const held = inject(HeldPictures);
    const agendas = inject(Agendas);
    const children = inject(Children);
    const routines = inject(Routines);
    const runs = inject(Runs);
    const choices = inject(StoredChoices);
    const withPlaces = computed(() =>
      children.all().filter(({ id }) => runs.shownRunsOf(id) >= FULL_GARDEN_RUNS),
    );
    const placeParts = signal<typeof partsOfPlace | null>(null);
    effect(() => {
      if (withPlaces().length === 0 || placeParts()) return;
      Promise.all([import('./garden/place-parts'), loadPlaceRoutes()]).then(
        ([module]) => placeParts.set(module.partsOfPlace),
        noteError,
      );
    });
    const wanted = computed(() => {
      const tasks = children.all().flatMap(({ id }) => nextTasks(agendas.of(id)));
      const looks = tasks.flatMap((task) => [lookOf(task, task.step), lookOf(task, task.step + 1)]);
      return [
        ...looks.flatMap(({ picture, photo }) => (photo ? [] : ART.picture(picture))),
        ...children.all().flatMap(({ id }) => routines.of(id).map(({ picture }) => ART.picture(picture))),
        ...withPlaces().flatMap(
          ({ id }) => placeParts()?.(runs.shownRunsOf(id), choices.of(id), agendas.of(id).tint) ?? [],
        ),
        ...children
          .all()
          .flatMap(({ id, isOlder }) => partsOf(runs.gardenOf(id), isOlder).map((name) => ART.garden(name))),
      ];
    });
    effect(() => wanted().forEach((url) => held.hold(url)));
  }
}

function partsOf(garden: Garden, isOlder: boolean): string[] {
  return [
    ...plantsOf(garden).reverse(),
    ...sceneryOf(garden).map(({ name }) => name),
    ...garden.visitors.map(({ kind }) => kind),
    ...[thirstyIn(garden).name, isOlder ? 'sun-plain' : 'sun', 'hills', 'grass', 'fence', 'watering-can'],
  ];
}
