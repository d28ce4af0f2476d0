import { drawLeaf } from '../botany';
import { drawRipple } from '../effects';
import { paintTube } from '../materials';
import { CREAM, darkenColor, GOLD, SHADOW, SILVER, WHITE, WOOD } from '../palette';
import { drawApple, drawWholeCitrus } from '../props/fruit';
import {
  clipShapes,
  drawCircle,
  fillPath,
  getScatterPoint,
  groupShapes,
  mirrorShapes,
  placeShapes,
  repeatRadially,
  repeatShape,
  strokePath,
  traceEllipse,
  traceRectangle,
} from '../svg';

/** Hides the part of `shape` below the waterline at the origin. */
export function floatShape(shape: string, radius: number): string {
  return (
    drawRipple(radius * 1.2) +
    clipShapes(`M-200-300H200V0H${radius}Q0 ${radius * 0.5} ${-radius} 0H-200Z`, shape)
  );
}

export function drawAppleSlice(): string {
  return (
    drawCircle(0, 0, 48, '#E2383C') +
    drawCircle(0, 0, 43, '#FFF2C8') +
    repeatRadially(5, fillPath('M0-6Q-8-18 0-24Q8-18 0-6Z', '#7A4422'))
  );
}

export function drawPineappleRing(): string {
  return (
    strokePath(traceEllipse(0, 0, 33), '#FFDB45', 36) +
    repeatRadially(14, strokePath('M0-21V-45', '#EFA81E', 2.5))
  );
}

export function drawToast(): string {
  return (
    fillPath(traceRectangle(-44, -42, 88, 84, 20), '#A85F26') +
    fillPath(traceRectangle(-36, -34, 72, 68, 14), '#F2C87E') +
    strokePath('M-22 4L4-20M-16 20L22-16M6 22L24 6', '#C9863C', 5)
  );
}

export function drawPeel(color: string): string {
  const strip = 'M-62-4C-40-40-12-30 8-20Q38-6 62-26C48 14 16 14-8 2Q-36-14-62-4Z';
  return groupShapes(
    placeShapes({ x: 2, y: 11 }, fillPath(strip, SHADOW, 0.25)),
    placeShapes({ y: 6 }, fillPath(strip, '#FFF6D8')),
    fillPath(strip, color),
    strokePath(strip, darkenColor(color, 0.2), 2),
    repeatShape(5, (index) =>
      drawCircle(index * 15 - 30, index * 4.5 - 19 + (index % 2) * 4, 1.8, darkenColor(color, 0.3)),
    ),
  );
}

export function drawMeringue(): string {
  return groupShapes(
    fillPath(
      'M-104-4Q-112-44-70-52Q-72-86-28-92Q-4-100 6-128Q52-104 46-76Q82-70 76-46Q112-36 102-4Q0 34-104-4Z',
      '#FFFDF8',
    ),
    fillPath(
      'M-70-52Q0-30 76-46Q10-10-70-52ZM-28-92Q6-72 46-76Q0-54-28-92ZM102-4Q40 18-30 14Q60 2 100-28Z',
      '#E8D8CC',
    ),
  );
}

export function drawBakedApple(): string {
  return floatShape(placeShapes({ y: -14, scale: 0.78 }, drawApple('#DB3F2E')), 38);
}

export function drawSherbet(): string {
  return floatShape(
    placeShapes(
      { y: -14 },
      fillPath(traceEllipse(0, 0, 48), '#8CD07A') +
        clipShapes(traceEllipse(0, 0, 48), drawCircle(-8, -10, 46, '#E6FBC4')) +
        strokePath('M-30-18Q-22-34-4-36M-36 8Q-14-4 6 6', '#B4E494', 5),
    ),
    44,
  );
}

export function drawMint(): string {
  return groupShapes(
    ...[-68, 62, -34, 30, -2].map((rotation, index) =>
      drawLeaf(
        { y: 4, scale: 0.74 + index * 0.07, scaleY: 0.66 + index * 0.1, rotation },
        index < 2 ? '#1FA56C' : '#44D98F',
      ),
    ),
  );
}

export function drawSugarcane(): string {
  return (
    paintTube('M0 0V-150', '#CFD46A', 26) +
    strokePath('M-12-44H12M-12-100H12', '#7E8A2E', 5) +
    fillPath(traceEllipse(0, -156, 12, 7), CREAM)
  );
}

export function drawClove(): string {
  return strokePath('M-8 2L8-2', '#42180E', 4) + drawCircle(9, -2, 4.5, '#5E2814');
}

export function drawClovedLemon(): string {
  const cloves = repeatShape(14, (index) => {
    const [x, y] = getScatterPoint(index, 14);
    return drawCircle(x * 50, y * 34 - 6, 4.5, '#5E2814');
  });
  return floatShape(
    placeShapes({ y: -20, scale: 1.1, rotation: -10 }, drawWholeCitrus('lemon', cloves)),
    68,
  );
}

export function drawSugarloafOnTongs(): string {
  return groupShapes(
    paintTube('M-250-14H270', SILVER, 14),
    fillPath('M-56-20C-46-90-24-138 0-138C24-138 46-90 56-20Q0-6-56-20Z', CREAM),
    fillPath('M0-138C24-138 46-90 56-20Q40-15 22-14Q24-90 0-138Z', '#E6CDB4'),
    fillPath(
      'M-34-98Q-20-138 0-138Q20-138 34-98Q28-70 20-96Q10-50 2-92Q-12-66-18-98Q-28-80-34-98Z',
      '#D9852A',
    ),
  );
}

export function drawBoat(): string {
  return groupShapes(
    drawRipple(112),
    mirrorShapes(strokePath('M120 14q14 6 30 0', WHITE, 3, 0.5)),
    fillPath('M-24-30Q-26-84 0-84Q26-84 24-30Z', '#2850C0'),
    drawCircle(0, -98, 17, '#F6C8A0'),
    fillPath('M-30-104Q0-140 30-104Q0-112-30-104Z', '#241933'),
    fillPath('M-98-52Q0-26 104-58Q88 10 40 10H-50Q-88 6-98-52Z', WOOD),
    strokePath('M-98-52Q0-26 104-58', GOLD, 7),
    strokePath('M-86-24Q0-4 90-28', darkenColor(WOOD, 0.5), 3),
    strokePath('M14-62L-50 14', '#F0D9A4', 6),
    strokePath('M-42 4L-60 26', '#F0D9A4', 14),
    strokePath('M-86-52V-130', CREAM, 4),
    fillPath('M-86-130Q-62-134-38-116Q-62-104-86-102Z', '#F0344A'),
  );
}

export function drawFoam(): string {
  return groupShapes(
    fillPath(traceEllipse(0, 0, 232, 62), '#DDB67E'),
    fillPath(traceEllipse(-4, -3, 214, 54), '#F8E6C4'),
    strokePath('M-150-4C-130-44 130-40 140-6C146 26-70 34-76 4C-78-16 50-18 54 0', '#E6C592', 6),
  );
}

export function drawGratedNutmeg(): string {
  return repeatShape(44, (index) => {
    const [x, y] = getScatterPoint(index, 44);
    // Squaring the distance concentrates the specks in the middle.
    const distance = Math.hypot(x, y);
    return drawCircle(
      x * distance * 170 - 14 + Math.sin(index * 5) * 12,
      y * distance * 42,
      1.8 + (index % 3) * 0.7,
      '#7A3A16',
      0.85,
    );
  });
}
