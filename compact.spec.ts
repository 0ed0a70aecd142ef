import { expect, it } from 'vitest';
import { compacted } from './scripts/art/compact';

const compactedBody = (body: string) =>
  compacted(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128">${body}</svg>`, 4);

it('scales a picture to whole numbers, and keeps its credit', () => {
  const svg = compactedBody('<!-- Credit --><path d="M1.02 2.26l10.5 3.01l-4 8z"/>');
  expect(svg).toContain('viewBox="0 0 512 512"><!--Credit--><path d="m4 9 42 12-16 32z"/>');
});

it('keeps a dot, and a circle that is one arc, from shrinking to nothing', () => {
  expect(compactedBody('<path stroke="#000" stroke-linecap="round" d="M10 10h.1"/>')).toContain('"M40 40h1"');
  expect(compactedBody('<path d="M64 14a50 50 0 1 0 .1 0"/>')).toContain('a200 200 0 1 0 .4 0');
});
