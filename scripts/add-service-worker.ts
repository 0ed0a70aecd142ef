import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { mapValues, pickBy } from 'es-toolkit/object';
import type { Build } from '../src/helpers/device/service-worker';

const SOURCE = 'src/helpers/device/service-worker.ts';
const NOT_CACHED = /^(ngsw|prerendered-routes)/;
/** Enough to tell a file from an older one, or from a host's error page. */
const HASH_DIGITS = 10;

const sha1 = (content: string | Buffer): string => createHash('sha1').update(content).digest('hex');

/** The worker checks each file against a hash, so this must follow the last change to any of them. */
export function addServiceWorker(folder: string): void {
  const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((path) => path.replaceAll('\\', '/'))
    .filter((path) => !NOT_CACHED.test(path) && statSync(`${folder}/${path}`).isFile())
    .sort();
  const hashes = Object.fromEntries(paths.map((path) => [path, sha1(readFileSync(`${folder}/${path}`))]));
  const build: Build = {
    id: sha1(JSON.stringify(hashes) + readFileSync(SOURCE, 'utf8')),
    hashes: mapValues(hashes, (hash) => hash.slice(0, HASH_DIGITS)),
  };
  buildSync({
    entryPoints: [SOURCE],
    // A browser with 0.2 installed looks for a newer worker under this name alone.
    outfile: `${folder}/ngsw-worker.js`,
    bundle: true,
    minify: true,
    target: 'es2022',
    define: { BUILD: JSON.stringify(build) },
  });
  writeFileSync(`${folder}/ngsw.json`, JSON.stringify(angularManifest(hashes)));
}

/** Angular's worker, in a browser with 0.2 installed, deletes the offline copy if the site has no such file. */
function angularManifest(hashes: Record<string, string>): object {
  const hashTable = Object.fromEntries(Object.entries(hashes).map(([path, hash]) => [`./${path}`, hash]));
  return {
    configVersion: 1,
    index: './index.html',
    assetGroups: [
      {
        name: 'app',
        installMode: 'prefetch',
        updateMode: 'prefetch',
        cacheQueryOptions: { ignoreVary: true },
        urls: Object.keys(hashTable),
        patterns: [],
      },
    ],
    dataGroups: [],
    // It keeps a file without a hash too, and the pictures' hashes would double this file.
    hashTable: pickBy(hashTable, (_, path) => !String(path).endsWith('.svg')),
    navigationUrls: [{ positive: true, regex: '/$' }],
    navigationRequestStrategy: 'performance',
  };
}
