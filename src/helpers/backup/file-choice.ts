import { inject, signal } from '@angular/core';
import { pickFile } from '../device/file-picker';
import { GrownUpAccess } from '../gate/grown-up-access';
import { TapGuard } from '../taps/tap-guard';
import { Job } from './job';
import type { OnProgress } from './progress';

/** A file that is chosen, checked and then applied. It outlives its page, so that the gate can close without losing it or the outcome. */
export abstract class FileChoice<Checked, Outcome> {
  protected readonly access = inject(GrownUpAccess);
  private readonly guard = inject(TapGuard);
  private chosen: Blob | null = null;
  protected readonly checked = signal<Checked | null>(null);
  protected readonly applied = signal<Outcome | null>(null);

  readonly checking = new Job();
  readonly applying = new Job();
  readonly file = this.checked.asReadonly();
  readonly outcome = this.applied.asReadonly();

  /** Reads all of the file and changes nothing. */
  protected abstract read(file: Blob, onProgress: OnProgress): Promise<Checked>;

  async choose(): Promise<void> {
    // A double tap would open two pickers.
    this.guard.sleep();
    // Any file, since it may have been renamed.
    const file = await this.access.during(pickFile);
    if (file) await this.check(file);
  }

  async check(file: Blob): Promise<void> {
    if (this.checking.busy() || this.applying.busy()) return;
    this.forget();
    this.chosen = file;
    const checked = await this.checking.start((onProgress) => this.read(file, onProgress));
    if (this.chosen === file) this.checked.set(checked);
    else this.checking.dismiss();
  }

  /** Whether the page may be left, which forgets the file. The gate may always take it away, and the work then carries on. */
  leave(): boolean {
    if (this.access.state() !== 'open') return true;
    this.forget();
    return !this.applying.busy();
  }

  forget(): void {
    if (this.applying.busy()) return;
    this.chosen = null;
    this.checking.dismiss();
    this.applying.dismiss();
    this.checked.set(null);
    this.applied.set(null);
  }
}
