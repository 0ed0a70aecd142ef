/** Copies the Noto pictures and Andika fonts that the app uses into `public/`. The result is committed. */
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import noto from '@iconify-json/noto/icons.json' with { type: 'json' };
import { colord } from 'colord';
import type { Avatar } from '../src/models/child';
import type { Picture } from '../src/models/picture';

/** Noto has no pyjamas or hairbrush: those two are drawn for the app. */
const PICTURES: Record<Exclude<Picture, 'pyjamas' | 'hairbrush'>, string> = {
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
  breakfast: 'bowl-with-spoon',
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

function exportIcons(folder: string, names: Record<string, string>): void {
  mkdirSync(folder, { recursive: true });
  for (const [key, name] of Object.entries(names)) {
    const icon = (noto.icons as Record<string, { body: string } | undefined>)[name];
    if (!icon) throw new Error(`Noto has no picture called ${name}`);
    const body = icon.body.replace(/(?<=")#(?:[\da-f]{3}){1,2}(?=")/gi, soften);
    const credit = '<!-- Noto Emoji, Apache-2.0; reds recoloured -->';
    writeFileSync(
      `${folder}/${key}.svg`,
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128">${credit}${body}</svg>\n`,
    );
  }
}

exportIcons('public/pictures', PICTURES);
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
