import { inject, Injectable } from '@angular/core';
import { set } from 'es-toolkit/compat';
import { type Drawing, type PhotoSource, type Size, upright } from '../../models/media/photo';
import { Refusal } from '../../models/refusal';
import { t } from '../../models/words';
import { Camera } from '../device/camera';
import { Files } from '../device/files';
import { noteError } from '../errors';
import { GrownUpAccess } from '../gate/grown-up-access';
import { Draft } from '../saves/draft';
import { Media } from './media';
import { redraw } from './redraw';

/** Turns what the camera or the library gives into a stored photo. */
@Injectable({ providedIn: 'root' })
export class Photos {
  private readonly camera = inject(Camera);
  private readonly access = inject(GrownUpAccess);
  private readonly draft = inject(Draft);
  private readonly files = inject(Files);
  private readonly media = inject(Media);

  /** Null if cancelled. Grown-up mode stays unlocked for the trip. */
  get(source: PhotoSource, draftStored: Promise<void>): Promise<Blob | null> {
    return this.access.during(() => this.camera.get(source, draftStored));
  }

  /** Gives the name of the stored photo. */
  async store(picture: Blob): Promise<string> {
    return this.media.add((await redraw(picture, upright)).jpeg);
  }

  /** Gives the name of a changed copy. The photo itself may be another task's too. */
  async change(name: string, plan: (size: Size, name: string) => Drawing): Promise<string> {
    const photo = await this.files.read(name).catch(() => {
      throw new Refusal(t('This photo is missing from this device. Take or choose it again.'));
    });
    const { jpeg, mark } = await redraw(photo, (size) => plan(size, name));
    return this.media.add(jpeg, mark);
  }

  /** Puts a photo that the app was closed behind into the draft that waits for it. */
  recover(): void {
    this.camera.onRestored((picture) => {
      this.media.withoutSweeping(() => this.fillDraft(picture)).catch(noteError);
    });
  }

  private async fillDraft(picture: Blob): Promise<void> {
    const { kept } = this.draft;
    if (!kept?.photoField) return;
    const edit = set(structuredClone(kept.edit as object), kept.photoField, await this.store(picture));
    if (this.draft.kept === kept) await this.draft.keep(kept.url, edit);
  }
}
