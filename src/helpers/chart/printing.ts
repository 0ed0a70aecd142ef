import { inject, Injectable, signal } from '@angular/core';
import { paperFor } from '../../models/chart/paper';
import type { OnProgress } from '../backup/progress';
import { ShareSheet } from '../device/share-sheet';
import { GrownUpAccess } from '../gate/grown-up-access';
import { sendWhileOpen } from '../gate/send-while-open';
import { Media } from '../media/media';
import type { ChartOrder } from './chart-pdf';

/** Makes a chart and hands it over. Its drawing, and the PDF library, load only once Print is opened. */
@Injectable({ providedIn: 'root' })
export class Printing {
  private readonly access = inject(GrownUpAccess);
  private readonly media = inject(Media);
  private readonly shareSheet = inject(ShareSheet);

  /** A grown-up's choice lasts until the app is closed. */
  readonly paper = signal(paperFor(navigator.language));

  /** Fetches the code while a grown-up answers the check. If that fails, `print` says so. */
  prepare(): void {
    import('./chart-pdf').catch(() => undefined);
  }

  /** Gives the name of a file that went to the browser's downloads, and otherwise null. No share sheet opens once it is not wanted. */
  async print(
    order: Omit<ChartOrder, 'paper'>,
    isWanted: () => boolean,
    onProgress: OnProgress,
  ): Promise<string | null> {
    const { makeChartPdf } = await import('./chart-pdf');
    const pdf = await makeChartPdf({ ...order, paper: this.paper() }, this.media, onProgress);
    const file = await this.shareSheet.start(pdf.name, pdf.type);
    try {
      await file.append(pdf);
      const delivery = isWanted() ? await sendWhileOpen(this.access, file) : null;
      return delivery && !this.shareSheet.keepsSentFiles ? pdf.name : null;
    } finally {
      await file.discard();
    }
  }
}
