import { computed, inject, Injectable } from '@angular/core';
import { Router } from '@angular/router';
import { Children } from '../../helpers/children/children';
import { type Destination, handoverAmong } from '../../models/agenda/next-screen';
import type { RunKey } from '../../models/runs/run-record';
import { injectLeaveFor } from '../leave-for';
import { childUrl, runPath } from '../links';

const PATHS = {
  player: '',
  complete: '/complete',
  reward: '/reward',
  stars: '/stars',
  firstThen: '/first-then',
};

/** Goes from one child screen to another. "Try it" plays the same screens with a navigation of its own. */
@Injectable({ providedIn: 'root' })
export class ChildNavigation {
  private readonly children = inject(Children).all;
  private readonly router = inject(Router);
  private readonly leaveFor = injectLeaveFor();

  readonly handover = computed(() => handoverAmong(this.children().length));

  /** Unlike the ways below, it adds to the browser's history, so that the back button leads home. */
  start(key: RunKey): void {
    void this.router.navigateByUrl(this.baseUrl(key.childId) + runPath(key));
  }

  toHome(childId: string): void {
    this.leaveFor(childUrl(childId));
  }

  toRun(key: RunKey): void {
    this.leaveFor(this.baseUrl(key.childId) + runPath(key));
  }

  to(destination: Destination, childId: string): void {
    if (destination.name === 'home') this.toHome(childId);
    else
      this.leaveFor(
        this.baseUrl(childId) +
          ('key' in destination ? runPath(destination.key) : '') +
          PATHS[destination.name],
      );
  }

  protected baseUrl(childId: string): string {
    return childUrl(childId);
  }
}
