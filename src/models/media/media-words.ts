import { t } from '../words';
import { isPhoto } from './media';

export function describeMedia(names: readonly string[]): string | null {
  const photos = names.filter(isPhoto).length;
  const voices = names.length - photos;
  if (names.length === 0) return null;
  if (voices === 0) return t('With {photos, plural, one {# photo} other {# photos}}.', { photos });
  if (photos === 0) return t('With {voices, plural, one {# voice-over} other {# voice-overs}}.', { voices });
  return t(
    'With {photos, plural, one {# photo} other {# photos}} and {voices, plural, one {# voice-over} other {# voice-overs}}.',
    { photos, voices },
  );
}
