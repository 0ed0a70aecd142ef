import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { NoPhotos } from '../../../helpers/device/camera';
import { Photos } from '../../../helpers/media/photos';
import { keepUnsavedFiles } from '../../../helpers/media/sweeps';
import {
  fillingPlate,
  type PhotoSource,
  shownWhole,
  turned,
  wholePictureIn,
} from '../../../models/media/photo';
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

    .sources {
      flex: 1 1 9.5rem;
      flex-direction: var(--buttons-direction, row);
    }

    .changes {
      flex: 100%;
      margin-top: 6px;
      padding-top: 4px;
      border-top: 1px solid var(--line);
    }

    p:not(:empty) {
      flex: 100%;
      padding-top: 6px;
    }
  `,
  template: `
    <div class="buttons sources">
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
    @if (value(); as photo) {
      @let fit = isWhole() ? t('Fill the circle') : t('Show the whole picture');
      <div class="buttons changes">
        <button type="button" [attr.aria-label]="nameFor(t('Turn'), step())" (click)="turn()">
          <app-icon name="again" />{{ t('Turn') }}
        </button>
        <button
          type="button"
          [attr.aria-label]="nameFor(fit, step())"
          [attr.aria-disabled]="attempt.busy()"
          (click)="switchFit(photo)"
        >
          <app-icon name="whole" />{{ fit }}
        </button>
      </div>
    }
    <p class="note" role="status">{{ storing() ? t('Adding the photo…') : '' }}</p>
    <p class="problem" role="alert">{{ attempt.problem() }}</p>
  `,
})
export class PhotoButtons extends MediaField<string> {
  /** What to suggest when there is no way to a photo. */
  readonly instead = input<string>();

  protected readonly storing = signal(false);
  protected readonly t = t;
  protected readonly isWhole = computed(() => wholePictureIn(this.value() ?? '') !== null);
  private readonly photos = inject(Photos);
  /** The latest change to the photo, which the next one starts from. */
  private changing: Promise<unknown> = Promise.resolve();

  constructor() {
    super();
    keepUnsavedFiles();
  }

  protected get(source: PhotoSource): void {
    if (!this.attempt.busy()) void this.attempt.run(this.add(source));
  }

  /** Quick taps add up, so that two of them turn a photo upside down. */
  protected turn(): void {
    if (!this.storing()) this.change((photo) => this.photos.change(photo, turned));
  }

  protected switchFit(photo: string): void {
    const plan = wholePictureIn(photo) ? fillingPlate : shownWhole;
    if (!this.attempt.busy()) this.change((latest) => this.photos.change(latest, plan));
  }

  private change(changed: (photo: string) => Promise<string>): void {
    const { control } = this;
    const now = (): string | null => control.value as string | null;
    const ready = this.changing.then(async () => {
      const before = now();
      const after = before && (await changed(before));
      // A photo that was removed or replaced meanwhile does not come back.
      return now() === before ? after : now();
    });
    this.changing = this.attempt.run(this.arriving.fill(control, ready));
  }

  private async add(source: PhotoSource): Promise<void> {
    const { control } = this;
    const picture = await this.arriving
      .leaveForPhoto(control, (draftStored) => this.photos.get(source, draftStored))
      .catch((error: unknown) => {
        throw error instanceof NoPhotos
          ? new Refusal(`${error.message} ${this.instead() ?? t('Or choose a built-in picture.')}`)
          : error;
      });
    if (!picture) return;
    this.storing.set(true);
    await this.arriving.fill(control, this.photos.store(picture)).finally(() => this.storing.set(false));
  }
}
