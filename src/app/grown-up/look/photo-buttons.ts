import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { NoPhotos } from '../../../helpers/device/camera';
import { Photos } from '../../../helpers/media/photos';
import type { PhotoSource } from '../../../models/media/photo';
import { Refusal } from '../../../models/refusal';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { MediaField } from '../editing/media-field';

/** The form control for a photo. */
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
        [attr.aria-label]="nameFor(t('Take photo'), step())"
        [attr.aria-disabled]="attempt.busy()"
        (click)="get('camera')"
      >
        <app-icon name="camera" />{{ t('Take photo') }}
      </button>
      <button
        type="button"
        [attr.aria-label]="nameFor(t('Choose photo'), step())"
        [attr.aria-disabled]="attempt.busy()"
        (click)="get('library')"
      >
        <app-icon name="photo" />{{ t('Choose photo') }}
      </button>
      @if (value()) {
        <button
          type="button"
          class="quiet"
          [attr.aria-label]="nameFor(t('Remove photo'), step())"
          (click)="control.setValue(null)"
        >
          <app-icon name="close" />{{ t('Remove photo') }}
        </button>
      }
    </div>
    <p class="note" role="status">{{ storing() ? t('Adding the photo…') : '' }}</p>
    <p class="problem" role="alert">{{ attempt.problem() }}</p>
  `,
})
export class PhotoButtons extends MediaField<string> {
  /** What to suggest when there is no way to a photo. */
  readonly instead = input(t('Or choose a built-in picture.'));

  protected readonly storing = signal(false);
  private readonly photos = inject(Photos);

  protected get(source: PhotoSource): void {
    if (!this.attempt.busy()) void this.attempt.run(this.add(source));
  }

  private async add(source: PhotoSource): Promise<void> {
    const { control } = this;
    const picture = await this.arriving
      .leaveForPhoto(control, (draftStored) => this.photos.get(source, draftStored))
      .catch((error: unknown) => {
        throw error instanceof NoPhotos ? new Refusal(`${error.message} ${this.instead()}`) : error;
      });
    if (!picture) return;
    this.storing.set(true);
    await this.arriving.fill(control, this.photos.store(picture)).finally(() => this.storing.set(false));
  }

  protected readonly t = t;
}
