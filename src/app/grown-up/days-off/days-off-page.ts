import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { Children } from '../../../helpers/children/children';
import { DaysOffEdits } from '../../../helpers/days-off/days-off-edits';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import { nameOfWeekday, WEEKDAYS } from '../../../models/day';
import { type DaysOff, SATURDAY } from '../../../models/days-off/days-off';
import {
  type DaysOffDetails,
  describeKind,
  describeRange,
  firstDayProblem,
  lastDayProblem,
  usualRanges,
} from '../../../models/days-off/days-off-form';
import { t } from '../../../models/words';
import { Edit, EDIT } from '../editing/edit';
import { type FormOf, obeys } from '../editing/form-rules';
import { GROWN_UP_HOME } from '../links';
import { PageHeader } from '../page-header';

@Component({
  selector: 'app-days-off-page',
  imports: [ReactiveFormsModule, IonButton, IonContent, PageHeader],
  providers: [EDIT],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './days-off-page.html',
  styleUrl: './days-off-page.css',
})
export class DaysOffPage {
  private readonly forms = inject(NonNullableFormBuilder);

  protected readonly t = t;
  protected readonly children = inject(Children);
  protected readonly edits = inject(DaysOffEdits);
  protected readonly today = this.edits.todayOf();
  protected readonly homeUrl = GROWN_UP_HOME;
  protected readonly ranges = usualRanges(this.today);
  protected readonly saturday = SATURDAY;
  protected readonly weekdays = WEEKDAYS;
  protected readonly nameOfWeekday = nameOfWeekday;
  protected readonly ending = new TapGuardedSave();
  protected readonly describeKind = describeKind;
  protected readonly describeRange = describeRange;
  protected readonly firstDayProblem = firstDayProblem;
  protected readonly lastDayProblem = lastDayProblem;

  readonly edit: Edit<DaysOffDetails, FormOf<DaysOffDetails>> = new Edit(
    (): DaysOffDetails => ({ childId: null, firstDay: this.today, lastDay: this.today, runsLike: SATURDAY }),
    (details) =>
      this.forms.group(
        { ...details },
        {
          validators: [
            obeys(firstDayProblem),
            obeys((range: DaysOffDetails) => lastDayProblem(range, this.today)),
          ],
        },
      ),
  );

  protected save(): void {
    this.ending.dismiss();
    void this.edit.submit(() => this.edits.add(this.edit.form.getRawValue()), GROWN_UP_HOME);
  }

  protected end(daysOff: DaysOff): void {
    this.edit.saving.dismiss();
    void this.ending.run(this.edits.end(daysOff));
  }
}
