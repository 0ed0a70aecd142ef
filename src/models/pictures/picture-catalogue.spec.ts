import { readdirSync, readFileSync } from 'node:fs';
import { colord } from 'colord';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { emptyRoutine, STANDARD_IDS } from '../routines/standard-routines';
import { withStarterTasks } from '../routines/starter-routine';
import { lookOf } from '../routines/task';
import { titleProblem } from '../routines/task-form';
import { EVERYDAY_TASKS } from './everyday-tasks.fixture';
import { PICTURE_TITLES, PICTURES } from './picture';
import { descriptionOf, findPictures, labelOf } from './picture-catalogue';

const found = (typed) => findPictures(typed).flatMap(({ pictures }) => pictures);

/** Without the other skin tones of the same person. */
const SUBJECTS = PICTURES.filter((picture) => !/-(light|dark)$/.test(picture));

const RELEASED_IN_0_1 =
  `star wake-up make-bed toilet soap sponge toothbrush hairbrush shirt trousers dress socks
  glasses breakfast milk medicine lotion lunchbox backpack shoes coat cap gloves wave car bus bicycle school home
  snack sandwich pencil books keyboard paints puzzle ball slide television dog cat plant teddy broom laundry dinner
  bath shower pyjamas story music hug moon`.split(/\s+/);

describe('the catalogue', () => {
  it('keeps every key that a family may have stored', () => {
    expect(RELEASED_IN_0_1).toHaveLength(53);
    expect(PICTURES).toEqual(expect.arrayContaining(RELEASED_IN_0_1));
  });

  it('has one file for each picture, each different, and no other', () => {
    const files = readdirSync('public/pictures').filter((file) => file.endsWith('.svg'));
    expect(files.sort()).toEqual(PICTURES.map((picture) => `${picture}.svg`).sort());
    expect(new Set(files.map((file) => readFileSync(`public/pictures/${file}`, 'utf8'))).size).toBe(
      files.length,
    );
  });

  it('gives each subject a label and a valid title of its own, and each picture a name', () => {
    const names = PICTURES.map((picture) => `${descriptionOf(picture)} ${labelOf(picture)}`);
    expect(new Set(names).size).toBe(PICTURES.length);
    const titles = Object.values(PICTURE_TITLES);
    expect([new Set(PICTURES.map(labelOf)).size, new Set(titles).size]).toEqual([
      SUBJECTS.length,
      SUBJECTS.length,
    ]);
    expect(titles.filter(titleProblem)).toEqual([]);
  });

  it('has no strong red, since children see every picture', () => {
    const isRed = ({ h, s, l }) => (h < 17 || h > 340) && s > 50 && l > 22 && l < 70;
    const coloursOf = (picture) =>
      readFileSync(`public/pictures/${picture}.svg`, 'utf8').match(/(?<=")#(?:[\da-f]{3}){1,2}(?=")/gi);
    expect(
      PICTURES.filter((picture) => coloursOf(picture).some((hex) => isRed(colord(hex).toHsl()))),
    ).toEqual([]);
  });
});

describe('searching', () => {
  it('shows everything, in groups, for a blank', () => {
    expect(found('  ')).toEqual(PICTURES);
    expect(findPictures('').map(({ name }) => name)).toContain('Treats');
  });

  it('puts each subject first for its own title', () => {
    expect(SUBJECTS.map((picture) => found(PICTURE_TITLES[picture])[0])).toEqual(SUBJECTS);
  });

  it('finds every picture by its title, and by its label as it is being typed', () => {
    for (const picture of PICTURES) {
      const label = labelOf(picture);
      expect(found(PICTURE_TITLES[picture])).toContain(picture);
      for (let end = 1; end <= label.length; end++) expect(found(label.slice(0, end))).toContain(picture);
    }
  });

  it('puts a fitting picture first for each of fifty everyday tasks', () => {
    const tasks = Object.entries(EVERYDAY_TASKS);
    expect(tasks).toHaveLength(50);
    expect(tasks.filter(([task, fitting]) => !fitting.includes(found(task)[0]))).toEqual([]);
  });

  it.each(
    'wait flush wipe zip undress haircut deodorant nails vacuum dishwasher violin retainer bedtime dad grandma'.split(
      ' ',
    ),
  )('puts the picture of %s first', (word) => {
    expect(found(word)[0]).toBe(word);
  });

  it.each([
    ['Pull pants down', 'trousers-down'],
    ['Pull your pants up', 'trousers-up'],
    ['Shoes on', 'shoes'],
    ['Take off your shoes', 'shoes-off'],
    ['teeth', 'toothbrush'],
    ['zipping', 'zip'],
    ['turn off tablet', 'computer'],
    ['Turn off the TV', 'television'],
    ['Take your tablet', 'medicine'],
    ['Wait your turn', 'wait'],
    ['take turns', 'wait'],
    ['glass of milk', 'milk'],
    ['Extra screen time', 'television'],
  ])('for %j, puts %s first', (typed, picture) => {
    expect(found(typed)[0]).toBe(picture);
  });

  it.each([
    ['  PÓTTY ', ['potty']],
    ['ｉｎｈａｌｅｒ', ['inhaler']],
    ['asthma', ['inhaler']],
    ['put on glasses', ['glasses']],
    ['diaper', ['nappy']],
    ['nappies', ['nappy']],
    ['pajamas', ['pyjamas']],
    ['sneakers', ['shoes']],
    ['brushing   teeth', ['toothbrush']],
    ['PE kit', ['sports-kit']],
    ['swimming bag', ['swimming-kit']],
    ['put on my purple jumper', ['jumper']],
    ['Take out the trash', ['bin']],
    ['Stay up late', []],
    ['zebra', []],
    ['(*', []],
    ['🦄', []],
  ])('%j finds only %j', (typed, pictures) => {
    expect(found(typed)).toEqual(pictures);
  });

  it("finds a whole group by the group's name", () => {
    expect(found('treats')).toEqual(findPictures('').at(-1).pictures);
    expect(found('wash')).not.toContain('toilet');
  });

  it('takes any text, whatever its case and the spaces around it', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.constantFrom(...PICTURES)), (typed) => {
        expect(findPictures(` ${typed.toUpperCase()}\t`)).toEqual(findPictures(typed));
      }),
      { seed: 8 },
    );
  });
});

describe('the starters', () => {
  it.each(STANDARD_IDS)('never show one picture for two things in the %s routine', (id) => {
    const { tasks } = withStarterTasks(emptyRoutine('kit', id), () => 'id');
    const shown = tasks.flatMap((task) =>
      Array.from({ length: task.steps.length || 1 }, (_, step) => lookOf(task, step).picture),
    );
    expect(new Set(shown).size).toBe(shown.length);
  });
});
