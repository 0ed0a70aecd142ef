import { ChangeDetectorRef, effect, ElementRef, inject, type Signal, untracked } from '@angular/core';
import { takeUntilDestroyed, toSignal } from '@angular/core/rxjs-interop';
import type { AbstractControl } from '@angular/forms';
import type { CanDeactivateFn } from '@angular/router';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { GrownUpAccess } from '../../../helpers/gate/grown-up-access';
import { TapGuard } from '../../../helpers/taps/tap-guard';
import { fromDraft } from '../../../models/saved-title';
import { t } from '../../../models/words';
import { injectConfirmation } from '../confirmation';
import { injectLeaveBackTo } from '../go-back';
import { ArrivingMedia } from './arriving-media';
import { EditDraft } from './edit-draft';

/** For an editor that saves as it goes, where discarding has to put back what was there. */
interface Discarding {
  message(): string;
  revert(): Promise<void>;
}

/** An editor's form, from opening to saving. It sees to it that nothing typed is lost unasked. */
export class Edit<Value extends object, Form extends AbstractControl> {
  private readonly draft = inject(EditDraft);
  private readonly media = inject(ArrivingMedia);
  private readonly access = inject(GrownUpAccess);
  private readonly leaveBackTo = injectLeaveBackTo();
  private readonly page = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly view = inject(ChangeDetectorRef);
  private readonly guard = inject(TapGuard);
  private readonly confirm = injectConfirmation();
  private asking?: Promise<boolean>;

  readonly form: Form;
  readonly saving = this.draft.saving;

  /** The form opens with the edit that the gate interrupted, if there is one, or else with `saved`. */
  constructor(
    private readonly saved: () => Value,
    buildForm: (value: Value) => Form,
    private readonly discarding?: Discarding,
  ) {
    this.form = buildForm((this.draft.interrupted() ?? fromDraft(saved())) as Value);
    this.draft.follow(this.form, saved);
    // A photo or recording changes the form with no event from the page.
    this.form.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => this.view.markForCheck());
    // iOS's swipe takes the page away before a guard can ask, so it is off while there is something to lose.
    const outlet = inject(IonRouterOutlet);
    const changes = toSignal(this.form.valueChanges);
    effect((onCleanup) => {
      changes();
      if (!this.hasUnsaved()) return;
      outlet.swipeGesture = false;
      onCleanup(() => (outlet.swipeGesture = outlet.nativeEl.mode === 'ios'));
    });
  }

  hasUnsaved(): boolean {
    return this.draft.hasUnsaved();
  }

  /** Waits for photos and recordings on their way. False if something is wrong, which it then shows. */
  async isReady(): Promise<boolean> {
    if (this.media.isWaiting() && !(await this.media.arrived())) return false;
    this.form.markAllAsTouched();
    if (this.form.valid) return true;
    await this.showProblem();
    return false;
  }

  /** Saves and goes back, or stays and shows what is wrong. */
  async submit(save: () => Promise<unknown>, backTo: string | (() => string)): Promise<void> {
    if (await this.isReady()) await this.finish(save, backTo);
  }

  /** Ends the edit with `job`, which runs once however often the button is tapped. */
  async finish(job: () => Promise<unknown>, backTo: string | (() => string)): Promise<void> {
    if (this.saving.busy() || this.draft.finished()) return;
    if (!(await this.saving.run(job().then(() => this.draft.finished.set(true))))) return;
    void this.draft.keep();
    await this.leaveFor(typeof backTo === 'string' ? backTo : backTo());
  }

  /** An undo can change what is being edited, and saving the form would then write the old back. */
  leaveOnceStale(isStale: Signal<boolean>, backTo: string): void {
    effect(() => {
      if (!isStale()) return;
      untracked(() => {
        const isOwnSave = this.saving.busy() || this.draft.finished();
        if (!isOwnSave) void this.leaveFor(backTo);
      });
    });
  }

  async mayLeave(): Promise<boolean> {
    // The gate waits for nothing, and what arrives later goes into the draft.
    const arrived = this.media.arrived();
    if (this.access.state() === 'open') {
      this.draft.photoField = undefined;
      await arrived;
    }
    await this.saving.settled();
    const mayLeave = !this.hasUnsaved() || this.access.state() !== 'open' || (await this.askToDiscard());
    void this.draft.keep();
    return mayLeave;
  }

  async leaveFor(backTo: string): Promise<void> {
    // The next page has a button of its own where Save was.
    this.guard.sleep();
    await this.leaveBackTo(backTo);
  }

  private async showProblem(): Promise<void> {
    const input = this.page.querySelector<HTMLIonInputElement>('ion-input.ng-invalid');
    // Its problem shows under it, and may be below the edge.
    input?.scrollIntoView({ block: 'center' });
    if (input) return input.setFocus();
    // Some show only once the form has been touched.
    this.view.detectChanges();
    Array.from(this.page.querySelectorAll('ion-content .problem[role=alert]'))
      .find(({ textContent }) => textContent.trim())
      ?.scrollIntoView({ block: 'center' });
  }

  /** A second tap on Back takes the first one's place, and waits for the same answer. */
  private askToDiscard(): Promise<boolean> {
    return (this.asking ??= this.discard().finally(() => delete this.asking));
  }

  private async discard(): Promise<boolean> {
    const message = this.discarding?.message() ?? t('They have not been saved.');
    if (
      !(await this.confirm({
        header: t('Discard changes?'),
        message,
        no: t('Keep editing'),
        yes: t('Discard'),
      }))
    )
      return false;
    if (!this.discarding) this.draft.finished.set(true);
    else if (await this.saving.run(this.discarding.revert()))
      // Ionic keeps the page alive if the way leads forward.
      this.form.reset(this.saved(), { emitEvent: false });
    return !this.hasUnsaved();
  }
}

/** For what acts on the page as it is shown, and so has to stop at the form's problem. */
export type ShownForm = Pick<Edit<object, AbstractControl>, 'isReady'>;

/** What a page with an `Edit` provides, to it and to the fields inside. */
export const EDIT = [EditDraft, ArrivingMedia];

export const mayLeaveEditor: CanDeactivateFn<{ edit: Edit<object, AbstractControl> }> = ({ edit }) =>
  edit.mayLeave();
