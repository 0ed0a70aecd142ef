import { msg } from '../src/models/words';

/** What iOS shows when it asks for each permission. Android writes its own prompts. */
export const PERMISSION_TEXTS = {
  NSCameraUsageDescription: msg(
    'Take a photo for a task, a reward or your child’s picture. It stays on this device.',
  ),
  NSMicrophoneUsageDescription: msg(
    'Record your own voice for a task or a step. The recording stays on this device.',
  ),
  NSPhotoLibraryAddUsageDescription: msg(
    'Photos that you take here are kept in the app, and are not added to your library.',
  ),
  NSPhotoLibraryUsageDescription: msg(
    'Choose a photo for a task, a reward or your child’s picture. It stays on this device.',
  ),
};

/** What Android shows in place of the app, where its WebView is too old to run it. */
export const UPDATE_TEXTS = {
  heading: msg('Please update this device'),
  advice: msg(
    'Update Android System WebView and Chrome in the Play Store, or install the latest system update in Settings. Then open the app again. Any routines and stars on this device are safe.',
  ),
};
