import { existsSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';

const IMPORT = /(?:^import (type )?[^;]*?from |(import\()|templateUrl: )'(\.[^']*)'/gm;

/** The project's own modules and templates that `file` names. Types count only if asked for. */
export function importsOf(file: string, { types = false, lazy = true } = {}): string[] {
  return [...readFileSync(file, 'utf8').matchAll(IMPORT)]
    .filter(([, isType, isLazy]) => (types || !isType) && (lazy || !isLazy))
    .map(([, , , path = '']) => posix.join(posix.dirname(file), path.endsWith('.html') ? path : `${path}.ts`))
    .filter((path) => existsSync(path));
}

export function filesReachedFrom(entry: string, { lazy = true, without = '' } = {}): string[] {
  const reached = new Set([entry]);
  for (const file of reached)
    for (const next of importsOf(file, { lazy })) if (next !== without) reached.add(next);
  return [...reached];
}
