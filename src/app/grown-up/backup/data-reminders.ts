import { ChangeDetectionStrategy, Component } from '@angular/core';

@Component({ selector: 'app-data-reminders', changeDetection: ChangeDetectionStrategy.OnPush, template: '' })
export class DataReminders {}
