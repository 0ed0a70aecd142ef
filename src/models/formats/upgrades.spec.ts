import { expect, it } from 'vitest';
import { CLEAN_RECORD } from '../gate/gate-record';
import { NEW_STEP } from '../routines/task';
import { wholeTask } from '../routines/task.fixture';
import { queued } from '../runs/run-record';
import { upgradedRow } from './upgrades';

const json = (table, column, value, more = {}) =>
  JSON.parse(upgradedRow(table, { ...more, [column]: JSON.stringify(value) }, 2)[column]);

it('gives the starter steps of 0.1 their pictures, where a grown-up has not changed the words', () => {
  const steps = json('tasks', 'steps', ['Underwear and socks', 'Your blue top', 'Trousers or skirt']);
  expect(steps.map(({ picture }) => picture)).toEqual(['underwear-and-socks', null, 'trousers-or-skirt']);
  expect(steps[1]).toEqual({ ...NEW_STEP, id: 's1', text: 'Your blue top' });
});

it('moves the step and timer that 0.1 kept beside a queue onto its first task', () => {
  const task = { id: 'a', title: 'Put on shoes', picture: 'shoes', steps: [], timerSeconds: 60, stars: 1 };
  const timer = { state: 'paused', leftMs: 5 };
  const whole = queued(wholeTask({ ...task, titleKey: 'shoes' }));
  expect(json('runs', 'place', { queue: [task, { ...task, skipped: true }], step: 1, timer })).toEqual({
    excused: [],
    tasks: [
      { ...whole, step: 1, timer },
      { ...whole, skipped: true },
    ],
  });
});

it('completes the gate’s record and each editor’s draft', () => {
  const edit = (edit) => json('settings', 'value', { url: '/x', edit }, { name: 'draft' }).edit;
  expect(json('settings', 'value', { misses: 1, pausedUntil: null }, { name: 'gate' })).toEqual({
    ...CLEAN_RECORD,
    misses: 1,
    mustType: true,
  });
  expect(edit({ title: 'Hop', steps: ['Left'] })).toMatchObject({
    titleKey: null,
    weekdays: 127,
    steps: [{ text: 'Left' }],
  });
  expect(edit({ title: 'Pizza night', cost: '5' }).titleKey).toBe('pizza');
  expect(edit({ name: 'Kit', buddy: 'fox' })).toEqual({
    name: 'Kit',
    buddy: 'fox',
    photo: null,
    voiceLanguage: null,
    nudge: false,
    isOlder: false,
  });
  expect(edit({ startTime: '07:00' })).toEqual({
    startTime: '07:00',
    otherTimes: null,
    showTimeLeft: false,
    byHand: false,
    remind: false,
  });
  expect(json('settings', 'value', null, { name: 'draft' })).toBeNull();
});

it('keeps the default times under their new name, and leaves a damaged value as it is', () => {
  expect(upgradedRow('settings', { name: 'usualTimes', value: '{}' }, 2)).toEqual({
    name: 'defaultTimes',
    value: '{}',
  });
  expect(upgradedRow('runs', { place: '{"queue":[' }, 2)).toMatchObject({ place: '{"queue":[' });
});
