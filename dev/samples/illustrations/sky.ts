import type { Random } from '../sample';
import { drawCircle, HEIGHT, scatterSprites, WIDTH } from './shapes';
import { BIRD, CLOUD } from './sprites';

export interface SkyPalette {
  zenith: string;
  horizon: string;
  sun: string;
  /** The color of distant terrain. */
  haze: string;
}

export const SKY_PALETTES: SkyPalette[] = [
  { zenith: '#5FA9DB', horizon: '#E3F3F2', sun: '#FFFBE6', haze: '#7FA9B8' },
  { zenith: '#7FC0CF', horizon: '#FDEBC8', sun: '#FFF6D6', haze: '#8FAEA6' },
  { zenith: '#E9906F', horizon: '#FDE3A7', sun: '#FFF4CF', haze: '#C08A7D' },
  { zenith: '#8487C4', horizon: '#FBC9A5', sun: '#FFEFD0', haze: '#9683AB' },
];

export function drawSky(random: Random, { zenith, horizon, sun }: SkyPalette): string {
  const [sunX, sunY] = [random.nextNumber(260, 940), random.nextNumber(190, 270)];
  return [
    `<linearGradient id="sky" x2="0" y2=".55"><stop stop-color="${zenith}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>`,
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>`,
    drawCircle(sunX, sunY, 130, sun, 0.16),
    drawCircle(sunX, sunY, 88, sun, 0.26),
    drawCircle(sunX, sunY, 54, sun),
    scatterSprites(random, [CLOUD], 3, { y: [260, 110], scale: [0.6, 1.3] }),
    scatterSprites(random, [BIRD], 4, { x: [750, 1100], y: [110, 230], scale: [0.7, 1.2] }),
  ].join('');
}
