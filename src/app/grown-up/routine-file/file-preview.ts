import { ChangeDetectionStrategy, Component, computed, effect, input } from '@angular/core';
import type { CheckedFile } from '../../../helpers/routine-file/routine-file-reader';
import { describeMedia } from '../../../models/media/media-words';
import { isPhoto, type Look } from '../../../models/media/media';
import { asArrived } from '../../../models/routine-file/arrival';
import { describeRoutine } from '../../../models/routines/routine-edits';
import { lookOf } from '../../../models/routines/task';
import { describeTask } from '../../../models/routines/task-form';
import { t } from '../../../models/words';
import { ART } from '../../art';
import { RoutineFacts } from '../routines/routine-facts';

/** All that a file holds. Its photos are shown from memory, since nothing has been stored yet. */
@Component({
  selector: 'app-file-preview',
  imports: [RoutineFacts],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './file-preview.html',
  styleUrl: './file-preview.css',
})
export class FilePreview {
  readonly file = input.required<CheckedFile>();
  private readonly photos = computed(
    () =>
      new Map(
        [...this.file().media]
          .filter(([name]) => isPhoto(name))
          .map(([name, content]) => [name, URL.createObjectURL(content)]),
      ),
  );

  protected readonly t = t;
  protected readonly routine = computed(() => asArrived(this.file().routine));
  protected readonly facts = computed(() => describeRoutine(this.routine()));
  protected readonly media = computed(() => describeMedia([...this.file().media.keys()]));
  protected readonly describeTask = describeTask;
  protected readonly lookOf = lookOf;

  constructor() {
    effect((onCleanup) => {
      const urls = this.photos();
      onCleanup(() => urls.forEach((url) => URL.revokeObjectURL(url)));
    });
  }

  protected urlOf({ photo, picture }: Look): string {
    return this.photos().get(photo ?? '') ?? ART.picture(picture);
  }
}
