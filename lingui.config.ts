import { defineConfig } from '@lingui/cli';
import type { ExtractorType } from '@lingui/conf';
import { formatter } from '@lingui/format-po';
import { filesReachedFrom } from './scripts/import-graph';

/** Finds `t('…')` and `msg('…')`, alike in TypeScript and in templates. */
const extractor: ExtractorType = {
  match: (file) => /\.(ts|html)$/.test(file),
  extract(file, code, onMessage) {
    for (const [, , english = ''] of code.matchAll(/(?<![\w.])(?:t|msg)\(\s*(['"])((?:\\.|(?!\1).)*)\1/g))
      onMessage({ id: english.replace(/\\(.)/g, '$1'), origin: [file, 0] });
  },
};

/** Whatever can run without grown-up mode having loaded. */
const child = filesReachedFrom('src/main.ts', (file) => file !== 'src/app/grown-up/routes.ts');
const grownUp = filesReachedFrom('src/app/grown-up/routes.ts').filter((file) => !child.includes(file));

export default defineConfig({
  sourceLocale: 'en',
  locales: ['en'],
  catalogs: [
    { path: 'words/{locale}/child', include: child },
    { path: 'words/{locale}/grown-up', include: grownUp },
  ],
  extractors: [extractor],
  format: formatter({ origins: false, explicitIdAsDefault: true }),
  compileNamespace: 'json',
});
