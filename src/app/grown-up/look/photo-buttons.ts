import {
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  ElementRef,
  inject,
  input,
  type InputSignal,
  output,
  type OutputEmitterRef,
  signal,
} from '@angular/core';
import { NoPhotos } from '../../../helpers/device/camera';
import { Photos } from '../../../helpers/media/photos';
import { SaveAttempt } from '../../../helpers/saves/save-attempt';
import type { PhotoSource } from '../../../models/media/photo';
import { Refusal } from '../../../models/refusal';
import { Icon } from '../../icon';
import { editAround } from '../editing/edit';
import { nameFor } from './name-for';

/** Gets a photo for a field of the editor around it. */
@Component({
  selector: 'app-photo-buttons',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './media-buttons.css',
  styles: `
    /* In the row of a card that wraps, the buttons sit beside a preview and messages take a line of their own. */
    :host {
      display: contents;
    }

    .buttons {
      flex: 1 1 9.5rem;
      flex-direction: var(--buttons-direction, row);
    }

    p:not(:empty) {
      flex: 100%;
      padding-top: 6px;
    }
  `,
  template: `
    <div class="buttons">
      <ng-content />
      <button
        type="button"
        [attr.aria-label]="nameFor('Take photo', owner())"
        [attr.aria-disabled]="attempt.busy()"
        (click)="get('camera')"
      >
        <app-icon name="camera" />Take photo
      </button>
      <button
        type="button"
        [attr.aria-label]="nameFor('Choose photo', owner())"
        [attr.aria-disabled]="attempt.busy()"
        (click)="get('library')"
      >
        <app-icon name="photo" />Choose photo
      </button>
      @if (photo()) {
        <button
          type="button"
          class="quiet"
          [attr.aria-label]="nameFor('Remove photo', owner())"
          (click)="changed.emit(null)"
        >
          <app-icon name="close" />Remove photo
        </button>
      }
    </div>
    <p class="note" role="status">{{ storing() ? 'Adding the photo…' : '' }}</p>
    <p class="problem" role="alert">{{ attempt.problem() }}</p>
  `,
})
export class PhotoButtons {
  readonly photo = input.required<string | null>();
  /** The path of the form's control. */
  readonly field: InputSignal<string> = input('photo');
  readonly owner = input<string>();
  /** What to offer when there is no way to a photo. */
  readonly instead: InputSignal<string> = input('choose a built-in picture');
  readonly changed: OutputEmitterRef<string | null> = output();
  readonly attempt: SaveAttempt = new SaveAttempt();
  protected readonly storing = signal(false);
  protected readonly nameFor = nameFor;
  private readonly photos = inject(Photos);
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly life = inject(DestroyRef);

  protected get(source: PhotoSource): void {
    if (!this.attempt.busy()) void this.attempt.run(this.add(source));
  }

  private async add(source: PhotoSource): Promise<void> {
    const [edit, field] = [editAround(this.host), this.field()];
    const picture = await edit
      .leaveForPhoto(field, (draftStored) => this.photos.get(source, draftStored))
      .catch((error: unknown) => {
        throw error instanceof NoPhotos ? new Refusal(`${error.message} Or ${this.instead()}.`) : error;
      });
    if (!picture) return;
    this.storing.set(true);
    const photo = await edit.fill(field, this.photos.store(picture)).finally(() => this.storing.set(false));
    if (!this.life.destroyed) this.changed.emit(photo);
  }
}
