import { HOUR, type Instant } from '../day';

/**
 * How far a file is known to have got. A browser tells nothing about a download, and a share sheet little,
 * so most files are only `offered` until a grown-up says that they arrived.
 */
export type Delivery = 'notSent' | 'offered' | 'saved';

const IOS_FILES = 'com.apple.DocumentManagerUICore.SaveToFiles';

/** `target` is what the share sheet says was chosen, or null if it says that it was cancelled. */
export function deliveryByShare(platform: string, target: string | null): Delivery {
  // Android says "cancelled" for an app that takes the file without covering ours, and "done" for a discarded email.
  if (platform !== 'ios') return 'offered';
  if (target === null) return 'notSent';
  return target === IOS_FILES ? 'saved' : 'offered';
}

/** A file that has waited longer to be sent is made again, since it may lack stars. */
export function isFresh(createdAt: Instant, now: Instant): boolean {
  return Math.abs(now - createdAt) < HOUR;
}
