import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { FIRST_SCREEN_DRAWN } from '../../../helpers/after-paint';
import { Agendas } from '../../../helpers/agenda/agendas';
import { Children } from '../../../helpers/children/children';
import { Clock } from '../../../helpers/clock';
import { Runs } from '../../../helpers/runs/runs';
import { plantsOf } from '../../../models/garden/garden';
import { timeOfDay } from '../../../models/routines/routine';
import { t } from '../../../models/words';
import { ART } from '../../art';
import { BuddyFigure } from '../../buddy-figure';
import { childUrl } from '../../links';
import { Dots } from '../dots';
import { GrownUpLock } from '../grown-up-lock';
import { RingedAvatar } from '../ringed-avatar';
import { LeadsTo } from '../leads-to';

/** With more children than this, a tile has room only for the avatar. */
const MOST_WITH_SCENERY = 6;

@Component({
  selector: 'app-picker-page',
  imports: [LeadsTo, BuddyFigure, Dots, GrownUpLock, RingedAvatar],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.older]': 'allAreOlder()' },
  templateUrl: './picker-page.html',
  styleUrl: './picker-page.css',
})
export class PickerPage {
  private readonly agendas = inject(Agendas);
  private readonly children = inject(Children).all;
  private readonly clock = inject(Clock);
  private readonly runs = inject(Runs);

  protected readonly t = t;
  protected readonly tint = computed(() => timeOfDay(this.clock.now()));
  protected readonly tiles = computed(() =>
    this.children().map((child) => ({
      child,
      ...this.agendas.glanceAt(child.id),
      plant: plantsOf(this.runs.gardenOf(child.id)).at(-1) ?? '',
    })),
  );
  protected readonly needsGrownUp = computed(() =>
    this.tiles().some(({ waitsForGrownUp }) => waitsForGrownUp),
  );
  protected readonly hasScenery = computed(() => this.children().length <= MOST_WITH_SCENERY);
  protected readonly allAreOlder = computed(() => this.children().every(({ isOlder }) => isOlder));
  protected readonly isDrawn = inject(FIRST_SCREEN_DRAWN);
  protected readonly art = ART;
  protected readonly childUrl = childUrl;

  /** How many tiles go along the screen's short side and its long side, so that all fit. */
  protected readonly grid = computed(() => {
    const count = this.children().length;
    const across = Math.round(Math.sqrt(count / 1.5));
    return { '--short': across, '--long': Math.ceil(count / across) };
  });
}
