import { type Instant, SECOND } from '../day';
import { type Message, msg, t } from '../words';

/** The consumable products to create in each store, in the order shown. */
const TIP_NAMES = { tip_small: msg('Small tip'), tip_medium: msg('Medium tip'), tip_large: msg('Large tip') };

export interface Tip<Product> {
  readonly name: string;
  readonly product: Product;
}

/** `unanswered` is a store that has said nothing for minutes, and may yet take the payment. */
export type TipOutcome = 'paid' | 'pending' | 'cancelled' | 'failed' | 'unanswered' | 'unavailable';

/** Only `cancelled` can promise that nothing was charged: a purchase can fail after the payment. */
export const TIP_MESSAGES: Record<TipOutcome, Message> = {
  paid: msg('Thank you! Your tip helps keep the app free.'),
  pending: msg('The store is waiting for this payment to be approved. There is nothing more to do here.'),
  cancelled: msg('No tip was sent, and nothing was charged.'),
  failed: msg('The store could not finish this tip.'),
  unanswered: msg('The store has not answered about this tip yet.'),
  unavailable: msg('Tips unavailable right now'),
};

const PENDING_SPAN = 7 * 24 * 3600 * SECOND;

/** Whatever else the store offers is never sold. */
export function tipsAmong<Product extends { identifier: string }>(products: Product[]): Tip<Product>[] {
  return Object.entries(TIP_NAMES).flatMap(([id, name]) => {
    const product = products.find(({ identifier }) => identifier === id);
    return product ? { name: t(name), product } : [];
  });
}

/** RevenueCat rejects a purchase that was cancelled, or that awaits approval, as it does a failed one. */
export function outcomeOfRejection(error: unknown): TipOutcome {
  const { code } = Object(error) as { code?: unknown };
  if (code === '1') return 'cancelled';
  return code === '20' ? 'pending' : 'failed';
}

export function mayYetBeApproved(pendingSince: Instant | null, now: Instant): boolean {
  return pendingSince !== null && Math.abs(now - pendingSince) < PENDING_SPAN;
}
