import { SaveAttempt } from './save-attempt';

/** Replaying a voice-over, or cancelling the camera, says nothing of whether saving works. */
export class MediaAttempt extends SaveAttempt {
  protected override readonly provesSaving = false;
}
