import { expect, it } from 'vitest';
import { pictureForReward } from '../rewards/reward-picture';
import { speak } from '../words.fixture';
import { findPictures, labelOf } from './picture-catalogue';
import { PHRASE_LANGUAGES, TRANSLATED_TASKS } from './translated-tasks.fixture';

const first = (typed: string) => findPictures(typed)[0]?.pictures[0];

it.each([
  ['es', 'toothbrush', ['dientes', 'DIENTE', 'dient', 'lavarse los dientes']],
  ['es', 'nappy', ['pañales', 'panal']],
  ['es', 'table', ['Poner la mesa']],
  ['es', 'sandwich', ['comida', 'hora de la comida']],
  ['es', 'pet-bowl', ['comida de la mascota']],
  ['pt-BR', 'toothbrush', ['dentes', 'escovar os dentes']],
  ['pt-BR', 'grandma', ['Vovó', 'com a avó']],
  ['pt-BR', 'grandpa', ['Vovô', 'com o avô']],
  ['fr', 'toothbrush', ['dents', 'brossage des dents']],
  ['fr', 'school', ["l'école", 'l’ecole']],
  ['fr', 'sister', ['sœur', 'soeurs']],
  ['fr', 'water-bottle', ['eau', 'boire un verre d’eau']],
  ['de', 'toothbrush', ['Zähne', 'Zaehne', 'zahne putzen', 'Zähneputzen']],
  ['de', 'ball', ['Fußball', 'Fussball', 'FUẞBALL', 'Fußballverein']],
  ['ar', 'toothbrush', ['أسنان', 'اسنان', 'الأسنان', 'أَسْنَان', 'أسنـــان', 'أسنانك', '\u200fأسنان']],
  ['ar', 'water-bottle', ['اشرب ميه']],
  ['ar', 'pencil', ['ذاكر']],
  ['ar', 'school', ['مدرسة', 'المدرسه', 'للمدرسة']],
])('in %s, %s comes first for %j', async (tag, picture, phrases) => {
  await speak(tag);
  expect(phrases.filter((phrase) => first(phrase) !== picture)).toEqual([]);
});

it.each(PHRASE_LANGUAGES)('in %s, a fitting picture comes first for 57 of 60 everyday tasks', async (tag) => {
  await speak(tag);
  const missed = TRANSLATED_TASKS.flatMap(([fitting, ...phrases]) => {
    const phrase = phrases[PHRASE_LANGUAGES.indexOf(tag)];
    return fitting.includes(first(phrase)) ? [] : [phrase];
  });
  expect(TRANSLATED_TASKS.length - missed.length, missed.join(', ')).toBeGreaterThanOrEqual(57);
});

it.each([
  ['es', 'Un día en la playa', 'beach'],
  ['es', 'Pañal seco', 'present'],
  ['pt-BR', 'Dia com o vovô', 'grandpa'],
  ['fr', 'Choisir l’histoire', 'story'],
  ['de', 'Ein großes Eis', 'ice-cream'],
  ['de', 'Zoobesuch', 'zoo'],
  ['ar', 'رحلة إلى الشاطئ', 'beach'],
])('in %s, the reward “%s” gets the picture %s', async (tag, title, picture) => {
  await speak(tag);
  expect(pictureForReward(title)).toBe(picture);
});

it('takes no chance run of letters for a compound', () => {
  expect(['history', 'restore', 'trampoline', 'nothing'].filter(first)).toEqual([]);
});

it('keeps no word of the language before', async () => {
  const seen = () => [labelOf('dog'), first('dog'), first('perro')];
  expect(seen()).toEqual(['Dog', 'dog', undefined]);
  await speak('es');
  expect(seen()).toEqual(['Perro', undefined, 'dog']);
});
