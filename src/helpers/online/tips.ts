import { computed, inject, Injectable, signal } from '@angular/core';
import type { PurchasesStoreProduct } from '@revenuecat/purchases-capacitor';
import { withTimeout } from 'es-toolkit/promise';
import { SECOND } from '../../models/day';
import { IDLE_LIMIT } from '../../models/gate/gate-record';
import {
  mayYetBeApproved,
  outcomeOfRejection,
  type Tip,
  type TipOutcome,
  tipsAmong,
} from '../../models/online/tip';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { noteError } from '../errors';
import { GrownUpAccess } from '../gate/grown-up-access';
import { Settings } from '../settings/settings';
import { readKeys } from './keys';

type Plugin = typeof import('@revenuecat/purchases-capacitor');
export type StoreTip = Tip<PurchasesStoreProduct>;

const PRICES_LIMIT = 15 * SECOND;

/** Optional tips. RevenueCat hears nothing of a family until a grown-up asks to leave one. */
@Injectable({ providedIn: 'root' })
export class Tips {
  private readonly access = inject(GrownUpAccess);
  private readonly clock = inject(Clock);
  private readonly database = inject(Database);
  private readonly settings = inject(Settings);
  private readonly apiKey = readKeys().tipsKey;
  private readonly waiting = signal(false);
  private readonly latest = signal<TipOutcome | null>(null);
  private configured = false;

  readonly offered = this.apiKey !== undefined;
  readonly made = computed(() => this.settings.get('tipsMade'));
  readonly busy = this.waiting.asReadonly();
  /** It outlives Settings, since the store may answer after the gate has closed. */
  readonly outcome = this.latest.asReadonly();

  /** With the store's own prices. None if the store cannot be reached. */
  async list(): Promise<StoreTip[]> {
    const tips = (await this.whileBusy(() => withTimeout(() => this.fetchTips(), PRICES_LIMIT))) ?? [];
    if (tips.length === 0) this.latest.set('unavailable');
    return tips;
  }

  async buy(tip: StoreTip): Promise<void> {
    if (this.busy()) return;
    // The store's sheet takes as long as the grown-up does, but must not hold the gate open for ever.
    await this.whileBusy(() => this.access.during(() => withTimeout(() => this.pay(tip), IDLE_LIMIT)));
    this.latest.update((outcome) => outcome ?? 'unanswered');
  }

  dismissOutcome(): void {
    this.latest.set(null);
  }

  /** A payment that is approved later is completed only while RevenueCat runs, or else refunded. */
  resumePending(): void {
    if (this.offered && mayYetBeApproved(this.settings.get('tipPendingSince'), this.clock.now()))
      this.connect().catch(noteError);
  }

  private async connect(): Promise<Plugin> {
    const plugin = await import('@revenuecat/purchases-capacitor');
    if (!this.configured && this.apiKey) {
      await plugin.Purchases.configure({
        apiKey: this.apiKey,
        automaticDeviceIdentifierCollectionEnabled: false,
        // The store's own messages could otherwise open over a child's screen.
        shouldShowInAppMessagesAutomatically: false,
      });
      this.configured = true;
    }
    return plugin;
  }

  private async fetchTips(): Promise<StoreTip[]> {
    const { current } = await (await this.connect()).Purchases.getOfferings();
    return tipsAmong(current?.availablePackages.map(({ product }) => product) ?? []);
  }

  private async pay({ product }: StoreTip): Promise<void> {
    const { Purchases } = await this.connect();
    const outcome = await Purchases.purchaseStoreProduct({ product }).then(
      (): TipOutcome => 'paid',
      outcomeOfRejection,
    );
    this.latest.set(outcome);
    if (outcome === 'paid')
      await this.database.commit(() => [this.settings.planSave('tipsMade', this.made() + 1)]);
    if (outcome === 'pending') await this.settings.save('tipPendingSince', this.clock.now());
  }

  private async whileBusy<T>(job: () => Promise<T>): Promise<T | undefined> {
    this.latest.set(null);
    this.waiting.set(true);
    try {
      return await job();
    } catch (error) {
      noteError(error);
      return undefined;
    } finally {
      this.waiting.set(false);
    }
  }
}
