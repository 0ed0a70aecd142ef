import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Agendas } from '../../helpers/agenda/agendas';
import { Children } from '../../helpers/children/children';
import { FirstThens } from '../../helpers/first-then/first-thens';
import { ChildSaves } from '../../helpers/saves/child-saves';
import { runForHandover } from '../../models/agenda/next-screen';
import type { Child } from '../../models/children/child';
import { t } from '../../models/words';
import { Icon } from '../icon';
import { ChildNavigation } from './child-navigation';
import { RingedAvatar } from './ringed-avatar';
import { TurnAvatar } from './turn-avatar';

/** Hands the device over: straight to the other child's task if there are two, and to the picker if more. */
@Component({
  selector: 'app-sibling-swap',
  imports: [Icon, RingedAvatar, TurnAvatar],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (navigation.handover() === 'picker') {
      <app-turn-avatar [child]="child()" />
    } @else if (sibling(); as sibling) {
      @let left = timerLeft();
      <button
        type="button"
        class="round"
        [attr.aria-label]="labelFor(sibling, left)"
        (click)="handTo(sibling)"
      >
        <app-ringed-avatar [child]="sibling" [timerLeft]="left" />
        <app-icon name="swap" />
      </button>
    }
  `,
  styles: `
    :host(:empty) {
      display: none;
    }

    /* As large to a finger as any control, but smaller to the eye than the child whose turn it is. */
    button {
      position: relative;
    }

    app-ringed-avatar {
      width: calc(var(--control) * 0.72);
      border-radius: 50%;
      background: var(--surface);
      box-shadow: 0 3px 0 var(--shade);
    }

    button[data-pressed] app-ringed-avatar {
      translate: 0 3px;
      box-shadow: none;
    }

    app-icon {
      position: absolute;
      inset-inline-start: 2%;
      bottom: 6%;
      padding: 0.2em;
      border-radius: 50%;
      background: var(--on);
      color: #fff;
      font-size: calc(var(--control) * 0.22);
    }
  `,
})
export class SiblingSwap {
  readonly child = input.required<Child>();
  private readonly agendas = inject(Agendas);
  private readonly children = inject(Children).all;
  private readonly firstThens = inject(FirstThens);
  private readonly saves = inject(ChildSaves);
  protected readonly navigation = inject(ChildNavigation);

  protected readonly sibling = computed(() =>
    this.navigation.handover() === 'swap'
      ? this.children().find(({ id }) => id !== this.child().id)
      : undefined,
  );
  protected readonly timerLeft = computed(() => {
    const sibling = this.sibling();
    return sibling ? this.agendas.glanceAt(sibling.id).timerLeft : null;
  });

  protected labelFor({ name }: Child, timerLeft: number | null): string {
    if (timerLeft === null) return t('{name}: take a turn', { name });
    return timerLeft > 0
      ? t('{name}: take a turn. Timer running', { name })
      : t('{name}: take a turn. Time’s up', { name });
  }

  protected handTo({ id }: Child): void {
    const offer = runForHandover(this.agendas.exactlyNow(id), this.firstThens.of(id) !== undefined);
    if (!offer) this.navigation.toHome(id);
    else void this.saves.run(this.agendas.start(offer, () => this.navigation.toRun(offer)));
  }
}
