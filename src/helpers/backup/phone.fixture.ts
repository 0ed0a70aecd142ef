import { newDisk } from '../device/files.fixture';
import { launch } from '../launch.fixture';
import { Capacitor } from '@capacitor/core';
import { createHash } from 'node:crypto';
import { vi } from 'vitest';
import { Database } from '../database/database';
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
  {
    file = undefined,
    media = new Map(),
    platform = 'ios',
    sqlite = new PhoneSqlite(file, platform),
    disk = undefined,
  } = {},
  time = Date.parse('2027-01-11T12:00Z'),
) {
  vi.spyOn(Capacitor, 'getPlatform').mockReturnValue(platform);
  disk = Object.assign(newDisk(), disk && { files: disk.files, folders: disk.folders }, {
    phone: { sqlite },
  });
  const phone = {
    platform,
    plugins: { Filesystem: disk },
    setActive: (isActive) => isActive || app.appState.left.next(null),
  };
  const share = (device.share = new Share(phone));
  for (const [name, bytes] of media) disk.media.set(name, bytes);
  const app = await launch(sqlite, time);
  void app.get(Media).sweep();
  await app.family.loaded;
  await app
    .get(Database)
    .read(async () => undefined)
    .catch(() => undefined);
  await app.get(Media).withoutSweeping(async () => undefined);
  app.access.ask();
  app.access.unlock();
  const check = (bytes) => app.get(Restores).check(new Blob([bytes]), () => undefined);
  return {
    ...app,
    disk,
    share,
    check,
    /** Gives the file that was shared, if one was. */
    async backUp(onProgress = () => undefined) {
      const before = share.sent.length;
      await app.get(Backups).make(onProgress);
      return share.sent[before]?.bytes ?? null;
    },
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

/** Closes the app at its nth call to a plugin, with a file half written. True if `work` got through them all first. */
export async function closedAt(app, moment: number, work: () => Promise<unknown>) {
  let calls = 0;
  const finished = await new Promise((resolve) => {
    const methods = ['writeFile', 'stat', 'deleteFile', 'rename'].map((name) => [app.disk, name]);
    for (const [plugin, method] of [[app.sqlite, 'call'], ...methods]) {
      const real = plugin[method].bind(plugin);
      plugin[method] = (...values) => {
        if (calls++ < moment) return real(...values);
        if (method === 'writeFile') void real({ ...values[0], data: values[0].data.slice(0, 400) });
        resolve(false);
        return new Promise(() => undefined);
      };
    }
    void work().then(() => resolve(true));
  });
  delete app.sqlite.call;
  return finished;
}
