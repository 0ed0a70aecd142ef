import type { Reward } from './reward';

/** From green to purple, in an order that keeps neighbours apart. None is red. */
const HUES = [200, 110, 280, 50, 165, 240, 80, 310];

/** A colour for a reward that has the same picture as another, so that a child can tell which is which. */
export function lookAlikeColour(reward: Reward, choices: readonly Reward[]): string | null {
  const alike = choices.filter(({ picture, photo }) => picture === reward.picture && photo === reward.photo);
  const place = alike.findIndex(({ id }) => id === reward.id);
  return alike.length > 1 ? `hsl(${HUES.at(place % HUES.length) ?? 0} 70% 78%)` : null;
}
