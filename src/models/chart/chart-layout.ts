import { nameOfWeekday } from '../day';
import type { Look } from '../media/media';
import type { Size } from '../media/photo';
import { hasWeekday } from '../routines/schedule';
import { digits, dot, t } from '../words';
import { type Chart, type ChartRow, chartWeekdays } from './chart';
import { type Direction, directionOf, fitWords, type Measure } from './fitted-words';
import { type Paper, PAPER_SIZES } from './paper';

// Lengths are in points, from the page's top left corner. A page is laid out left to right, and then mirrored.

/** Half an inch, which home printers can reach. */
export const MARGIN = 36;
/** One more would make the pictures too small to tell apart from across a room. */
export const MAX_ROWS_ON_PAGE = 7;

const HEADER = 76;
const DAY_NAMES = 28;
const FOOTER = 30;
const TALLEST_ROW = 136;
const ROW_GAP = 7;
const ROW_PADDING = 6;
const BADGE = 28;
const GAP = 10;
const ALL_DAYS = 210;
const WIDEST_DAY = 44;

export interface Box extends Size {
  readonly x: number;
  readonly y: number;
}

export interface Words extends Box {
  readonly kind: 'words';
  readonly lines: readonly string[];
  readonly size: number;
  readonly direction: Direction;

  readonly ink: 'text' | 'soft' | 'accent';
}

/** One thing on a page. Later ones lie over earlier ones. */
export type Part =
  | Words
  | (Box & { readonly kind: 'picture'; readonly look: Look })
  | (Box & { readonly kind: 'number'; readonly text: string })
  | (Box & { readonly kind: 'avatar' | 'card' | 'tickBox' | 'notDue' | 'flowers' });

export type Page = readonly Part[];

export interface Setting {
  readonly paper: Paper;
  readonly direction: Direction;
  readonly measure: Measure;
}

/** Every page has the heading and the days, and no row is split between two. */
export function layOutChart(chart: Chart, setting: Setting): Page[] {
  const counts = rowsOnPages(chart.rows.length);
  const layout = new Layout(chart, setting, counts[0] ?? 1);
  const header = layout.header();
  let done = 0;
  return counts.map((count, page) => {
    const rows = chart.rows.slice(done, done + count).flatMap((row, at) => layout.row(row, done + at, at));
    done += count;
    const parts = [...header, ...rows, ...layout.footer(page + 1, counts.length)];
    return setting.direction === 'rtl' ? parts.map((part) => mirrored(part, setting.paper)) : parts;
  });
}

/** As few pages as will do, sharing the rows evenly, so that the last is never left with one. */
function rowsOnPages(rows: number): number[] {
  const pages = Math.ceil(rows / MAX_ROWS_ON_PAGE);
  return Array.from({ length: pages }, (_, page) => Math.ceil((rows - page) / pages));
}

function mirrored(part: Part, paper: Paper): Part {
  return { ...part, x: PAPER_SIZES[paper].width - part.x - part.width };
}

function square(x: number, middle: number, side: number): Box {
  return { x, y: middle - side / 2, width: side, height: side };
}

/** Puts blocks of words one under another, about a middle. */
function stacked(blocks: readonly Words[], x: number, middle: number): Words[] {
  let y = middle - blocks.reduce((sum, { height }) => sum + height, 0) / 2;
  return blocks
    .filter(({ lines }) => lines.length > 0)
    .map((block) => {
      y += block.height;
      return { ...block, x, y: y - block.height };
    });
}

class Layout {
  private readonly right: number;
  private readonly bottom: number;
  private readonly rowHeight: number;
  private readonly columns: readonly { weekday: number; middle: number }[];
  private readonly dayWidth: number;
  private readonly daysLeft: number;

  constructor(
    private readonly chart: Chart,
    private readonly setting: Setting,
    rowsOnPage: number,
  ) {
    const { width, height } = PAPER_SIZES[setting.paper];
    const weekdays = chartWeekdays(chart);
    this.right = width - MARGIN;
    this.bottom = height - MARGIN;
    const room = this.bottom - MARGIN - HEADER - DAY_NAMES - FOOTER;
    this.rowHeight = Math.min(TALLEST_ROW, room / rowsOnPage);
    this.dayWidth = Math.min(WIDEST_DAY, ALL_DAYS / weekdays.length);
    this.daysLeft = this.right - ROW_PADDING - weekdays.length * this.dayWidth;
    this.columns = weekdays.map((weekday, at) => ({
      weekday,
      middle: this.daysLeft + (at + 0.5) * this.dayWidth,
    }));
  }

  header(): Part[] {
    const { heading, look, child, notes } = this.chart;
    const middle = MARGIN + HEADER / 2;
    const left = MARGIN + HEADER + GAP;
    const width = this.right - HEADER - GAP - left;
    const name = this.typed(child.name, { width, height: 21 }, 16, 'accent');
    const when = this.words(notes.join(` ${dot()} `), { width, height: 15 }, 11, 'soft');
    const title = this.typed(heading, { width, height: HEADER - name.height - when.height }, 32, 'text');
    return [
      { kind: 'avatar', ...square(MARGIN, middle, HEADER) },
      ...stacked([name, title, when], left, middle),
      { kind: 'picture', look, ...square(this.right - HEADER, middle, HEADER) },
      ...this.dayNames(MARGIN + HEADER + DAY_NAMES * 0.58),
    ];
  }

  row({ look, title, note, weekdays }: ChartRow, index: number, placeOnPage: number): Part[] {
    const y = MARGIN + HEADER + DAY_NAMES + placeOnPage * this.rowHeight;
    const height = this.rowHeight - ROW_GAP;
    const middle = y + height / 2;
    const x = MARGIN + BADGE / 2;
    const picture = square(MARGIN + BADGE + ROW_PADDING, middle, height - 2 * ROW_PADDING);
    const left = picture.x + picture.width + GAP;
    const width = this.daysLeft - ROW_PADDING - left;
    const small = this.words(note, { width, height: picture.height / 3 }, 10.5, 'soft');
    const large = this.typed(title, { width, height: picture.height - small.height }, 21, 'text');
    const side = this.dayWidth * 0.8;
    return [
      { kind: 'card', x, y, width: this.right - x, height },
      { kind: 'number', text: digits(index + 1), ...square(MARGIN, middle, BADGE) },
      { kind: 'picture', look, ...picture },
      ...stacked([large, small], left, middle),
      ...this.columns.map((column): Part => ({
        kind: hasWeekday(weekdays, column.weekday) ? 'tickBox' : 'notDue',
        ...square(column.middle - side / 2, middle, side),
      })),
    ];
  }

  footer(page: number, pages: number): Part[] {
    const y = this.bottom - FOOTER;
    const width = FOOTER * 5;
    const flowers: Part = { kind: 'flowers', x: (MARGIN + this.right - width) / 2, y, width, height: FOOTER };
    const text = pages > 1 ? t('Page {page} of {pages}', { page, pages }) : '';
    const count = this.words(text, { width, height: FOOTER }, 10, 'soft');
    return [
      ...(this.chart.child.isOlder ? [] : [flowers]),
      ...stacked([count], this.right - ROW_PADDING - count.width, y + FOOTER / 2),
    ];
  }

  /** All in one size, and each on one line. */
  private dayNames(middle: number): Words[] {
    const nameOf = (weekday: number): string => nameOfWeekday(weekday, 'short');
    const widest = Math.max(...this.columns.map(({ weekday }) => this.setting.measure(nameOf(weekday))));
    const size = Math.min(13, (this.dayWidth - 5) / widest);
    return this.columns.flatMap((column) => {
      const name = this.words(nameOf(column.weekday), { width: this.dayWidth, height: 20 }, size, 'text');
      return stacked([name], column.middle - name.width / 2, middle);
    });
  }

  private typed(text: string, room: Size, largest: number, ink: Words['ink']): Words {
    return { ...this.words(text, room, largest, ink), direction: directionOf(text, this.setting.direction) };
  }

  private words(text: string, room: Size, largest: number, ink: Words['ink']): Words {
    const { direction, measure } = this.setting;
    return { kind: 'words', ...fitWords(text, room, largest, measure), x: 0, y: 0, direction, ink };
  }
}
