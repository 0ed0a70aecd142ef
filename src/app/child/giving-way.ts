import { computed, effect, ElementRef, inject, signal, type Signal, untracked } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { fromEvent } from 'rxjs';
import { Agendas } from '../../helpers/agenda/agendas';
import { Clock } from '../../helpers/clock';
import { type Way, wayFrom, type Whereabouts } from '../../models/agenda/next-screen';
import type { Child } from '../../models/children/child';
import { ChildNavigation } from './child-navigation';

/**
 * Takes the child home once the calling screen gives way. The returned function asks the rule afresh,
 * so that a tap in the second before the clock's next tick cannot act on an old screen.
 */
export function giveWay(child: Signal<Child>, whereabouts: () => Whereabouts): () => Way {
  const agendas = inject(Agendas);
  const clock = inject(Clock);
  const navigation = inject(ChildNavigation);
  const way = (): Way => wayFrom(whereabouts(), agendas.of(child().id), clock.now());
  const current = computed(way);
  effect(() => {
    if (current() === 'home') navigation.toHome(child().id);
  });
  return way;
}

/** For the garden and Calm Corner, where a child stays for as long as they keep tapping. */
export function giveWayWhenLeft(child: Signal<Child>): void {
  const agendas = inject(Agendas);
  const clock = inject(Clock);
  const taps = signal(0);
  fromEvent(inject<ElementRef<HTMLElement>>(ElementRef).nativeElement, 'click')
    .pipe(takeUntilDestroyed())
    .subscribe(() => taps.update((count) => count + 1));
  const lastTap = computed((): Whereabouts => {
    taps();
    const { id } = child();
    return untracked(() => ({ screen: 'aside', day: agendas.of(id).today, touchedAt: clock.now() }));
  });
  giveWay(child, lastTap);
}
