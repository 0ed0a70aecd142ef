import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE, shiftDay, timeOf, weekdayOf } from '../day';
import { at, finishedRun, inEveryZone, inZone, routine, startRun } from '../examples.fixture';
import { todayOf } from '../routines/due';
import { afterCheer, finishTask } from '../runs/run';
import { agendaOf, describeStart, othersOf } from './agenda';
import { nextScreen, runForHandover } from './next-screen';

const [morning, afterSchool, bedtime] = [routine('morning'), routine('afterSchool'), routine('bedtime')];
const all = [morning, afterSchool, bedtime];
const [MON, TUE, SAT] = ['2027-01-11', '2027-01-12', '2027-01-16'];
const FRIDAY = 1 << 4;

function lead(routines, runs, time) {
  const { state, offer } = agendaOf(routines, runs, at(time)).lead;
  return offer ? `${state} ${offer.routineId} ${offer.day}` : state;
}

const open = (routines, runs, time) =>
  agendaOf(routines, runs, at(time))
    .offers.filter(({ state }) => state === 'open')
    .map(({ routineId }) => routineId)
    .join();

const halfDone = (of, time) => finishTask(startRun(of, time.slice(0, 10), at(time)), 'A', at(time));

inEveryZone(() => {
  describe('a day', () => {
    it('is the local date, but yesterday until 04:00', () => {
      const days = ['00:00', '03:59', '04:00', '23:59'].map((time) => todayOf(all, at(`${TUE} ${time}`)));
      expect(days).toEqual([MON, MON, TUE, TUE]);
      expect([MON, '2027-01-17'].map(weekdayOf)).toEqual([0, 6]);
    });

    it('begins sooner if Morning opens sooner', () => {
      const early = [routine('morning', { startTime: '04:15' }), bedtime];
      expect(['03:14', '03:15'].map((time) => open(early, [], `${TUE} ${time}`))).toEqual([
        'bedtime',
        'morning',
      ]);
    });

    it('shifts with the calendar across clock changes', () => {
      for (let days = 0; days < 730; days++) {
        const utc = (offset) => new Date(Date.UTC(2027, 0, 1 + offset)).toISOString().slice(0, 10);
        expect(shiftDay(utc(days), 1)).toBe(utc(days + 1));
      }
    });

    it("makes Bedtime at 00:10 on Tuesday Monday's, and leaves Tuesday's for 19:30", () => {
      expect(agendaOf(all, [], at(`${TUE} 00:10`)).offers.at(-1)).toMatchObject({ day: MON, state: 'open' });
      const run = finishedRun(bedtime, MON, at(`${TUE} 00:15`));
      expect(lead(all, [run], `${TUE} 19:30`)).toBe(`start bedtime ${TUE}`);
    });

    it('offers no second Bedtime after one finished at 00:03', () => {
      const run = finishedRun(bedtime, MON, at(`${TUE} 00:03`));
      const states = othersOf(agendaOf(all, [run], at(`${TUE} 00:04`))).map(({ state }) => state);
      expect(states).toEqual(['over', 'over', 'done']);
    });
  });

  describe('a window', () => {
    it('includes its start and excludes its end', () => {
      const done = [finishedRun(morning, MON, at(`${MON} 05:30`))];
      expect(lead([morning], [], `${MON} 05:59`)).toBe(`later morning ${MON}`);
      expect(lead([morning], [], `${MON} 06:00`)).toBe(`start morning ${MON}`);
      expect(lead([morning], done, `${MON} 08:59`)).toBe(`done morning ${MON}`);
      expect(lead([morning], done, `${MON} 09:00`)).toBe(`later morning ${TUE}`);
    });

    it.each([
      ['ends', { startTime: '20:00', endTime: '00:30' }],
      ['starts', { startTime: '00:05', endTime: '00:30' }],
    ])('that %s after midnight belongs to the evening before', (_, times) => {
      const late = routine('bedtime', { ...times, weekdays: FRIDAY });
      expect(lead([late], [], '2027-01-09 00:10')).toBe('start bedtime 2027-01-08');
      expect(lead([late], [], '2027-01-08 00:10')).toBe('later bedtime 2027-01-08');
    });

    it('outlasts the day if it was set to', () => {
      const long = routine('bedtime', { endTime: '05:00' });
      expect(['04:59', '05:00'].map((time) => open([long], [], `${TUE} ${time}`))).toEqual(['bedtime', '']);
    });
  });

  describe('a routine is open', () => {
    it.each([
      [`${MON} 04:59`, ''],
      [`${MON} 05:00`, 'morning'],
      [`${MON} 07:30`, 'morning'],
      [`${MON} 12:00`, 'morning'],
      [`${MON} 14:00`, 'morning,afterSchool'],
      [`${MON} 15:00`, 'afterSchool'],
      [`${MON} 18:00`, 'afterSchool,bedtime'],
      [`${MON} 19:20`, 'bedtime'],
      [`${TUE} 03:59`, 'bedtime'],
      [`${TUE} 04:00`, ''],
      [`${SAT} 17:00`, 'morning'],
      [`${SAT} 19:20`, 'bedtime'],
    ])('at %s: %s', (time, kinds) => expect(open(all, [], time)).toBe(kinds));

    it('to its own end, whatever begins before that', () => {
      const routines = [routine('afterSchool', { endTime: '19:30' }), bedtime];
      expect(['19:29', '19:30'].map((time) => open(routines, [], `${MON} ${time}`))).toEqual([
        'afterSchool,bedtime',
        'bedtime',
      ]);
    });

    it('beyond that while the child is at it', () => {
      const run = halfDone(morning, `${MON} 14:50`);
      expect(['15:19', '15:20'].map((time) => lead(all, [run], `${MON} ${time}`))).toEqual([
        `start morning ${MON}`,
        `start afterSchool ${MON}`,
      ]);
      expect(open(all, [run], `${MON} 15:20`)).toBe('afterSchool');
    });

    it('never when empty or switched off, started or not', () => {
      const routines = [routine('morning', { enabled: false }), routine('bedtime', {}, [])];
      const agenda = agendaOf(routines, [halfDone(morning, `${MON} 07:29`)], at(`${MON} 07:30`));
      expect(agenda).toMatchObject({ lead: { state: 'none' }, offers: [] });
    });

    it('within its window whatever the times, and never more than an hour before', () => {
      const time = fc.nat(1439).map(timeOf);
      let inWindow = 0;
      fc.assert(
        fc.property(time, time, fc.nat(365 * 1440), (startTime, endTime, minutes) => {
          fc.pre(startTime !== endTime);
          const now = at('2027-01-01 00:00') + minutes * MINUTE;
          const { offers, today } = agendaOf([morning, routine('bedtime', { startTime, endTime })], [], now);
          expect(offers.filter(({ day }) => day === today).map(({ routineId }) => routineId)).toEqual([
            'morning',
            'bedtime',
          ]);
          for (const { state, window, minute } of offers) {
            if (minute < window.start - 60) expect(state).toBe('early');
            if (minute < window.start || minute >= window.end) continue;
            expect(state).toBe('open');
            inWindow++;
          }
        }),
        { seed: 10 },
      );
      expect(inWindow).toBeGreaterThan(20);
    });
  });

  describe('Routine Home leads with', () => {
    it('Bedtime at 19:30, after After school was left at 17:40', () => {
      expect(lead(all, [halfDone(afterSchool, `${MON} 17:40`)], `${MON} 19:30`)).toBe(`start bedtime ${MON}`);
    });

    it('an unfinished routine for an hour after its window', () => {
      expect(['09:59', '10:00'].map((time) => lead(all, [], `${MON} ${time}`))).toEqual([
        `start morning ${MON}`,
        `later afterSchool ${MON}`,
      ]);
    });

    it('an unfinished routine over a finished one in its window', () => {
      const long = routine('afterSchool', { endTime: '19:30' });
      const done = finishedRun(long, MON, at(`${MON} 16:00`));
      expect(lead([long, bedtime], [], `${MON} 19:10`)).toBe(`start afterSchool ${MON}`);
      expect(lead([long, bedtime], [done], `${MON} 19:10`)).toBe(`start bedtime ${MON}`);
    });

    it('"Later" and its time, up to a week ahead, passing over what was finished early', () => {
      const when = (routines, time) => describeStart(agendaOf(routines, [], at(time)).lead.offer);
      expect(when([routine('morning', { weekdays: FRIDAY })], '2027-01-08 10:00')).toMatch(
        /^Morning on Friday at 0?6:00/,
      );
      expect(when(all, `${MON} 23:00`)).toMatch(/^Morning tomorrow at 0?6:00/);
      expect(when(all, `${TUE} 00:30`)).toMatch(/^[\w ]+ today at 0?6:00/);
      expect(lead(all, [finishedRun(afterSchool, MON, at(`${MON} 14:10`))], `${MON} 14:20`)).toBe(
        `later bedtime ${MON}`,
      );
    });

    it('today, whatever is dated in the future', () => {
      const future = [halfDone(bedtime, `${TUE} 19:20`), finishedRun(morning, TUE, at(`${TUE} 07:10`))];
      expect(lead(all, future, `${MON} 07:30`)).toBe(`start morning ${MON}`);
      expect(lead(all, future, `${MON} 23:30`)).toBe(`later morning ${TUE}`);
    });
  });

  describe('a screen', () => {
    const way = ({ screen, run, ...lastTap }, time, rewardDue = false) => {
      const agenda = agendaOf(all, run ? [run] : [], at(time));
      return nextScreen({ name: screen, run }, { agenda, lastTap, rewardDue }, at(time))?.name ?? 'stay';
    };

    it('keeps a task through midnight, and gives way to the morning', () => {
      const player = { screen: 'player', run: halfDone(bedtime, `${MON} 21:45`) };
      expect([`${TUE} 00:02`, `${TUE} 07:10`].map((time) => way(player, time))).toEqual(['stay', 'home']);
    });

    it('never hides the routine that is due behind an old task', () => {
      const player = { screen: 'player', run: halfDone(morning, `${MON} 08:00`) };
      expect([`${MON} 12:00`, `${MON} 16:00`].map((time) => way(player, time))).toEqual(['stay', 'home']);
    });

    it('with no task gives way once it has been left, and something else is due', () => {
      const run = afterCheer(finishedRun(bedtime, MON, at(`${MON} 20:00`)), at(`${MON} 20:00`));
      for (const place of [
        { screen: 'complete', run },
        { screen: 'garden', day: MON, touchedAt: run.touchedAt },
      ])
        expect([`${MON} 20:29`, `${TUE} 07:10`].map((time) => way(place, time))).toEqual(['stay', 'home']);
      expect(way({ screen: 'garden', day: MON, touchedAt: at(`${MON} 13:00`) }, `${MON} 15:00`)).toBe('home');
    });

    it.each(['garden', 'calm', 'jar', 'reward', 'stars'])(
      "named %s, left on Monday at 20:00, gives way to Tuesday's morning at 07:10",
      (screen) => {
        const place = { screen, day: MON, touchedAt: at(`${MON} 20:00`) };
        expect([`${MON} 20:01`, `${TUE} 07:10`].map((time) => way(place, time))).toEqual(['stay', 'home']);
        expect(lead(all, [], `${TUE} 07:10`)).toBe(`start morning ${TUE}`);
      },
    );

    it('celebrates a reward from Routine Home, after any missed Routine Complete', () => {
      const run = finishedRun(morning, MON, at(`${MON} 08:00`));
      const screens = [
        { screen: 'home', run },
        { screen: 'home', run: afterCheer(run, run.touchedAt) },
        { screen: 'player', run: halfDone(morning, `${MON} 08:00`) },
      ];
      expect(screens.map((screen) => way(screen, `${MON} 08:01`, true))).toEqual([
        'complete',
        'reward',
        'stay',
      ]);
    });

    it('hands a sibling their task, unless nothing leads or they are owed a cheer', () => {
      const handed = (time, ...runs) => runForHandover(agendaOf(all, runs, at(`${MON} ${time}`)))?.routineId;
      expect([
        handed('07:30'),
        handed('12:00'),
        handed('15:30', finishedRun(morning, MON, at(`${MON} 08:00`))),
      ]).toEqual(['morning', undefined, undefined]);
    });

    it('owes a missed Routine Complete for the rest of the day', () => {
      const run = finishedRun(morning, MON, at(`${MON} 08:00`));
      expect([`${MON} 19:30`, `${TUE} 07:00`].map((time) => way({ screen: 'home', run }, time))).toEqual([
        'complete',
        'stay',
      ]);
      expect(way({ screen: 'player', run }, `${MON} 08:00`)).toBe('complete');
      expect(way({ screen: 'complete', run }, `${MON} 19:30`)).toBe('stay');
    });
  });
});

inZone('America/New_York', () => {
  it('19:30 is still today, although UTC has moved on', () => {
    expect(lead(all, [], '2027-01-12 00:30Z')).toBe(`start bedtime ${MON}`);
  });

  it('01:30 comes twice, and is one run', () => {
    const night = routine('morning', { startTime: '01:00', endTime: '02:00' });
    expect(lead([night], [], '2027-11-07 01:30-04:00')).toBe('start morning 2027-11-07');
    const done = finishedRun(night, '2027-11-07', at('2027-11-07 01:30-04:00'));
    expect(lead([night], [done], '2027-11-07 01:30-05:00')).toBe('done morning 2027-11-07');
  });
});
