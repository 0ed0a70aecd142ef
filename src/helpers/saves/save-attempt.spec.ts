import '../launch.fixture';
import { beforeEach, expect, it, vi } from 'vitest';
import { MediaAttempt } from './media-attempt';
import { SaveAttempt } from './save-attempt';

const failing = () => Promise.reject(new Error('database or disk is full'));

beforeEach(() => void vi.spyOn(console, 'warn').mockReturnValue());

it('a failure goes once a later save has worked, whichever part of the app made it', async () => {
  const [first, second] = [new SaveAttempt(), new SaveAttempt()];
  await first.run(failing());
  await second.run(failing());
  expect(first.problem()).toContain('out of storage space');
  await second.run(Promise.resolve());
  expect([first.problem(), second.problem()]).toEqual([null, null]);
});

it('it stays after a save that began before it, and after a job that saves nothing', async () => {
  const attempt = new SaveAttempt();
  let finish;
  const earlier = new SaveAttempt().run(new Promise((resolve) => (finish = resolve)));
  await attempt.run(failing());
  finish();
  await earlier;
  await new MediaAttempt().run(Promise.resolve());
  expect(attempt.problem()).toContain('out of storage space');
});
