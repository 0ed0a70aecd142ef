import { chunk } from 'es-toolkit/array';
import { appPhrases, type Phrase } from '../speech/phrase';
import type { Titled } from '../supplied-title';
import { t } from '../words';
import type { Reward } from './reward';

/** The first star shows, and the last one leaves a gap that a child can see. */
const LOWEST_LEVEL = 0.08;
const HIGHEST_UNFILLED = 0.85;

const PICTURES_ON_SCREEN = 8;

/** How a child sees their spendable stars. */
export interface Jar {
  readonly choices: readonly Reward[];
  /** Undefined until the child has picked one. */
  readonly goal: Reward | undefined;
  readonly stars: number;
}

/** There is no jar without rewards, and nothing to pick among one. */
export function jarOf(choices: readonly Reward[], goalId: string | undefined, stars: number): Jar | null {
  if (choices.length === 0) return null;
  return {
    choices,
    stars,
    goal: choices.length === 1 ? choices[0] : choices.find(({ id }) => id === goalId),
  };
}

/** From 0 for empty to 1 for full. */
export function levelOf({ goal, stars }: Jar): number {
  if (!goal || stars <= 0) return 0;
  return stars >= goal.cost ? 1 : LOWEST_LEVEL + ((HIGHEST_UNFILLED - LOWEST_LEVEL) * stars) / goal.cost;
}

export function describeLevel({ goal, stars }: Jar, isOlder = false): string {
  if (!goal) return t('Pick your reward');
  const share = stars / goal.cost;
  if (isOlder)
    return share >= 1
      ? t('Goal reached. Tell an adult.')
      : t('{percent}% of the way', { percent: Math.max(0, Math.floor((100 * stars) / goal.cost)) });
  if (share >= 1) return t('Your jar is full! Show a grown-up.');
  if (share >= 0.75) return t('Your jar is nearly full!');
  if (share >= 0.4) return t('Your jar is filling up!');
  return share > 0 ? t('Your jar has started to fill!') : t('Your stars will fill the jar!');
}

export function labelOfJar(jar: Jar, isOlder = false): string {
  const level = describeLevel(jar, isOlder);
  return jar.goal
    ? t('Reward jar: {goal}. {level}', { goal: jar.goal.title, level })
    : t('Reward jar: {level}', { level });
}

/** Child screens do not scroll. With more than one page, the way to the next takes a picture's place. */
export function pagesOf(choices: readonly Reward[]): Reward[][] {
  return chunk(choices, PICTURES_ON_SCREEN - Number(choices.length > PICTURES_ON_SCREEN));
}

export function phraseOfReward({ title, titleKey }: Titled): Phrase {
  return { text: title, typed: titleKey === null };
}

export function phrasesOfJar(jar: Jar, isOlder: boolean): Phrase[] {
  return [...(jar.goal ? [phraseOfReward(jar.goal)] : []), ...appPhrases(describeLevel(jar, isOlder))];
}
