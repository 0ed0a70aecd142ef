import { computed, Directive, inject, input } from '@angular/core';
import { Agendas } from '../../../helpers/agenda/agendas';
import { Places } from '../../../helpers/garden/places';
import { Speech } from '../../../helpers/speech/speech';
import type { ChildScreen } from '../../../models/agenda/next-screen';
import type { Child } from '../../../models/children/child';
import { appPhrases } from '../../../models/speech/phrase';
import { t } from '../../../models/words';
import { injectLeaveFor } from '../../leave-for';
import { childUrl } from '../../links';
import type { ChildPage } from '../child-shell';

/** What the screens of places have in common. */
@Directive()
export abstract class PlaceScreen implements ChildPage {
  readonly child = input.required<Child>();
  private readonly agendas = inject(Agendas);
  private readonly speech = inject(Speech);
  private readonly leaveFor = injectLeaveFor();

  protected readonly t = t;
  protected readonly places = inject(Places);
  protected readonly journey = computed(() => this.places.journeyOf(this.child().id));
  protected readonly tint = computed(() => this.agendas.of(this.child().id).tint);

  screen(): ChildScreen & { readonly isEmpty: boolean } {
    return { name: 'garden', isEmpty: this.isEmpty() };
  }

  /** Whether there is nothing to show, as at an old address. The child is then taken home. */
  protected isEmpty(): boolean {
    return !this.journey();
  }

  /** To a screen under Garden, or with no path to the child's place. */
  protected go(path = ''): void {
    this.leaveFor(`${childUrl(this.child().id)}/garden${path}`);
  }

  protected announce(...words: string[]): void {
    this.speech.announce(this.child(), appPhrases(...words));
  }
}
