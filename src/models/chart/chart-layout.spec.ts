import fc from 'fast-check';
import { expect, it } from 'vitest';
import { routine, task } from '../examples.fixture';
import { MAX_TASKS } from '../routines/routine';
import { hasWeekday } from '../routines/schedule';
import { MAX_STEP_LENGTH, MAX_TITLE_LENGTH } from '../routines/task';
import { type Chart, chartOf, chartWeekdays } from './chart';
import { type Box, layOutChart, MARGIN, type Page, type Setting } from './chart-layout';
import { KIT, measure, typedText, unspaced } from './chart.fixture';
import { PAPER_SIZES, PAPERS } from './paper';

const SLACK = 0.001;
const MILLIMETRE = 72 / 25.4;
const A4: Setting = { paper: 'a4', direction: 'ltr', measure };

const look = fc.constant({ picture: 'star', photo: null } as const);
const charts: fc.Arbitrary<Chart> = fc.record({
  child: fc.record({ name: typedText(30), isOlder: fc.boolean() }).map((child) => ({ ...KIT, ...child })),
  heading: typedText(MAX_TITLE_LENGTH),
  look,
  notes: fc.array(typedText(40), { maxLength: 3 }),
  tint: fc.constant('morning'),
  rows: fc.array(
    fc.record({
      look,
      title: typedText(MAX_STEP_LENGTH),
      note: fc.constantFrom('', '60 min · Mit einem Erwachsenen zusammen'),
      weekdays: fc.oneof(fc.constant(0b10), fc.integer({ min: 1, max: 127 })),
    }),
    { minLength: 1, maxLength: MAX_TASKS, size: 'max' },
  ),
});
const settings: fc.Arbitrary<Setting> = fc.record({
  paper: fc.constantFrom(...PAPERS),
  direction: fc.constantFrom('ltr', 'rtl'),
  measure: fc.constant(measure),
});

const forAnyChart = (check: (pages: Page[], chart: Chart, setting: Setting) => void) =>
  fc.assert(
    fc.property(charts, settings, (chart, setting) => check(layOutChart(chart, setting), chart, setting)),
    { seed: 23, numRuns: 25 },
  );

const overlap = (a: Box, b: Box) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > SLACK &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > SLACK;

const isInside = (inner: Box, outer: Box) =>
  inner.x >= outer.x - SLACK &&
  inner.y >= outer.y - SLACK &&
  inner.x + inner.width <= outer.x + outer.width + SLACK &&
  inner.y + inner.height <= outer.y + outer.height + SLACK;

const ofKind = (parts: Page, kind: string) => parts.filter((part) => part.kind === kind);
const wordsOf = (parts: Page) => parts.flatMap((part) => (part.kind === 'words' ? [part] : []));
const textOf = (parts: Page) => wordsOf(parts).map(({ lines }) => lines.join(' '));

function chartWith(count: number, title = 'A', isOlder = false): Chart {
  const tasks = Array.from({ length: count }, () => task(title));
  return chartOf({ ...KIT, isOlder }, routine('morning', {}, tasks));
}

it('everything is inside the margins, and nothing covers anything but its card', () =>
  forAnyChart((pages, _, { paper }) => {
    const { width, height } = PAPER_SIZES[paper];
    const printable = { x: MARGIN, y: MARGIN, width: width - 2 * MARGIN, height: height - 2 * MARGIN };
    for (const page of pages) {
      expect(page.filter((part) => !isInside(part, printable))).toEqual([]);
      const clashes = page.flatMap((later, at) =>
        page
          .slice(0, at)
          .filter((part) => overlap(part, later))
          .filter((part) => part.kind !== 'card' || !(later.kind === 'number' || isInside(later, part))),
      );
      expect(clashes).toEqual([]);
    }
  }));

it('each row is whole on one page, in order, with its number, its words and a box under each day it is due', () =>
  forAnyChart((pages, chart) => {
    const cards = pages.flatMap((page) => ofKind(page, 'card').map((card) => ({ page, card })));
    expect(cards).toHaveLength(chart.rows.length);
    cards.forEach(({ page, card }, at) => {
      const row = chart.rows[at];
      const parts = page.filter((part) => overlap(part, card));
      const dayAbove = ({ x, width }: Box) =>
        textOf(page.filter((part) => Math.abs(part.x + part.width / 2 - x - width / 2) < SLACK))[0];
      expect(ofKind(parts, 'number')).toMatchObject([{ text: `${at + 1}` }]);
      expect(ofKind(parts, 'picture')).toHaveLength(1);
      expect(unspaced(textOf(parts).join(''))).toBe(unspaced(row.title + row.note));
      expect(ofKind(parts, 'tickBox').map(dayAbove)).toEqual(
        ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].filter((_, day) => hasWeekday(row.weekdays, day)),
      );
      expect([...ofKind(parts, 'tickBox'), ...ofKind(parts, 'notDue')]).toHaveLength(
        chartWeekdays(chart).length,
      );
    });
  }));

it.each(PAPERS)('on %s, pictures are at least 22 mm, boxes 8 mm, and pages evenly filled', (paper) => {
  for (let count = 1; count <= MAX_TASKS; count++) {
    const pages = layOutChart(chartWith(count), { ...A4, paper });
    const smallest = (kind: string) => Math.min(...ofKind(pages.flat(), kind).map(({ width }) => width));
    const rows = pages.map((page) => ofKind(page, 'card').length);
    expect(smallest('picture')).toBeGreaterThanOrEqual(22 * MILLIMETRE);
    expect(smallest('tickBox')).toBeGreaterThanOrEqual(8 * MILLIMETRE);
    expect(Math.max(...rows) - Math.min(...rows)).toBeLessThanOrEqual(1);
    expect(pages).toHaveLength(Math.ceil(count / 7));
  }
});

it('each of several pages has the heading, the days and its number, and a single page has no number', () => {
  const pages = layOutChart(chartWith(10), A4).map(textOf);
  expect(pages).toEqual(
    [1, 2].map((page) => expect.arrayContaining(['Kit', 'Morning', 'Mon', 'Sun', `Page ${page} of 2`])),
  );
  expect(layOutChart(chartWith(5), A4).flatMap(textOf).join()).not.toContain('Page');
});

it.each(['W'.repeat(80), '书'.repeat(80), 'Put it in '.repeat(8)])(
  'the longest step can be read on the fullest page: %s',
  (title) => {
    const sizes = wordsOf(layOutChart(chartWith(7, title), { ...A4, paper: 'letter' }).flat());
    expect(Math.min(...sizes.map(({ size }) => size))).toBeGreaterThanOrEqual(9);
  },
);

it('right to left, the page is its own mirror image, and typed words keep their direction', () => {
  const chart = chartOf(KIT, routine('morning', {}, [task('Socks'), task('جوارب')]));
  const [[page], [mirror]] = [layOutChart(chart, A4), layOutChart(chart, { ...A4, direction: 'rtl' })];
  page.forEach((part, at) => expect(mirror[at].x + part.width + part.x).toBeCloseTo(PAPER_SIZES.a4.width));
  const directions = (parts: Page) =>
    Object.fromEntries(wordsOf(parts).map(({ lines, direction }) => [lines[0], direction]));
  expect(directions(page)).toMatchObject({ Socks: 'ltr', جوارب: 'rtl', Mon: 'ltr' });
  expect(directions(mirror)).toMatchObject({ Socks: 'ltr', جوارب: 'rtl', Mon: 'rtl' });
});

it('the Older look has no flowers', () => {
  const flowers = (isOlder: boolean) => ofKind(layOutChart(chartWith(1, 'A', isOlder), A4).flat(), 'flowers');
  expect([flowers(false).length, flowers(true).length]).toEqual([1, 0]);
});
