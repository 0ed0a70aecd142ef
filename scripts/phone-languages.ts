/** What the phone projects must say about the app's languages, worked out from `LANGUAGES` and the catalogues. */
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { escape } from 'es-toolkit/string';
import { type Language, LANGUAGES } from '../src/models/languages';
import { translationsOf } from './catalogues';
import { PERMISSION_TEXTS, UPDATE_TEXTS } from './phone-words';

interface Translated extends Language {
  readonly wordsFor: (english: string) => string;
}

const INFO = 'ios/App/App/Info.plist';
const PROJECT = 'ios/App/App.xcodeproj/project.pbxproj';
const UPDATE_PAGE = 'public/update-device.html';

/** Puts lines between the two parts that `around` captures. */
function filled(text: string, around: RegExp, lines: readonly string[]): string {
  if (!around.test(text)) throw new Error(`Found no place for the languages: ${String(around)}`);
  return text.replace(around, (_, before: string, after: string) => before + lines.join('\n') + after);
}

function infoPlist(tags: readonly string[]): string {
  let info = filled(
    readFileSync(INFO, 'utf8'),
    /(CFBundleLocalizations<\/key>\s*<array>\n)[^]*?(\n\t<\/array>)/,
    tags.map((tag) => `\t\t<string>${tag}</string>`),
  );
  for (const [key, english] of Object.entries(PERMISSION_TEXTS))
    info = filled(info, new RegExp(`(${key}</key>\\s*<string>)[^<]*(<)`), [escape(english)]);
  return info;
}

function infoStrings({ wordsFor }: Translated): string {
  return Object.entries(PERMISSION_TEXTS)
    .map(([key, english]) => `"${key}" = ${JSON.stringify(wordsFor(english))};\n`)
    .join('');
}

/** Each language's InfoPlist.strings is a file reference, in one variant group that the app's resources include. */
function xcodeProject(tags: readonly string[]): string {
  const quoted = (text: string): string => (text.includes('-') ? `"${text}"` : text);
  const idOf = (tag: string): string =>
    `${createHash('sha1').update(tag).digest('hex').slice(0, 24).toUpperCase()} /* ${tag} */`;
  const references = tags.map(
    (tag) =>
      `\t\t${idOf(tag)} = {isa = PBXFileReference; lastKnownFileType = text.plist.strings; name = ${quoted(tag)}; path = ${quoted(`${tag}.lproj/InfoPlist.strings`)}; sourceTree = "<group>"; };`,
  );
  const inList = (item: string): string => `\t\t\t\t${item},`;
  let project = readFileSync(PROJECT, 'utf8').replace(/^.*\.lproj\/InfoPlist\.strings.*\n/gm, '');
  project = filled(project, /()(\/\* End PBXFileReference section)/, [...references, '']);
  project = filled(project, /(knownRegions = \(\n)[^)]*(\n\t+\))/, [...tags, 'Base'].map(quoted).map(inList));
  return filled(
    project,
    /(InfoPlist\.strings \*\/ = \{\s*isa = PBXVariantGroup;\s*children = \(\n)[^)]*(\n\t+\))/,
    tags.map(idOf).map(inList),
  );
}

/** Android 13 and later offer these as the app's own language, in the system's settings. */
function localeConfig(tags: readonly string[]): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
${tags.map((tag) => `    <locale android:name="${tag}" />`).join('\n')}
</locale-config>
`;
}

/** The page has no script to choose a language with, so it says its few words in each. */
function updatePage(languages: readonly Translated[]): string {
  return filled(
    readFileSync(UPDATE_PAGE, 'utf8'),
    /(<img .*\n)[^]*(\n *<\/main>)/,
    languages.flatMap(({ tag, isRightToLeft, wordsFor }) => [
      `      <section lang="${tag}" dir="${isRightToLeft ? 'rtl' : 'ltr'}">`,
      `        <h1>${escape(wordsFor(UPDATE_TEXTS.heading))}</h1>`,
      `        <p>${escape(wordsFor(UPDATE_TEXTS.advice))}</p>`,
      '      </section>',
    ]),
  );
}

/** What each file should hold, by its path. */
export async function phoneLanguageFiles(): Promise<Record<string, string>> {
  const tags = LANGUAGES.map(({ tag }) => tag);
  const languages = await Promise.all(
    LANGUAGES.map(async (language): Promise<Translated> => {
      const translations = await translationsOf(language.tag);
      return { ...language, wordsFor: (english) => translations[english] ?? english };
    }),
  );
  return {
    [INFO]: infoPlist(tags),
    [PROJECT]: xcodeProject(tags),
    ...Object.fromEntries(
      languages.map((language) => [
        `ios/App/App/${language.tag}.lproj/InfoPlist.strings`,
        infoStrings(language),
      ]),
    ),
    'android/app/src/main/res/xml/locales_config.xml': localeConfig(tags),
    [UPDATE_PAGE]: updatePage(languages),
  };
}
