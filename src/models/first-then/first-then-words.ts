import type { Look } from '../media/media';
import { appPhrases, type Phrase } from '../speech/phrase';
import { suppliedTitle } from '../supplied-title';
import { t } from '../words';
import type { FirstThen } from './first-then';

/** A photo has no words. */
export function captionOf({ picture, photo }: Look): string {
  return photo ? '' : suppliedTitle(picture).title;
}

export function phrasesOfFirstThen({ first, second, firstDoneAt }: FirstThen): Phrase[] {
  const [one, two] = [captionOf(first), captionOf(second)];
  if (firstDoneAt) return appPhrases(two ? t('Now: {title}', { title: two }) : t('Now this'));
  return appPhrases(
    one ? t('First: {title}', { title: one }) : t('First this'),
    two ? t('Then: {title}', { title: two }) : t('Then this'),
  );
}
