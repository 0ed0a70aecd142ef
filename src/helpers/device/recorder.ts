import { inject, Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { VoiceRecorder } from '@independo/capacitor-voice-recorder';
import { Refusal } from '../../models/refusal';
import { type Message, msg, t } from '../../models/words';
import { noteError } from '../errors';
import { fromBase64 } from './base64';
import { Files } from './files';

const NOT_ALLOWED = msg(
  'The app is not allowed to use the microphone. You can allow it in the settings of this device or browser. The task works without a recording.',
);
const NO_MICROPHONE = msg('This device has no microphone. The task works without a recording.');

const NOTHING_RECORDED = msg('Nothing was recorded. Tap Record, say the words, then tap Stop.');

/** By the plugin's error code, or the name of the browser's error. */
const PROBLEMS: Readonly<Record<string, Message>> = {
  MISSING_PERMISSION: NOT_ALLOWED,
  NotAllowedError: NOT_ALLOWED,
  NotFoundError: NO_MICROPHONE,
  OverconstrainedError: NO_MICROPHONE,
  DEVICE_CANNOT_VOICE_RECORD: msg('Sound cannot be recorded here. The task works without a recording.'),
  MICROPHONE_BEING_USED: msg('Another app is using the microphone. Try again when it has finished.'),
  EMPTY_RECORDING: NOTHING_RECORDED,
};

/** The microphone. Whatever goes wrong is a `Refusal`. */
@Injectable({ providedIn: 'root' })
export class Recorder {
  private readonly files = inject(Files);

  /** Asks for permission first, if need be. False, with the microphone off, if it is no longer wanted by then. */
  async start(isWanted: () => boolean): Promise<boolean> {
    const release = await (Capacitor.isNativePlatform() ? askOnPhone() : askOnWeb()).catch(refuse);
    try {
      if (!isWanted()) return false;
      await VoiceRecorder.startRecording().catch(refuse);
    } finally {
      release?.();
    }
    if (isWanted()) return true;
    await this.stop().catch(() => undefined);
    return false;
  }

  async stop(): Promise<Blob> {
    const { value } = await VoiceRecorder.stopRecording()
      .catch(refuse)
      .finally(async () => {
        // There the plugin leaves its own copy behind.
        if (Capacitor.getPlatform() === 'ios') await this.files.removePluginLeftovers();
      });
    // The plugin passes a clip of no length as a success, on Android perhaps without its data.
    if (value.msDuration <= 0 || !value.recordDataBase64) throw new Refusal(t(NOTHING_RECORDED));
    return fromBase64(value.recordDataBase64, value.mimeType);
  }
}

async function askOnPhone(): Promise<undefined> {
  // After a refusal, starting says that the permission is missing.
  await VoiceRecorder.requestAudioRecordingPermission();
}

/** Gives a way to let the microphone go. The plugin's own request leaves it on until the page closes. */
async function askOnWeb(): Promise<() => void> {
  const asked = await navigator.mediaDevices.getUserMedia({ audio: true });
  return () => asked.getTracks().forEach((track) => track.stop());
}

function refuse(error: unknown): never {
  noteError(error);
  const { code = '', name } = error as Error & { code?: string };
  throw new Refusal(t(PROBLEMS[code] ?? PROBLEMS[name] ?? msg('The microphone did not work. Try again.')));
}
