import fc from 'fast-check';
import { expect, it } from 'vitest';
import { crashOf, isWorthReporting, MAX_REPORTS_A_LAUNCH } from './crash-report';

it("keeps the kind of error and its places in the app's scripts, on any platform", () => {
  const at = { function: 'r.save', lineno: 2, colno: 30 };
  const frames = [
    'https://localhost/main-MGR744KL.js',
    'capacitor://localhost/chunk-Bh7w-5_7.js',
    'https://localhost/#/child/3f2a/run/morning',
    'https://localhost/#/child/main-MGR744KL.js',
    'blob:https://localhost/3f2a',
  ].map((filename) => ({ filename, ...at, vars: { name: 'Kit' } }));
  expect(crashOf({ type: 'QuotaExceededError', value: 'Kit', stacktrace: { frames } })).toEqual({
    type: 'QuotaExceededError',
    stacktrace: {
      frames: [
        { filename: 'app:///main-MGR744KL.js', ...at },
        { filename: 'app:///chunk-Bh7w-5_7.js', ...at },
      ],
    },
  });
});

it('says the same whatever a family typed', () => {
  const typed = fc.oneof(fc.constantFrom('Kit', 'Štěpán', 'Brush teeth'), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(typed, (text) => {
      const frames = [
        { filename: text, function: text },
        {
          filename: `https://${encodeURI(text).replace(/[?#]/g, '')}x/main-MGR744KL.js`,
          function: `at ${text}`,
        },
      ];
      expect(crashOf({ type: text, value: text, stacktrace: { frames } })).toEqual({
        type: 'Error',
        stacktrace: { frames: [{ filename: 'app:///main-MGR744KL.js', function: '?' }] },
      });
    }),
    { seed: 10 },
  );
});

it('reports a fault once, and only so many in a launch', () => {
  const [first, second] = [crashOf({ type: 'TypeError' }), crashOf({})];
  expect(isWorthReporting(second, [first])).toBe(true);
  expect(isWorthReporting(crashOf({ type: 'TypeError' }), [first])).toBe(false);
  expect(isWorthReporting(second, Array(MAX_REPORTS_A_LAUNCH).fill(first))).toBe(false);
});
