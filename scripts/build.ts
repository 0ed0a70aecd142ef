/** Builds `www/`. With `--no-keys` it ignores the keys file, so that tests reach no real service. */
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { loadKeys, parseKeys, withKeys } from './keys';

const keys = process.argv.includes('--no-keys') ? parseKeys('') : loadKeys();

const { status } = spawnSync(process.execPath, ['node_modules/@angular/cli/bin/ng.js', 'build'], {
  stdio: 'inherit',
  // Angular's chunk optimiser joins the first screen's many small scripts into one.
  env: { ...process.env, NG_BUILD_OPTIMIZE_CHUNKS: '1' },
});
if (status !== 0) process.exit(status ?? 1);

writeFileSync('www/index.html', withKeys(readFileSync('www/index.html', 'utf8'), keys));
await import('./hint-compile');
await import('./add-service-worker');
