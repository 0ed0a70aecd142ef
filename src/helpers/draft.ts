import { Injectable } from '@angular/core';

/** The unsaved edit that the gate interrupted, kept in memory until a grown-up is back. */
@Injectable({ providedIn: 'root' })
export class Draft {
  private kept: { readonly url: string; readonly edit: unknown } | null = null;

  get url(): string | undefined {
    return this.kept?.url;
  }

  keep(url: string, edit: unknown): void {
    this.kept = { url, edit };
  }

  take(url: string): unknown {
    const edit = this.kept?.url === url ? this.kept.edit : undefined;
    this.kept = null;
    return edit;
  }
}
