import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { type Jar, levelOf } from '../../../models/rewards/jar';
import { lookAlikeColour } from '../../../models/rewards/look-alikes';
import { t } from '../../../models/words';
import { ART } from '../../art';
import { PictureView } from '../../picture';

/** Stars that pile up towards the reward on the lid. It is two thirds as wide as it is tall. */
@Component({
  selector: 'app-jar',
  imports: [PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.full]': 'level() === 1', '[style.--level]': 'level()', '[style.--before]': 'before()' },
  styleUrl: './jar-figure.css',
  template: `
    <span class="glass"><span class="pile" [style.background-image]="pattern"></span></span>
    <span class="lid"></span>
    <span class="goal" [style.background]="colour()">
      @if (jar().goal; as goal) {
        <app-picture [look]="goal" />
      } @else {
        <span aria-hidden="true">{{ t('?|on a jar whose reward is still to be chosen') }}</span>
      }
    </span>
  `,
})
export class JarFigure {
  readonly jar = input.required<Jar>();
  /** Stars that have just been earned, which are seen to go in. */
  readonly gained = input(0);

  protected readonly t = t;
  protected readonly level = computed(() => levelOf(this.jar()));
  protected readonly before = computed(() =>
    levelOf({ ...this.jar(), stars: this.jar().stars - this.gained() }),
  );
  protected readonly colour = computed(() => {
    const { goal, choices } = this.jar();
    return goal && lookAlikeColour(goal, choices);
  });
  protected readonly pattern = `url(${ART.garden('jar-stars')})`;
}
