import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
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
  sceneryOf,
  type Spot,
  styleOf,
  thirstyIn,
} from './garden-layout';
import { Stir } from './stir';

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
  protected readonly scenery = computed(() => sceneryOf(this.garden()));
  protected readonly fenced = computed(() => this.garden().stage >= FENCE_STAGE);
  protected readonly stir = new Stir<string>(this.tint);
  protected readonly names = NAMES;
  protected readonly art = ART;
  protected readonly styleOf = styleOf;

  protected perchOf({ number }: Visitor): Spot {
    return PERCHES[number % PERCHES.length] ?? BIRD_BATH_SPOT;
  }
}
