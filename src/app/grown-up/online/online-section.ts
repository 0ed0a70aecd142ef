import { ChangeDetectionStrategy, Component } from '@angular/core';

@Component({ selector: 'app-online-section', changeDetection: ChangeDetectionStrategy.OnPush, template: '' })
export class OnlineSection {}
