import { inject, Injectable } from '@angular/core';
import { Camera as Plugin, CameraResultType, CameraSource } from '@capacitor/camera';
import { Capacitor } from '@capacitor/core';
import { MAX_PHOTO_SIDE, type PhotoSource } from '../../models/media/photo';
import { Refusal } from '../../models/refusal';
import { t } from '../../models/words';
import { noteError } from '../errors';
import { AppState } from './app-state';
import { fromBase64 } from './base64';
import { pickFile } from './file-picker';

/** The camera cannot be used at all, so another photo would not help. */
export class NoPhotos extends Refusal {}

/** The camera and the photo library. */
@Injectable({ providedIn: 'root' })
export class Camera {
  private readonly appState = inject(AppState);

  /** The picture as it comes, or null if cancelled. A phone opens its camera only once `ready` has settled. */
  async get(source: PhotoSource, ready: Promise<void>): Promise<Blob | null> {
    // The plugin's own picker asks for the whole library on iOS, and fails where Android has no photo picker.
    if (source === 'library') return pickFile({ accept: 'image/*' });
    // Its web half is this same picker, but reads the whole file as text before its size can be checked.
    if (!Capacitor.isNativePlatform()) return pickFile({ accept: 'image/*', capture: 'environment' });
    await ready;
    try {
      return await take();
    } catch (error) {
      // Only the plugin's newer calls have error codes.
      const { message } = error as Error;
      if (/cancel/i.test(message)) return null;
      noteError(error);
      throw new NoPhotos(
        /denied|access/i.test(message)
          ? t('The app is not allowed to use the camera. You can allow it in this device’s settings.')
          : t('The app could not get a picture from the camera.'),
      );
    }
  }

  /** Hears of a photo that was taken while Android had closed the app. */
  onRestored(listener: (picture: Blob) => void): void {
    this.appState.onRestoredResult(({ pluginId, data }) => {
      const base64 = (data as { base64String?: string } | undefined)?.base64String;
      if (pluginId === 'Camera' && base64) listener(fromBase64(base64));
    });
  }
}

async function take(): Promise<Blob> {
  // Its successor, `takePhoto`, keeps its call in memory, and loses the photo if Android closes the app.
  // eslint-disable-next-line @typescript-eslint/no-deprecated
  const { base64String = '' } = await Plugin.getPhoto({
    /* eslint-disable @typescript-eslint/no-deprecated */
    source: CameraSource.Camera,
    // With a URI as its result the plugin would leave the original, and its location, on the disk.
    resultType: CameraResultType.Base64,
    /* eslint-enable @typescript-eslint/no-deprecated */
    width: MAX_PHOTO_SIDE,
    height: MAX_PHOTO_SIDE,
    quality: 95,
  });
  return fromBase64(base64String);
}
