import type { Picture } from '../../src/models/pictures/picture';
import { arrow, at, drawn, fill, icon, mirrored, stroke, turned } from './parts';

const PINCH = icon('pinching-hand');
const FLAT_HAND = icon('raised-back-of-hand');
const NAILS = 'M50.5 17v4M66 11v4M80.5 18v4M94.5 34v3';
const CLIPPERS =
  stroke('#78909c', 13, 'M-4 62q0-10 12-10l118 16L8 88q-12 0-12-10') +
  stroke('#cfd8dc', 4, 'M10 50l100 14') +
  stroke('#546e7a', 7, 'M20 42v50') +
  stroke('#26a69a', 14, 'M20 40 112 14');

/** A part, and its reflection on the other side. Its id allows one use in a picture. */
function onBothSides(body: string): string {
  return `<g id="side">${body}</g>${mirrored('<use href="#side"/>')}`;
}

/**
 * Pictures of something being done, back to front. Toileting and dressing show only objects and hands, and the
 * hands are the same yellow as in "Wash hands", so that a sequence reads as one child's.
 */
export const ACTIONS: Partial<Record<Picture, string[]>> = {
  'trousers-down': [
    `<g transform="matrix(.95 0 0 .62 3.2 48)">${icon('jeans')}</g>`,
    stroke(
      '#6f9be0',
      2.5,
      'M40 88q9 5 18 1M88 88q-9 5-18 1M39 99q9 5 18 1M89 99q-9 5-18 1M40 109q8 4 16 1M88 109q-8 4-16 1',
    ),
    onBothSides(at(82, 38, 44, PINCH)),
    arrow('M64 5v36M50 28l14 14 14-14'),
  ],
  'trousers-up': [
    at(8, 14, 112, icon('jeans')),
    onBothSides(at(80, 2, 44, PINCH) + arrow('M110 104V58M98 69l12-12 12 12')),
  ],
  wipe: [
    at(56, -2, 72, icon('toilet')),
    at(-2, 0, 70, icon('roll-of-paper')),
    fill('#b9d3e6', 'M22 52h35v26q0 14 8 22l-9 22q-34-4-34-40z'),
    fill('#f4f9fd', 'M24.5 48h30v30q0 14 7.5 22.500l-7.5 18.500q-30-5-30-37z'),
    stroke('#b9d3e6', 2, 'M28 72h4m5 0h4m5 0h4'),
    at(44, 68, 66, PINCH),
  ],
  flush: [
    at(-6, 14, 116, icon('toilet')),
    stroke('#607d8b', 6, 'M74 21h9'),
    at(76, -8, 54, turned(62, icon('backhand-index-pointing-down'))),
    fill('#b3e5fc', 'M12 52C6 14 70 14 64 52q-3 14-14 22H26q-11-8-14-22'),
    stroke('#039be5', 4.5, 'M38 47c5-1 6 6 0 7-9 1-12-11-3-14 14-4 21 14 9 21-16 7-30-12-18-25'),
    stroke('#4fc3f7', 5, 'M8 32l-3-4M17 20l-2-4M58 18l2-4'),
  ],
  'dry-hands': [at(10, 0, 108, drawn('towel')), onBothSides(at(56, 56, 72, turned(-22, FLAT_HAND)))],
  toothpaste: [
    stroke('#f57c00', 11, 'M12 113h44q14 0 22 2h42'),
    fill('#b3e5fc', 'M10 88h44v20H10z'),
    stroke('#64b5f6', 2, 'M17 90v17m7.5-17v17m7.5-17v17m7.5-17v17m7.5-17v17'),
    stroke('#26a69a', 13, 'M15 82q9-5 17-1t17-3q5-5 7-11'),
    stroke('#fff', 4, 'M15 81q9-5 17-1t17-3l5-8'),
    fill('#cfd8dc', 'm47 61 9-10 13 11-9 10z'),
    fill('#42a5f5', 'M50 44 94 3l31 27-49 36q-19-3-26-22'),
    fill('#e3f2fd', 'm62 33 17-16 28 26-19 14z'),
    stroke('#1976d2', 6, 'm94 5 29 25'),
    at(71, 24, 26, icon('tooth')),
  ],
  // A white tooth would vanish on the plate.
  dentist: [fill('#5fb3d9', 'M64 0a64 64 0 1 0 .1 0'), at(20, 22, 88, icon('tooth'))],
  'wash-face': [
    at(0, 0, 116, icon('child-medium-dark-skin-tone')),
    at(62, 52, 60, turned(-30, icon('sponge'))),
    at(82, 78, 48, turned(-35, icon('raised-back-of-hand-medium-dark-skin-tone'))),
    stroke('#f1f9ff', 11, 'M28 82h.1M36 86h.1M30 92h.1M72 72h.1M80 66h.1'),
    at(0, 92, 32, icon('bubbles')),
  ],
  'wash-hair': [
    at(10, 22, 108, icon('child-medium-light-skin-tone')),
    stroke('#90caf9', 31, 'M30 45h.1M43 28h.1M65 21h.1M86 28h.1M99 45h.1M54 40h.1M76 40h.1'),
    stroke('#f1f9ff', 27, 'M30 45h.1M43 28h.1M65 21h.1M86 28h.1M99 45h.1M54 40h.1M76 40h.1'),
    stroke('#90caf9', 2, 'M46 38q2-9 12-8M70 41q3-8 12-6'),
    at(0, 0, 30, icon('bubbles')),
    at(98, 0, 30, icon('bubbles')),
  ],
  nails: [
    at(-6, 12, 104, FLAT_HAND + stroke('#e59600', 9.5, NAILS) + stroke('#fff0ee', 7.5, NAILS)),
    at(70, 36, 58, turned(90, CLIPPERS)),
  ],
  undress: [
    at(26, 74, 64, turned(80, icon('jeans'))),
    at(86, 90, 36, icon('socks')),
    at(22, 6, 84, icon('t-shirt')),
    onBothSides(at(84, 0, 38, PINCH) + arrow('M114 80V48m-10 9 10-10 10 10')),
  ],
  'top-on': [
    at(14, 30, 100, icon('t-shirt')),
    onBothSides(at(82, 90, 42, PINCH)),
    arrow('M64 5v24M52 18l12 12 12-12'),
  ],
  zip: [
    fill('#1e88e5', 'M34 16Q18 20 14 36L2 98l16 4 14-40zM86 16q16 4 20 20l12 62-16 4-14-40z'),
    fill('#42a5f5', 'M42 10 30 18q-5 30-4 98h68q1-68-4-98l-12-8z'),
    fill('#0d47a1', 'M42 8h36L60 56z'),
    stroke('#1565c0', 8, 'M28 118h64M42 8h36'),
    stroke('#1565c0', 12, 'M43 12l17 44 17-44M60 56v60'),
    '<path d="m43 10 17 44 17-44M60 122V58" fill="none" stroke="#eceff1" stroke-width="8" stroke-dasharray="3 2.5"/>',
    fill('#ffca28', 'M51 48h18l-3 15H54z'),
    stroke('#ffca28', 13, 'M60 64v16'),
    stroke('#1565c0', 4, 'M60 74v6'),
    at(63, 58, 58, PINCH),
    stroke('#fff', 12, 'M38 100V66m-8 8 8-9 8 9'),
    arrow('M38 100V66m-8 8 8-9 8 9'),
  ],
  buttons: [
    fill('#9575cd', 'M38 10 16 20q-6 3-8 10L2 58l18 5v57h76V63l18-5-6-28q-2-7-8-10L78 10z'),
    fill('#7e57c2', 'M38 10h40L70 30v90H46V30z'),
    fill('#ede7f6', 'm40 6 18 22-15 11-13-24zM76 6 58 28l15 11 13-24z'),
    stroke('#fff8e1', 19, 'M58 50h.1M58 77h.1M58 104h.1'),
    stroke(
      '#7e57c2',
      3.5,
      'M55 47h.1m6 0h.1m0 6h.1m-6.2 0h.1M55 74h.1m6 0h.1m0 6h.1m-6.2 0h.1M55 101h.1m6 0h.1m0 6h.1m-6.2 0h.1',
    ),
    at(64, 55, 62, PINCH),
  ],
  laces: [
    at(2, 10, 122, icon('running-shoe')),
    stroke('#f57c00', 5.5, 'M62 58C20 58 30 16 62 58 96 14 106 58 62 58L40 82M62 58l20 26'),
    stroke('#e06c00', 10, 'M62 58h.1'),
    onBothSides(at(84, 10, 44, turned(-30, PINCH))),
  ],
  'shoes-off': [
    stroke('#9c6238', 7, 'M10 62v60M118 62v60'),
    stroke('#c98d56', 9, 'M8 110h112'),
    at(46, 42, 68, icon('running-shoe')),
    at(16, 44, 68, icon('running-shoe')),
    arrow('M24 20q38-20 44 30m-14-10 14 13 11-15'),
  ],
  wait: [at(-16, 10, 104, icon('raised-hand')), at(66, 4, 70, icon('hourglass-not-done'))],
  'sit-down': [at(-8, 4, 122, icon('chair')), arrow('M118 16q-32 0-36 40m-11-14 11 15 14-12')],
  phone: [
    stroke('#455a64', 20, 'M38 14h52v100H38z'),
    fill('#b3e5fc', 'M34 16h60v92H34z'),
    at(35, 22, 58, icon('old-woman-medium-light-skin-tone')),
    stroke('#43a047', 22, 'M64 94h.1'),
    stroke('#fff', 4, 'M60 88.500q-3 1 .5 8t9 2'),
    stroke('#43a047', 5, 'M109 50q7 14 0 28M118 42q11 22 0 44M19 50q-7 14 0 28M10 42q-11 22 0 44'),
  ],
  'wash-up': [
    stroke('#b0bec5', 70, 'M48 46h.1'),
    stroke('#f4f9fd', 65, 'M48 46h.1'),
    stroke('#dbe7ef', 42, 'M48 46h.1'),
    at(62, 22, 58, turned(-20, icon('sponge'))),
    stroke('#90caf9', 25, 'M22 74h.1M42 72h.1M62 75h.1M84 72h.1M105 74h.1'),
    stroke('#f1f9ff', 21, 'M22 74h.1M42 72h.1M62 75h.1M84 72h.1M105 74h.1'),
    fill('#4fa8e0', 'M10 82h108l-9 33q-2 7-9 7H28q-7 0-9-7z'),
    stroke('#7cc4f0', 10, 'M9 82h110'),
    at(92, 0, 34, icon('bubbles')),
  ],
  'wipe-table': [
    stroke('#9c6238', 10, 'M16 88v32M112 88v32'),
    fill('#e0a96d', 'M20 42h88l18 42H2z'),
    fill('#b97c48', 'M2 84h124v9H2z'),
    fill('#26a69a', 'm44 48 46-2 8 32-58 2z'),
    at(44, 4, 72, turned(205, FLAT_HAND)),
    at(4, 18, 40, icon('sparkles')),
  ],
  bedtime: [
    stroke('#9c6238', 9, 'M16 60v60M112 60v60'),
    fill('#c98d56', 'M16 56q48-34 96 0v50H16z'),
    stroke('#f4f9fd', 28, 'M38 72h52'),
    at(33, 36, 62, icon('child-medium-skin-tone')),
    fill('#5c8fd6', 'M22 90h84q12 2 12 28H10q0-26 12-28'),
    stroke('#c5dcfa', 9, 'M21 93h86'),
    at(88, 0, 38, icon('crescent-moon')),
    at(8, 12, 20, icon('star')),
    at(40, 2, 15, icon('star')),
  ],
  friends: [
    stroke('#26a69a', 11, 'M16 84 8 104M48 84l16 14'),
    stroke('#f57c00', 11, 'M112 84l8 20M80 84 64 98'),
    fill('#26a69a', 'M13 122V88q0-14 19-14t19 14v34z'),
    fill('#f57c00', 'M77 122V88q0-14 19-14t19 14v34z'),
    stroke('#f9ddbd', 11, 'M7 108h.1M61 99h.1'),
    stroke('#70534a', 11, 'M121 108h.1M67 99h.1'),
    at(-3, 12, 70, icon('girl-light-skin-tone')),
    at(61, 12, 70, icon('boy-dark-skin-tone')),
  ],
};
