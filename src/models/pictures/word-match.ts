/** Without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

export interface Word {
  readonly text: string;
  /** The word, and whatever it might be without its ending: "nappy" for "nappies", "zip" for "zipping". */
  readonly forms: readonly string[];
}

/** These end like a plural, but are not more of the shorter word. */
const WHOLE_WORDS = ['glasses', 'shorts', 'tights'];

export function withForms(text: string): Word {
  if (WHOLE_WORDS.includes(text)) return { text, forms: [text] };
  const stem = text.replace(/(?<=...)(ies|es|(?<!s)s|ing|ed)$/, '');
  const ending = text.slice(stem.length);
  if (ending === '' || ending === 's') return { text, forms: [text, stem] };
  if (ending === 'ies') return { text, forms: [text, `${stem}y`, `${stem}ie`] };
  return { text, forms: [text, stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')] };
}

/** From 1 for the same word to 0 for another. A word's start counts a little, since it may be half typed. */
export function likeness(typed: Word, word: Word): number {
  if (typed.text === word.text) return 1;
  if (typed.forms.some((form) => word.forms.includes(form))) return 0.9;
  return word.text.startsWith(typed.text) ? 0.4 : 0;
}
