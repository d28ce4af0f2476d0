import { drawDoubleBlossom, drawLeaf } from '../botany';
import { createLathe } from '../lathe';
import { paintGlazed, paintMatte, paintRounded, paintTube } from '../materials';
import { CREAM, darkenColor, GLASS, GOLD, LEAF, WHITE } from '../palette';
import {
  drawCircle,
  fillPath,
  groupShapes,
  mirrorShapes,
  placeShapes,
  repeatRadially,
  repeatShape,
  strokePath,
  traceEllipse,
  traceRectangle,
} from '../svg';

/** An isometric cube 100 units wide whose lowest corner is at y = 20. */
export function drawCube(topColor: string, leftColor: string, rightColor: string): string {
  const drawFace = (path: string, color: string): string =>
    fillPath(path, color) + strokePath(path, color, 6);
  return groupShapes(
    drawFace('M-50-52L-4-36V20L-50 4Z', leftColor),
    drawFace('M-4-36L50-52V4L-4 20Z', rightColor),
    drawFace('M-50-54L4-68L50-54L-4-38Z', topColor),
  );
}

export function drawSugarCubes(): string {
  const cube = drawCube(WHITE, '#F1E9E4', '#CFC3D2');
  return groupShapes(
    placeShapes({ x: -32, y: -12, scale: 0.56 }, cube),
    placeShapes({ x: 32, y: -6, scale: 0.56 }, cube),
    placeShapes({ y: -46, scale: 0.56 }, cube),
  );
}

export function drawNutmegs(): string {
  const nutmeg = paintRounded(
    traceEllipse(0, 0, 36, 29),
    30,
    '#B27848',
    strokePath('M-30-10Q0-22 32-6M-34 4Q0-4 34 8M-26 16Q0 14 26 20', '#80492A', 3),
  );
  return groupShapes(
    placeShapes({ x: -34, y: -30, rotation: -18 }, nutmeg),
    placeShapes({ x: 24, y: -40, rotation: 22 }, nutmeg),
    placeShapes(
      { x: 26, y: -12 },
      drawCircle(0, 0, 26, '#80492A'),
      drawCircle(0, 0, 22, '#E0B482'),
      repeatRadially(7, strokePath('M0-5Q6-11 0-18', '#80492A', 3)),
    ),
  );
}

/** 160 units long, pointing up from the origin. */
export function drawCinnamonStick(): string {
  return groupShapes(
    fillPath(traceRectangle(-13, -160, 26, 160, 6), '#BC6A32'),
    fillPath(traceRectangle(1, -160, 12, 160, 5), '#8C4520'),
    fillPath(traceEllipse(0, -157, 13, 7), '#E09A5C'),
    fillPath(traceEllipse(0, -157, 7, 3), '#6A3016'),
  );
}

export function drawCinnamonBundle(): string {
  return groupShapes(
    repeatShape(3, (index) =>
      placeShapes(
        { x: -76 + index * 3, y: -8 - index * 17, rotation: 84 - index * 5 },
        drawCinnamonStick(),
      ),
    ),
    strokePath('M-8-68Q6-36 2-6', '#E8374E', 10),
    placeShapes(
      { x: 44, y: -2, scaleY: 0.7 },
      repeatRadially(8, drawLeaf({ scale: 0.36 }, '#9A5228'), drawCircle(0, -19, 3.5, '#F0BE82')),
    ),
  );
}

export function drawEggs(): string {
  const egg = 'M0-48C26-48 38-6 38 10C38 56-38 56-38 10C-38-6-26-48 0-48Z';
  return (
    placeShapes({ x: -28, y: -46, rotation: -10 }, paintRounded(egg, 40, '#EDB888')) +
    placeShapes({ x: 30, y: -28, rotation: 66 }, paintRounded(egg, 40, CREAM))
  );
}

export function drawChocolate(): string {
  return placeShapes(
    { x: -70, y: -44, rotation: -12 },
    fillPath(traceRectangle(0, 0, 134, 70, 6), '#4E2413'),
    repeatShape(8, (index) =>
      fillPath(
        traceRectangle(6 + (index % 4) * 32, 6 + Math.floor(index / 4) * 31, 26, 25, 4),
        '#8A4E2C',
      ),
    ),
    fillPath('M80-3H140V73H66Z', GOLD),
    fillPath('M96-4H144V74H90Z', '#D6304A'),
  );
}

export function drawBiscuit(): string {
  return (
    drawCircle(0, 0, 50, '#C98A42') +
    drawCircle(0, 0, 43, '#EDC280') +
    drawCircle(0, 0, 4, '#9A5F28') +
    repeatRadially(7, drawCircle(0, -25, 4, '#9A5F28'))
  );
}

export function drawBiscuits(): string {
  return (
    repeatShape(3, (index) =>
      placeShapes(
        { x: -24 + (index % 2) * 6, y: -12 - index * 16, scale: 1.05, scaleY: 0.42 },
        drawCircle(0, 24, 50, '#A56A2E'),
        drawBiscuit(),
      ),
    ) + placeShapes({ x: 42, y: -34, scale: 0.72, scaleY: 0.86, rotation: -16 }, drawBiscuit())
  );
}

export function drawRose(): string {
  return groupShapes(
    paintTube('M-10-30Q40 0 86-6', LEAF, 7),
    drawLeaf({ x: 20, y: -16, scale: 0.56, rotation: 48 }),
    drawLeaf({ x: -30, y: -24, scale: 0.56, rotation: -104 }),
    placeShapes({ x: -18, y: -44 }, drawDoubleBlossom(52, '#FF6B9C', '#B81450')),
  );
}

export function drawAgave(): string {
  return groupShapes(
    ...[-40, 40, -25, 25, -11, 11, 0].map((rotation, index) =>
      drawLeaf(
        { y: -70, scale: 0.7, scaleY: 1.4 + index * 0.17, rotation },
        index % 2 ? '#58B8A4' : '#7ED2BA',
      ),
    ),
    paintMatte(createLathe('60,-76 42,-4'), '#D9773F'),
  );
}

export function drawQuill(): string {
  return groupShapes(
    placeShapes(
      { y: -60, rotation: -6 },
      fillPath('M0-50C-50-110-40-220 16-280C44-200 40-110 0-50Z', CREAM),
      fillPath('M0-50Q-2-180 16-280C44-200 40-110 0-50Z', '#D9CFE0'),
      strokePath('M0 0Q-4-150 12-260', '#B7A6C4', 4),
    ),
    paintGlazed(createLathe('20,-74 12,-56 56,-66 48,-4'), '#5A78C8'),
    fillPath(traceEllipse(0, -74, 16, 5), '#150C2C'),
  );
}

export function drawBooks(): string {
  return groupShapes(
    ...['#2FA08A', '#D6404A', '#E8A838'].map((color, index) =>
      placeShapes(
        { x: (index % 2) * 12 - 6, y: -index * 32, scale: 1 - index * 0.07, scaleY: 1 },
        fillPath(traceRectangle(-78, -26, 156, 32, 7), color),
        fillPath(traceRectangle(-78, -3, 156, 9, 4), darkenColor(color, 0.3)),
        index % 2
          ? fillPath(traceRectangle(-66, -20, 144, 19, 3), CREAM)
          : mirrorShapes(
              strokePath('M56-23V2M46-23V2', CREAM, 3),
              fillPath(traceRectangle(-1, -17, 24, 12), CREAM),
            ),
      ),
    ),
  );
}

export function drawSpectacles(): string {
  const lens = traceEllipse(38, 0, 28);
  return placeShapes(
    { y: -26, rotation: -6 },
    mirrorShapes(
      strokePath('M66-4L40-48Q32-56 22-46', GOLD, 4, 0.8),
      fillPath(lens, GLASS, 0.35),
      strokePath(`${lens}M0-12Q7-12 11-5`, GOLD, 5),
      strokePath('M24-6Q28-16 38-17', WHITE, 4, 0.8),
    ),
  );
}
