import { ChangeDetectionStrategy, Component, computed, inject, type OnInit, signal } from '@angular/core';
import { onBackButton } from '../../../helpers/device/app-state';
import { ChildSaves } from '../../../helpers/saves/child-saves';
import { sleepOnChange } from '../../../helpers/taps/tap-guard';
import { type Thing, THING_NAMES } from '../../../models/garden/place-list';
import { describeWait } from '../../../models/garden/place-words';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { ParcelFigure } from './parcel-figure';
import { thingPicture } from './place-art';
import { PlaceScreen } from './place-screen';

/** The parcel close up, and the two things that it can hold. */
@Component({
  selector: 'app-parcel-page',
  imports: [Icon, ParcelFigure],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './parcel-page.css',
  template: `
    @if (journey(); as journey) {
      <main class="screen" [attr.data-tint]="tint()">
        <div class="spread">
          <div class="stage">
            <app-parcel
              role="img"
              [attr.aria-label]="describeWait(journey.parcel)"
              [opened]="journey.parcel.opened"
              [tag]="tag()"
            />
          </div>
          <div class="panel">
            <div>
              <h1>{{ heading() }}</h1>
              @if (child().isOlder) {
                <p aria-hidden="true">{{ describeWait(journey.parcel) }}</p>
              }
            </div>
            <div class="things" [class.space]="journey.current?.place === 'space'">
              @for (thing of onOffer(); track thing) {
                <button
                  type="button"
                  class="raised"
                  [attr.aria-pressed]="thing === chosen()"
                  (click)="choose(thing)"
                >
                  <img [src]="thingPicture(thing)" [alt]="t(names[thing])" />
                  @if (thing === chosen()) {
                    <app-icon name="done" />
                  }
                </button>
              }
            </div>
            <button type="button" class="big" (click)="go()"><app-icon name="back" />{{ t('Back') }}</button>
          </div>
        </div>
      </main>
    }
  `,
})
export class ParcelPage extends PlaceScreen implements OnInit {
  private readonly saves = inject(ChildSaves);
  /** Shows a choice at once, while it is being saved. */
  private readonly choosing = signal<Thing | null>(null);

  protected readonly heading = computed(() =>
    this.child().isOlder ? t('Choose what’s inside') : t('Which would you like?'),
  );
  protected readonly onOffer = computed(() => this.journey()?.current?.onOffer ?? []);
  protected readonly chosen = computed(() => this.choosing() ?? this.journey()?.current?.chosen);
  protected readonly tag = computed(() => {
    const chosen = this.chosen();
    return chosen ? thingPicture(chosen) : null;
  });
  protected readonly describeWait = describeWait;
  protected readonly names = THING_NAMES;
  protected readonly thingPicture = thingPicture;

  constructor() {
    super();
    sleepOnChange(() => this.journey()?.parcel.number);
    onBackButton(() => this.go());
  }

  ngOnInit(): void {
    if (!this.isEmpty())
      this.announce(this.heading(), ...this.onOffer().map((thing) => t(THING_NAMES[thing])));
  }

  protected override isEmpty(): boolean {
    return this.onOffer().length === 0;
  }

  protected async choose(thing: Thing): Promise<void> {
    const journey = this.journey();
    if (!journey) return;
    this.choosing.set(thing);
    this.announce(t(THING_NAMES[thing]));
    await this.saves.run(this.places.chooseThing(this.child().id, journey.parcel.number, thing));
    if (this.choosing() === thing) this.choosing.set(null);
  }
}
