import { i18n } from '@lingui/core';
import { mapKeys } from 'es-toolkit/object';
import { speakingFor } from './languages';
import { keyOf, speakAs } from './words';

// Outside a production build, Lingui compiles each message as it is asked for.
i18n.load('en', {});
speakAs(() => speakingFor(null, 'en'));

/** Puts the app into a language until the test ends. `null` leaves it to the device. */
export async function speak(tag: string | null, device = 'en'): Promise<void> {
  const [{ onTestFinished }, { translationsOf }] = await Promise.all([
    import('vitest'),
    import('../../scripts/catalogues'),
  ]);
  const speaking = speakingFor(tag, device);
  i18n.load(
    speaking.tag,
    mapKeys(await translationsOf(speaking.tag), (_, english) => keyOf(english)),
  );
  speakAs(() => speaking);
  onTestFinished(() => speakAs(() => speakingFor(null, 'en')));
}
