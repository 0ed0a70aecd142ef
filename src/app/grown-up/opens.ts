import { Directive, inject, input } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';

/** Makes a button slide another grown-up page in. */
@Directive({ selector: '[appOpens]', host: { '(click)': 'open()' } })
export class Opens {
  readonly appOpens = input.required<string>();
  private readonly navigation = inject(NavController);

  protected open(): void {
    void this.navigation.navigateForward(this.appOpens());
  }
}
