import { ChangeDetectionStrategy, Component, computed, inject, input, type InputSignal } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { Agendas } from '../../../helpers/agendas';
import { Routines } from '../../../helpers/routines';
import { Runs } from '../../../helpers/runs';
import { SaveAttempt } from '../../../helpers/save-attempt';
import { settledAfter } from '../../../helpers/tap-guard';
import type { Offer } from '../../../models/agenda';
import type { Child } from '../../../models/child';
import { ROUTINE_NAMES } from '../../../models/routine';
import { ART } from '../../art';
import { BuddyFigure } from '../../buddy-figure';
import { Icon } from '../../icon';
import { CalmIcon } from '../calm-icon';
import { Cue } from '../cue';
import { FittedText } from '../fitted-text';
import { GardenThumbnail } from '../garden/garden-thumbnail';
import { GrownUpLock } from '../grown-up-lock';
import { playerUrl } from '../links';
import { SaveNotice } from '../save-notice';
import { StarTotal } from '../star-total';
import { TurnAvatar } from '../turn-avatar';

@Component({
  selector: 'app-home-page',
  imports: [
    RouterLink,
    BuddyFigure,
    CalmIcon,
    Cue,
    FittedText,
    GardenThumbnail,
    GrownUpLock,
    Icon,
    SaveNotice,
    StarTotal,
    TurnAvatar,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './home-page.html',
  styleUrl: './home-page.css',
})
export class HomePage {
  readonly child: InputSignal<Child> = input.required();
  private readonly agendas = inject(Agendas);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);
  private readonly router = inject(Router);

  protected readonly agenda = computed(() => this.agendas.of(this.child().id));
  protected readonly garden = computed(() => this.runs.gardenOf(this.child().id));
  protected readonly saving = new SaveAttempt();
  /** The small routines lie under "Back home" and "I'm ready", where a double tap would start one. */
  protected readonly settled = settledAfter();
  protected readonly names = ROUTINE_NAMES;
  protected readonly art = ART;

  protected async start(offer: Offer): Promise<void> {
    if (this.saving.busy()) return;
    const started = await this.saving.run(this.runs.start(this.routines.in(offer), offer.day));
    if (started) await this.router.navigateByUrl(playerUrl(offer));
  }
}
