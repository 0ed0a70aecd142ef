import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { Sound } from '../../../helpers/device/sound';
import {
  type Garden,
  type Plant,
  plantsOf,
  type Visitor,
  type VisitorKind,
} from '../../../models/garden/garden';
import type { Tint } from '../../../models/routines/routine';
import { type Message, msg, t } from '../../../models/words';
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

const NAMES: Record<Plant | VisitorKind, Message> = {
  daisies: msg('daisies'),
  tulips: msg('tulips'),
  sunflower: msg('sunflower'),
  bluebells: msg('bluebells'),
  pumpkin: msg('pumpkin'),
  lavender: msg('lavender'),
  'apple-tree': msg('apple tree'),
  blueberries: msg('blueberries'),
  roses: msg('roses'),
  'water-lily': msg('water lily'),
  'blossom-tree': msg('blossom tree'),
  butterfly: msg('butterfly'),
  bird: msg('bird'),
  ladybird: msg('ladybird'),
};

@Component({
  selector: 'app-garden-scene',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.night]': 'tint() === "bedtime"' },
  templateUrl: './garden-scene.html',
  styleUrl: './garden-scene.css',
})
export class GardenScene {
  readonly garden = input.required<Garden>();
  readonly tint = input.required<Tint>();
  readonly isOlder = input.required<boolean>();
  private readonly sound = inject(Sound);
  private swayTimeout?: number;

  protected readonly t = t;
  protected readonly thirsty = computed(() => thirstyIn(this.garden()));
  /** Everything that answers a tap. */
  protected readonly plants = computed(() => [
    ...plantsOf(this.garden()).map((name) => ({
      name,
      label: t(NAMES[name]),
      spot: PLANT_SPOTS[name],
    })),
    ...(this.thirsty().isSprout ? [{ ...this.thirsty(), label: t('sprout') }] : []),
  ]);
  protected readonly scenery = computed(() => SCENERY.filter(({ stage }) => stage <= this.garden().stage));
  protected readonly fenced = computed(() => this.garden().stage >= FENCE_STAGE);
  protected readonly swaying = signal<string | null>(null);
  protected readonly names = NAMES;
  protected readonly art = ART;
  protected readonly styleOf = styleOf;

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
