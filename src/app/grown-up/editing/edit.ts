import { effect, ElementRef, inject, signal } from '@angular/core';
import { takeUntilDestroyed, toSignal } from '@angular/core/rxjs-interop';
import type { AbstractControl } from '@angular/forms';
import { type CanDeactivateFn, Router } from '@angular/router';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { NavController } from '@ionic/angular/nav-controller';
import { isEqual } from 'es-toolkit';
import { debounceTime, merge } from 'rxjs';
import { AppState } from '../../../helpers/device/app-state';
import { GrownUpAccess } from '../../../helpers/gate/grown-up-access';
import { Draft } from '../../../helpers/saves/draft';
import { SaveAttempt } from '../../../helpers/saves/save-attempt';
import { injectConfirmation } from '../confirmation';

/** The system can close an app without a word, so a pause in typing stores the draft too. */
const TYPING_PAUSE_MS = 1000;

/** For an editor that saves as it goes, where discarding has to put back what was there. */
export interface Discarding {
  message(): string;
  revert(): Promise<void>;
}

const EDITS = new WeakMap<Element, Edit<unknown, AbstractControl>>();

/** The edit of the page that holds `element`. */
export function editAround(element: Element | null): Edit<unknown, AbstractControl> {
  if (!element) throw new Error('Photos and voices can be added only inside an editor.');
  return EDITS.get(element) ?? editAround(element.parentElement);
}

/** An editor's form, from opening to saving. It sees to it that nothing typed is lost unasked. */
export class Edit<Value, Form extends AbstractControl> {
  readonly form: Form;
  readonly saving = new SaveAttempt();
  private readonly draft = inject(Draft);
  private readonly access = inject(GrownUpAccess);
  private readonly navigation = inject(NavController);
  private readonly url = inject(Router).url;
  private readonly page = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly confirm = injectConfirmation();
  private readonly finished = signal(false);
  /** Photos and recordings on their way into the form, each with a way to hurry it. */
  private readonly arriving = new Map<Promise<unknown>, (() => void) | undefined>();
  private photoField: string | undefined;

  /** The form opens with the edit that the gate interrupted, if there is one, or else with `saved`. */
  constructor(
    private readonly saved: () => Value,
    buildForm: (value: Value) => Form,
    private readonly discarding?: Discarding,
  ) {
    EDITS.set(this.page, this);
    const { kept } = this.draft;
    this.form = buildForm(kept?.url === this.url ? (kept.edit as Value) : saved());
    merge(this.form.valueChanges.pipe(debounceTime(TYPING_PAUSE_MS)), inject(AppState).left)
      .pipe(takeUntilDestroyed())
      .subscribe(() => void this.keepDraft());
    // iOS's swipe takes the page away before a guard can ask, so it is off while there is something to lose.
    const [outlet, changes] = [inject(IonRouterOutlet), toSignal(this.form.valueChanges)];
    effect((onCleanup) => {
      changes();
      if (!this.hasUnsaved()) return;
      outlet.swipeGesture = false;
      onCleanup(() => (outlet.swipeGesture = outlet.nativeEl.mode === 'ios'));
    });
  }

  /** Runs a trip to the camera. The draft says which field waits, in case the system closes the app. */
  async leaveForPhoto(
    field: string,
    trip: (draftStored: Promise<void>) => Promise<Blob | null>,
  ): Promise<Blob | null> {
    this.photoField = field;
    let picture: Blob | null = null;
    try {
      return (picture = await trip(this.keepDraft()));
    } finally {
      this.photoField = undefined;
      // With a picture, `fill` stores the draft, and doing so now as well would only hold it up.
      if (!picture) void this.keepDraft();
    }
  }

  /** Fills a field once its value is ready, even if the gate has closed the editor by then. Save waits for it. */
  async fill<T>(field: string, ready: Promise<T>, hurry?: () => void): Promise<T> {
    const control = this.form.get(field);
    const filling = ready.then((value) => {
      control?.setValue(value);
      return value;
    });
    this.arriving.set(filling, hurry);
    return filling.finally(() => {
      this.arriving.delete(filling);
      void this.keepDraft();
    });
  }

  /** Saves and goes back, or stays and shows what is wrong. */
  async submit(save: () => Promise<unknown>, backTo: string): Promise<void> {
    if (this.arriving.size > 0 && !(await this.arrived())) return;
    this.form.markAllAsTouched();
    if (this.form.valid) await this.finish(save, backTo);
    else await this.page.querySelector<HTMLIonInputElement>('ion-input.ng-invalid')?.setFocus();
  }

  /** Ends the edit with `job`, which runs once however often the button is tapped. */
  async finish(job: () => Promise<unknown>, backTo: string): Promise<void> {
    if (this.saving.busy() || this.finished()) return;
    if (!(await this.saving.run(job().then(() => this.finished.set(true))))) return;
    void this.keepDraft();
    if (this.access.state() === 'open') await this.navigation.navigateBack(backTo, { replaceUrl: true });
  }

  /** Stores what is unsaved, or clears this editor's draft if nothing is. */
  async keepDraft(): Promise<void> {
    // A save that is under way is no draft.
    await this.saving.settled();
    if (this.hasUnsaved() || (this.photoField && !this.finished()))
      await this.draft.keep(this.url, this.form.getRawValue(), this.photoField);
    else if (this.draft.kept?.url === this.url) await this.draft.discard();
  }

  async mayLeave(): Promise<boolean> {
    // The gate waits for nothing, and what arrives later goes into the draft.
    const arrived = this.arrived();
    if (this.access.state() === 'open') {
      this.photoField = undefined;
      await arrived;
    }
    await this.saving.settled();
    const mayLeave = !this.hasUnsaved() || this.access.state() !== 'open' || (await this.discard());
    void this.keepDraft();
    return mayLeave;
  }

  hasUnsaved(): boolean {
    const value = this.form.getRawValue() as object;
    // What was saved can hold more than the form does, such as an id.
    return !this.finished() && !isEqual({ ...this.saved(), ...value }, this.saved());
  }

  /** False if one failed, which its field says. */
  private async arrived(): Promise<boolean> {
    for (const hurry of this.arriving.values()) hurry?.();
    return (await Promise.allSettled(this.arriving.keys())).every(({ status }) => status === 'fulfilled');
  }

  private async discard(): Promise<boolean> {
    const message = this.discarding?.message() ?? 'They have not been saved.';
    if (!(await this.confirm({ header: 'Discard changes?', message, no: 'Keep editing', yes: 'Discard' })))
      return false;
    if (!this.discarding) this.finished.set(true);
    else if (await this.saving.run(this.discarding.revert()))
      // Ionic keeps the page alive if the way leads forward.
      this.form.reset(this.saved(), { emitEvent: false });
    return !this.hasUnsaved();
  }
}

export const mayLeaveEditor: CanDeactivateFn<{ edit: Edit<unknown, AbstractControl> }> = ({ edit }) =>
  edit.mayLeave();
