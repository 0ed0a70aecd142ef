/**
 * Adds Angular's service worker to `www/`. The CLI's own `serviceWorker` option is not used: the worker
 * checks each file against a hash, so the list of files must be made after the last change to any of them.
 */
import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';

const PACKAGE = 'node_modules/@angular/service-worker';

// With `./` as the base, the app works from any folder of a site.
execFileSync(process.execPath, [`${PACKAGE}/ngsw-config.js`, 'www', 'ngsw-config.json', './']);
copyFileSync(`${PACKAGE}/ngsw-worker.js`, 'www/ngsw-worker.js');
