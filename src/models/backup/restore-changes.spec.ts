import { expect, it } from 'vitest';
import { describeMedia } from '../media/media-words';
import { compareChildren } from './restore-changes';

const child = (id, name, stars) => ({ id, name, stars });

it('pairs children by id, and then those left over by name, each once', () => {
  const backup = [child('a', 'Sam', 9), child('b', 'Kit', 5), child('c', 'Kit', 4)];
  const device = [child('x', 'sam', 1), child('y', 'Sam', 2), child('c', 'Kit', 3)];
  expect(compareChildren(backup, device)).toEqual([
    { name: 'Sam', onDevice: 1, inBackup: 9 },
    { name: 'Kit', onDevice: null, inBackup: 5 },
    { name: 'Kit', onDevice: 3, inBackup: 4 },
    { name: 'Sam', onDevice: 2, inBackup: null },
  ]);
});

it('counts only the kinds of file that a backup has', () => {
  expect([[], ['a.jpg'], ['a.webm', 'b.webm'], ['a.jpg', 'b.webm']].map(describeMedia)).toEqual([
    null,
    'With 1 photo.',
    'With 2 voice-overs.',
    'With 1 photo and 1 voice-over.',
  ]);
});
