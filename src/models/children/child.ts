import { refuseAny } from '../refusal';
import { cleanText, nameTextProblem } from '../text';
import { msg, t } from '../words';

export const MAX_CHILDREN = 20;
export const MAX_NAME_LENGTH = 30;

export const AVATAR_NAMES = {
  lion: msg('lion'),
  panda: msg('panda'),
  frog: msg('frog'),
  unicorn: msg('unicorn'),
  koala: msg('koala'),
  tiger: msg('tiger'),
  monkey: msg('monkey'),
  penguin: msg('penguin'),
  owl: msg('owl'),
  whale: msg('whale'),
  turtle: msg('turtle'),
  dinosaur: msg('dinosaur'),
};
export type Avatar = keyof typeof AVATAR_NAMES;
export const AVATARS = Object.keys(AVATAR_NAMES) as readonly Avatar[];

export const BUDDY_NAMES = { bunny: msg('bunny'), bear: msg('bear'), fox: msg('fox') };
export type Buddy = keyof typeof BUDDY_NAMES;
export const BUDDIES = Object.keys(BUDDY_NAMES) as readonly Buddy[];

export interface ChildDetails {
  readonly name: string;
  readonly avatar: Avatar;
  /** The name of a media file, shown in the avatar's place. */
  readonly photo: string | null;
  readonly buddy: Buddy;
  readonly readAloud: boolean;
  /** The language that typed words are spoken in. Null for the device's. */
  readonly voiceLanguage: string | null;
  /** Their "Look" is "Older". */
  readonly isOlder: boolean;
  /** "Gentle nudge". */
  readonly nudge: boolean;
}

export interface Child extends ChildDetails {
  readonly id: string;
}

export function nameProblem(typed: string): string | null {
  return nameTextProblem(typed, MAX_NAME_LENGTH);
}

export function roomForChildProblem(children: readonly Child[]): string | null {
  return children.length < MAX_CHILDREN
    ? null
    : t('The app holds up to {max} children. Delete one to add another.', { max: MAX_CHILDREN });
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
    avatar: freeAvatars(siblings)[0] ?? 'lion',
    photo: null,
    buddy: 'bunny',
    readAloud: true,
    voiceLanguage: null,
    isOlder: false,
    nudge: false,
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
    free.includes(details.avatar)
      ? null
      : t('Another child has the {animal}. Choose a free avatar.', {
          animal: t(AVATAR_NAMES[details.avatar]),
        }),
  );
  return { ...details, id, name: cleanText(details.name) };
}
