import { DestroyRef, inject, Injectable, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { AbstractControl } from '@angular/forms';
import { Router } from '@angular/router';
import { isEqual } from 'es-toolkit/predicate';
import { auditTime, merge } from 'rxjs';
import { AppState } from '../../../helpers/device/app-state';
import { Draft } from '../../../helpers/saves/draft';
import { SaveAttempt } from '../../../helpers/saves/save-attempt';
import { languageChanges } from '../../../helpers/words';
import { asDraft, fromDraft } from '../../../models/saved-title';

/** The system can close an app without a word. With the write itself, at most a second of typing is lost. */
const KEEP_EVERY_MS = 700;

/** What an editor holds that is not saved yet, kept as the draft so that it is there after the gate. */
@Injectable()
export class EditDraft {
  readonly saving = new SaveAttempt();
  /** True once the edit has been saved or discarded. */
  readonly finished = signal(false);
  /** The path of the field that waits for a photo while the camera is open. */
  photoField: string | undefined;

  private readonly draft = inject(Draft);
  private readonly url = inject(Router).url;
  private readonly left = inject(AppState).left;
  private readonly page = inject(DestroyRef);
  private open: { form: AbstractControl; saved: () => object } | undefined;

  /** The edit that the gate interrupted on this page, if there is one. */
  interrupted(): unknown {
    const { kept } = this.draft;
    return kept?.url === this.url ? fromDraft(kept.edit) : undefined;
  }

  follow(form: AbstractControl, saved: () => object): void {
    this.open = { form, saved: () => fromDraft(saved()) as object };
    // The system can change the language under an open editor, whose supplied titles must then follow.
    let draft = asDraft(form.getRawValue());
    form.valueChanges
      .pipe(takeUntilDestroyed(this.page))
      .subscribe(() => (draft = asDraft(form.getRawValue())));
    languageChanges
      .pipe(takeUntilDestroyed(this.page))
      .subscribe(() => form.patchValue(fromDraft(draft), { emitEvent: false }));
    merge(form.valueChanges.pipe(auditTime(KEEP_EVERY_MS)), this.left)
      .pipe(takeUntilDestroyed(this.page))
      .subscribe(() => void this.keep());
  }

  hasUnsaved(): boolean {
    if (!this.open || this.finished()) return false;
    const saved = this.open.saved();
    // What was saved can hold more than the form does, such as an id.
    return !isEqual({ ...saved, ...(this.open.form.getRawValue() as object) }, saved);
  }

  /** Stores what is unsaved, or clears this editor's draft if nothing is. */
  async keep(): Promise<void> {
    // A save that is under way is no draft.
    await this.saving.settled();
    if (this.hasUnsaved() || (this.photoField && !this.finished()))
      await this.draft.keep(this.url, asDraft(this.open?.form.getRawValue()), this.photoField);
    else if (this.draft.kept?.url === this.url) await this.draft.discard();
  }
}
