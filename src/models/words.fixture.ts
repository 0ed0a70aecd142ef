import { i18n } from '@lingui/core';
import { mapKeys } from 'es-toolkit/object';
import { speakingFor } from './languages';
import { keyOf, speakAs, speaking } from './words';

// Outside a production build, Lingui compiles each message as it is asked for.
i18n.load('en', {});
const english = speaking();
speakAs(() => english);

/** Puts the app into a language until the test ends. `null` leaves it to the device. */
export async function speak(tag: string | null, device = 'en'): Promise<void> {
  const [{ onTestFinished }, { translationsOf }] = await Promise.all([
    import('vitest'),
    import('../../scripts/catalogues'),
  ]);
  const other = speakingFor(tag, device);
  i18n.load(
    other.tag,
    mapKeys(await translationsOf(other.tag), (_, message) => keyOf(message)),
  );
  speakAs(() => other);
  onTestFinished(() => speakAs(() => english));
}
