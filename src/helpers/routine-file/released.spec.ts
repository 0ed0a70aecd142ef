import { FILES, home, MORNING, RELEASED } from './home.fixture';
import { readdirSync, readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { wholePictureIn } from '../../models/media/photo';
import { ROUTINE_FILE } from '../../models/routine-file/routine-file';

const FOLDER = `${import.meta.dirname}/released`;

it('has a file of every format', () => {
  expect(readdirSync(FOLDER)).toEqual(
    expect.arrayContaining(Array.from({ length: ROUTINE_FILE.format }, (_, at) => `format-${at + 1}.zip`)),
  );
});

// The web app made this file, after two photos and two voice-overs were added on its screens. It must never
// be regenerated.
it('adds the file of format 1 whole, and still has it after a restart', async () => {
  const first = await home([{ name: 'Sam', starters: false }]);
  await first.add(RELEASED);
  const app = await home(first);
  const { schedule, tasks } = app.routines.get(MORNING);
  expect(schedule).toMatchObject({ startTime: '06:00', endTime: '09:00', weekdays: 127, enabled: true });
  expect(tasks).toMatchObject([
    { titleKey: 'toilet', picture: 'toilet', known: false },
    { titleKey: 'shirt', stars: 2, steps: [{}, { textKey: 'step-top', picture: 'shirt' }, {}] },
    { titleKey: 'toothbrush', timerSeconds: 120 },
    { title: 'Nakrm želvu 🐢', titleKey: null, stars: 3, weekdays: 0b10101, withGrownUp: true },
  ]);
  const { photo, voice, steps } = tasks[1];
  expect(wholePictureIn(photo)).toEqual({ width: 745, height: 993 });
  expect(
    [photo, voice.file, steps[1].photo, steps[1].voice.file].map((name) => app.disk.media.get(name)),
  ).toEqual(
    ['1-whole-745x993.jpg', '2.webm', '3.jpg', '4.webm'].map((name) => Buffer.from(FILES[`media/${name}`])),
  );
});

// The web app made this file, with the fields that a standard routine leaves empty. It must never be regenerated.
it('adds a family’s own routine of format 1 whole', async () => {
  const zip = readFileSync(`${FOLDER}/format-1-own.zip`);
  const first = await home([{ name: 'Sam', starters: false }]);
  await first.add(zip, { routineId: null });
  const app = await home(first);
  const routine = app.routines.of(MORNING.childId).at(-1);
  expect(routine).toMatchObject({
    name: 'Swimming',
    nameKey: null,
    picture: 'swimming',
    schedule: {
      startTime: '16:30',
      endTime: '17:00',
      weekdays: 0b0011111,
      otherTimes: { startTime: '16:30', endTime: '17:00', weekdays: 0b0010000 },
      showTimeLeft: true,
      byHand: true,
    },
    tasks: [
      { title: 'Pack the bag', titleKey: null, steps: [{ text: 'Goggles', textKey: null, picture: null }] },
    ],
  });
  expect(app.disk.media.get(routine.photo)).toEqual(Buffer.from(unzipSync(zip)['media/1.jpg']));
});
