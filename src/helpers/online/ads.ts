import { Injectable, signal } from '@angular/core';
import { withTimeout } from 'es-toolkit/promise';
import { SECOND } from '../../models/day';
import { noteError } from '../errors';
import { readKeys } from './keys';

type Plugin = typeof import('@capacitor-community/admob');

const LOAD_LIMIT = 8 * SECOND;
/** A plugin that hangs must not keep a child from their routine. */
const REMOVAL_LIMIT = SECOND;

/**
 * The one banner. It is a native view over the page, so no route or style can hide it. Its slot opens
 * before the ad is asked for, or the ad would land on a button under a finger.
 */
@Injectable({ providedIn: 'root' })
export class Ads {
  private readonly bannerId = readKeys().bannerId;
  private readonly slot = signal(false);
  private started: Promise<Plugin> | undefined;
  /** Set from the request for a banner until its removal. */
  private asked: Plugin | undefined;
  private removed: Promise<void> = Promise.resolve();
  private deadline: ReturnType<typeof setTimeout> | undefined;
  private gaveUp = false;

  readonly offered = this.bannerId !== undefined;
  readonly slotOpen = this.slot.asReadonly();

  /** An ad that failed or was slow is not asked for again until the next visit to grown-up mode. */
  beginVisit(): void {
    this.gaveUp = false;
  }

  show(): void {
    if (!this.bannerId || this.slot() || this.gaveUp || !navigator.onLine) return;
    this.slot.set(true);
    this.deadline = setTimeout(() => this.giveUp(), LOAD_LIMIT);
    this.ask(this.bannerId).catch((error: unknown) => {
      noteError(error);
      this.giveUp();
    });
  }

  /** Settles once the banner is off the screen. */
  hide(): Promise<void> {
    clearTimeout(this.deadline);
    this.slot.set(false);
    if (this.asked) this.remove(this.asked);
    this.asked = undefined;
    return this.removed;
  }

  /** Removes a banner that an earlier load of the page asked for. Both platforms allow that before `initialize`. */
  removeLeftOver(): void {
    if (!this.offered) return;
    import('@capacitor-community/admob')
      .then((plugin) => {
        if (!this.asked) this.remove(plugin);
      })
      .catch(noteError);
  }

  private async ask(adId: string): Promise<void> {
    this.started ??= this.start().catch((error: unknown) => {
      this.started = undefined;
      throw error;
    });
    const [plugin] = await Promise.all([this.started, this.removed]);
    // On Android, a second request while there is a banner never settles.
    if (!this.slot() || this.asked) return;
    this.asked = plugin;
    const { AdMob, BannerAdPosition, BannerAdSize } = plugin;
    await AdMob.showBanner({
      adId,
      adSize: BannerAdSize.BANNER,
      position: BannerAdPosition.BOTTOM_CENTER,
      npa: true,
    });
    // The grown-up may have left while the banner was being made.
    if (!this.slot()) this.remove(plugin);
  }

  private async start(): Promise<Plugin> {
    const plugin = await import('@capacitor-community/admob');
    const { AdMob, BannerAdPluginEvents, MaxAdContentRating } = plugin;
    await AdMob.initialize({
      tagForChildDirectedTreatment: true,
      tagForUnderAgeOfConsent: true,
      maxAdContentRating: MaxAdContentRating.General,
    });
    await AdMob.addListener(BannerAdPluginEvents.FailedToLoad, () => this.giveUp());
    await AdMob.addListener(BannerAdPluginEvents.Loaded, () => {
      if (this.slot()) clearTimeout(this.deadline);
      else this.remove(plugin);
    });
    return plugin;
  }

  private remove({ AdMob }: Plugin): void {
    const removal = AdMob.removeBanner();
    this.removed = withTimeout(() => removal, REMOVAL_LIMIT).catch(noteError);
  }

  private giveUp(): void {
    this.gaveUp = true;
    void this.hide();
  }
}
