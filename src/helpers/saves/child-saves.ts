import { Injectable } from '@angular/core';
import { TapGuardedSave } from './tap-guarded-save';

/** Child mode's latest save. It outlives the screen that began it, so a failure shows wherever the child is. */
@Injectable({ providedIn: 'root' })
export class ChildSaves extends TapGuardedSave {}
