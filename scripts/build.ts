/**
 * Builds `www/`. With `--no-keys` it ignores the keys file, so that tests reach no real service. With
 * `--pseudo` it builds `www-pseudo/` instead, right to left and with every word lengthened.
 */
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

function changePage(folder: string, change: (page: string) => string): void {
  writeFileSync(`${folder}/index.html`, change(readFileSync(`${folder}/index.html`, 'utf8')));
}

run('npm run --silent words');
if (process.argv.includes('--pseudo')) {
  run('npx ng build --configuration production,pseudo');
  changePage('www-pseudo', (page) => page.replace('<html', '<html dir="rtl"'));
} else {
  const keys = process.argv.includes('--no-keys') ? parseKeys('') : loadKeys();
  run('npx ng build');
  changePage('www', (page) => withKeys(page, keys));
  await import('./hint-compile');
  addServiceWorker('www');
}
