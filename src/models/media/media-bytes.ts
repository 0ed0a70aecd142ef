import { isPhoto } from './media';
import { isStoredPhoto } from './picture-file';

/** How MP4, WebM, Ogg, WAV and a tagged MP3 or AAC begin. */
const SOUND_START = /^(.{4}ftyp|.E\xdf\xa3|OggS|RIFF.{4}WAVE|ID3)/s;

/** Whether a file holds what its name says. Any sound will do, since a recorder may misname its format. */
export function holdsWhatItSays(name: string, bytes: Uint8Array): boolean {
  if (isPhoto(name)) return isStoredPhoto(bytes);
  const [first = 0, second = 0] = bytes;
  const startsWithFrame = first === 0xff && second >= 0xe0;
  return startsWithFrame || SOUND_START.test(String.fromCharCode(...bytes.subarray(0, 12)));
}
