/** Builds `www/`. With `--no-keys` it ignores the keys file, so that tests reach no real service. */
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { addServiceWorker } from './add-service-worker';
import { loadKeys, parseKeys, withKeys } from './keys';

function run(command: string): void {
  // Angular's chunk optimiser joins the first screen's many small scripts into one.
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, NG_BUILD_OPTIMIZE_CHUNKS: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
}

const keys = process.argv.includes('--no-keys') ? parseKeys('') : loadKeys();
run('npm run --silent words');
run('npx ng build');
writeFileSync('www/index.html', withKeys(readFileSync('www/index.html', 'utf8'), keys));
await import('./finish-scripts');
addServiceWorker('www');
