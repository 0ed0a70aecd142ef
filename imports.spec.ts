import { readdirSync } from 'node:fs';
import { expect, it } from 'vitest';
import { importsOf } from './scripts/import-graph';

it('no module of the source imports itself, even by way of types', () => {
  const files = readdirSync('src', { recursive: true }).filter((file) => /(?<!spec|fixture)\.ts$/.test(file));
  const graph = new Map(files.map((file) => [`src/${file}`, importsOf(`src/${file}`, { types: true })]));
  const inCircles = [...graph.keys()].filter((file) => {
    const reached = new Set(graph.get(file));
    for (const each of reached) graph.get(each)?.forEach((next) => reached.add(next));
    return reached.has(file);
  });
  expect([graph.size > 200, inCircles]).toEqual([true, []]);
});
