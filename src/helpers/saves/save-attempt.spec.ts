import { launch } from '../launch.fixture';
import { beforeEach, expect, it, vi } from 'vitest';
import { BackingUp } from '../backup/backing-up';
import { Restoring } from '../backup/restoring';
import { MediaAttempt } from './media-attempt';
import { SaveAttempt } from './save-attempt';

const failing = () => Promise.reject(new Error('database or disk is full'));

// Its effect needs a running application.
vi.mock('../device/screen-awake', () => ({ keepScreenAwake: () => undefined }));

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

it('a backup or restore that failed stays so while the child goes on saving, and hides no failed save', async () => {
  const { get } = await launch();
  const [backingUp, attempt] = [get(BackingUp), new SaveAttempt()];
  await backingUp.start(failing);
  await new SaveAttempt().run(Promise.resolve());
  await attempt.run(failing());
  await get(Restoring).checking.start(() => Promise.resolve());
  expect([backingUp.problem(), attempt.problem()]).toEqual([
    expect.stringContaining('No backup was made'),
    expect.stringContaining('out of storage space'),
  ]);
});
