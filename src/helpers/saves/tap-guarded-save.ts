import { inject } from '@angular/core';
import { TapGuard } from '../taps/tap-guard';
import { SaveAttempt } from './save-attempt';

/** A save that changes what is under the finger, so that the second half of a double tap must hit nothing. */
export class TapGuardedSave extends SaveAttempt {
  private readonly guard = inject(TapGuard);

  override async run(saving: Promise<unknown>): Promise<boolean> {
    this.guard.sleep();
    const saved = await super.run(saving);
    this.guard.sleep();
    return saved;
  }
}
