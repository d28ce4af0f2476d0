import {
  drawCircle,
  fillPath,
  getScatterPoint,
  groupShapes,
  mirrorShapes,
  placeShapes,
  repeatShape,
  strokePath,
  traceRectangle,
} from '../svg';
import { drawHalo, type Tones } from './room';

function drawSun({ light, bright }: Tones): string {
  return drawCircle(0, 390, 350, light) + drawCircle(0, 390, 260, bright, 0.6);
}

export function drawSea(tones: Tones): string {
  const drawWaves = (y: number, offset: number, color: string): string =>
    fillPath(`M${-700 + offset} ${y}${'q50 40 100 0'.repeat(14)}V700H-700Z`, color);
  const ship = fillPath(
    'M-84-30H92L60 14H-60ZM-4-190H4V-30H-4ZM-10-170Q-70-110-66-44H-10ZM10-180Q84-120 76-44H10ZM4-190L40-182L4-172Z',
    tones.dark,
  );
  return groupShapes(
    drawSun(tones),
    placeShapes({ x: -440, y: 420, scale: 0.9 }, ship),
    placeShapes({ x: 460, y: 424, scale: 0.5 }, ship),
    drawWaves(414, 0, tones.bright),
    drawWaves(462, 50, tones.light),
    drawWaves(520, 0, tones.base),
  );
}

export function drawPalms(tones: Tones): string {
  const frond = 'M0 0Q110-90 260 10L214-4L204 22L170-8L154 20L124-10L104 16L80-10L56 12Z';
  return (
    drawSun(tones) +
    mirrorShapes(
      strokePath('M490 620Q490 340 410 170', tones.dark, 30),
      placeShapes(
        { x: 410, y: 170 },
        mirrorShapes(
          ...[-56, -14, 30].map((rotation) =>
            placeShapes({ rotation, scale: 0.92 }, fillPath(frond, tones.dark)),
          ),
        ),
      ),
    )
  );
}

export function drawMountains({ dark, light, bright }: Tones): string {
  return groupShapes(
    fillPath('M-600 420L-330 130L-160 290L30 90L250 300L400 170L600 380V600H-600Z', light),
    fillPath(
      'M-330 130L-250 205L-300 196L-326 232L-356 194L-404 210ZM30 90L120 176L66 166L34 206L0 166L-54 178ZM400 170L466 240L420 228L396 256L374 226L326 234Z',
      bright,
    ),
    fillPath('M-600 400L-470 340L-240 500L0 420L260 510L470 360L600 430V600H-600Z', dark),
  );
}

export function drawSnow(tones: Tones): string {
  const fir = fillPath(
    'M0-330L60-220H30L96-120H54L130 0H-130L-54-120H-96L-30-220H-60Z',
    tones.dark,
  );
  return groupShapes(
    drawSun(tones),
    mirrorShapes(
      placeShapes({ x: 400, y: 592, scale: 1.2 }, fir),
      placeShapes({ x: 550, y: 592, scale: 0.85 }, fir),
    ),
    repeatShape(60, (index) => {
      const [x, y] = getScatterPoint(index, 60);
      return drawCircle(x * 680, 280 + y * 380, 5 + (index % 3) * 2, '#FFFFFF', 0.34);
    }),
  );
}

export function drawSkyline(tones: Tones): string {
  return (
    drawSun(tones) +
    repeatShape(11, (index) => {
      const height = 150 + ((index * 7) % 5) * 34 + Math.abs(index - 5) * 30;
      return placeShapes(
        { x: index * 112 - 610, y: 600 - height },
        fillPath(
          traceRectangle(0, 0, 102, height) + traceRectangle(24, -30 * (index % 2), 54, 32),
          tones.dark,
        ),
        repeatShape(10, (pane) =>
          (pane + index) % 3
            ? fillPath(
                traceRectangle(24 + (pane % 2) * 38, 28 + Math.floor(pane / 2) * 48, 16, 24),
                tones.bright,
                0.7,
              )
            : '',
        ),
      );
    })
  );
}

export function drawVines(tones: Tones): string {
  const leaf = fillPath('M0 0C-44-20-40-70 0-104C40-70 44-20 0 0Z', tones.dark);
  return (
    drawHalo(tones) +
    placeShapes(
      { y: 500 },
      mirrorShapes(
        strokePath('M0-430A430 430 0 0 1 420 100', tones.dark, 8),
        repeatShape(7, (index) =>
          placeShapes(
            { rotation: 16 + index * 14 },
            placeShapes({ y: -430, rotation: -48, scale: 0.9 }, leaf),
            placeShapes({ y: -430, rotation: -140, scale: 0.7 }, leaf),
          ),
        ),
      ),
    )
  );
}
