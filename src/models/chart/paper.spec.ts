import { expect, it } from 'vitest';
import { paperFor } from './paper';

it.each(['en-US', 'es-MX', 'fr-CA', 'en_us', 'zh-Hans-US', 'fil-PH', 'en-US-u-hc-h23'])(
  '%s starts on Letter',
  (tag) => expect(paperFor(tag)).toBe('letter'),
);

// `ca` is Catalan and `sv` Swedish, not Canada and El Salvador.
it.each(['en-GB', 'pt-BR', 'ar-EG', 'ca', 'sv', 'ca-ES-valencia', 'de-u-ca-gregory', 'es-419', 'en', ''])(
  '%s starts on A4',
  (tag) => expect(paperFor(tag)).toBe('a4'),
);
