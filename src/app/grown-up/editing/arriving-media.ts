import { inject, Injectable } from '@angular/core';
import type { AbstractControl } from '@angular/forms';
import { EditDraft } from './edit-draft';

/** Photos and recordings on their way into an editor's form. They arrive even if the gate has closed the editor. */
@Injectable()
export class ArrivingMedia {
  private readonly draft = inject(EditDraft);
  /** Each with a way to hurry it. */
  private readonly arriving = new Map<Promise<unknown>, (() => void) | undefined>();

  /** Runs a trip to the camera. The draft says which field waits, in case the system closes the app. */
  async leaveForPhoto(
    control: AbstractControl,
    trip: (draftStored: Promise<void>) => Promise<Blob | null>,
  ): Promise<Blob | null> {
    this.draft.photoField = pathOf(control).join('.');
    let picture: Blob | null = null;
    try {
      return (picture = await trip(this.draft.keep()));
    } finally {
      this.draft.photoField = undefined;
      // With a picture, `fill` stores the draft, and doing so now as well would only hold it up.
      if (!picture) void this.draft.keep();
    }
  }

  /** Sets a control once its value is ready. One that comes to nothing when hurried leaves the control as it is. */
  async fill(control: AbstractControl, ready: Promise<unknown>, hurry?: () => void): Promise<void> {
    const filling = ready.then((value) => {
      if (value) control.setValue(value);
    });
    this.arriving.set(filling, hurry);
    await filling.finally(() => {
      this.arriving.delete(filling);
      void this.draft.keep();
    });
  }

  isWaiting(): boolean {
    return this.arriving.size > 0;
  }

  /** False if one failed, which its field says. */
  async arrived(): Promise<boolean> {
    for (const hurry of this.arriving.values()) hurry?.();
    return (await Promise.allSettled(this.arriving.keys())).every(({ status }) => status === 'fulfilled');
  }
}

function pathOf(control: AbstractControl): string[] {
  const { parent } = control;
  if (!parent) return [];
  return [
    ...pathOf(parent),
    ...Object.entries(parent.controls).flatMap(([name, each]) => (each === control ? name : [])),
  ];
}
