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

/** By the plugin's error code, or the name of the browser's error. */
const PROBLEMS: Readonly<Record<string, Message>> = {
  MISSING_PERMISSION: NOT_ALLOWED,
  NotAllowedError: NOT_ALLOWED,
  NotFoundError: NO_MICROPHONE,
  OverconstrainedError: NO_MICROPHONE,
  DEVICE_CANNOT_VOICE_RECORD: msg('Sound cannot be recorded here. The task works without a recording.'),
  MICROPHONE_BEING_USED: msg('Another app is using the microphone. Try again when it has finished.'),
  EMPTY_RECORDING: msg('Nothing was recorded. Tap Record, say the words, then tap Stop.'),
};

/** The microphone. Whatever goes wrong is a `Refusal`. */
@Injectable({ providedIn: 'root' })
export class Recorder {
  private readonly files = inject(Files);

  /** Asks for permission first, if need be. */
  start(): Promise<void> {
    return (Capacitor.isNativePlatform() ? startOnPhone() : startOnWeb()).catch(refuse);
  }

  async stop(): Promise<Blob> {
    const { value } = await VoiceRecorder.stopRecording().catch(refuse);
    // There the plugin leaves its own copy behind, which would outlive Delete all data.
    if (Capacitor.getPlatform() === 'ios') await this.files.removeTemporary('recording-').catch(noteError);
    return fromBase64(value.recordDataBase64, value.mimeType);
  }
}

async function startOnPhone(): Promise<void> {
  // After a refusal, starting says that the permission is missing.
  await VoiceRecorder.requestAudioRecordingPermission();
  await VoiceRecorder.startRecording();
}

/** The plugin's own request leaves the microphone on until the page closes. */
async function startOnWeb(): Promise<void> {
  const asked = await navigator.mediaDevices.getUserMedia({ audio: true });
  await VoiceRecorder.startRecording().finally(() => asked.getTracks().forEach((track) => track.stop()));
}

function refuse(error: unknown): never {
  noteError(error);
  const { code = '', name } = error as Error & { code?: string };
  throw new Refusal(t(PROBLEMS[code] ?? PROBLEMS[name] ?? msg('The microphone did not work. Try again.')));
}
