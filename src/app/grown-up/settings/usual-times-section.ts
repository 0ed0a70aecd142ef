import { ChangeDetectionStrategy, Component } from '@angular/core';

@Component({
  selector: 'app-usual-times-section',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: '',
})
export class UsualTimesSection {}
