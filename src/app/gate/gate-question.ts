import {
  afterRenderEffect,
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  output,
  type OutputEmitterRef,
  signal,
  viewChild,
} from '@angular/core';
import { Gate } from '../../helpers/gate/gate';
import { sleepOnChange } from '../../helpers/taps/tap-guard';
import { answerProblem } from '../../models/gate/gate';
import { countOf } from '../../models/text';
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
  readonly passed: OutputEmitterRef<void> = output();
  protected readonly gate = inject(Gate);
  private readonly field = viewChild<ElementRef<HTMLInputElement>>('field');

  protected readonly challenge = computed(() => {
    const challenge = this.gate.challenge();
    return challenge === 'choose' && this.strict() ? 'type' : challenge;
  });
  protected readonly prompt = computed(() => {
    const question = this.gate.question();
    if (this.challenge() === 'pin') return 'Enter your PIN';
    return (this.challenge() === 'harder' ? question.harder : question).text;
  });
  protected readonly hint = signal('');
  protected readonly countOf = countOf;
  private hasPassed = false;

  constructor() {
    this.gate.nextQuestion();
    sleepOnChange(() => `${this.prompt()} ${this.gate.pauseSeconds() > 0} ${this.gate.waitMinutes() > 0}`);
    afterRenderEffect(() => this.field()?.nativeElement.focus());
  }

  protected answer(typed: string): void {
    if (this.hasPassed) return;
    const problem = answerProblem(typed, this.challenge());
    if (problem) return this.hint.set(problem);
    this.hasPassed = this.gate.answer(typed);
    if (this.hasPassed) return this.passed.emit();
    this.hint.set(
      this.challenge() === 'pin' ? 'That is not the PIN. Try again.' : 'Not quite. Try this one.',
    );
    const field = this.field()?.nativeElement;
    if (field) field.value = '';
  }
}
