import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonInput } from '@ionic/angular/ion-input';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { pairwise, startWith } from 'rxjs';
import { Children } from '../../../helpers/children/children';
import { RewardEdits } from '../../../helpers/rewards/reward-edits';
import { Rewards } from '../../../helpers/rewards/rewards';
import type { Picture } from '../../../models/pictures/picture';
import { isFor, type RewardDetails } from '../../../models/rewards/reward';
import {
  costOf,
  costProblem,
  costWarning,
  rewardChildrenProblem,
  rewardTitleProblem,
  toggleChild,
} from '../../../models/rewards/reward-edits';
import { DEFAULT_REWARD_PICTURE, pictureAfterRetitling } from '../../../models/rewards/reward-picture';
import { digits, t } from '../../../models/words';
import { AvatarView } from '../../avatar';
import { Edit, EDIT } from '../editing/edit';
import { type FormOf, obeys, problemOf } from '../editing/form-rules';
import { REWARDS_URL } from '../links';
import { LookField } from '../look/look-field';
import { PageHeader } from '../page-header';
import { UndoToast } from '../undo-toast';

type TypedReward = Omit<RewardDetails, 'cost'> & { readonly cost: string };

const NEW_REWARD: TypedReward = {
  title: '',
  titleKey: null,
  picture: DEFAULT_REWARD_PICTURE,
  photo: null,
  cost: '',
  childIds: null,
};

@Component({
  selector: 'app-reward-editor-page',
  imports: [
    ReactiveFormsModule,
    IonButton,
    IonContent,
    IonInput,
    IonItem,
    IonList,
    AvatarView,
    LookField,
    PageHeader,
  ],
  providers: [EDIT],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './reward-editor-page.html',
  styleUrl: '../child-tiles.css',
})
export class RewardEditorPage {
  private readonly edits = inject(RewardEdits);
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly rewards = inject(Rewards);
  private readonly undoToast = inject(UndoToast);
  private hasChosenPicture = false;
  protected readonly t = t;
  protected readonly children = inject(Children).all();
  protected readonly reward = this.rewards.find(inject(ActivatedRoute).snapshot.paramMap.get('rewardId'));
  protected readonly rewardsUrl = REWARDS_URL;
  protected readonly isFor = isFor;
  protected readonly problemOf = problemOf;

  readonly edit: Edit<TypedReward, FormOf<TypedReward>> = new Edit(
    () => (this.reward ? { ...this.reward, cost: digits(this.reward.cost) } : NEW_REWARD),
    ({ title, titleKey, picture, photo, cost, childIds }) =>
      this.forms.group({
        title: this.forms.control(title, obeys(rewardTitleProblem)),
        titleKey,
        cost: this.forms.control(
          cost,
          obeys((typed: string) => costProblem(costOf(typed))),
        ),
        childIds: this.forms.control(childIds, obeys(rewardChildrenProblem)),
        picture,
        photo,
      }),
  );

  constructor() {
    const { title, picture } = this.edit.form.controls;
    title.valueChanges
      .pipe(startWith(title.value), pairwise(), takeUntilDestroyed())
      .subscribe(([before, typed]) => {
        if (!this.hasChosenPicture && before !== typed)
          picture.setValue(pictureAfterRetitling(picture.value, before, typed));
      });
  }

  protected costWarning(): string | null {
    const jars = this.children.map(({ id }) => this.rewards.jarOf(id));
    return costWarning(jars, { id: this.reward?.id ?? '', cost: costOf(this.edit.form.controls.cost.value) });
  }

  protected choosePicture(picture: Picture): void {
    this.hasChosenPicture = true;
    this.edit.form.patchValue({ picture });
  }

  protected toggle(childId: string): void {
    const { childIds } = this.edit.form.controls;
    childIds.setValue(
      toggleChild(
        childIds.value,
        childId,
        this.children.map(({ id }) => id),
      ),
    );
  }

  protected save(): void {
    void this.edit.submit(() => {
      const typed = this.edit.form.getRawValue();
      return this.edits.save({ ...typed, cost: costOf(typed.cost) }, this.reward?.id);
    }, REWARDS_URL);
  }

  protected delete(id: string): void {
    void this.edit.finish(async () => {
      void this.undoToast.offer(
        t('Reward deleted. Stars and the log are kept.'),
        await this.edits.delete(id),
      );
    }, REWARDS_URL);
  }
}
