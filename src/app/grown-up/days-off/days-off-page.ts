import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { pairwise, startWith } from 'rxjs';
import { Children } from '../../../helpers/children/children';
import { DaysOffEdits } from '../../../helpers/days-off/days-off-edits';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import { nameOfWeekday, WEEKDAYS } from '../../../models/day';
import { type DaysOff, SATURDAY } from '../../../models/days-off/days-off';
import {
  type DaysOffDetails,
  describeRange,
  firstDayProblem,
  lastDayProblem,
  pastDaysIn,
  usualRanges,
} from '../../../models/days-off/days-off-form';
import { t } from '../../../models/words';
import { GROWN_UP_HOME } from '../../links';
import { injectConfirmation } from '../confirmation';
import { Edit, EDIT } from '../editing/edit';
import { type FormOf, obeys } from '../editing/form-rules';
import { PageHeader } from '../page-header';
import { UndoToast } from '../undo-toast';
import { DaysOffList } from './days-off-list';

@Component({
  selector: 'app-days-off-page',
  imports: [ReactiveFormsModule, IonButton, IonContent, DaysOffList, PageHeader],
  providers: [EDIT],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './days-off-page.html',
  styleUrl: './days-off-page.css',
})
export class DaysOffPage {
  private readonly confirm = injectConfirmation();
  private readonly edits = inject(DaysOffEdits);
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly undoToast = inject(UndoToast);
  private hasChangedList = false;

  protected readonly t = t;
  protected readonly children = inject(Children);
  protected readonly homeUrl = GROWN_UP_HOME;
  protected readonly ranges = computed(() => usualRanges(this.edits.today()));
  protected readonly saturday = SATURDAY;
  protected readonly weekdays = WEEKDAYS;
  protected readonly nameOfWeekday = nameOfWeekday;
  protected readonly ending = new TapGuardedSave();

  protected readonly firstDayProblem = firstDayProblem;
  protected readonly lastDayProblem = lastDayProblem;

  readonly edit: Edit<DaysOffDetails, FormOf<DaysOffDetails>> = new Edit(
    (): DaysOffDetails => ({ childId: null, firstDay: '', lastDay: '', runsLike: SATURDAY }),
    (details) =>
      this.forms.group(
        { ...details },
        {
          validators: [obeys(firstDayProblem), obeys(lastDayProblem)],
        },
      ),
  );

  constructor() {
    const { firstDay, lastDay } = this.edit.form.controls;
    this.edit.form.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => this.edit.saving.dismiss());
    // One day needs choosing only once, and correcting it does not make it a range.
    firstDay.valueChanges
      .pipe(startWith(firstDay.value), pairwise(), takeUntilDestroyed())
      .subscribe(([before, day]) => {
        if (!lastDay.value || (lastDay.value === before && !lastDay.dirty)) lastDay.setValue(day);
      });
  }

  protected async save(): Promise<void> {
    const { form } = this.edit;
    // Ending and removing have been saved already.
    if (!this.edit.hasUnsaved() && this.hasChangedList) return this.edit.leaveFor(GROWN_UP_HOME);
    const count = this.edits.pastDaysToExcuse(form.getRawValue());
    const question = {
      header: t(
        '{count, plural, one {Excuse # day that has gone by?} other {Excuse # days that have gone by?}}',
        { count },
      ),
      message: t(
        'Insights will stop counting what was due then. Stars and the garden stay, and you can remove this again.',
      ),
      no: t('Cancel'),
      yes: t('Excuse'),
    };
    if (count > 0 && !(await this.confirm(question))) return;
    this.ending.dismiss();
    await this.edit.submit(() => {
      const details = form.getRawValue();
      return this.withUndo(t('Days off added: {days}.', this.daysOf(details)), () => this.edits.add(details));
    }, GROWN_UP_HOME);
  }

  protected end(daysOff: DaysOff): void {
    this.changeList(t('Days off ended: {days}.', this.daysOf(daysOff)), () => this.edits.end(daysOff.id));
  }

  protected async remove(daysOff: DaysOff): Promise<void> {
    const count = pastDaysIn(daysOff, this.edits.today());
    const question = {
      header: t('Remove {days}?', this.daysOf(daysOff)),
      message: t(
        '{count, plural, one {Insights will count the # day that has gone by as a usual day.} other {Insights will count the # days that have gone by as usual days.}}',
        { count },
      ),
      no: t('Cancel'),
      yes: t('Remove'),
    };
    if (count === 0 || (await this.confirm(question)))
      this.changeList(t('Days off removed: {days}.', this.daysOf(daysOff)), () =>
        this.edits.remove(daysOff.id),
      );
  }

  private changeList(message: string, change: () => Promise<unknown>): void {
    this.hasChangedList = true;
    this.edit.saving.dismiss();
    void this.ending.run(this.withUndo(message, change));
  }

  private async withUndo(message: string, change: () => Promise<unknown>): Promise<void> {
    const undo = this.edits.noteForUndo();
    await change();
    void this.undoToast.offer(message, undo);
  }

  private daysOf(daysOff: DaysOffDetails): { days: string } {
    return { days: describeRange(daysOff, this.edits.today()) };
  }
}
