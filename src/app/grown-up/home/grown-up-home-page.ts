import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonFooter } from '@ionic/angular/ion-footer';
import { NavController } from '@ionic/angular/nav-controller';
import { afterPaint } from '../../../helpers/after-paint';
import { Children } from '../../../helpers/children/children';
import { PhotoList } from '../../../helpers/media/photo-list';
import { RoutineEdits } from '../../../helpers/routines/routine-edits';
import { Routines } from '../../../helpers/routines/routines';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import { Today } from '../../../helpers/today/today';
import { roomForChildProblem } from '../../../models/children/child';
import { canTakeStarters } from '../../../models/routines/starter-routine';
import { msg, t } from '../../../models/words';
import { HeldPictures } from '../../held-pictures';
import { Icon } from '../../icon';
import { injectLeaveFor } from '../../leave-for';
import { childEditorUrl } from '../../links';
import { DAYS_OFF_URL, INSIGHTS_URL, REWARDS_URL, ROUTINES_URL, SETTINGS_URL } from '../links';
import { Opens } from '../opens';
import { PageHeader } from '../page-header';
import { ChildCard } from './child-card';
import { HomeNotice } from './home-notice';
import { readyChoices } from './ready-choices';

const PLACES = [
  { name: msg('Routines'), icon: 'list', url: ROUTINES_URL },
  { name: msg('Rewards'), icon: 'gift', url: REWARDS_URL },
  { name: msg('Insights'), icon: 'chart', url: INSIGHTS_URL },
  { name: msg('Days off'), icon: 'calendar', url: DAYS_OFF_URL },
] as const;

@Component({
  selector: 'app-grown-up-home-page',
  imports: [IonButton, IonContent, IonFooter, ChildCard, HomeNotice, Icon, Opens, PageHeader],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './grown-up-home-page.html',
  styleUrl: './grown-up-home-page.css',
})
export class GrownUpHomePage {
  private readonly edits = inject(RoutineEdits);
  private readonly held = inject(HeldPictures);
  private readonly photos = inject(PhotoList);
  private readonly navigation = inject(NavController);
  private readonly leaveFor = injectLeaveFor();
  protected readonly t = t;
  protected readonly children = inject(Children).all;

  protected readonly routines = inject(Routines);
  protected readonly today = inject(Today);
  protected readonly saving = new TapGuardedSave();
  protected readonly limitProblem = signal<string | null>(null);
  protected readonly places = PLACES;

  protected readonly settingsUrl = SETTINGS_URL;
  protected readonly canTakeStarters = canTakeStarters;

  ionViewWillEnter(): void {
    this.limitProblem.set(null);
  }

  ionViewDidEnter(): void {
    afterPaint(() => {
      readyChoices(this.held);
      void this.photos.find();
    });
  }

  protected addStarters(childId: string): void {
    void this.saving.run(this.edits.addStarters(childId));
  }

  protected addChild(): void {
    this.limitProblem.set(roomForChildProblem(this.children()));
    if (!this.limitProblem()) void this.navigation.navigateForward(childEditorUrl());
  }

  protected backToChildMode(): void {
    this.leaveFor('/');
  }
}
