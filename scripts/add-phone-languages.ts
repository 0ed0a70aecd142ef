/** Part of `npm run words`. It tells the phone projects of each language. The result is committed. */
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { phoneLanguageFiles } from './phone-languages';

const files = await phoneLanguageFiles();

for (const name of readdirSync('ios/App/App').filter((each) => /(?<!^Base)\.lproj$/.test(each))) {
  const folder = `ios/App/App/${name}`;
  if (!(`${folder}/InfoPlist.strings` in files)) rmSync(folder, { recursive: true });
}
for (const [path, content] of Object.entries(files)) {
  // Xcode reloads a project whose file has been written, even with nothing new.
  if (existsSync(path) && readFileSync(path, 'utf8') === content) continue;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
