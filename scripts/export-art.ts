/** Copies the Noto pictures and Andika fonts that the app uses into `public/`. The result is committed. */
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import noto from '@iconify-json/noto/icons.json' with { type: 'json' };
import { colord } from 'colord';
import type { Avatar } from '../src/models/children/child';
import type { Picture } from '../src/models/pictures/picture';

/** A picture that is neither here nor among the scenes was drawn for the app, and its file is its source. */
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
  dentist: 'tooth',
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

const FONT_SUBSETS = ['latin', 'latin-ext', 'cyrillic', 'vietnamese'];

/** Child mode has no red, so strong reds become a soft orange. */
function soften(hex: string): string {
  const { h, s, l } = colord(hex).toHsl();
  const isRed = (h < 17 || h > 340) && s > 50 && l > 22 && l < 70;
  return isRed ? colord({ h: 27, s: Math.min(s, 85), l: l + 6 }).toHex() : hex;
}

function icon(name: string): string {
  const found = (noto.icons as Record<string, { body: string } | undefined>)[name];
  if (!found) throw new Error(`Noto has no picture called ${name}`);
  return found.body.replace(/(?<=")#(?:[\da-f]{3}){1,2}(?=")/gi, soften);
}

function drawn(picture: Picture): string {
  return readFileSync(`public/pictures/${picture}.svg`, 'utf8').replace(/<\/?svg[^>]*>|\n/g, '');
}

/** Puts a whole picture, 128 units square, at a place and size within another. */
function at(x: number, y: number, size: number, body: string): string {
  return `<g transform="translate(${x} ${y}) scale(${(size / 128).toFixed(3)})">${body}</g>`;
}

function stroke(colour: string, width: number, path: string): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function fill(colour: string, path: string): string {
  return `<path d="${path}" fill="${colour}"/>`;
}

function hoop([x, y]: readonly number[]): string {
  return `<ellipse cx="${x}" cy="${y}" rx="5" ry="3.4" fill="none" stroke="#e9a23b" stroke-width="3.8"/>`;
}

/** Pictures put together from several, back to front, where one object alone does not say what to do. */
const SCENES: Partial<Record<Picture, string[]>> = {
  breakfast: [
    icon('bowl-with-spoon'),
    ...[
      [26, 53],
      [36, 46],
      [39, 56],
      [49, 41],
      [51, 49],
      [54, 58],
      [64, 44],
      [66, 53],
      [97, 54],
    ].map(hoop),
  ],
  'underwear-and-socks': [at(-2, -18, 86, icon('briefs')), at(48, 48, 80, icon('socks'))],
  'trousers-or-skirt': [at(-25, 10, 108, icon('jeans')), at(56, 20, 74, drawn('skirt'))],
  'wash-hands': [
    stroke('#90a4ae', 14, 'M116 20H80Q64 20 64 34'),
    stroke('#cfd8dc', 3, 'M112 17H80q-11 0-16 7'),
    stroke('#607d8b', 6, 'M96 11V5M86 4h20M122 10v20M56 38h16'),
    fill('#81d4fa', 'M57 42h14l5 52H52z'),
    stroke('#e1f5fe', 2.5, 'M61 47l-1 14m7-8 1 14'),
    at(17, 43, 94, icon('palms-up-together')),
    at(2, 46, 34, icon('bubbles')),
    at(92, 48, 32, icon('bubbles')),
    stroke('#fff', 15, 'M54 100h.1M64 92h.1M74 100h.1M64 103h.1'),
    stroke('#e1f5fe', 8, 'M43 90h.1M86 88h.1M79 113h.1'),
  ],
  'unpack-bag': [
    at(-4, 41, 85, icon('backpack')),
    stroke('#43a047', 7, 'M34 34C38 8 78 2 94 32m-15-3 16 5 4-16'),
    at(77, 39, 46, drawn('water-bottle')),
    at(78, 84, 44, icon('books')),
  ],
  'toy-box': [
    fill('#2f7fb8', 'M18 62h92l8 12H10z'),
    at(6, 16, 72, icon('teddy-bear')),
    at(70, 48, 42, icon('soccer-ball')),
    stroke('#43a047', 7, 'M91 6v32M79 27l12 12 12-12'),
    fill('#4fa8e0', 'M12 80h104l-5 38q-1 6-7 6H24q-6 0-7-6z'),
    stroke('#7cc4f0', 11, 'M12 78h104'),
    at(48, 88, 32, icon('star')),
  ],
  'swimming-kit': [
    at(-18, 2, 92, icon('one-piece-swimsuit')),
    at(58, 10, 66, icon('shorts')),
    at(40, 62, 76, icon('goggles')),
  ],
  'sports-kit': [
    at(-6, 0, 84, icon('running-shirt')),
    at(72, 14, 52, icon('basketball')),
    at(44, 50, 78, icon('running-shoe')),
  ],
};

function write(file: string, body: string, changes: string): void {
  const credit = `<!-- Noto Emoji, Apache-2.0; ${changes} -->`;
  writeFileSync(
    file,
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128">${credit}${body}</svg>\n`,
  );
}

function exportIcons(folder: string, names: Record<string, string>): void {
  mkdirSync(folder, { recursive: true });
  for (const [key, name] of Object.entries(names))
    write(`${folder}/${key}.svg`, icon(name), 'reds recoloured');
}

exportIcons('public/pictures', PICTURES);
for (const [key, parts] of Object.entries(SCENES)) {
  write(`public/pictures/${key}.svg`, parts.join(''), 'reds recoloured, combined and drawn over');
}
exportIcons('public/avatars', AVATARS);
exportIcons('public/signs', { hourglass: 'hourglass-done' });
mkdirSync('public/fonts', { recursive: true });
for (const subset of FONT_SUBSETS) {
  copyFileSync(
    `node_modules/@fontsource/andika/files/andika-${subset}-700-normal.woff2`,
    `public/fonts/andika-${subset}.woff2`,
  );
}
copyFileSync('node_modules/@fontsource/andika/LICENSE', 'public/fonts/LICENSE.txt');
