/** Writes the Noto pictures, the places and the fonts that the app uses into `public/`. The result is committed. */
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import type { Avatar } from '../src/models/children/child';
import type { Picture } from '../src/models/pictures/picture';
import { ACTIONS } from './art/actions';
import { compacted } from './art/compact';
import { icon } from './art/parts';
import { SCENES } from './art/scenes';
import { exportPlaces } from './export-places';

/** A picture that is neither here nor among the scenes and actions was drawn for the app, and its file is its source. */
const PICTURES: Partial<Record<Picture, string>> = {
  star: 'glowing-star',
  'wake-up': 'sun',
  'make-bed': 'bed',
  toilet: 'toilet',
  soap: 'soap',
  sponge: 'sponge',
  toothbrush: 'toothbrush',
  shirt: 't-shirt',
  trousers: 'jeans',
  dress: 'dress',
  socks: 'socks',
  glasses: 'glasses',
  milk: 'glass-of-milk',
  medicine: 'pill',
  lotion: 'lotion-bottle',
  lunchbox: 'bento-box',
  backpack: 'backpack',
  shoes: 'running-shoe',
  coat: 'coat',
  cap: 'billed-cap',
  gloves: 'gloves',
  wave: 'waving-hand',
  car: 'automobile',
  bus: 'bus',
  bicycle: 'bicycle',
  school: 'school',
  home: 'house',
  snack: 'green-apple',
  sandwich: 'sandwich',
  pencil: 'pencil',
  books: 'books',
  keyboard: 'musical-keyboard',
  paints: 'artist-palette',
  puzzle: 'puzzle-piece',
  ball: 'soccer-ball',
  slide: 'playground-slide',
  television: 'television',
  dog: 'dog-face',
  cat: 'cat-face',
  plant: 'potted-plant',
  teddy: 'teddy-bear',
  broom: 'broom',
  laundry: 'basket',
  dinner: 'spaghetti',
  bath: 'bathtub',
  shower: 'shower',
  story: 'open-book',
  music: 'musical-notes',
  hug: 'hugging-face',
  moon: 'crescent-moon',
  'ice-cream': 'soft-ice-cream',
  film: 'popcorn',
  game: 'video-game',
  present: 'wrapped-gift',
  park: 'deciduous-tree',
  pizza: 'pizza',
  'toilet-paper': 'roll-of-paper',
  underwear: 'briefs',
  shorts: 'shorts',
  uniform: 'necktie',
  scarf: 'scarf',
  toast: 'bread',
  banana: 'banana',
  vegetables: 'carrot',
  table: 'fork-and-knife-with-plate',
  plaster: 'adhesive-bandage',
  tissue: 'sneezing-face',
  'hearing-aid': 'ear-with-hearing-aid',
  headphones: 'headphone',
  doctor: 'stethoscope',

  'quiet-time': 'person-in-lotus-position',
  umbrella: 'umbrella',
  walk: 'person-walking',
  scooter: 'kick-scooter',
  train: 'train',
  shopping: 'shopping-cart',
  letters: 'input-latin-letters',
  numbers: 'abacus',
  computer: 'laptop',
  guitar: 'guitar',
  swimming: 'person-swimming',
  dance: 'ballet-shoes',
  gymnastics: 'person-cartwheeling',
  'martial-arts': 'martial-arts-uniform',
  bin: 'wastebasket',
  fish: 'tropical-fish',
  rabbit: 'rabbit-face',
  prayers: 'folded-hands',
  light: 'light-bulb',
  sleep: 'sleeping-face',
  cake: 'cupcake',
  sweets: 'lollipop',
  'board-game': 'game-die',
  'pocket-money': 'coin',
  zoo: 'giraffe',
  beach: 'beach-with-umbrella',
  camping: 'tent',
  haircut: 'person-getting-haircut-medium-skin-tone',
  violin: 'violin',
  drum: 'drum',
  mum: 'woman-medium-skin-tone',
  'mum-light': 'woman-medium-light-skin-tone',
  'mum-dark': 'woman-dark-skin-tone',
  dad: 'man-medium-skin-tone-beard',
  'dad-light': 'man-light-skin-tone',
  'dad-dark': 'man-dark-skin-tone',
  grandma: 'old-woman-medium-skin-tone',
  'grandma-light': 'old-woman-light-skin-tone',
  'grandma-dark': 'old-woman-dark-skin-tone',
  grandpa: 'old-man-medium-skin-tone',
  'grandpa-light': 'old-man-light-skin-tone',
  'grandpa-dark': 'old-man-dark-skin-tone',
  sister: 'girl-medium-dark-skin-tone',
  brother: 'boy-medium-light-skin-tone',
  baby: 'baby-medium-skin-tone',
  teacher: 'woman-teacher-medium-dark-skin-tone',
};

const AVATARS: Record<Avatar, string> = {
  lion: 'lion',
  panda: 'panda',
  frog: 'frog',
  unicorn: 'unicorn',
  koala: 'koala',
  tiger: 'tiger-face',
  monkey: 'monkey-face',
  penguin: 'penguin',
  owl: 'owl',
  whale: 'spouting-whale',
  turtle: 'turtle',
  dinosaur: 'sauropod',
};

/** A picture can be some 500 px wide, so no point moves by more than 0.4 px. */
const STEPS = 5;

const FONT_SUBSETS = ['latin', 'latin-ext', 'cyrillic', 'vietnamese'];

function write(file: string, body: string, changes: string): void {
  const credit = `<!-- Noto Emoji, Apache-2.0; ${changes} -->`;
  writeFileSync(
    file,
    compacted(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128">${credit}${body}</svg>`, STEPS),
  );
}

function exportIcons(folder: string, names: Record<string, string>): void {
  mkdirSync(folder, { recursive: true });
  for (const [key, name] of Object.entries(names))
    write(`${folder}/${key}.svg`, icon(name), 'reds recoloured');
}

exportIcons('public/pictures', PICTURES);
for (const [key, parts] of Object.entries({ ...SCENES, ...ACTIONS })) {
  write(`public/pictures/${key}.svg`, parts.join(''), 'reds recoloured, combined and drawn over');
}
exportIcons('public/avatars', AVATARS);
exportIcons('public/signs', { hourglass: 'hourglass-done' });
exportPlaces();
mkdirSync('public/fonts', { recursive: true });
for (const subset of FONT_SUBSETS) {
  copyFileSync(
    `node_modules/@fontsource/andika/files/andika-${subset}-700-normal.woff2`,
    `public/fonts/andika-${subset}.woff2`,
  );
}
copyFileSync('node_modules/@fontsource/andika/LICENSE', 'public/fonts/LICENSE.txt');
for (const subset of ['latin', 'latin-ext', 'vietnamese']) {
  copyFileSync(
    `node_modules/@fontsource/barlow/files/barlow-${subset}-600-normal.woff2`,
    `public/fonts/barlow-${subset}.woff2`,
  );
}
copyFileSync('node_modules/@fontsource/barlow/LICENSE', 'public/fonts/barlow-LICENSE.txt');
copyFileSync(
  'node_modules/@fontsource/baloo-bhaijaan-2/files/baloo-bhaijaan-2-arabic-600-normal.woff2',
  'public/fonts/baloo-arabic.woff2',
);
copyFileSync('node_modules/@fontsource/baloo-bhaijaan-2/LICENSE', 'public/fonts/baloo-LICENSE.txt');
