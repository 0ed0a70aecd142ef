/** What Grown-up Home may have to say, the most pressing first. It shows one at a time. */
const NOTICES = [
  'restore',
  'backup',
  'space',
  'english',
  'reminders',
  'missingMedia',
  'backupDue',
  'install',
  'pin',
] as const;

export type HomeNotice = (typeof NOTICES)[number];

export function firstNotice(applies: Readonly<Record<HomeNotice, boolean>>): HomeNotice | undefined {
  return NOTICES.find((notice) => applies[notice]);
}
