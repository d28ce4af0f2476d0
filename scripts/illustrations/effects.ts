import type { Effect } from '../../src/catalog/illustrationTypes';
import { ELLIPSE_RATIO } from './lathe';
import { paintTube } from './materials';
import { darkenColor, GOLD, mixColors, SHADOW, SILVER, WHITE } from './palette';
import { drawCube } from './props/pantry';
import {
  fadeShapes,
  fillGradient,
  fillPath,
  getScatterPoint,
  groupShapes,
  placeShapes,
  repeatShape,
  strokePath,
  traceEllipse,
} from './svg';

/** A drawing on the liquid's surface. Toppings are painted in ascending `y`, far to near. */
export interface Topping {
  y: number;
  shape: string;
}

export function drawRipple(radius: number): string {
  return strokePath(traceEllipse(0, 0, radius, radius * ELLIPSE_RATIO), WHITE, 3, 0.35);
}

export function drawIceCube(): string {
  return groupShapes(
    fadeShapes(0.9, drawCube('#FBFEFF', '#D8F0FA', '#A9D2EA')),
    fillPath('M-42-42L-28-37L-42-8ZM-20-34L-14-32L-36 2L-42 0Z', WHITE, 0.8),
    strokePath('M-48-53L-4-37L48-53M-4-37V14', WHITE, 2.5),
  );
}

function drawIceShard(): string {
  return (
    fillPath('M-28 4L-18-24L8-32L28-10L22 8Z', '#BFE2F4', 0.92) +
    fillPath('M-28 4L-18-24L8-32L4-8Z', '#F6FCFF')
  );
}

function drawSteam(radius: number): string {
  const wisp = 'M0 0C-44-40 26-66-4-104C-22-128-10-150 12-166C0-144 4-130 18-110C46-68-14-44 0 0Z';
  const spacing = Math.min(radius * 0.42, 84);
  const height = radius > 180 ? 1.15 : 0.8;
  return repeatShape(3, (index) =>
    placeShapes(
      {
        x: (index - 1) * spacing,
        y: -26,
        scale: height,
        scaleY: height * (index === 1 ? 1 : 0.82),
      },
      fillPath(wisp, WHITE, index === 1 ? 0.66 : 0.48),
    ),
  );
}

function drawFlames(radius: number): string {
  const tongue =
    'M0 8C-58 4-52-48-30-78Q-28-58-16-54C-24-100-4-128 12-152C12-108 54-90 48-40C46-10 28 8 0 8Z';
  const flame =
    fillGradient(tongue, ['#FFD04A', '#FF7A2E', '#F0506E', '#4D7CFF']) +
    placeShapes({ scale: 0.56 }, fillGradient(tongue, ['#FFF6E9', '#FFE27A', '#8FD8FF']));
  return groupShapes(
    ...[-0.62, 0.62, -0.34, 0.34, 0].map((offset) =>
      placeShapes({ x: offset * radius, y: -6, scale: 1.3 - Math.abs(offset) * 1.15 }, flame),
    ),
  );
}

function scatterIce(radius: number, count: number, spread: number, shape: string): Topping[] {
  return Array.from({ length: count }, (_, index) => {
    const [unitX, unitY] = getScatterPoint(index, count);
    const y = unitY * radius * spread * ELLIPSE_RATIO - 6;
    return {
      y,
      shape: placeShapes(
        {
          x: unitX * radius * spread,
          y,
          scale: 1 - (index % 3) * 0.1,
          rotation: ((index * 37) % 44) - 22,
        },
        shape,
      ),
    };
  });
}

export const EFFECT_RENDERERS: Record<Effect, (radius: number) => Topping[]> = {
  none: () => [],
  steam: (radius) => [{ y: -4, shape: drawSteam(radius) }],
  flame: (radius) => [{ y: -4, shape: drawFlames(radius) }],
  iceBlock: (radius) => [
    {
      y: -4,
      shape: placeShapes(
        { y: -8, scale: Math.max(radius / 180, 0.8) },
        drawRipple(70),
        drawIceCube(),
      ),
    },
  ],
  iceCubes: (radius) =>
    scatterIce(radius, radius > 180 ? 5 : 3, 0.55, placeShapes({ scale: 0.7 }, drawIceCube())),
  crushedIce: (radius) => scatterIce(radius, Math.round(radius / 16), 0.56, drawIceShard()),
};

/** A ladle that leans to the right from a surface of `radius`. */
export function drawLadle(radius: number, liquidColor: string): string {
  return placeShapes(
    { x: radius * 0.46, y: -18 },
    placeShapes({ y: 12 }, drawRipple(46)),
    fillPath('M-44-14C-42 30 42 30 44-14Z', mixColors(SILVER, SHADOW, 0.2)),
    fillPath('M-44-14C-42 22 10 30 20-14Z', SILVER),
    fillPath(traceEllipse(0, -14, 44, 13), '#F3F2FC'),
    fillPath(traceEllipse(0, -13, 38, 9), darkenColor(liquidColor, 0.12)),
    paintTube('M36-20Q44-28 48-46L58-84', SILVER, 11),
    placeShapes(
      { x: 56, y: -78, rotation: 14 },
      fillPath('M-6 0C-6-40-18-62-16-82C-14-104 14-104 16-82C18-62 6-40 6 0Z', '#F3F2FC'),
      fillPath('M1 0V-98Q14-98 16-82C18-62 6-40 6 0Z', '#B9B5D6'),
      strokePath('M-7 0H7', GOLD, 8),
    ),
  );
}
