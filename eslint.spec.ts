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
  ['src/utils/x.ts', `export {};`, true],
])('in %s, `%s` crosses a boundary: %s', async (filePath, code, crosses) => {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  expect(messages.map(({ ruleId }) => ruleId?.startsWith('no-restricted-'))).toEqual(crosses ? [true] : []);
});
