/** Finds the English messages in the source, and reads their translations from `words/`. */
import { readdirSync, readFileSync } from 'node:fs';
import { formatter } from '@lingui/format-po';

/** The files that can hold a message. */
export const SOURCES = [
  ...readdirSync('src', { recursive: true, encoding: 'utf8' })
    .map((path) => `src/${path.replaceAll('\\', '/')}`)
    .filter((path) => /(?<!\.spec|\.fixture)\.(ts|html)$/.test(path))
    .sort(),
  'scripts/phone-words.ts',
];

export const PO = formatter({ lineNumbers: false, explicitIdAsDefault: true });

/** Finds `t('…')` and `msg('…')`, alike in TypeScript and in templates. */
export function messagesIn(code: string): string[] {
  return Array.from(
    code.matchAll(/(?<![\w.])(?:t|msg)\(\s*(['"])((?:\\.|(?!\1).)*)\1/g),
    ([, , english = '']) => english.replace(/\\(.)/g, '$1'),
  );
}

export function messagesOf(files: readonly string[]): string[] {
  return [...new Set(files.flatMap((file) => messagesIn(readFileSync(file, 'utf8'))))];
}

/** By their English. What is not translated yet is left out, and so is all of English. */
export async function translationsOf(tag: string): Promise<Record<string, string>> {
  if (tag === 'en') return {};
  const filename = `words/${tag}.po`;
  const catalogue = await PO.parse(readFileSync(filename, 'utf8'), {
    locale: tag,
    sourceLocale: 'en',
    filename,
  });
  return Object.fromEntries(
    Object.entries(catalogue).flatMap(([english, { translation }]) =>
      translation ? [[english, translation]] : [],
    ),
  );
}
