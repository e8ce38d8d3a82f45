import type { Random } from '../sample';
import { drawSprite, scatterSprites } from './shapes';
import type { SkyPalette } from './sky';
import * as sprites from './sprites';
import {
  drawHills,
  drawMesas,
  drawPool,
  drawSea,
  drawWaterfall,
  drawWindingBand,
  WATER_COLOR,
} from './terrain';

const { ACACIA, BUSH, CYPRESS, OAK, PALM, PINE, REEDS, ROCK } = sprites;
const TRAIL_COLOR = '#EBD7A8';

/** Returns the layers from back to front. */
type Scene = (random: Random, palette: SkyPalette) => string[];

const drawGreenHills: Scene = (random, { haze }) => [
  drawHills(random, 330, 42, haze, 0.55),
  drawHills(random, 385, 34, haze),
  drawHills(random, 430, 22, '#6F9E68'),
  drawHills(random, 465, 8, '#9BBE6B'),
  scatterSprites(random, [OAK, CYPRESS], 14, { y: [468, 490], scale: [0.25, 0.45] }),
  drawHills(random, 570, 22, '#82AE5C'),
  drawHills(random, 690, 26, '#679A50'),
];

const drawDesertRidges: Scene = (random, { haze }) => [
  drawMesas(random, 410, 130, haze, 0.7),
  drawMesas(random, 480, 170, '#C9794F'),
  drawHills(random, 485, 10, '#E9B877'),
  drawHills(random, 590, 26, '#DFA362'),
  drawHills(random, 700, 30, '#CC8950'),
];

/** Frames the picture on both sides and leaves its middle open. */
function drawSides(random: Random, choices: string[], count: number): string {
  return [
    scatterSprites(random, choices, count, { x: [0, 250], y: [520, 760], scale: [0.8, 1.9] }),
    scatterSprites(random, choices, count, { x: [950, 1200], y: [520, 760], scale: [0.8, 1.9] }),
  ].join('');
}

function drawTrail(random: Random): string {
  const x = random.nextNumber(500, 640);
  return drawWindingBand(x, 498, 260, TRAIL_COLOR) + drawSprite(sprites.HIKERS, x + 80, 580);
}

export const SCENES = {
  forest: (random, palette) => [
    ...drawGreenHills(random, palette),
    scatterSprites(random, [PINE], 26, { y: [470, 500], scale: [0.5, 0.9] }),
    drawTrail(random),
    drawSides(random, [PINE, PINE, OAK], 7),
  ],
  meadow: (random, palette) => [
    ...drawGreenHills(random, palette),
    drawSprite(OAK, random.nextNumber(300, 900), 540, 1.8),
    scatterSprites(random, sprites.FLOWERS, 220, { y: [530, 820], scale: [0.4, 1.7] }),
  ],
  stream: (random, palette) => [
    ...drawGreenHills(random, palette),
    drawWindingBand(550, 480, 640, TRAIL_COLOR),
    drawWindingBand(556, 480, 540, WATER_COLOR),
    drawSides(random, [OAK, REEDS, ROCK, OAK], 6),
  ],
  spring: (random, palette) => [
    ...drawGreenHills(random, palette),
    drawPool(random, 590),
    drawSides(random, [PALM, REEDS, OAK], 5),
  ],
  waterfall: (random, palette) => [
    drawHills(random, 270, 24, palette.haze),
    drawWaterfall(random, '#7C8A6A', '#55644F'),
    drawHills(random, 545, 8, '#679A50'),
    drawPool(random, 610),
    drawSides(random, [OAK, BUSH, REEDS], 6),
  ],
  oasis: (random, palette) => [
    drawMesas(random, 320, 110, palette.haze),
    drawWaterfall(random, '#DDA068', '#B06F45'),
    drawHills(random, 545, 8, '#DFB277'),
    drawPool(random, 610),
    drawSides(random, [PALM, BUSH, REEDS], 5),
  ],
  desert: (random, palette) => [
    ...drawDesertRidges(random, palette),
    drawTrail(random),
    drawSides(random, [ACACIA, ROCK], 2),
  ],
  ruins: (random, palette) => [
    ...drawDesertRidges(random, palette),
    drawSprite(sprites.ARCHES, random.nextNumber(520, 680), 580, 1.3),
    drawSides(random, [PALM, CYPRESS, ROCK], 3),
  ],
  park: (random, palette) => [
    ...drawGreenHills(random, palette),
    drawTrail(random),
    drawSprite(sprites.SWING, random.nextNumber(340, 400), 580, 1.1),
    drawSides(random, [OAK, OAK, BUSH, PALM], 3),
    scatterSprites(random, sprites.FLOWERS, 24, {
      x: [780, 1200],
      y: [640, 800],
      scale: [0.8, 1.4],
    }),
  ],
  lake: (random, palette) => [
    drawHills(random, 340, 36, palette.haze, 0.6),
    drawHills(random, 395, 20, palette.haze),
    drawSea(random, 430),
    scatterSprites(random, [sprites.BIRD], 14, { x: [150, 700], y: [150, 330], scale: [0.8, 1.6] }),
    drawHills(random, 680, 24, '#679A50'),
    scatterSprites(random, [REEDS], 18, { y: [700, 800], scale: [1, 1.9] }),
  ],
  beach: (random) => [
    drawSea(random, 370),
    scatterSprites(random, [sprites.SAILBOAT], 2, {
      x: [250, 950],
      y: [385, 440],
      scale: [0.6, 1.1],
    }),
    drawHills(random, 535, 16, '#FFFFFF', 0.7),
    drawHills(random, 565, 14, '#F1DAA8'),
    drawHills(random, 700, 20, '#E6C78D'),
    scatterSprites(random, sprites.UMBRELLAS, 3, {
      x: [150, 800],
      y: [590, 680],
      scale: [0.9, 1.4],
    }),
    scatterSprites(random, [PALM], 2, { x: [930, 1130], y: [640, 740], scale: [1.6, 2.3] }),
  ],
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;
