import { jsPDF } from 'jspdf';
import { type Chart, chartFileName, chartOf } from '../../models/chart/chart';
import { type Box, layOutChart, type Page, type Part } from '../../models/chart/chart-layout';
import { type Paper, PAPER_SIZES } from '../../models/chart/paper';
import { WEEKDAYS, nameOfWeekday } from '../../models/day';
import type { Routine } from '../../models/routines/routine';
import type { TaskDetails } from '../../models/routines/task';
import { digits, speaking } from '../../models/words';
import { counting, type OnProgress } from '../backup/progress';
import type { Media } from '../media/media';
import { ChartCanvas, OVERHANG } from './chart-canvas';
import { type ChartArt, load, type LoadedImage, loadPhotoOr } from './chart-images';
import { type ChartStyle, styleOf } from './chart-style';

/** Square pictures from the first garden. */
const PLANTS = ['tulips', 'daisies', 'bluebells', 'daisies', 'tulips'];

export interface ChartOrder {
  readonly child: Chart['child'];
  readonly routine: Routine;
  /** Without it, the whole routine is printed. */
  readonly task?: TaskDetails;
  readonly paper: Paper;
  readonly art: ChartArt;
}

export async function makeChartPdf(order: ChartOrder, media: Media, onProgress: OnProgress): Promise<File> {
  const chart = chartOf(order.child, order.routine, order.task);
  const pdf = await new ChartPdf(chart, order, media).draw(onProgress);
  return new File([pdf], chartFileName(chart), { type: 'application/pdf' });
}

/** Lines and boxes are the PDF's own, so they are sharp on any printer. The rest comes from a canvas. */
class ChartPdf {
  private readonly pdf: jsPDF;
  private readonly style: ChartStyle;
  private readonly canvas: ChartCanvas;
  /** By what they show. One that comes again is drawn and stored once. */
  private readonly jpegs = new Map<string, string>();

  constructor(
    private readonly chart: Chart,
    private readonly order: Pick<ChartOrder, 'paper' | 'art'>,
    private readonly media: Media,
  ) {
    const { width, height } = PAPER_SIZES[order.paper];
    this.pdf = new jsPDF({ unit: 'pt', format: [width, height], putOnlyUsedFonts: true, floatPrecision: 2 });
    this.style = styleOf(chart);
    this.canvas = new ChartCanvas(this.style);
  }

  async draw(onProgress: OnProgress): Promise<ArrayBuffer> {
    try {
      const pages = await this.layOut();
      const count = counting(pages.flat().length, onProgress);
      for (const [number, page] of pages.entries()) {
        if (number > 0) this.pdf.addPage();
        this.pdf.setLineCap('round').setLineJoin('round');
        for (const part of page) await this.put(part);
        count(page.length);
      }
      return this.pdf.output('arraybuffer');
    } finally {
      this.canvas.release();
    }
  }

  private async layOut(): Promise<Page[]> {
    const { child, heading, notes, rows } = this.chart;
    await this.canvas.loadFontsFor(
      [
        child.name,
        heading,
        ...notes,
        ...rows.flatMap(({ title, note }, index) => [title, note, digits(index + 1)]),
        ...WEEKDAYS.map((weekday) => nameOfWeekday(weekday, 'short')),
      ].join(' '),
    );
    const direction = speaking().isRightToLeft ? 'rtl' : 'ltr';
    return layOutChart(this.chart, { paper: this.order.paper, direction, measure: this.canvas.measure });
  }

  /** Each picture is waited for in its turn, which lets the page answer taps and keeps one photo in memory. */
  private async put(part: Part): Promise<void> {
    const { canvas, style } = this;
    const { art } = this.order;
    const { photo, avatar } = this.chart.child;
    switch (part.kind) {
      case 'card':
        return this.outline(part, style.line, 1.4);
      case 'tickBox':
        if (!this.chart.child.isOlder) this.star(part);
        return this.outline(part, style.accent, 1.3);
      case 'notDue':
        return this.dash(part);
      case 'words': {
        const box = { ...part, x: part.x - OVERHANG, width: part.width + 2 * OVERHANG };
        return this.image(box, () => canvas.words(part));
      }
      case 'number':
        return this.round(part, style.accent, () => canvas.number(part.text, part));
      case 'picture':
        return this.plate(part, () =>
          loadPhotoOr(this.media, part.look.photo, art.picture(part.look.picture)),
        );
      case 'avatar':
        return this.plate(part, () => loadPhotoOr(this.media, photo, art.avatar(avatar)));
      case 'flowers':
        return this.image(part, async () =>
          canvas.flowers(await Promise.all(PLANTS.map((plant) => load(art.garden(plant)))), part),
        );
    }
  }

  private outline({ x, y, width, height }: Box, colour: string, thickness: number): void {
    const radius = Math.min(width, height) * this.style.roundness;
    this.pdf
      .setDrawColor(colour)
      .setLineWidth(thickness)
      .roundedRect(x, y, width, height, radius, radius, 'S');
  }

  /** Faint, to be ticked over or coloured in. */
  private star({ x, y, width }: Box): void {
    const corners = Array.from({ length: 10 }, (_, at) => {
      const [reach, angle] = [at % 2 ? 0.17 : 0.34, (at * Math.PI) / 5];
      const c = [x + width * (0.5 + reach * Math.sin(angle)), y + width * (0.53 - reach * Math.cos(angle))];
      return { op: at === 0 ? 'm' : 'l', c };
    });
    this.pdf
      .setDrawColor(this.style.line)
      .setLineWidth(0.6)
      .path([...corners, { op: 'h', c: [] }])
      .stroke();
  }

  private dash({ x, y, width, height }: Box): void {
    const middle = y + height / 2;
    this.pdf.setDrawColor(this.style.line).setLineWidth(1.4);
    this.pdf.line(x + width * 0.35, middle, x + width * 0.65, middle);
  }

  private plate(box: Box, loadImage: () => Promise<LoadedImage>): Promise<void> {
    return this.round(box, this.style.line, async () => this.canvas.plate(await loadImage(), box));
  }

  private async round(box: Box, rim: string, draw: () => string | Promise<string>): Promise<void> {
    const radius = box.width / 2;
    const circle = [box.x + radius, box.y + radius, radius] as const;
    this.pdf
      .saveGraphicsState()
      .circle(...circle, null)
      .clip()
      .discardPath();
    await this.image(box, draw);
    this.pdf
      .restoreGraphicsState()
      .setDrawColor(rim)
      .setLineWidth(0.8)
      .circle(...circle, 'S');
  }

  private async image(box: Box, draw: () => string | Promise<string>): Promise<void> {
    const { x, y, ...shows } = box;
    const alias = JSON.stringify(shows);
    const imageData = this.jpegs.get(alias) ?? (await draw());
    this.jpegs.set(alias, imageData);
    this.pdf.addImage(imageData, 'JPEG', x, y, box.width, box.height, alias);
  }
}
