import { describe, expect, it } from 'vitest';
import { PhoneSqlite } from './phone-sqlite.fixture';

describe.each(['android', 'ios'] as const)('the stand-in for SQLite on %s', (platform) => {
  const set = (statement: string) => ({ set: [{ statement, values: [] }] });
  async function opened() {
    const sqlite = new PhoneSqlite(undefined, platform);
    for (const method of ['createConnection', 'open']) await sqlite.call(method, {});
    return sqlite;
  }

  it('binds numbers and heads rows as that platform does', async () => {
    const sqlite = await opened();
    const { values } = await sqlite.call('query', {
      statement: `SELECT '?' || typeof(?) AS t;`,
      values: [1],
    });
    expect(values).toEqual(
      platform === 'ios' ? [{ ios_columns: ['t'] }, { t: '?real' }] : [{ t: '?integer' }],
    );
  });

  it('runs only the first statement of an entry', async () => {
    const sqlite = await opened();
    await sqlite.call('executeSet', set('CREATE TABLE a (x); CREATE TABLE b (x);'));
    expect(sqlite.rows('SELECT name FROM sqlite_master;')).toEqual([{ name: 'a' }]);
  });

  it('refuses a write that returns rows, an empty set, and VACUUM in a transaction', async () => {
    const sqlite = await opened();
    await expect(sqlite.call('executeSet', set('PRAGMA secure_delete = ON;'))).rejects.toThrow('another row');
    await expect(sqlite.call('executeSet', { set: [] })).rejects.toThrow('non-empty');
    await expect(sqlite.call('execute', { statements: 'VACUUM;' })).rejects.toThrow('within a transaction');
    await sqlite.call('execute', { statements: 'VACUUM;', transaction: false });
  });

  it('refuses a query once the connection has been closed', async () => {
    const sqlite = await opened();
    await sqlite.call('checkConnectionsConsistency', {});
    await expect(sqlite.call('query', { statement: 'SELECT 1;', values: [] })).rejects.toThrow(
      'No available',
    );
  });
});
