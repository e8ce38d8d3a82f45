// Each sprite stands on the origin and extends upward.
import { drawCircle, fillPath, repeatShape, strokePath } from './shapes';

const BARK = '#6B4A32';

export const CLOUD = fillPath(
  'M-90 0a26 26 0 0 1 26-34a44 44 0 0 1 82-14a32 32 0 0 1 48 18a18 18 0 0 1 14 30z',
  '#FFF',
  0.6,
);
export const BIRD = strokePath('M-16-4q9-7 16 4q7-11 16-4', '#3D3A4B', 3, 0.6);
export const RIPPLE = strokePath('M-34 0h50m12 0h10', '#FFF', 4, 0.5);
export const ROCK =
  fillPath('M-44 0l10-28l30-12l32 14l14 26z', '#A39380') +
  fillPath('M-4-40l32 14l14 26h-34z', '#84745F');
export const BUSH = fillPath(
  'M-46 0a24 24 0 0 1 22-32a28 28 0 0 1 50 2a20 20 0 0 1 18 30z',
  '#4C7A45',
);

export const OAK = [
  strokePath('M0 0v-70', BARK, 12),
  drawCircle(-34, -74, 36, '#3F7044'),
  drawCircle(34, -76, 38, '#35633E'),
  drawCircle(0, -108, 46, '#4F8549'),
  drawCircle(-14, -118, 24, '#6B9E55'),
].join('');

export const CYPRESS =
  fillPath('M0-180c30 60 34 140 8 180h-16c-26-40-22-120 8-180z', '#2F5B40') +
  fillPath('M0-180c30 60 34 140 8 180h-8z', '#244A36');

export const PINE =
  strokePath('M0 0v-40', BARK, 10) +
  repeatShape(3, (tier) =>
    fillPath(
      `M0 ${-105 - tier * 34}l${52 - tier * 10} 78h${tier * 20 - 104}z`,
      tier === 1 ? '#3A7050' : '#2E6047',
    ),
  );

export const PALM =
  strokePath('M0 0q18-90 4-180', '#8A6240', 12) +
  repeatShape(
    7,
    (frond) =>
      `<g transform="translate(4 -180) rotate(${frond * 40 - 210})">${fillPath('M0 0q48-34 96 6q-48-8-96-6z', frond % 2 ? '#3F7D4C' : '#2F6642')}</g>`,
  );

export const ACACIA =
  strokePath('M0 0v-30l-30-44m30 44l32-48', BARK, 7) +
  fillPath('M-86-68q20-42 90-42t84 38q-90 14-174 4z', '#6F8447');

export const REEDS =
  strokePath('M0 0q-4-50-22-84M0 0v-104M0 0q6-50 26-78', '#4E7A3F', 5) +
  strokePath('M0-104v-20M-22-84l-8-16', BARK, 10);

export const FLOWERS = ['#D9402F', '#D9402F', '#F6CF4A', '#FFF6E8'].map(
  (color) =>
    strokePath('M0 0v-20', '#3F6B3A', 3) +
    drawCircle(0, -24, 9, color) +
    drawCircle(0, -24, 3, '#3A2A22'),
);

export const UMBRELLAS = ['#D9583B', '#F0B13C', '#2F7F9B'].map(
  (color) =>
    strokePath('M0 0v-110', BARK, 5) +
    fillPath('M-74-92a84 70 0 0 1 148 0z', color) +
    fillPath('M-26-92q8-34 26-37q18 3 26 37z', '#FFF6E8'),
);

export const SAILBOAT =
  fillPath('M-36-12h72l-14 14h-46z', '#8A4A32') + fillPath('M2-90v72h36zM-4-74v56h-28z', '#FFFDF6');

export const SWING =
  strokePath('M-80 0l22-130l22 130M80 0l-22-130l-22 130M-58-130h116', '#C9573A', 8) +
  strokePath('M-14-128v92m28-92v92', '#4A4038', 3) +
  strokePath('M-20-34h40', '#F0B13C', 8);

export const ARCHES = [
  repeatShape(4, (arch) =>
    fillPath(`M${arch * 110 - 220} 0v-160h111v160h-22v-84a33 33 0 0 0-66 0v84z`, '#E8CFA0'),
  ),
  fillPath('M-228-160h456v-16h-90v-16h-120v16h-110v-22h-136z', '#D2B17C'),
  strokePath('M-200-140h40m70 6h34m90-8h44m50 8h30', '#C19E68', 4),
].join('');

const drawHiker = (x: number, shirtColor: string) =>
  strokePath(`M${x - 7} 0l7-30l8 30`, '#3D3A4B', 7) +
  strokePath(`M${x}-34v-20`, shirtColor, 18) +
  drawCircle(x, -74, 9, '#8A5A3C');

export const HIKERS = `${drawHiker(-18, '#D9583B')}<g transform="scale(.7)">${drawHiker(26, '#F0B13C')}</g>`;
