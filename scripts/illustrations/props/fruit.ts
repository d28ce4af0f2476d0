import { drawLeaf } from '../botany';
import { paintRounded, paintSphere, paintTube } from '../materials';
import { CREAM, darkenColor, LEAF, lightenColor, WOOD } from '../palette';
import {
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
} from '../svg';

export const CITRUS_COLORS = {
  lemon: { rind: '#FFD426', flesh: '#FFE36E' },
  lime: { rind: '#5DB82E', flesh: '#BCE46A' },
  orange: { rind: '#FF8A14', flesh: '#FFAE3C' },
  grapefruit: { rind: '#FFAE42', flesh: '#FA6A62' },
};
export type Citrus = keyof typeof CITRUS_COLORS;

/** Slices are drawn face on, with a radius of 50. */
export function drawCitrusSlice(citrus: Citrus): string {
  const { rind, flesh } = CITRUS_COLORS[citrus];
  return groupShapes(
    drawCircle(0, 0, 50, rind),
    drawCircle(0, 0, 44, '#FFFBE6'),
    repeatRadially(9, fillPath('M0-5L-11.500-35Q-11-39 0-40Q11-39 11.500-35Z', flesh)),
  );
}

export function drawCucumberSlice(): string {
  return (
    drawCircle(0, 0, 46, '#237A3C') +
    drawCircle(0, 0, 41, '#E3F5BE') +
    drawCircle(0, 0, 26, '#BFE28C') +
    repeatRadially(6, fillPath(traceEllipse(0, -15, 3.5, 7), CREAM))
  );
}

export function drawWholeCitrus(citrus: Citrus, ...decorations: string[]): string {
  const { rind } = CITRUS_COLORS[citrus];
  const pores = repeatShape(7, (index) => {
    const [x, y] = getScatterPoint(index, 7);
    return drawCircle(16 + x * 22, 8 + y * 18, 2, darkenColor(rind, 0.25));
  });
  return citrus === 'lemon' || citrus === 'lime'
    ? paintRounded(
        'M-70 0Q-70-8-60-12C-42-58 42-58 60-12Q70-8 70 0Q70 8 60 12C42 58-42 58-60 12Q-70 8-70 0Z',
        50,
        rind,
        pores,
        ...decorations,
      )
    : paintSphere(54, rind, pores, ...decorations);
}

export function drawCitrusPair(citrus: Citrus): string {
  return groupShapes(
    drawLeaf({ x: -22, y: -88, scale: 0.6, rotation: -58 }),
    drawLeaf({ x: -22, y: -88, scale: 0.48, rotation: 28 }),
    placeShapes({ x: -22, y: -48, rotation: -12 }, drawWholeCitrus(citrus)),
    placeShapes(
      { x: 40, y: -28, rotation: 20, scale: 0.8, scaleY: 0.88 },
      drawCircle(10, 5, 50, darkenColor(CITRUS_COLORS[citrus].rind, 0.18)),
      drawCitrusSlice(citrus),
    ),
  );
}

export function drawApple(color: string): string {
  return groupShapes(
    paintRounded('M0-36C40-62 66-14 46 24Q30 54 0 44Q-30 54-46 24C-66-14-40-62 0-36Z', 50, color),
    strokePath('M0-32Q0-50 8-60', '#6B3A1E', 5),
  );
}

export function drawApples(): string {
  return groupShapes(
    placeShapes({ x: 32, y: -52, scale: 0.92, rotation: 12 }, drawApple('#A9CF3F')),
    placeShapes(
      { x: -26, y: -38, rotation: -8 },
      drawApple('#E8373E'),
      drawLeaf({ x: 4, y: -48, scale: 0.42, rotation: -60 }),
    ),
  );
}

export function drawPeaches(): string {
  const peach = paintSphere(
    48,
    '#FFB067',
    drawCircle(26, 6, 40, '#F5624F', 0.6),
    strokePath('M2-46Q26-4 6 46', '#D24A3A', 3),
  );
  return groupShapes(
    placeShapes({ x: 34, y: -52, scale: 0.88, rotation: 14 }, peach),
    placeShapes(
      { x: -24, y: -40 },
      drawLeaf({ y: -44, scale: 0.56, rotation: -64 }),
      drawLeaf({ y: -44, scale: 0.44, rotation: 20 }),
      peach,
    ),
  );
}

export function drawCherries(): string {
  return groupShapes(
    strokePath('M-34-40Q-24-96 12-116Q34-80 30-34', '#86B544', 5),
    drawLeaf({ x: 12, y: -116, scale: 0.56, rotation: 100 }),
    placeShapes({ x: -34, y: -26 }, paintSphere(30, '#D8173F')),
    placeShapes({ x: 30, y: -18 }, paintSphere(30, '#EC2A4A')),
  );
}

export function drawGrapes(): string {
  return groupShapes(
    drawLeaf({ x: -36, y: -62, scale: 0.66, rotation: -36 }),
    drawLeaf({ x: -36, y: -62, scale: 0.6, rotation: 24 }),
    paintTube('M-40-50Q-66-54-78-70', WOOD, 7),
    repeatShape(4, (column) =>
      repeatShape(4 - column, (row) =>
        placeShapes(
          { x: -42 + column * 32 - row * 2, y: -76 + column * 22 + row * 24 },
          paintSphere(20, lightenColor('#9148C0', ((row + column) % 3) * 0.1)),
        ),
      ),
    ),
  );
}

export function drawStrawberry(): string {
  return groupShapes(
    paintRounded(
      'M0-30C44-42 44 8 8 38Q0 44-8 38C-44 8-44-42 0-30Z',
      34,
      '#F02D47',
      repeatShape(10, (index) => {
        const [x, y] = getScatterPoint(index, 10);
        return fillPath(traceEllipse(x * 22, 4 + y * 26, 1.8, 3), '#FFE08A');
      }),
    ),
    repeatShape(5, (index) => drawLeaf({ y: -30, scale: 0.28, rotation: index * 55 - 110 })),
  );
}

export function drawStrawberries(): string {
  return (
    placeShapes({ x: -30, y: -42, scale: 1.15, rotation: -24 }, drawStrawberry()) +
    placeShapes({ x: 36, y: -26, scale: 1.1, rotation: 56 }, drawStrawberry())
  );
}

export function drawCoconut(): string {
  return groupShapes(
    placeShapes(
      { x: -24, y: -60 },
      paintSphere(
        58,
        '#8A5330',
        drawCircle(8, -18, 6, '#4A2814'),
        drawCircle(26, -24, 6, '#4A2814'),
        drawCircle(22, -4, 6, '#4A2814'),
      ),
    ),
    placeShapes(
      { x: 32, y: -36, rotation: 14 },
      fillPath('M-56 0C-54 62 54 62 56 0Z', '#6E3F22'),
      fillPath(traceEllipse(0, 0, 56, 24), '#9A6238'),
      fillPath(traceEllipse(0, 0, 50, 20), CREAM),
      fillPath(traceEllipse(0, 2, 37, 13), '#DDD0C6'),
    ),
  );
}

export function drawCucumber(): string {
  return groupShapes(
    paintTube('M-58-26Q0-34 54-76', '#37994A', 52),
    placeShapes({ x: 4, y: -22, scale: 0.7 }, drawCucumberSlice()),
    placeShapes({ x: 46, y: -18, scale: 0.7 }, drawCucumberSlice()),
  );
}

export function drawPineapple(): string {
  const grooves = repeatShape(9, (index) =>
    mirrorShapes(strokePath(`M-80 ${index * 38 - 220}l160 130`, '#B5681A', 4)),
  );
  return groupShapes(
    ...[-52, 52, -32, 32, -14, 14, 0].map((rotation, index) =>
      drawLeaf(
        { y: -172, scale: 0.6, scaleY: 0.95 + index * 0.1, rotation },
        index % 2 ? '#2A9D62' : LEAF,
      ),
    ),
    placeShapes(
      { y: -90 },
      paintRounded('M0-98C92-98 98 98 0 98C-98 98-92-98 0-98Z', 74, '#F8B62E', grooves),
    ),
  );
}
