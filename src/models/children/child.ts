import { refuseAny } from '../refusal';
import { cleanText, textProblem } from '../text';

export const MAX_CHILDREN = 20;
export const MAX_NAME_LENGTH = 30;

export const AVATARS = [
  'lion',
  'panda',
  'frog',
  'unicorn',
  'koala',
  'tiger',
  'monkey',
  'penguin',
  'owl',
  'whale',
  'turtle',
  'dinosaur',
] as const;
export type Avatar = (typeof AVATARS)[number];

export const BUDDIES = ['bunny', 'bear', 'fox'] as const;
export type Buddy = (typeof BUDDIES)[number];

export interface ChildDetails {
  readonly name: string;
  readonly avatar: Avatar;
  /** The name of a media file, shown in the avatar's place. */
  readonly photo: string | null;
  readonly buddy: Buddy;
  readonly readAloud: boolean;
  /** The language that typed words are spoken in. Null for the device's. */
  readonly voiceLanguage: string | null;
}

export interface Child extends ChildDetails {
  readonly id: string;
}

export function nameProblem(typed: string): string | null {
  return textProblem(typed, 'name', MAX_NAME_LENGTH);
}

export function roomForChildProblem(children: readonly Child[]): string | null {
  return children.length < MAX_CHILDREN
    ? null
    : `The app holds up to ${MAX_CHILDREN} children. Delete one to add another.`;
}

/** Children who cannot read find themselves by avatar, so none is shared while a free one is left. */
export function freeAvatars(children: readonly Child[], chooser?: Child): Avatar[] {
  const siblings = children.filter(({ id }) => id !== chooser?.id);
  const wearers = (avatar: Avatar): number => siblings.filter((sibling) => sibling.avatar === avatar).length;
  const fewest = Math.min(...AVATARS.map(wearers));
  return AVATARS.filter((avatar) => wearers(avatar) === fewest || avatar === chooser?.avatar);
}

export function newChildDetails(siblings: readonly Child[]): ChildDetails {
  return {
    name: '',
    avatar: freeAvatars(siblings)[0] ?? AVATARS[0],
    photo: null,
    buddy: BUDDIES[0],
    readAloud: true,
    voiceLanguage: null,
  };
}

/** `children` is the family before the change. */
export function checkedChild(id: string, details: ChildDetails, children: readonly Child[]): Child {
  const free = freeAvatars(
    children,
    children.find((child) => child.id === id),
  );
  refuseAny(
    nameProblem(details.name),
    free.includes(details.avatar) ? null : `Another child has the ${details.avatar}. Choose a free avatar.`,
  );
  return { ...details, id, name: cleanText(details.name) };
}
