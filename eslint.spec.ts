import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { expect, it } from 'vitest';

const eslint = new ESLint({ overrideConfig: typescript.configs.disableTypeChecked });

it.each([
  ['src/models/x.ts', `import '../helpers/clock';`, true],
  ['src/models/x.ts', `import '@angular/core';`, true],
  ['src/models/x.ts', `Math.random();`, true],
  ['src/models/x.ts', `import 'date-fns';`, false],
  ['src/helpers/x.ts', `import '../app/icon';`, true],
  ['src/helpers/x.ts', `import '@angular/router';`, true],
  ['src/helpers/x.ts', `import '@capacitor/app';`, true],
  ['src/helpers/device/app-state.ts', `import '@capacitor/app';`, false],
  ['src/helpers/x.ts', `new Date();`, true],
  ['src/helpers/clock.ts', `Date.now();`, false],
  ['src/app/x.ts', `import '../helpers/database/sql';`, true],
  ['src/app/x.ts', `import '@capacitor/core';`, true],
  ['src/app/child/x.ts', `import '../grown-up/edit';`, true],
  ['src/app/child/x.ts', `import('../grown-up/edit');`, true],
  ['src/app/grown-up/x.ts', `import '../child/dots';`, true],
  ['src/app/grown-up/x.ts', `import '../../models/child';`, false],
  ['src/app/child/x.ts', `import '../../helpers/online/ads';`, true],
  ['src/app/child/x.ts', `import('../../helpers/online/ads');`, true],
  ['src/app/gate/x.ts', `import '../../helpers/online/tips';`, true],
  ['src/app/routes.ts', `import '../helpers/online/tips';`, true],
  ['src/helpers/x.ts', `import './online/ads';`, true],
  ['src/app/after-start.ts', `import '../helpers/online/ads';`, true],
  ['src/app/after-start.ts', `import '../helpers/online/crash-reports';`, false],
  ['src/app/grown-up/x.ts', `import '../../helpers/online/ads';`, false],
  ['src/helpers/online/ads.ts', `import '@sentry/capacitor';`, true],
  ['src/helpers/x.spec.ts', `import '../../e2e/support/app';`, true],
  ['src/models/runs/x.ts', `import '../day';`, false],
  ['src/utils/x.ts', `export {};`, true],
])('in %s, `%s` crosses a boundary: %s', async (filePath, code, crosses) => {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  expect(messages.map(({ ruleId }) => ruleId?.startsWith('no-restricted-'))).toEqual(crosses ? [true] : []);
});

it.each([
  ['x.html', `<p>Hello</p>`, true],
  ['x.html', `<p>{{ count }} stars</p>`, true],
  ['x.html', `<p aria-label="Back"></p>`, true],
  ['x.html', `<p>{{ open ? 'Close' : t('Open') }}</p>`, true],
  ['x.html', `<p [title]="name + ' is resting'"></p>`, true],
  [
    'x.html',
    `<p class="a b" [title]="t('Back')">{{ t('Hi, {name}', { name }) }} · {{ state === 'done' }}</p>`,
    false,
  ],
  ['x.ts', `export const problem = 'Enter a name.';`, true],
  ['x.ts', 'export const words = `${name} is resting`;', true],
  ['x.ts', `export const words = [msg('Start'), t('Enter a name.'), 'afterSchool'];`, false],
  [
    'x.ts',
    'import { Component } from "@angular/core"; @Component({ template: `<p>Hello</p>` }) export class X {}',
    true,
  ],
])('in %s, `%s` has a bare word: %s', async (name, code, isBare) => {
  const [{ messages }] = await eslint.lintText(code, { filePath: `src/app/${name}` });
  expect(messages.filter(({ ruleId, fatal }) => fatal || ruleId === 'words/translated')).toHaveLength(
    Number(isBare),
  );
});
