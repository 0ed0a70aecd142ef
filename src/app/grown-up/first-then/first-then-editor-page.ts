import { ChangeDetectionStrategy, Component, computed, inject, signal, viewChild } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { type FormGroup, NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonFooter } from '@ionic/angular/ion-footer';
import { map, pairwise, startWith } from 'rxjs';
import { Children } from '../../../helpers/children/children';
import { FirstThenEdits } from '../../../helpers/first-then/first-then-edits';
import { FirstThens } from '../../../helpers/first-then/first-thens';
import { TapGuard } from '../../../helpers/taps/tap-guard';
import {
  type Chosen,
  chosenLook,
  firstThenProblem,
  type Slot,
  USUAL_PICTURES,
} from '../../../models/first-then/first-then-form';
import { captionOf } from '../../../models/first-then/first-then-words';
import { msg, t } from '../../../models/words';
import { childUrl, GROWN_UP_HOME } from '../../links';
import { PictureView } from '../../picture';
import { Edit, EDIT } from '../editing/edit';
import { type FormOf, obeys, problemOf } from '../editing/form-rules';
import { PhotoButtons } from '../look/photo-buttons';
import { PictureTiles } from '../look/picture-tiles';
import { PageHeader } from '../page-header';

type Both = Readonly<Record<Slot, Chosen>>;

const NOTHING: Chosen = { picture: null, photo: null };
const SIDES = [
  { slot: 'first', name: msg('First') },
  { slot: 'second', name: msg('Then') },
] as const;

/** Two pictures and "Hand over". The choice of the first moves on to the second by itself. */
@Component({
  selector: 'app-first-then-editor-page',
  imports: [
    ReactiveFormsModule,
    IonButton,
    IonContent,
    IonFooter,
    PageHeader,
    PhotoButtons,
    PictureTiles,
    PictureView,
  ],
  providers: [EDIT],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './first-then-editor-page.html',
  styleUrls: ['../look/picture-search.css', './first-then-editor-page.css'],
})
export class FirstThenEditorPage {
  private readonly edits = inject(FirstThenEdits);
  private readonly firstThens = inject(FirstThens);
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly guard = inject(TapGuard);
  private readonly content = viewChild.required(IonContent);
  private readonly childId = inject(ActivatedRoute).snapshot.paramMap.get('childId') ?? '';

  readonly edit = new Edit<Both, FormGroup<Record<Slot, FormOf<Chosen>>>>(
    () => ({ first: NOTHING, second: NOTHING }),
    ({ first, second }) =>
      this.forms.group(
        { first: this.forms.group({ ...first }), second: this.forms.group({ ...second }) },
        { validators: obeys(firstThenProblem) },
      ),
  );

  protected readonly t = t;
  protected readonly child = inject(Children).find(this.childId);
  protected readonly isShowing = computed(() => this.firstThens.of(this.childId) !== undefined);
  protected readonly slot = signal<Slot>(this.emptySlot() ?? 'first');
  protected readonly search = signal('');
  protected readonly sides = SIDES;
  protected readonly usual = USUAL_PICTURES;
  protected readonly homeUrl = GROWN_UP_HOME;
  protected readonly captionOf = captionOf;
  protected readonly chosenLook = chosenLook;
  protected readonly problemOf = problemOf;

  constructor() {
    // A photo that has just been taken moves on too, but not one that is being turned.
    const { first } = this.edit.form.controls;
    first.valueChanges
      .pipe(
        startWith(null),
        map(() => chosenLook(first.getRawValue())),
        pairwise(),
        takeUntilDestroyed(),
      )
      .subscribe(([before]) => {
        if (!before && this.emptySlot() === 'second') this.show('second');
      });
  }

  protected choose(chosen: Partial<Chosen>): void {
    // The other side's pictures come under the finger.
    this.guard.sleep();
    this.edit.form.controls[this.slot()].setValue({ ...NOTHING, ...chosen });
    const empty = this.emptySlot();
    if (empty) this.show(empty);
  }

  protected show(slot: Slot): void {
    this.slot.set(slot);
    this.search.set('');
    void this.content().scrollToTop();
  }

  protected async handOver(): Promise<void> {
    await this.edit.submit(() => {
      const { first, second } = this.edit.form.getRawValue();
      return this.edits.begin(this.childId, first, second);
    }, childUrl(this.childId));
    const empty = this.emptySlot();
    if (empty) this.show(empty);
  }

  protected end(): void {
    void this.edit.finish(() => this.edits.end(this.childId), GROWN_UP_HOME);
  }

  private emptySlot(): Slot | undefined {
    return SIDES.find(({ slot }) => !chosenLook(this.edit.form.getRawValue()[slot]))?.slot;
  }
}
