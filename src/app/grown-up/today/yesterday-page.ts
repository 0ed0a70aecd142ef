import { ChangeDetectionStrategy, Component, computed, inject, resource } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonContent } from '@ionic/angular/ion-content';
import { noteError } from '../../../helpers/errors';
import { Runs } from '../../../helpers/runs/runs';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import { Yesterdays } from '../../../helpers/today/yesterdays';
import { t } from '../../../models/words';
import { lastLoaded } from '../last-loaded';
import { todayUrl } from '../links';
import { PageHeader } from '../page-header';
import { injectAboutDay } from './about-day';
import { RoutineCard } from './routine-card';
import { injectWeDidThis } from './we-did-this';

/** The day before, as it was planned and done. Opening it is how a grown-up has seen what was missed. */
@Component({
  selector: 'app-yesterday-page',
  imports: [IonContent, PageHeader, RoutineCard],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page-header
      [heading]="t('Yesterday')"
      [about]="about()"
      [backTo]="todayUrl"
      [problem]="saving.problem()"
    />
    <ion-content>
      @if (reading.error()) {
        <p class="problem" role="alert">{{ t('Yesterday could not be read. Go back and open it again.') }}</p>
      } @else if (shown(); as entries) {
        @for (entry of entries; track entry.routine.routineId) {
          <app-routine-card [entry]="entry" [isRecord]="true" (ticked)="tick(entry, $event)" />
        } @empty {
          <p class="card">{{ t('Nothing was planned or done yesterday.') }}</p>
        }
      }
    </ion-content>
  `,
  styles: `
    p.card {
      margin-block: 16px;
    }
  `,
})
export class YesterdayPage {
  private readonly yesterdays = inject(Yesterdays);
  private readonly childId = inject(ActivatedRoute).snapshot.paramMap.get('childId') ?? '';

  private readonly day = computed(() => this.yesterdays.dayOf(this.childId));

  private readonly runs = inject(Runs);

  protected readonly t = t;
  protected readonly saving = new TapGuardedSave();
  protected readonly tick = injectWeDidThis(this.saving);
  protected readonly todayUrl = todayUrl(this.childId);
  protected readonly about = injectAboutDay(this.childId, 1);
  protected readonly reading = resource({
    params: () => [this.day(), this.runs.of(this.childId)],
    loader: async () => {
      const entries = await this.yesterdays.of(this.childId);
      this.yesterdays.markSeen(this.childId).catch(noteError);
      return entries;
    },
  });
  protected readonly shown = lastLoaded(this.reading);
}
