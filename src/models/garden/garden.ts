export const RUNS_PER_STAGE = 3;

/** One plant a stage, in the order they grow. */
export const PLANTS = [
  'daisies',
  'tulips',
  'sunflower',
  'bluebells',
  'pumpkin',
  'lavender',
  'apple-tree',
  'blueberries',
  'roses',
  'water-lily',
  'blossom-tree',
] as const;
export type Plant = (typeof PLANTS)[number];

export const LAST_STAGE = PLANTS.length - 1;

/** The run that grows the last plant. Places begin here. */
export const FULL_GARDEN_RUNS = LAST_STAGE * RUNS_PER_STAGE;

const VISITOR_KINDS = ['butterfly', 'bird', 'ladybird'] as const;
export type VisitorKind = (typeof VISITOR_KINDS)[number];

/** Older visitors fly on, so that the scene stays uncluttered however long a child plays. */
const MAX_VISITORS = 5;

export interface Visitor {
  readonly kind: VisitorKind;
  /** 0 for the first visitor that ever came. */
  readonly number: number;
}

export interface Garden {
  readonly stage: number;
  readonly plantCount: number;
  /** Runs towards the next plant or visitor: 0, 1 or 2. */
  readonly waterings: number;
  readonly visitors: readonly Visitor[];
}

export function gardenAfter(runs: number): Garden {
  const milestones = Math.floor(runs / RUNS_PER_STAGE);
  const stage = Math.min(LAST_STAGE, milestones);
  const arrivals = milestones - stage;
  const staying = Math.min(MAX_VISITORS, arrivals);
  const visitors = Array.from({ length: staying }, (_, index): Visitor => {
    const number = arrivals - staying + index;
    return { kind: VISITOR_KINDS[number % VISITOR_KINDS.length] ?? 'butterfly', number };
  });
  return { stage, plantCount: stage + 1, waterings: runs % RUNS_PER_STAGE, visitors };
}

/** Oldest first. */
export function plantsOf({ plantCount }: Garden): Plant[] {
  return PLANTS.slice(0, plantCount);
}

/** The plant that is being watered, until all have grown. */
export function nextPlantOf({ plantCount }: Garden): Plant | undefined {
  return PLANTS[plantCount];
}
