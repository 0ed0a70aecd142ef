import { defineConfig } from '@lingui/cli';
import type { ExtractorType } from '@lingui/conf';
import { messagesIn, PO, SOURCES } from './scripts/catalogues';
import { LANGUAGES } from './src/models/languages';

const extractor: ExtractorType = {
  match: () => true,
  extract(file, code, onMessage) {
    messagesIn(code).forEach((id, index) => onMessage({ id, origin: [file, index] }));
  },
};

export default defineConfig({
  sourceLocale: 'en',
  locales: LANGUAGES.map(({ tag }) => tag),
  catalogs: [{ path: 'words/{locale}', include: SOURCES }],
  extractors: [extractor],
  format: PO,
  orderBy: 'origin',
});
