import { mapValues } from 'es-toolkit/object';
import { isPlainObject } from 'es-toolkit/predicate';
import { currentWords, type Titled, withCurrentTitle } from './supplied-title';
import { cleanText } from './text';

/** A title as it is saved. One that was edited is the grown-up's own from then on. */
export function savedTitle({ title, titleKey }: Titled): Titled {
  const cleaned = cleanText(title);
  return { title: cleaned, titleKey: currentWords(cleaned, titleKey) === cleaned ? titleKey : null };
}

/** Where a form can hold supplied words. Each has its key beside it, as `titleKey` is. */
const FIELDS = ['title', 'text', 'name'];

function withTitles(value: unknown, change: (titled: Titled) => Titled): unknown {
  if (Array.isArray(value)) return value.map((item) => withTitles(item, change));
  if (!isPlainObject(value)) return value;
  const fields = mapValues(value, (field) => withTitles(field, change));
  for (const field of FIELDS.filter((each) => fields[`${each}Key`])) {
    const { title, titleKey } = change({ title: fields[field], titleKey: fields[`${field}Key`] } as Titled);
    Object.assign(fields, { [field]: title, [`${field}Key`]: titleKey });
  }
  return fields;
}

/** Only the language that a draft was typed in tells which titles were edited, so those lose their keys now. */
export function asDraft(edit: unknown): unknown {
  return withTitles(edit, (titled) => ({ ...titled, titleKey: savedTitle(titled).titleKey }));
}

/** The app's language may have changed since the draft was kept. */
export function fromDraft(edit: unknown): unknown {
  return withTitles(edit, (titled) => (savedTitle(titled).titleKey ? titled : withCurrentTitle(titled)));
}
