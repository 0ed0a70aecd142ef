import { launch } from '../launch.fixture';
import { describe, expect, it, vi } from 'vitest';
import { Database } from './database';
import { sql } from './sql';

describe('a change that is stored but cannot be shown', () => {
  const names = (app) => app.children.all().map(({ name }) => name);
  const rename = (app) =>
    app.get(Database).commit(() => [
      {
        statements: [sql("UPDATE children SET name = 'Sam';")],
        show: () => Promise.reject(new Error('No answer')),
      },
    ]);

  it('counts as saved, and memory catches up', async () => {
    const app = await launch();
    await app.addChild('Kit');
    await rename(app);
    expect(names(app)).toEqual(['Sam']);
  });

  it('lets no later plan run until memory has caught up', async () => {
    const app = await launch();
    await app.addChild('Kit');
    const reading = vi.spyOn(app.sqlite, 'query').mockImplementation(() => {
      throw new Error('No answer');
    });
    await rename(app);
    const seen = [];
    const next = () => app.get(Database).commit(() => (seen.push(...names(app)), []));
    await expect(next()).rejects.toThrow('No answer');
    reading.mockRestore();
    await next();
    expect(seen).toEqual(['Sam']);
  });
});
