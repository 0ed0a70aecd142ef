import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { checkedChild, nameProblem, newChildDetails } from './children/child';
import { cleanText, deleteWordProblem, graphemeCount, parseWholeNumber } from './text';

describe('typed text', () => {
  it('counts graphemes, so 29 letters and a unicorn fit whole', () => {
    const name = `${'a'.repeat(29)}🦄`;
    expect(checkedChild('id', { ...newChildDetails([]), name }, []).name).toBe(name);
    expect(nameProblem(`a${name}`)).toBe('This name is too long. Use at most 30 characters.');
    expect(nameProblem('👨‍👩‍👧‍👦'.repeat(30))).toBeNull();
    expect(nameProblem('e\u0301'.repeat(30))).toBeNull();
  });

  it.each(['', '   ', '\u200B', '\u200D\uFE0F', '\u3164', '\u2800', '\u00A0\u2060', '\0', '\u0301'])(
    'refuses invisible %j',
    (typed) => expect(nameProblem(typed)).toBe('Enter a name.'),
  );

  it.each(['Štěpán', 'Stepan', 'نور', '美咲', `"O'Neil" <b>&amp;`, '❤️', 'a  b'])(
    'keeps %s exactly',
    (name) => {
      expect(nameProblem(name)).toBeNull();
      expect(cleanText(` ${name}\n`)).toBe(name);
    },
  );

  it('refuses a pasted book and a pile of combining marks', () => {
    expect(nameProblem('a'.repeat(5_000_000))).toMatch(/too long/);
    expect(nameProblem(`a${'\u0301'.repeat(5000)}`)).toMatch(/too long/);
  });

  it('cleans any string into one that UTF-8 and SQLite carry unchanged', () => {
    const units = fc.array(fc.oneof(fc.nat(0x30), fc.nat(0xffff), fc.integer({ min: 0xd800, max: 0xdfff })));
    fc.assert(
      fc.property(units, (codes) => {
        const text = cleanText(String.fromCharCode(...codes));
        expect(text).not.toContain('\0');
        expect(new TextDecoder().decode(new TextEncoder().encode(text))).toBe(text);
        expect(cleanText(text)).toBe(text);
      }),
      { seed: 26 },
    );
  });

  it('counts accents, flags and joined emoji as one each where there is no segmenter', () => {
    const texts = ['', 'Ste\u030cpa\u0301n', '🇨🇿🇬🇧', '👩🏽‍🚀1️⃣', '👨‍👩‍👧 🏴󠁧󠁢󠁷󠁬󠁳󠁿', 'سَلمى'];
    const counts = texts.map(graphemeCount);
    vi.stubGlobal('Intl', {});
    const rough = texts.map(graphemeCount);
    vi.unstubAllGlobals();
    expect(rough).toEqual(counts);
  });

  it('accepts DELETE in any case or width, with stray spaces', () => {
    for (const typed of ['DELETE', ' delete ', 'Delete', 'ＤＥＬＥＴＥ', '\u3000ｄｅｌｅｔｅ'])
      expect(deleteWordProblem(typed)).toBeNull();
    expect(deleteWordProblem('delet')).toBe('Type DELETE to confirm.');
  });

  it('reads whole numbers in any script', () => {
    expect([' 12 ', '١٢', '۱۲', '１２', '१२'].map(parseWholeNumber)).toEqual([12, 12, 12, 12, 12]);
    expect(['1.5', '-1', '1e1', 'two', ''].map(parseWholeNumber)).toEqual([null, null, null, null, null]);
  });
});
