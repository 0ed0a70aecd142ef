import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  type InputSignal,
  signal,
} from '@angular/core';
import { Sound } from '../../../helpers/device/sound';
import {
  type Garden,
  type GardenChange,
  nextPlantOf,
  type Plant,
  plantsOf,
  type Visitor,
} from '../../../models/garden';
import type { RoutineKind } from '../../../models/routine';
import { ART } from '../../art';
import {
  BIRD_BATH_SPOT,
  FENCE_STAGE,
  PERCHES,
  PLANT_SPOTS,
  SCENERY,
  type Spot,
  styleOf,
} from './garden-layout';

@Component({
  selector: 'app-garden-scene',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.night]': 'tint() === "bedtime"' },
  templateUrl: './garden-scene.html',
  styleUrl: './garden-scene.css',
})
export class GardenScene {
  readonly garden: InputSignal<Garden> = input.required();
  readonly tint: InputSignal<RoutineKind> = input.required();
  /** If given, the scene is a still picture that closes in on this change. */
  readonly news: InputSignal<GardenChange | undefined> = input();
  private readonly sound = inject(Sound);

  protected readonly plants = computed(() => plantsOf(this.garden()));
  protected readonly scenery = computed(() => SCENERY.filter(({ stage }) => stage <= this.garden().stage));
  protected readonly fenced = computed(() => this.garden().stage >= FENCE_STAGE);
  protected readonly swaying = signal<Plant | null>(null);
  protected readonly view = { art: ART, spots: PLANT_SPOTS, styleOf };

  /** What the next runs will water. */
  protected readonly thirsty = computed(() => {
    const { waterings } = this.garden();
    const next = nextPlantOf(this.garden());
    return next
      ? { name: `sprout-${waterings}`, spot: { ...PLANT_SPOTS[next], size: 1 } }
      : { name: `bird-bath-${waterings}`, spot: BIRD_BATH_SPOT };
  });

  protected readonly focus = computed(() => {
    const change = this.news();
    if (change?.type === 'grew') return PLANT_SPOTS[change.plant];
    if (change?.type === 'visited') return this.perchOf(change.visitor);
    return change && this.thirsty().spot;
  });

  protected perchOf({ number }: Visitor): Spot {
    return PERCHES[number % PERCHES.length] ?? BIRD_BATH_SPOT;
  }

  protected sway(plant: Plant): void {
    this.swaying.set(plant);
    this.sound.play('plant', this.tint());
  }
}
