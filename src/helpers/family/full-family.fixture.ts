import { createHash } from 'node:crypto';
import { STARTER_TIMES } from '../../models/routines/standard-routines';
import { MAX_STEPS } from '../../models/routines/task';
import { PhoneSqlite } from '../database/phone-sqlite.fixture';
import { insert, sql } from '../database/sql';
import { familyFile } from './family-file.fixture';

/** Bytes that do not compress, as a photo's do not. They are no real picture. */
const noise = (name: string, outputLength: number) =>
  createHash('shake256', { outputLength }).update(name).digest();

/** A family with a row in every table. Photos are on steps while those have room, then on old rewards. */
export function fullFamily({ names = ['Štěpán 🦄', 'Sam'], days = 10, photos = 3, photoBytes = 2000 } = {}) {
  const sqlite = new PhoneSqlite(familyFile(...names.map((name) => ({ name, days }))));
  const media = new Map<string, Buffer>();
  const file = (name: string) => (media.set(name, noise(name, photoBytes)), name);
  const mark = noise(names.join(), 3).toString('hex');
  const tasks = sqlite.rows('SELECT id FROM tasks;');
  const steps = Array.from({ length: photos }, (_, at) => ({
    id: `s${at}`,
    text: `Step ${at}`,
    textKey: null,
    picture: null,
    photo: file(`${mark}-${at}.jpg`),
    voice: null,
  }));
  const onSteps = steps.splice(0, tasks.length * MAX_STEPS);
  const child_id = 'child-00';
  const reward = { title: 'Zoo "trip"', picture: 'star', photo: onSteps[0]?.photo ?? null, cost: 2 };
  const schedule = {
    ...STARTER_TIMES.morning,
    enabled: true,
    weekdays: 1,
    showTimeLeft: false,
    byHand: false,
    remind: false,
  };
  const otherTimes = { ...STARTER_TIMES.morning, weekdays: 96 };
  const plan = JSON.stringify({ schedule: { ...schedule, otherTimes }, tasks: [] });
  sqlite.executeSet({
    set: [
      ...tasks
        .slice(0, photos)
        .map(({ id }, index) =>
          sql(
            'UPDATE tasks SET steps = ? WHERE id = ?;',
            JSON.stringify(onSteps.filter((_, at) => at % tasks.length === index)),
            id,
          ),
        ),
      sql(
        'UPDATE tasks SET voice = ? WHERE id = ?;',
        JSON.stringify({ file: file(`${mark}.aac`), mimeType: 'audio/aac' }),
        tasks[0].id,
      ),
      sql("UPDATE routines SET other_times = ? WHERE kind = 'morning';", JSON.stringify(otherTimes)),
      insert('past_plans', { child_id, kind: 'morning', until_day: '2020-01-01', plan }),
      insert('days_off', {
        id: 'off',
        position: 0,
        first_day: '2027-02-01',
        last_day: '2027-02-05',
        runs_like: 5,
      }),
      insert('rewards', { ...reward, id: 'zoo', position: 0, for_everyone: 0 }),
      insert('reward_children', { reward_id: 'zoo', child_id }),
      insert('goals', { reward_id: 'zoo', child_id }),
      insert('redemptions', {
        ...reward,
        id: 'once',
        child_id,
        reward_id: 'zoo',
        redeemed_at: 1,
        cheer_due: 0,
      }),
      ...steps.map(({ photo }, at) =>
        insert('redemptions', {
          ...reward,
          photo,
          id: `old${at}`,
          child_id,
          reward_id: 'gone',
          redeemed_at: at,
          cheer_due: 0,
        }),
      ),
      insert('first_then', {
        child_id,
        day: '2027-01-11',
        first_picture: 'dentist',
        then_picture: 'park',
        first_done_at: null,
      }),
      insert('chosen_places', { child_id, number: 0, place: 'farm' }),
      insert('chosen_things', { child_id, parcel: 0, thing: 'cow' }),
      insert('calm_sessions', { id: 'calm', child_id, day: '2027-01-10', started_at: 1, cycles: 3 }),
      insert('settings', { name: 'soundOn', value: 'false' }),
      insert('settings', { name: 'defaultTimes', value: JSON.stringify(STARTER_TIMES) }),
    ],
  });
  return { file: sqlite.file(), media };
}

/** Every row of every table that the schema lists, but for the note of when the last backup was made. */
export function allRows(sqlite: PhoneSqlite) {
  const tables = sqlite.rows("SELECT name FROM sqlite_master WHERE type = 'table';");
  return Object.fromEntries(
    tables.map(({ name }) => [
      name,
      sqlite.rows(`SELECT * FROM ${name};`).filter((row) => row.name !== 'lastBackup'),
    ]),
  );
}
