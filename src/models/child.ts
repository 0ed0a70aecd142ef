import { refuseAny } from './refusal';
import { cleanText, textProblem } from './text';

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
  readonly buddy: Buddy;
  readonly readAloud: boolean;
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

/** Children who cannot read find themselves by avatar, so a new child gets one that no sibling has. */
export function newChildDetails(siblings: readonly Child[]): ChildDetails {
  const avatar = AVATARS.find((each) => siblings.every((sibling) => sibling.avatar !== each));
  return { name: '', avatar: avatar ?? AVATARS[0], buddy: BUDDIES[0], readAloud: true };
}

export function checkedChild(id: string, details: ChildDetails): Child {
  refuseAny(nameProblem(details.name));
  return { ...details, id, name: cleanText(details.name) };
}
