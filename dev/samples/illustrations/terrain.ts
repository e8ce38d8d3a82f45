import type { Random } from '../sample';
import {
  drawCircle,
  fillPath,
  HEIGHT,
  repeatShape,
  scatterSprites,
  strokePath,
  WIDTH,
} from './shapes';
import { RIPPLE } from './sprites';

export const WATER_COLOR = '#58B4C4';

export function drawHills(
  { nextNumber }: Random,
  baseY: number,
  amplitude: number,
  color: string,
  opacity = 1,
) {
  const [phase, wavelength] = [nextNumber(0, 7), nextNumber(130, 220)];
  const outline = repeatShape(WIDTH / 10 + 1, (step) => {
    const angle = (step * 10) / wavelength + phase;
    return `L${step * 10} ${baseY + amplitude * (Math.sin(angle) + Math.sin(angle * 2.3) / 3)}`;
  });
  return fillPath(`M0 ${HEIGHT}${outline}V${HEIGHT}z`, color, opacity);
}

export function drawMesas(
  { nextNumber }: Random,
  baseY: number,
  height: number,
  color: string,
  opacity = 1,
) {
  const outline = repeatShape(7, () => {
    const step = nextNumber(0.2, 0.5) * height;
    const [top, gap] = [nextNumber(50, 200), nextNumber(10, 140)];
    return `l60 ${-step}l14 ${-step}h${top}l16 ${step}l70 ${step}h${gap}`;
  });
  return fillPath(
    `M${nextNumber(-250, 0)} ${HEIGHT}V${baseY}${outline}V${HEIGHT}z`,
    color,
    opacity,
  );
}

/** A trail or river that widens from (x, y) toward the viewer. */
export function drawWindingBand(x: number, y: number, width: number, color: string) {
  const depth = HEIGHT - y;
  const [farY, nearY] = [y + depth * 0.3, y + depth * 0.5];
  return fillPath(
    `M${x} ${y}C${x + 260} ${farY} ${x - 260} ${nearY} ${x - width / 2} ${HEIGHT}h${width}C${x - 200 + width / 2} ${nearY} ${x + 280 + width / 5} ${farY} ${x + width / 14} ${y}z`,
    color,
  );
}

export function drawSea(random: Random, horizonY: number) {
  return [
    fillPath(`M0 ${horizonY}H${WIDTH}V${HEIGHT}H0z`, '#3D93B0'),
    drawHills(random, horizonY + 70, 6, WATER_COLOR),
    scatterSprites(random, [RIPPLE], 16, { y: [horizonY + 14, horizonY + 180], scale: [0.5, 1.2] }),
  ].join('');
}

export function drawPool(random: Random, centerY: number) {
  return [
    `<ellipse cx="600" cy="${centerY}" rx="400" ry="104" fill="#E6D3A6"/>`,
    `<ellipse cx="600" cy="${centerY}" rx="372" ry="88" fill="${WATER_COLOR}"/>`,
    scatterSprites(random, [RIPPLE], 7, {
      x: [400, 800],
      y: [centerY - 50, centerY + 60],
      scale: [0.7, 1.2],
    }),
  ].join('');
}

export function drawWaterfall({ nextNumber }: Random, lightColor: string, darkColor: string) {
  const [x, topY] = [nextNumber(520, 680), nextNumber(270, 320)];
  return [
    fillPath(`M0 ${topY + 8}H${WIDTH}V${HEIGHT}H0z`, darkColor),
    fillPath(`M${x - 46} ${topY}h92l18 320h-128z`, '#C9EEF2'),
    repeatShape(5, (line) =>
      strokePath(
        `M${x - 34 + line * 17} ${topY + nextNumber(10, 90)}v${nextNumber(90, 190)}`,
        '#FFF',
        5,
      ),
    ),
    fillPath(`M0 ${topY - 90}l${x - 260} 20l150 44l26 110l-40 90l10 160H0z`, lightColor),
    fillPath(
      `M${WIDTH} ${topY - 70}L${x + 240} ${topY - 56}l-130 40l-20 120l44 70l-14 170H${WIDTH}z`,
      lightColor,
    ),
    repeatShape(10, (line) =>
      strokePath(
        `M${line % 2 ? nextNumber(0, 220) : nextNumber(840, 1100)} ${topY + line * 22}h${nextNumber(70, 160)}`,
        darkColor,
        7,
        0.5,
      ),
    ),
    repeatShape(6, (bubble) =>
      drawCircle(x - 65 + bubble * 26, 520, nextNumber(20, 34), '#FFF', 0.8),
    ),
  ].join('');
}
