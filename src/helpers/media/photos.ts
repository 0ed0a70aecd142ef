import { inject, Injectable } from '@angular/core';
import { set } from 'es-toolkit/compat';
import {
  PHOTO_QUALITY,
  photoSizeProblem,
  type PhotoSource,
  PLATE_COLOUR,
  storedSize,
  undecodableProblem,
} from '../../models/media/photo';
import { Refusal, refuseAny } from '../../models/refusal';
import { t } from '../../models/words';
import { Camera } from '../device/camera';
import { noteError } from '../errors';
import { GrownUpAccess } from '../gate/grown-up-access';
import { Draft } from '../saves/draft';
import { Media } from './media';

/** Turns what the camera or the library gives into a stored photo. */
@Injectable({ providedIn: 'root' })
export class Photos {
  private readonly camera = inject(Camera);
  private readonly access = inject(GrownUpAccess);
  private readonly draft = inject(Draft);
  private readonly media = inject(Media);

  /** Null if cancelled. Grown-up mode stays unlocked for the trip. */
  get(source: PhotoSource, draftStored: Promise<void>): Promise<Blob | null> {
    return this.access.during(() => this.camera.get(source, draftStored));
  }

  /** Gives the name of the stored photo. */
  async store(picture: Blob): Promise<string> {
    refuseAny(photoSizeProblem(picture.size));
    return this.media.add(await redraw(picture));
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

/** Decoding turns the picture upright, and only its pixels reach the new file. */
async function redraw(picture: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(picture).catch(async () => {
    throw new Refusal(undecodableProblem(await picture.slice(0, 32).text()));
  });
  const canvas = Object.assign(document.createElement('canvas'), storedSize(bitmap));
  const context = canvas.getContext('2d');
  if (context) {
    context.fillStyle = PLATE_COLOUR;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  }
  bitmap.close();
  const jpeg = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', PHOTO_QUALITY),
  );
  if (!context || !jpeg)
    throw new Refusal(t('This device has too little memory for this photo. Choose a smaller one.'));
  return jpeg;
}
