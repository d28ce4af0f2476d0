import { lightenColor, LEAF, mixColors, SHADOW } from './palette';
import {
  drawCircle,
  fillPath,
  groupShapes,
  placeShapes,
  repeatRadially,
  type Placement,
} from './svg';

/** 100 units long before scaling, pointing up from the origin. */
export function drawLeaf(placement: Placement, color = LEAF): string {
  return placeShapes(
    placement,
    fillPath('M0 0C-34-22-30-68 0-100C30-68 34-22 0 0Z', color),
    fillPath('M0 0Q4-50 0-100C30-68 34-22 0 0Z', mixColors(color, SHADOW, 0.2)),
  );
}

export function drawBlossom(
  radius: number,
  petalCount: number,
  color: string,
  centerColor: string,
): string {
  const petal = 'M0 0C-62-44-44-100 0-100C44-100 62-44 0 0Z';
  return placeShapes(
    { scale: radius / 100 },
    repeatRadially(
      petalCount,
      placeShapes({ scale: 5 / petalCount, scaleY: 1 }, fillPath(petal, color)),
    ),
    drawCircle(0, 0, 24, centerColor),
  );
}

/** A flower with three layers of petals, such as a peony, rose or gardenia. */
export function drawDoubleBlossom(radius: number, color: string, centerColor: string): string {
  return groupShapes(
    drawBlossom(radius, 6, color, color),
    placeShapes(
      { rotation: 30 },
      drawBlossom(radius * 0.76, 6, mixColors(color, centerColor, 0.35), color),
      drawBlossom(radius * 0.68, 6, lightenColor(color, 0.35), color),
    ),
    drawBlossom(radius * 0.46, 5, mixColors(color, centerColor, 0.3), centerColor),
  );
}
