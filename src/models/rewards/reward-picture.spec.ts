import { expect, it } from 'vitest';
import { pictureAfterRetitling, pictureForReward } from './reward-picture';

it.each([
  ['Swimming', 'swimming'],
  ['Ice cream', 'ice-cream'],
  ['Trip to the zoo', 'zoo'],
  ['Movie night', 'film'],
  ['Baking together', 'cake'],
  ['Extra story', 'story'],
  ['New Lego', 'blocks'],
  ['TV', 'television'],
  ['Choose dinner', 'dinner'],
  ['Day with Grandma', 'grandma'],
  ['A day out', 'present'],
  ['Stay up late', 'present'],
  ['Dry nappy', 'present'],
  [' ', 'present'],
])('“%s” gets the picture %s', (title, picture) => {
  expect(pictureForReward(title)).toBe(picture);
});

it('a picture follows the title only while it is the default or the title’s own', () => {
  const pictures = (['present', 'zoo', 'dog'] as const).map((each) =>
    pictureAfterRetitling(each, 'Zoo', 'Pizza'),
  );
  expect(pictures).toEqual(['pizza', 'pizza', 'dog']);
});
