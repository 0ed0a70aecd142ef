import { effect, ElementRef, inject, signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import type { AbstractControl } from '@angular/forms';
import { type CanDeactivateFn, Router } from '@angular/router';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { NavController } from '@ionic/angular/nav-controller';
import { Draft } from '../../helpers/draft';
import { GrownUpAccess } from '../../helpers/grown-up-access';
import { SaveAttempt } from '../../helpers/save-attempt';
import { injectConfirmation } from './confirmation';

/** An editor's form, from opening to saving. It sees to it that nothing typed is lost unasked. */
export class Edit<Value, Form extends AbstractControl> {
  readonly form: Form;
  readonly saving: SaveAttempt = new SaveAttempt();
  private readonly draft = inject(Draft);
  private readonly access = inject(GrownUpAccess);
  private readonly navigation = inject(NavController);
  private readonly page = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly confirm = injectConfirmation();
  private readonly finished = signal(false);

  /** The form opens with the edit that the gate interrupted, if there is one, or else with `saved`. */
  constructor(
    private readonly saved: () => Value,
    buildForm: (value: Value) => Form,
  ) {
    this.form = buildForm((this.draft.take(inject(Router).url) as Value | undefined) ?? saved());
    // iOS's swipe takes the page away before a guard can ask, so it is off while there is something to lose.
    const [outlet, changes] = [inject(IonRouterOutlet), toSignal(this.form.valueChanges)];
    effect((onCleanup) => {
      changes();
      if (!this.hasUnsaved()) return;
      outlet.swipeGesture = false;
      onCleanup(() => (outlet.swipeGesture = outlet.nativeEl.mode === 'ios'));
    });
  }

  /** Saves and goes back, or stays and shows what is wrong. */
  async submit(save: () => Promise<void>, backTo: string): Promise<void> {
    this.form.markAllAsTouched();
    if (this.form.valid) await this.finish(save, backTo);
    else await this.page.querySelector<HTMLIonInputElement>('ion-input.ng-invalid')?.setFocus();
  }

  /** Ends the edit with `job`, which runs once however often the button is tapped. */
  async finish(job: () => Promise<void>, backTo: string): Promise<void> {
    if (this.saving.busy() || this.finished() || !(await this.saving.run(job()))) return;
    this.finished.set(true);
    if (this.access.state() === 'open') await this.navigation.navigateBack(backTo, { replaceUrl: true });
  }

  async mayLeave(url: string): Promise<boolean> {
    // A save that is under way is neither a draft to keep nor a change to ask about.
    await this.saving.settled();
    if (!this.hasUnsaved()) return true;
    if (this.access.state() !== 'open') {
      this.draft.keep(url, this.form.getRawValue());
      return true;
    }
    const question = {
      header: 'Discard changes?',
      message: 'They have not been saved.',
      no: 'Keep editing',
      yes: 'Discard',
    };
    if (!(await this.confirm(question))) return false;
    // Ionic keeps the page alive if the way leads forward.
    this.form.reset(this.saved());
    return true;
  }

  hasUnsaved(): boolean {
    return !this.finished() && !isEqual(this.form.getRawValue(), this.saved());
  }
}

export const mayLeaveEditor: CanDeactivateFn<{ edit: Edit<unknown, AbstractControl> }> = (
  { edit },
  _route,
  { url },
) => edit.mayLeave(url);

/** For form values: flat records of plain values and lists. */
function isEqual(a: unknown, b: unknown): boolean {
  const fields = Object.keys(a as object);
  return JSON.stringify(a, fields) === JSON.stringify(b, fields);
}
