import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Runs } from '../../../helpers/runs/runs';
import type { Child } from '../../../models/children/child';
import type { Visit } from '../../../models/garden/places';
import type { Tint } from '../../../models/routines/routine';
import { GardenScene } from './garden-scene';
import { PlaceScene } from './place-scene';

/** A place, with what is put inside it at its next free spot. With no visit it is the first garden. */
@Component({
  selector: 'app-visit-scene',
  imports: [GardenScene, PlaceScene],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (visit(); as visit) {
      <app-place-scene [place]="visit.place" [things]="visit.things" [tint]="tint()"
        ><ng-content
      /></app-place-scene>
    } @else {
      <app-garden-scene [garden]="garden()" [isOlder]="child().isOlder" [tint]="tint()" />
    }
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class VisitScene {
  readonly child = input.required<Child>();
  readonly visit = input.required<Visit | undefined>();
  readonly tint = input.required<Tint>();
  private readonly runs = inject(Runs);
  protected readonly garden = computed(() => this.runs.gardenOf(this.child().id));
}
