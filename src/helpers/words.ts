import { i18n, type Messages } from '@lingui/core';
import childWords from '../../words/en/child.json';

/** Enough for everything outside grown-up mode. Call it before anything asks for a word. */
export function startWords(): void {
  i18n.loadAndActivate({ locale: 'en', messages: childWords.messages as unknown as Messages });
}

export async function loadGrownUpWords(): Promise<void> {
  const { default: words } = await import('../../words/en/grown-up.json');
  i18n.load('en', words.messages as unknown as Messages);
}
