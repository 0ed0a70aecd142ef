import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '../day';
import { lookOf, MAX_TIMER_MINUTES, NEW_STEP } from '../routines/task';
import { isHiddenBySteps } from '../routines/task-form';
import { wholeTask } from '../routines/task.fixture';
import { ATTENTION_SPAN } from '../runs/run';
import { isPlayable } from './held-files';
import { isMediaName, mediaIn, mediaNameFor, mediaTypeOf } from './media';
import { fillingPlate, photoSizeProblem, shownWhole, storedSize, turned, wholePictureIn } from './photo';
import { secondsLeftAfter } from './voice-over';

describe('media names', () => {
  it.each(['../a.jpg', 'a/b.jpg', 'a\\b.jpg', '.jpg', 'a.jpg\n', 'a.html', 'a.svg', 'a'])(
    'refuses %j',
    (name) => {
      expect(isMediaName(name)).toBe(false);
    },
  );

  it.each(['image/jpeg', 'audio/aac', 'audio/webm;codecs=opus', 'audio/mp4;codecs="mp4a.40.2"'])(
    'keeps the type %s',
    (type) => {
      expect(mediaTypeOf(mediaNameFor('a-Z_9', type))).toBe(type.split(';')[0]);
    },
  );

  it('finds them in a task and its steps, and not in its words', () => {
    const voice = { file: 'c.aac', mimeType: 'audio/aac' };
    const task = wholeTask({
      title: 'x.jpg',
      photo: 'a.jpg',
      steps: [{ ...NEW_STEP, photo: 'b.jpg', voice }],
    });
    expect(mediaIn(task).sort()).toEqual(['a.jpg', 'b.jpg', 'c.aac']);
  });
});

describe('a stored photo', () => {
  it.each([
    [3000, 4000, 960, 1280],
    [640, 480, 640, 480],
    [16000, 2000, 1280, 160],
    [1, 9000, 1, 1280],
  ])('of %i×%i is %i×%i', (width, height, ...stored) => {
    expect(Object.values(storedSize({ width, height }))).toEqual(stored);
  });

  it('is as large as the limit allows, and keeps its shape to within a pixel', () => {
    const side = fc.integer({ min: 1, max: 30_000 });
    fc.assert(
      fc.property(side, side, (width, height) => {
        const [stored, longer] = [storedSize({ width, height }), Math.max(width, height)];
        const scale = Math.max(stored.width, stored.height) / longer;
        expect(Math.max(stored.width, stored.height)).toBe(Math.min(longer, 1280));
        expect(Math.abs(stored.width - width * scale)).toBeLessThan(1);
        expect(Math.abs(stored.height - height * scale)).toBeLessThan(1);
      }),
      { seed: 8 },
    );
  });

  it('comes from a file of up to 50 MB', () => {
    expect(photoSizeProblem(50 * 2 ** 20)).toBeNull();
    expect(photoSizeProblem(50 * 2 ** 20 + 1)).toContain('up to 50 MB');
    expect(photoSizeProblem(0)).toContain('empty');
  });

  it('shown whole has every corner inside the plate, also once turned, and can fill the plate again', () => {
    const side = fc.integer({ min: 1, max: 1280 });
    fc.assert(
      fc.property(side, side, (width, height) => {
        const { canvas, picture, mark } = shownWhole({ width, height });
        expect(canvas.height).toBe(canvas.width);
        expect(canvas.width).toBeLessThanOrEqual(1280);
        expect(Math.hypot(picture.width, picture.height)).toBeLessThanOrEqual(canvas.width);
        const name = mediaNameFor(`abcdefgh${mark}`, 'image/jpeg');
        expect(isMediaName(name)).toBe(true);
        expect(fillingPlate(canvas, name)).toMatchObject({ canvas: picture, picture: canvas, mark: '' });
        const onItsSide = { width: picture.height, height: picture.width };
        expect(wholePictureIn(`a${turned(canvas, name).mark}.jpg`)).toEqual(onItsSide);
      }),
      { seed: 8 },
    );
  });
});

it("a step shows its own picture or photo, or else its task's", () => {
  const steps = [NEW_STEP, { ...NEW_STEP, picture: 'socks' }, { ...NEW_STEP, photo: 'step.jpg' }];
  const task = wholeTask({ picture: 'shirt', photo: 'task.jpg', steps });
  expect([0, 1, 2].map((step) => lookOf(task, step))).toEqual([
    { picture: 'shirt', photo: 'task.jpg' },
    { picture: 'socks', photo: null },
    { picture: 'shirt', photo: 'step.jpg' },
  ]);
  expect([[], steps, steps.slice(1)].map((steps) => isHiddenBySteps({ steps }))).toEqual([
    false,
    false,
    true,
  ]);
});

it('the countdown runs from 30 to 0, whatever the clock does', () => {
  expect([-3_600_000, 0, 10_000, 30_000, 3_600_000].map(secondsLeftAfter)).toEqual([30, 30, 20, 0, 0]);
});

it('a run holds its files through the night, and while a child may still be at it', () => {
  const at = (day: number, hour: number, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();
  const monday = (touchedAt: number) => ({ day: '2027-01-11', touchedAt });
  expect(isPlayable(monday(at(11, 7)), at(12, 3, 59))).toBe(true);
  expect(isPlayable(monday(at(11, 7)), at(12, 4))).toBe(false);
  const lastMoment = at(12, 3, 59) + MAX_TIMER_MINUTES * MINUTE + ATTENTION_SPAN;
  expect(isPlayable(monday(at(12, 3, 59)), lastMoment)).toBe(true);
  expect(isPlayable(monday(at(12, 3, 59)), at(12, 7))).toBe(false);
});
