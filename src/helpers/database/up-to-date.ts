import { Capacitor } from '@capacitor/core';
import type { Day } from '../../models/day';
import { FORMAT } from '../../models/formats/format';
import type { Connection } from './sql';
import { letFramePass } from './web-engine';

/** Few launches need the migrations, so they are not loaded with the app. */
export async function bringUpToDate(connection: Connection, today: Day): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version;');
  if (row?.user_version === FORMAT) return;
  // Welcome is drawn before the tables are made.
  if (!Capacitor.isNativePlatform()) await letFramePass();
  const { migrate } = await import('./migrations');
  await migrate(connection, today);
}
