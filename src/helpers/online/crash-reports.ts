import { Injectable } from '@angular/core';

@Injectable({ providedIn: 'root' })
export class CrashReports {
  start(): void {
    return;
  }
}
