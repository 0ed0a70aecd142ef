import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonInput } from '@ionic/angular/ion-input';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { IonToggle } from '@ionic/angular/ion-toggle';
import { ChildEdits } from '../../../helpers/children/child-edits';
import { Children } from '../../../helpers/children/children';
import { Voices } from '../../../helpers/device/voices';
import { Family } from '../../../helpers/family/family';
import { StarterSwap } from '../../../helpers/routines/starter-swap';
import {
  AVATAR_NAMES,
  AVATARS,
  BUDDIES,
  BUDDY_NAMES,
  type ChildDetails,
  freeAvatars,
  nameProblem,
  newChildDetails,
} from '../../../models/children/child';
import { voiceProblem } from '../../../models/speech/voice-choice';
import { t } from '../../../models/words';
import { ART } from '../../art';
import { AvatarView } from '../../avatar';
import { BuddyFigure } from '../../buddy-figure';
import { GROWN_UP_HOME } from '../../links';
import { DeleteSection } from '../delete-section';
import { Edit, EDIT } from '../editing/edit';
import { type FormOf, obeys, problemOf } from '../editing/form-rules';
import { Fold } from '../fold';
import { injectHasEntered } from '../has-entered';
import { PhotoButtons } from '../look/photo-buttons';
import { PageHeader } from '../page-header';
import { NudgeSwitch } from '../reminders/nudge-switch';
import { SrcWhenSeen } from '../src-when-seen';
import { UndoToast } from '../undo-toast';
import { VoiceLanguage } from './voice-language';

interface ChildForm extends ChildDetails {
  readonly swapsStarters: boolean;
}

@Component({
  selector: 'app-child-editor-page',
  imports: [
    ReactiveFormsModule,
    IonButton,
    IonContent,
    IonInput,
    IonItem,
    IonList,
    IonToggle,
    AvatarView,
    BuddyFigure,
    Fold,
    NudgeSwitch,
    PhotoButtons,
    VoiceLanguage,
    DeleteSection,
    PageHeader,
    SrcWhenSeen,
  ],
  providers: [EDIT],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './child-editor-page.html',
  styleUrl: './child-editor-page.css',
})
export class ChildEditorPage {
  private readonly children = inject(Children);
  private readonly edits = inject(ChildEdits);
  private readonly family = inject(Family);
  private readonly undoToast = inject(UndoToast);
  private readonly voices = inject(Voices);
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly nameField = viewChild.required(IonInput);
  protected readonly t = t;
  protected readonly hasEntered = injectHasEntered();
  protected readonly child = this.children.find(inject(ActivatedRoute).snapshot.paramMap.get('childId'));
  private readonly starters = inject(StarterSwap);
  private readonly original = {
    ...(this.child ?? newChildDetails(this.children.all())),
    swapsStarters: false,
  };
  protected readonly swappable = this.child ? this.starters.swappableOf(this.child.id) : [];
  protected readonly free = freeAvatars(this.children.all(), this.child);
  protected readonly art = ART;
  protected readonly avatars = AVATARS;
  protected readonly avatarNames = AVATAR_NAMES;
  protected readonly buddyNames = BUDDY_NAMES;
  protected readonly buddies = BUDDIES;
  protected readonly homeUrl = GROWN_UP_HOME;
  protected readonly problemOf = problemOf;

  readonly edit: Edit<ChildForm, FormOf<ChildForm>> = new Edit(
    () => this.original,
    ({ name, avatar, photo, buddy, readAloud, voiceLanguage, isOlder, nudge, swapsStarters }) =>
      this.forms.group({
        name: this.forms.control(name, obeys(nameProblem)),
        avatar,
        photo,
        buddy,
        readAloud,
        voiceLanguage,
        isOlder,
        nudge,
        swapsStarters,
      }),
  );

  ionViewDidEnter(): void {
    if (!this.child) void this.nameField().setFocus();
  }

  /** It is not folded away with the choice of language, since read-aloud is on from the start. */
  protected voiceProblem(): string | null {
    const { voices } = this;
    const spoken = this.edit.form.controls.voiceLanguage.value ?? voices.deviceLanguage;
    return voices.known() ? voiceProblem(spoken, (language) => voices.speaks(language)) : null;
  }

  protected save(): void {
    void this.edit.submit(() => this.store(), GROWN_UP_HOME);
  }

  protected delete(id: string): void {
    this.undoToast.endAll();
    void this.edit.finish(() => this.family.deleteChild(id), GROWN_UP_HOME);
  }

  private async store(): Promise<void> {
    const { swapsStarters, ...details } = this.edit.form.getRawValue();
    const { child, edits } = this;
    await (child ? edits.update(child.id, details) : edits.add(details));
    if (child && details.isOlder && swapsStarters) await this.starters.swap(child.id);
  }
}
