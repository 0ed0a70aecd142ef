import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  untracked,
} from '@angular/core';
import { Agendas } from '../../helpers/agenda/agendas';
import { Children } from '../../helpers/children/children';
import { Sound } from '../../helpers/device/sound';
import { ChildSaves } from '../../helpers/saves/child-saves';
import { runForHandover } from '../../models/agenda/next-screen';
import type { Child } from '../../models/children/child';
import { t } from '../../models/words';
import { ChildNavigation } from './child-navigation';
import { RingedAvatar } from './ringed-avatar';
import { TurnAvatar } from './turn-avatar';

/** Hands the device over: straight to the other child's task if there are two, and to the picker if more. */
@Component({
  selector: 'app-sibling-swap',
  imports: [RingedAvatar, TurnAvatar],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (siblings().length > 1) {
      <app-turn-avatar [child]="child()" />
    } @else if (siblings()[0]; as sibling) {
      @let left = timerLeft();
      <button
        type="button"
        class="round raised"
        [attr.aria-label]="labelFor(sibling, left)"
        (click)="handTo(sibling)"
      >
        <app-ringed-avatar [child]="sibling" [timerLeft]="left" />
      </button>
    }
  `,
  styles: `
    :host(:empty) {
      display: none;
    }

    app-ringed-avatar {
      width: var(--control);
    }
  `,
})
export class SiblingSwap {
  readonly child = input.required<Child>();
  private readonly agendas = inject(Agendas);
  private readonly children = inject(Children).all;
  private readonly saves = inject(ChildSaves);
  private readonly navigation = inject(ChildNavigation);

  protected readonly siblings = computed(() =>
    this.children().filter(({ id }) => this.navigation.takesTurns && id !== this.child().id),
  );
  protected readonly timerLeft = computed(() => {
    const [sibling] = this.siblings();
    return sibling ? this.agendas.glanceAt(sibling.id).timerLeft : null;
  });

  constructor() {
    const sound = inject(Sound);
    let ticking: string[] = [];
    // A timer that ends during somebody else's turn still gets its chime.
    effect(() => {
      const timers = this.siblings().map(({ id }) => ({ id, left: this.agendas.glanceAt(id).timerLeft }));
      const ended = timers.find(({ id, left }) => left === 0 && ticking.includes(id));
      if (ended) untracked(() => sound.play('chime', this.agendas.of(ended.id).tint));
      ticking = timers.flatMap(({ id, left }) => (left ? id : []));
    });
  }

  protected labelFor({ name }: Child, timerLeft: number | null): string {
    if (timerLeft === null) return t('{name}: take a turn', { name });
    return timerLeft > 0
      ? t('{name}: take a turn. Timer running', { name })
      : t('{name}: take a turn. Time’s up', { name });
  }

  protected async handTo({ id }: Child): Promise<void> {
    const offer = runForHandover(this.agendas.exactlyNow(id));
    if (!offer) this.navigation.toHome(id);
    else if (await this.saves.run(this.agendas.start(offer))) this.navigation.toRun(offer);
  }
}
