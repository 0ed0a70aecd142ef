import type { Picture } from './picture';

/** Each bundled task picture with the title it suggests, in the order of a child's day. */
export const PICTURE_TITLES = {
  star: 'Special job',
  'wake-up': 'Wake up',
  'make-bed': 'Make your bed',
  toilet: 'Go to the toilet',
  soap: 'Wash your hands',
  sponge: 'Wash your face',
  toothbrush: 'Brush your teeth',
  hairbrush: 'Brush your hair',
  shirt: 'Get dressed',
  trousers: 'Put on trousers',
  dress: 'Put on your dress',
  socks: 'Put on socks',
  glasses: 'Put on your glasses',
  breakfast: 'Eat breakfast',
  milk: 'Have a drink',
  medicine: 'Take your medicine',
  lotion: 'Put on sun cream',
  lunchbox: 'Pack your lunch',
  backpack: 'Pack your bag',
  shoes: 'Put on shoes',
  coat: 'Put on your coat',
  cap: 'Put on your hat',
  gloves: 'Put on gloves',
  wave: 'Say goodbye',
  car: 'Get in the car',
  bus: 'Catch the bus',
  bicycle: 'Ride your bike',
  school: 'Go to school',
  home: 'Come home',
  snack: 'Have a snack',
  sandwich: 'Eat lunch',
  pencil: 'Do your homework',
  books: 'Practise reading',
  keyboard: 'Practise music',
  paints: 'Draw or paint',
  puzzle: 'Quiet play',
  ball: 'Play outside',
  slide: 'Go to the playground',
  television: 'Screen time',
  dog: 'Feed the dog',
  cat: 'Feed the cat',
  plant: 'Water the plants',
  teddy: 'Tidy your toys',
  broom: 'Help clean up',
  laundry: 'Clothes in the basket',
  dinner: 'Eat dinner',
  bath: 'Have a bath',
  shower: 'Have a shower',
  pyjamas: 'Put on pyjamas',
  story: 'Story time',
  music: 'Listen to a song',
  hug: 'Goodnight hug',
  moon: 'Get into bed',
  'ice-cream': 'Ice cream',
  film: 'Film night',
  game: 'Play a video game',
  present: 'A small present',
  park: 'Trip to the park',
  pizza: 'Pizza night',
} as const;

export const PICTURES = Object.keys(PICTURE_TITLES) as readonly Picture[];

export interface PictureGroup {
  readonly name: string;
  readonly pictures: readonly Picture[];
}

/** A word or two under the picture in the picker. */
export function labelOf(picture: Picture): string {
  return PICTURE_TITLES[picture];
}

/** The groups that hold a match for what was typed, each with only its matches. A blank matches all. */
export function findPictures(typed: string): PictureGroup[] {
  const pictures = PICTURES.filter((picture) =>
    labelOf(picture).toLowerCase().includes(typed.trim().toLowerCase()),
  );
  return pictures.length > 0 ? [{ name: 'Pictures', pictures }] : [];
}

/** A picture's title fills an empty title, and replaces one that the previous picture filled in. */
export function titleAfterChoosing(picture: Picture, title: string, filledIn: string | null): string {
  return title.trim() === '' || title === filledIn ? PICTURE_TITLES[picture] : title;
}
