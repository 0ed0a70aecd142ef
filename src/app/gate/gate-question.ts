import {
  afterRenderEffect,
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  linkedSignal,
  output,
  viewChild,
} from '@angular/core';
import { Gate } from '../../helpers/gate/gate';
import { type AccessState, GrownUpAccess } from '../../helpers/gate/grown-up-access';
import { sleepOnChange } from '../../helpers/taps/tap-guard';
import { answerProblem, describeSum } from '../../models/gate/gate';
import { digits, t } from '../../models/words';
import { Icon } from '../icon';

/** Asks for the sum or the PIN, wherever a grown-up is needed. It goes inside a `.screen`, under a heading. */
@Component({
  selector: 'app-gate-question',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'spread', '[class.typing]': 'challenge() !== "choose"' },
  templateUrl: './gate-question.html',
  styleUrl: './gate-question.css',
})
export class GateQuestion {
  /** Offers no buttons to guess among. */
  readonly strict = input(false, { transform: booleanAttribute });
  readonly passed = output();
  protected readonly t = t;
  protected readonly digits = digits;
  protected readonly gate = inject(Gate);
  private readonly field = viewChild<ElementRef<HTMLInputElement>>('field');

  protected readonly challenge = computed(() => {
    const challenge = this.gate.challenge();
    return challenge === 'choose' && this.strict() ? 'type' : challenge;
  });
  /** The harder sum's field takes the PIN too. */
  protected readonly takesPin = computed(() => ['pin', 'harder'].includes(this.challenge()));
  protected readonly prompt = computed(() => {
    const question = this.gate.question();
    if (this.challenge() === 'pin') return t('Enter your PIN');
    return describeSum(this.challenge() === 'harder' ? question.harder : question);
  });
  /** A wrong PIN's goes once the wait for a forgotten one is over. */
  protected readonly hint = linkedSignal({
    source: computed(() => this.challenge() === 'harder'),
    computation: () => '',
  });
  /** What comes next may be slow to load. If the app is locked again meanwhile, the question comes back. */
  protected readonly hasPassed = linkedSignal<AccessState, boolean>({
    source: inject(GrownUpAccess).state,
    computation: (state, previous) => state !== 'asking' && previous?.value === true,
  });

  constructor() {
    this.gate.nextQuestion();
    sleepOnChange(() => `${this.prompt()} ${this.gate.pauseSeconds() > 0} ${this.gate.waitMinutes() > 0}`);
    afterRenderEffect(() => this.field()?.nativeElement.focus());
  }

  protected answer(typed: string): void {
    if (this.hasPassed()) return;
    const problem = answerProblem(typed, this.challenge());
    if (problem) return this.hint.set(problem);
    if (this.gate.answer(typed)) {
      this.hint.set('');
      this.hasPassed.set(true);
      return this.passed.emit();
    }
    this.hint.set(
      this.challenge() === 'pin' ? t('That is not the PIN. Try again.') : t('Not quite. Try this one.'),
    );
    const field = this.field()?.nativeElement;
    if (field) field.value = '';
  }
}
