import { inject, Injectable } from '@angular/core';
import { Router } from '@angular/router';
import type { RunKey } from '../../models/runs/run';
import { injectLeaveFor } from '../leave-for';
import { childUrl } from '../links';

/** The ways between child screens. "Try it" plays the same screens with ways of its own. */
@Injectable({ providedIn: 'root' })
export class ChildNavigation {
  private readonly router = inject(Router);
  private readonly leaveFor = injectLeaveFor();

  /** False where the device cannot be handed to a sibling. */
  readonly takesTurns: boolean = true;

  /** The only way that adds to the browser's history, so that its back button leads home. */
  async start(key: RunKey): Promise<void> {
    await this.router.navigateByUrl(this.runUrl(key));
  }

  toHome(childId: string): void {
    this.leaveFor(childUrl(childId));
  }

  toRun(key: RunKey, screen: '' | '/complete' = ''): void {
    this.leaveFor(this.runUrl(key) + screen);
  }

  protected runUrl({ childId, kind, day }: RunKey): string {
    return `${childUrl(childId)}/run/${kind}/${day}`;
  }
}
