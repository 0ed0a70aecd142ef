import { Directive, inject, input } from '@angular/core';
import { ActivatedRoute, Router } from '@angular/router';

/** Makes a button open another child screen. `RouterLink` would add over a kilobyte to the first screen. */
@Directive({ selector: 'button[appLeadsTo]', host: { '(click)': 'go()' } })
export class LeadsTo {
  readonly appLeadsTo = input.required<string>();
  private readonly route = inject(ActivatedRoute);
  private readonly router = inject(Router);

  protected go(): void {
    void this.router.navigate([this.appLeadsTo()], { relativeTo: this.route });
  }
}
