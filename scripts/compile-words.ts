/** Compiles each language's catalogue into `words/compiled/`, in the parts that `helpers/words.ts` loads. */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { difference } from 'es-toolkit/array';
import { LANGUAGES } from '../src/models/languages';
import { keyOf, withoutNote } from '../src/models/words';
import { messagesOf, translationsOf } from './catalogues';
import { filesReachedFrom } from './import-graph';

const GROWN_UP = 'src/app/grown-up/routes.ts';
const first = messagesOf(filesReachedFrom('src/main.ts', { lazy: false }));
const child = messagesOf(filesReachedFrom('src/main.ts', { without: GROWN_UP }));
const parts = {
  first,
  child: difference(child, first),
  'grown-up': difference(messagesOf(filesReachedFrom(GROWN_UP)), child),
};

rmSync('words/compiled', { recursive: true, force: true });
mkdirSync('words/compiled/parts', { recursive: true });
for (const { tag } of LANGUAGES) {
  const translations = await translationsOf(tag);
  for (const [part, messages] of Object.entries(parts)) {
    const compiled = messages
      // English without a placeholder is in the code as it is.
      .filter((english) => tag !== 'en' || english.includes('{'))
      .map((english) => [
        keyOf(english),
        compileMessageOrThrow(translations[english] ?? withoutNote(english)),
      ]);
    const path = tag === 'en' && part === 'first' ? 'english' : `parts/${tag}.${part}`;
    // The bundler would export each key at the top by name.
    writeFileSync(`words/compiled/${path}.json`, JSON.stringify({ messages: Object.fromEntries(compiled) }));
  }
}
