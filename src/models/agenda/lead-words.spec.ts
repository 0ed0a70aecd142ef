import { expect, it } from 'vitest';
import { at, finishedRun, inEveryZone, inZone, routine, task } from '../examples.fixture';
import { agendaOf } from './agenda';
import { kindWordFor, labelOfOther, phrasesOfLead, titleOfLead } from './lead-words';
import { describeWalk, walkOf } from './time-left';

const MORNING = routine('morning');

const agenda = (time: string, routines = [MORNING], runs = []) => agendaOf(routines, runs, at(time));
const title = (time: string, isOlder: boolean, of = MORNING) =>
  titleOfLead(agenda(time, [of]).lead, isOlder, at(time));
const said = ({ lead }, isOlder: boolean) => phrasesOfLead(lead, isOlder).map(({ text }) => text);

inEveryZone(() => {
  it.each([
    ['2027-01-11 04:30', 'In 1 h 30 min'],
    ['2027-01-11 05:15:01', 'In 45 min'],
    ['2027-01-11 05:59:59', 'In 1 min'],
    ['2027-01-11 23:00', 'In 7 h 0 min'],
  ])('gives an older child the wait at %s in digits', (time, words) => {
    expect([title(time, true), title(time, false)]).toEqual([words, 'Later']);
  });

  it('does not count down a day or more', () => {
    expect(title('2027-01-09 12:00', true, routine('afterSchool'))).toBe('Later');
  });
});

inZone('America/New_York', () => {
  it('counts the hour that the clocks lose or gain', () => {
    expect(title('2027-03-13 23:00', true)).toBe('In 6 h 0 min');
    expect(title('2027-11-06 23:00', true)).toBe('In 8 h 0 min');
  });
});

it.each([true, false])('says nothing ahead of a known task (older: %s)', (isOlder) => {
  const known = routine('morning', {}, [task('A', { known: true })]);
  expect(said(agenda('2027-01-11 07:30'), isOlder)).toEqual(['Morning', 'A']);
  expect(said(agenda('2027-01-11 07:30', [known]), isOlder)).toEqual([]);
});

it('speaks plainly to an older child', () => {
  const run = finishedRun(MORNING, '2027-01-11', at('2027-01-11 07:00'));
  const done = agenda('2027-01-11 07:30', [MORNING], [run]);
  const [over, early] = agenda('2027-01-11 15:30', [
    MORNING,
    routine('afterSchool'),
    routine('bedtime'),
  ]).offers.filter(({ state }) => state !== 'open');
  expect(said(done, true)).toEqual(['Morning', 'Finished']);
  expect(said(agenda('2027-01-11 07:30', []), true)).toEqual(['No routines set up yet']);
  expect(kindWordFor(over, true)).toBe('Morning is over for today');
  expect(kindWordFor(early, true)).toMatch(/^Bedtime today at \d/);
  expect(labelOfOther(early, true)).toBe('Bedtime: not now');
  expect(describeWalk(walkOf(done.lead.offer), true)).toBe('Free time: 90 minutes');
  expect(describeWalk(walkOf(over), true)).toBe('Finish when ready');
});
