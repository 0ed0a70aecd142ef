import { newDisk } from '../device/files.fixture';
import { launch } from '../launch.fixture';
import { createHash } from 'node:crypto';
import { vi } from 'vitest';
import { PhoneSqlite } from '../database/phone-sqlite.fixture';
import { Share } from '../device/phone-share.fixture';
import { allRows } from '../family/full-family.fixture';
import { Media } from '../media/media';
import { Backups } from './backups';
import { Restores } from './restores';

const device = vi.hoisted(() => ({ share: null }));

vi.mock('@capacitor/share', () => ({ Share: { share: (options) => device.share.share(options) } }));

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** The app on a phone that holds the given family, in grown-up mode. Import this before any helper. */
export async function phoneWith(
  { file = undefined, media = new Map() } = {},
  time = Date.parse('2027-01-11T12:00Z'),
) {
  const [sqlite, disk] = [new PhoneSqlite(file), newDisk()];
  const share = (device.share = new Share({ platform: 'ios', plugins: { Filesystem: disk } }));
  for (const [name, bytes] of media) disk.media.set(name, bytes);
  const app = await launch(sqlite, time);
  void app.family.sweepMedia();
  await app.family.loaded;
  if (!app.problem) await app.get(Media).named();
  await app.get(Media).withoutSweeping(async () => undefined);
  app.access.ask();
  app.access.unlock();
  const check = (bytes) => app.get(Restores).check(new Blob([bytes]), () => undefined);
  return {
    ...app,
    disk,
    share,
    check,
    backUp: async (onProgress = () => undefined) =>
      (await app.get(Backups).make(onProgress)) ? share.sent.at(-1).bytes : null,
    restore: async (bytes) => app.get(Restores).restore(await check(bytes), () => undefined),
    /** All that is stored, as text that is quick to compare. */
    stored: () => ({
      rows: Object.fromEntries(
        Object.entries(allRows(sqlite)).map(([table, rows]) => [
          table,
          `${rows.length} ${sha256(JSON.stringify(rows))}`,
        ]),
      ),
      files: Object.fromEntries(disk.media.names().map((name) => [name, sha256(disk.media.get(name))])),
    }),
  };
}
