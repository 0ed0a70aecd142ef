import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  linkedSignal,
  signal,
  untracked,
} from '@angular/core';
import { RouterOutlet } from '@angular/router';
import { Agendas } from '../../helpers/agenda/agendas';
import { Clock } from '../../helpers/clock';
import { FirstThens } from '../../helpers/first-then/first-thens';
import { Rewards } from '../../helpers/rewards/rewards';
import { Runs } from '../../helpers/runs/runs';
import { LOADED_SPEECH } from '../../helpers/speech/loaded-speech';
import type { Agenda } from '../../models/agenda/agenda';
import {
  type ChildScreen,
  type Destination,
  type LastTap,
  nextScreen,
} from '../../models/agenda/next-screen';
import type { Child } from '../../models/children/child';
import { ChildNavigation } from './child-navigation';

/** A page under the child shell says what it is showing, and leaves it to the shell what comes next. */
export interface ChildPage {
  screen(): ChildScreen;
}

/** Holds one child's screens. It alone takes the child elsewhere unasked, and it ends a screen's speech with it. */
@Component({
  selector: 'app-child-shell',
  imports: [RouterOutlet],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.older]': 'child().isOlder', '(click)': 'noteTap()' },
  template: `<router-outlet (activate)="page.set($event)" (deactivate)="leavePage()" />`,
})
export class ChildShell {
  readonly child = input.required<Child>();

  private readonly agendas = inject(Agendas);
  private readonly clock = inject(Clock);
  private readonly firstThens = inject(FirstThens);
  private readonly runs = inject(Runs);
  private readonly rewards = inject(Rewards);
  private readonly speech = inject(LOADED_SPEECH);

  protected readonly page = signal<ChildPage | null>(null);
  private readonly lastTap = linkedSignal({
    source: () => [this.page(), this.child()],
    computation: () => untracked(() => this.tapNow()),
  });

  constructor() {
    const navigation = inject(ChildNavigation);
    const destination = computed(() => this.destinationBy(this.agendas.of(this.child().id)), {
      equal: (a, b) => a?.name === b?.name,
    });
    effect(() => {
      const next = destination();
      if (next) navigation.to(next, this.child().id);
    });
  }

  /** Asks the rule afresh, so that a tap in the second before the clock's next tick cannot act on an old screen. */
  staysOnPage(): boolean {
    return this.destinationBy(this.agendas.exactlyNow(this.child().id)) === null;
  }

  protected noteTap(): void {
    this.lastTap.set(this.tapNow());
  }

  protected leavePage(): void {
    this.page.set(null);
    this.speech()?.stop();
  }

  private tapNow(): LastTap {
    return { day: this.agendas.of(this.child().id).today, touchedAt: this.clock.now() };
  }

  private destinationBy(agenda: Agenda): Destination | null {
    const page = this.page();
    const { id } = this.child();
    const situation = {
      agenda,
      lastTap: this.lastTap(),
      rewardDue: this.rewards.uncheeredOf(id).length > 0,
      starsDue: this.runs.withUnseenStars(id).length > 0,
      hasFirstThen: this.firstThens.of(id) !== undefined,
    };
    return page && nextScreen(page.screen(), situation, this.clock.now());
  }
}
