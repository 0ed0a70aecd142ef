import { Injectable } from '@angular/core';
import { ShiftingSave } from './shifting-save';

/** Child mode's latest save. It outlives the screen that began it, so a failure shows wherever the child is. */
@Injectable({ providedIn: 'root' })
export class ChildSaves extends ShiftingSave {}
