import { launch } from '../launch.fixture';
import { describe, expect, it, vi } from 'vitest';
import { at } from '../../models/examples.fixture';
import { connect } from '../database/connection';
import { Database } from '../database/database';
import { migrate, MIGRATIONS } from '../database/migrations';
import { PhoneSqlite } from '../database/phone-sqlite.fixture';

async function twoChildren() {
  const app = await launch(undefined, at('2027-01-11 07:30'));
  for (const name of ['Štěpán', 'Stepan']) {
    const routineKey = await app.addChild(name, { title: `Hug ${name}` });
    await app.runs.start(app.routines.get(routineKey), '2027-01-11');
    await app.runs.finishTask({ ...routineKey, day: '2027-01-11' }, app.routines.get(routineKey).tasks[0].id);
    await app.calmSessions.begin(routineKey.childId)(5);
  }
  return app;
}

const TABLES = ['children', 'routines', 'tasks', 'runs', 'closed_tasks', 'calm_sessions'];
const counts = (sqlite) => TABLES.map((table) => sqlite.rows(`SELECT * FROM ${table};`).length);

describe('children', () => {
  it('come back exactly and in order, whatever their names hold', async () => {
    const names = ['Štěpán', 'Stepan', `'); DELETE FROM children; --`, '<b>"🦄"</b> ? RETURNING', '007'];
    const app = await launch();
    for (const name of names) await app.addChild(` ${name} `, { title: name, steps: [name] });
    const { children, routines } = await launch(app.sqlite);
    expect(children.all().map(({ name }) => name)).toEqual(names);
    expect(children.all().map(({ id }) => routines.of(id)[0].tasks[0])).toMatchObject(
      names.map((name) => ({ title: name, steps: [{ text: name }] })),
    );
  });

  it('are limited to 20', async () => {
    const app = await launch();
    for (let count = 0; count < 20; count++) await app.addChild('Kit');
    await expect(app.addChild('Kit')).rejects.toThrow('The app holds up to 20 children.');
  });

  it('never share an avatar while a free one is left', async () => {
    const app = await launch();
    for (let count = 0; count < 11; count++) await app.addChild('Kit');
    const [first, second] = app.children.all();
    await expect(app.childEdits.update(second.id, first)).rejects.toThrow('Another child has the lion.');
    await app.addChild('Kit');
    expect(new Set(app.children.all().map(({ avatar }) => avatar)).size).toBe(12);
    await app.addChild('Kit');
    expect(app.children.all()).toHaveLength(13);
  });

  it('keep their history when they or their schedule are edited', async () => {
    const { children, childEdits, edits, routines, sqlite } = await twoChildren();
    const [child] = children.all();
    await childEdits.update(child.id, { ...child, name: 'Kit' });
    const [morning] = routines.of(child.id);
    await edits.saveSchedule(morning, { ...morning.schedule, enabled: false });
    expect(counts(sqlite)).toEqual([2, 2, 2, 2, 2, 2]);
  });
});

describe('deleting', () => {
  it("a child removes every trace of them, and nothing of a sibling's", async () => {
    const { family, children, sqlite } = await twoChildren();
    await family.deleteChild(children.all()[0].id);
    expect(counts(sqlite)).toEqual([1, 1, 1, 1, 1, 1]);
    expect([sqlite.file().includes('Štěpán'), sqlite.file().includes('Hug Stepan')]).toEqual([false, true]);
  });

  it('all data leaves no readable name, not even an earlier one', async () => {
    const { family, children, childEdits, settings, sqlite } = await twoChildren();
    await childEdits.update(children.all()[0].id, { ...children.all()[0], name: 'K' });
    await settings.save('soundOn', false);
    await family.deleteEverything();
    expect(counts(sqlite)).toEqual([0, 0, 0, 0, 0, 0]);
    expect(sqlite.file().toString()).not.toMatch(/Štěpán|Stepan|Hug/);
    expect((await launch(sqlite)).settings.get('soundOn')).toBe(true);
  });

  it('all data empties memory too, and leaves no draft or PIN', async () => {
    const { family, children, routines, runs, draft, gate, sqlite } = await twoChildren();
    const [{ id }] = children.all();
    await gate.setPin('1234');
    await draft.keep('/grown-up/child', { name: 'Half-typed' });
    await family.deleteEverything();
    expect([routines.of(id).flatMap(({ tasks }) => tasks), runs.of(id), runs.earningsOf(id).stars]).toEqual([
      [],
      [],
      0,
    ]);
    expect([draft.kept, gate.hasPin(), sqlite.file().includes('Half-typed')]).toEqual([null, false, false]);
  });

  it('all data is all or nothing', async () => {
    const { family, children, sqlite } = await twoChildren();
    sqlite.diskFull = true;
    await expect(family.deleteEverything()).rejects.toThrow();
    expect([children.all().length, ...counts(sqlite)]).toEqual([2, 2, 2, 2, 2, 2, 2]);
  });
});

describe('opening', () => {
  it('can be repeated: it finds what is stored now, and adds no work to a tick', async () => {
    const app = await twoChildren();
    const [{ id }] = app.children.all();
    app.sqlite.rows('DELETE FROM runs;');
    await app.get(Database).read((query) => app.family.load(query));
    expect([app.runs.of(id), app.runs.earningsOf(id).stars]).toEqual([[], 0]);
    const followToday = vi.spyOn(app.runs, 'followToday');
    await app.setClock(Date.now() + 1);
    expect(followToday).toHaveBeenCalledOnce();
  });

  it('refuses a database from a newer version, and leaves it alone', async () => {
    const { sqlite } = await twoChildren();
    sqlite.rows(`PRAGMA user_version = ${MIGRATIONS.length + 1};`);
    const before = sqlite.file();
    expect((await launch(sqlite)).problem).toBe('newerVersion');
    expect(sqlite.file().equals(before)).toBe(true);
  });

  it('reports a damaged database, and leaves it alone', async () => {
    const damaged = (await twoChildren()).sqlite.file().fill(0xff, 4096);
    const sqlite = new PhoneSqlite(damaged);
    expect((await launch(sqlite)).problem).toBe('unreadable');
    expect(sqlite.file().equals(damaged)).toBe(true);
  });

  it('rolls a failed migration back whole, and applies a good one with history intact', async () => {
    const { sqlite } = await twoChildren();
    const before = sqlite.file();
    const addColumn = ['ALTER TABLE children ADD COLUMN extra TEXT;'];
    await expect(
      migrate(await connect(), '2027-01-11', [...MIGRATIONS, addColumn, addColumn]),
    ).rejects.toMatchObject({
      problem: 'upgradeFailed',
    });
    expect(sqlite.file().equals(before)).toBe(true);

    await migrate(await connect(), '2027-01-11', [...MIGRATIONS, addColumn]);
    expect(sqlite.rows('PRAGMA user_version;')).toEqual([{ user_version: MIGRATIONS.length + 1 }]);
    expect(counts(sqlite)).toEqual([2, 2, 2, 2, 2, 2]);
  });

  it('has only migrations that add, written as single statements that every platform reads alike', () => {
    for (const statement of MIGRATIONS.flat()) {
      expect(statement).toMatch(/^(CREATE |ALTER TABLE \w+ ADD |INSERT INTO |UPDATE )[^\n;]*;$/);
    }
  });
});
