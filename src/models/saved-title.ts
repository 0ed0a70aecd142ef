import { currentWords, type Titled } from './supplied-title';
import { cleanText } from './text';

/** A title as it is saved. One that was edited is the grown-up's own from then on. */
export function savedTitle({ title, titleKey }: Titled): Titled {
  const cleaned = cleanText(title);
  return { title: cleaned, titleKey: currentWords(cleaned, titleKey) === cleaned ? titleKey : null };
}
