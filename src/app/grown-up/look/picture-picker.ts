import {
  ChangeDetectionStrategy,
  Component,
  ElementRef,
  inject,
  input,
  type InputSignal,
  output,
  type OutputEmitterRef,
  signal,
} from '@angular/core';
import type { Picture } from '../../../models/picture';
import { PICTURE_TITLES, PICTURES } from '../../../models/picture-catalogue';
import { ART } from '../../art';

@Component({
  selector: 'app-picture-picker',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'choices', role: 'radiogroup', 'aria-label': 'Picture' },
  template: `
    @for (each of view.pictures; track each) {
      <label [title]="view.titles[each]">
        @if (revealed()) {
          <img loading="lazy" [src]="view.art.picture(each)" alt="" />
        }
        <input
          type="radio"
          name="picture"
          [attr.aria-label]="view.titles[each]"
          [checked]="each === picture()"
          (change)="chosen.emit(each)"
        />
      </label>
    }
  `,
  styles: `
    /* Three rows that scroll sideways; the column cut off at the edge shows that there are more. */
    :host {
      grid-auto-columns: 58px;
      grid-auto-flow: column;
      grid-template-rows: repeat(3, 58px);
      overflow-x: auto;
    }

    /* Each picture is a document to parse, so those out of sight wait until they scroll in. */
    label {
      content-visibility: auto;
    }

    @media (min-width: 700px) {
      :host {
        grid-auto-flow: row;
        grid-template: none / repeat(auto-fill, minmax(58px, 1fr));
      }
    }
  `,
})
export class PicturePicker {
  readonly picture: InputSignal<Picture> = input.required();
  readonly chosen: OutputEmitterRef<Picture> = output();
  protected readonly view = { art: ART, pictures: PICTURES, titles: PICTURE_TITLES };
  protected readonly revealed = signal(false);
  private readonly strip = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  /** Call once the page has slid in: loading the pictures earlier would hold it up. */
  reveal(): void {
    this.revealed.set(true);
    const left = this.strip.querySelector<HTMLElement>('label:has(:checked)')?.offsetLeft ?? 0;
    this.strip.scrollLeft = left - this.strip.clientWidth / 2;
  }
}
