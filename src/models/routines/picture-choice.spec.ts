import { expect, it } from 'vitest';
import { suppliedTitle } from '../supplied-title';
import { stepAfterChoosing, switchAfterChoosing, taskAfterChoosing } from './picture-choice';
import { NEW_STEP, NEW_TASK } from './task';

const choosing = (task, ...pictures) =>
  pictures.reduce((each, picture) => ({ ...each, ...taskAfterChoosing(picture, each, each.picture) }), task);

it('a supplied title follows the picture, saved or not, and an edited one stays', () => {
  const saved = { ...NEW_TASK, picture: 'socks', ...suppliedTitle('socks') };
  expect(choosing(NEW_TASK, 'socks', 'shoes')).toMatchObject(suppliedTitle('shoes'));
  expect(choosing(saved, 'shoes')).toMatchObject(suppliedTitle('shoes'));
  expect(choosing({ ...saved, title: 'Put on socks now' }, 'shoes').title).toBe('Put on socks now');
});

it('so do a step’s words, unless its own picture is chosen again', () => {
  const top = { ...NEW_STEP, picture: 'shirt', text: 'Your top', textKey: 'step-top' } as const;
  expect(stepAfterChoosing('shoes', stepAfterChoosing('socks', NEW_STEP))).toMatchObject({
    text: 'Put on shoes',
    textKey: 'shoes',
  });
  expect(stepAfterChoosing('shoes', { ...NEW_STEP, text: 'Left foot' }).text).toBe('Left foot');
  expect(stepAfterChoosing('shirt', top)).toEqual(top);
  expect(stepAfterChoosing('dress', top).text).toBe('Put on your dress');
});

it('another picture switches "With a grown-up" back, but only if the medicine switched it on', () => {
  expect(choosing(NEW_TASK, 'medicine', 'medicine').withGrownUp).toBe(true);
  expect(choosing(NEW_TASK, 'medicine', 'medicine', 'toothbrush').withGrownUp).toBe(false);
  expect(choosing({ ...NEW_TASK, withGrownUp: true }, 'medicine', 'toothbrush').withGrownUp).toBe(true);
});

it('it stays on while a step has the medicine picture, and goes with that step', () => {
  const withStep = { ...NEW_TASK, steps: [stepAfterChoosing('medicine', NEW_STEP)] };
  const task = choosing({ ...withStep, ...switchAfterChoosing('medicine', withStep) }, 'toothbrush');
  expect(task.withGrownUp).toBe(true);
  expect(switchAfterChoosing(null, { ...task, steps: [] }).withGrownUp).toBe(false);
});
