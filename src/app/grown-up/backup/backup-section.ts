import { ChangeDetectionStrategy, Component } from '@angular/core';

@Component({ selector: 'app-backup-section', changeDetection: ChangeDetectionStrategy.OnPush, template: '' })
export class BackupSection {}
