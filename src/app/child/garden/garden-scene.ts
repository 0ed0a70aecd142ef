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
import { type Garden, plantsOf, type Visitor } from '../../../models/garden/garden';
import type { Tint } from '../../../models/routines/routine';
import { ART } from '../../art';
import {
  BIRD_BATH_SPOT,
  FENCE_STAGE,
  PERCHES,
  PLANT_SPOTS,
  SCENERY,
  type Spot,
  styleOf,
  thirstyIn,
} from './garden-layout';

/** As long as the animation. With reduced motion there is none to end, and the plant glows this long. */
const SWAY_MS = 1200;

@Component({
  selector: 'app-garden-scene',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.night]': 'tint() === "bedtime"' },
  templateUrl: './garden-scene.html',
  styleUrl: './garden-scene.css',
})
export class GardenScene {
  readonly garden = input.required<Garden>();
  readonly tint: InputSignal<Tint> = input.required();
  private readonly sound = inject(Sound);
  private swayTimeout?: number;

  protected readonly thirsty = computed(() => thirstyIn(this.garden()));
  /** Everything that answers a tap. */
  protected readonly plants = computed(() => [
    ...plantsOf(this.garden()).map((name) => ({
      name,
      label: name.replace('-', ' '),
      spot: PLANT_SPOTS[name],
    })),
    ...(this.thirsty().isSprout ? [{ ...this.thirsty(), label: 'sprout' }] : []),
  ]);
  protected readonly scenery = computed(() => SCENERY.filter(({ stage }) => stage <= this.garden().stage));
  protected readonly fenced = computed(() => this.garden().stage >= FENCE_STAGE);
  protected readonly swaying = signal<string | null>(null);
  protected readonly view = { art: ART, styleOf };

  protected perchOf({ number }: Visitor): Spot {
    return PERCHES[number % PERCHES.length] ?? BIRD_BATH_SPOT;
  }

  protected sway(name: string): void {
    this.swaying.set(name);
    clearTimeout(this.swayTimeout);
    this.swayTimeout = setTimeout(() => this.swaying.set(null), SWAY_MS);
    this.sound.play('plant', this.tint());
  }
}
