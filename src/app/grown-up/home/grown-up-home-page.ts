import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonFooter } from '@ionic/angular/ion-footer';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { NavController } from '@ionic/angular/nav-controller';
import { Children } from '../../../helpers/children';
import { Routines } from '../../../helpers/routines';
import { SaveAttempt } from '../../../helpers/save-attempt';
import { roomForChildProblem } from '../../../models/child';
import { describeRoutine, isEmpty, ROUTINE_NAMES } from '../../../models/routine';
import { ART } from '../../art';
import { Icon } from '../../icon';
import { injectLeaveFor } from '../../leave-for';
import { GROWN_UP_HOME, routineUrl } from '../links';
import { PageHeader } from '../page-header';

@Component({
  selector: 'app-grown-up-home-page',
  imports: [IonButton, IonContent, IonFooter, IonItem, IonLabel, IonList, Icon, PageHeader],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './grown-up-home-page.html',
  styleUrl: './grown-up-home-page.css',
})
export class GrownUpHomePage {
  private readonly navigation = inject(NavController);
  private readonly leaveFor = injectLeaveFor();
  protected readonly children = inject(Children).all;
  protected readonly routines = inject(Routines);
  protected readonly saving = new SaveAttempt();
  protected readonly limitProblem = signal<string | null>(null);
  protected readonly view = {
    art: ART,
    names: ROUTINE_NAMES,
    home: GROWN_UP_HOME,
    describeRoutine,
    isEmpty,
    routineUrl,
  };

  ionViewWillEnter(): void {
    this.limitProblem.set(null);
  }

  protected open(url: string): void {
    void this.navigation.navigateForward(url);
  }

  protected addStarters(childId: string): void {
    void this.saving.run(this.routines.addStarters(childId));
  }

  protected addChild(): void {
    this.limitProblem.set(roomForChildProblem(this.children()));
    if (!this.limitProblem()) this.open(`${GROWN_UP_HOME}/child`);
  }

  protected backToChildMode(): void {
    this.leaveFor('/');
  }
}
