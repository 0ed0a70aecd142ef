import type { Page } from '@playwright/test';
import { PhoneSqlite } from '../../src/helpers/database/phone-sqlite.fixture';
import { type ChildPlan, familyFile } from '../../src/helpers/family/family-file.fixture';
import { Phone } from './phone';

/** A phone whose family has "Remind us" on for Bedtime. `display` is the permission. */
export async function phoneWithReminders(
  page: Page,
  display: string,
  platform: 'android' | 'ios' = 'android',
) {
  const phone = await Phone.around(
    page,
    familyWith("UPDATE routines SET remind = 1 WHERE kind = 'bedtime';", { name: 'Kit' }),
    platform,
  );
  return { phone, system: Object.assign(phone.plugins.LocalNotifications, { display }) };
}

export function familyWith(statement: string, ...plans: ChildPlan[]): Buffer {
  const sqlite = new PhoneSqlite(familyFile(...plans));
  sqlite.open();
  sqlite.execute({ statements: statement });
  return sqlite.file();
}
