import { drawBlossom, drawLeaf } from '../botany';
import {
  createLathe,
  ELLIPSE_RATIO,
  getRing,
  projectFrieze,
  projectShapes,
  repeatAround,
  traceBand,
  traceLens,
  traceParallel,
  traceWave,
  type Lathe,
  type Ring,
} from '../lathe';
import { drawTableShadow, paintGlazed, paintMetal, paintSphere, paintTube } from '../materials';
import { CREAM, darkenColor, GOLD, lightenColor, SHADOW, SILVER, WHITE } from '../palette';
import {
  drawCircle,
  fillGradient,
  fillPath,
  groupShapes,
  mirrorShapes,
  placeShapes,
  repeatShape,
  sampleFractions,
  strokePath,
  traceEllipse,
  tracePolyline,
  type Point,
} from '../svg';
import { drawOpening, type Liquid } from './liquid';

const BRIGHT_SILVER = '#F3F2FC';
const ENGRAVING = '#6F6896';

function drawFlutes(lathe: Lathe, stepDegrees: number, top: number): string {
  return repeatAround(
    stepDegrees,
    (angle) =>
      fillPath(traceLens(lathe, angle, stepDegrees * 0.4, [top, 1]), SHADOW, 0.24) +
      fillPath(
        traceLens(lathe, angle - stepDegrees * 0.12, stepDegrees * 0.2, [top + 0.03, 0.96]),
        WHITE,
        0.7,
      ),
  );
}

function drawBeading(lathe: Lathe, stepDegrees: number, depth: number, color: string): string {
  return projectFrieze(
    lathe,
    stepDegrees,
    depth,
    drawCircle(1, 2, 7, SHADOW, 0.3),
    drawCircle(0, 0, 6, color),
  );
}

/** Half of a monteith's notched collar: the far half when `side` is -1, the near half when 1. */
function drawCollar(rim: Ring, side: 1 | -1): string {
  const sampleEdge = (getHeight: (fraction: number) => number): Point[] =>
    sampleFractions(240, (fraction) => {
      const height = getHeight(fraction);
      const radius = rim.radius + height * 0.3;
      return [
        radius * Math.cos(fraction * Math.PI),
        rim.y - height + side * radius * ELLIPSE_RATIO * Math.sin(fraction * Math.PI),
      ];
    });
  const topEdge = sampleEdge(
    (fraction) =>
      2 + (side === 1 ? 28 : 46) * Math.sqrt(Math.abs(Math.cos(fraction * Math.PI * 6))) ** 1.4,
  );
  return groupShapes(
    fillGradient(
      `${tracePolyline([...topEdge, ...sampleEdge(() => -4).reverse()])}Z`,
      side === 1 ? [ENGRAVING, SILVER, BRIGHT_SILVER, SILVER] : [SILVER, ENGRAVING],
    ),
    paintTube(tracePolyline(topEdge), BRIGHT_SILVER, 9),
  );
}

export function drawMonteith(liquid: Liquid): string {
  const bowl = createLathe('250,-300 262,-170 220,-84 100,-58');
  const foot = createLathe('102,-66 84,-36 150,-26 154,0');
  const rim = getRing(bowl, 0);
  return groupShapes(
    drawTableShadow(215),
    drawCollar(rim, -1),
    paintMetal(foot, SILVER, drawBeading(foot, 8, 0.86, BRIGHT_SILVER)),
    paintMetal(
      bowl,
      SILVER,
      drawFlutes(bowl, 11, 0.14),
      projectShapes(
        bowl,
        0,
        0.36,
        drawCircle(0, 0, 50, ENGRAVING),
        drawCircle(0, 0, 45, BRIGHT_SILVER),
        fillPath('M-24-26H24V6Q22 24 0 33Q-22 24-24 6Z', GOLD),
        strokePath('M-20 8L0-10L20 8', '#B07A14', 6),
      ),
    ),
    mirrorShapes(
      paintTube(traceEllipse(264, -196, 22, 42), GOLD, 11),
      placeShapes({ x: 256, y: -244 }, paintSphere(19, GOLD)),
    ),
    drawOpening(bowl, SILVER, BRIGHT_SILVER, liquid),
    drawCollar(rim, 1),
  );
}

export function drawSilverBowl(liquid: Liquid): string {
  const bowl = createLathe('262,-345 236,-290 280,-140 60,-96');
  const foot = createLathe('64,-104 20,-60 50,-36 134,-14', '134,-14 138,0');
  return groupShapes(
    drawTableShadow(205),
    mirrorShapes(paintTube('M246-304C330-372 350-240 280-212Q240-198 214-190', SILVER, 18)),
    paintMetal(foot, SILVER, strokePath(traceParallel(foot, 0.6), GOLD, 6)),
    paintMetal(
      bowl,
      SILVER,
      drawFlutes(bowl, 16, 0.4),
      strokePath(traceParallel(bowl, 0.32), GOLD, 9),
      drawBeading(bowl, 4.5, 0.13, BRIGHT_SILVER),
    ),
    drawOpening(bowl, GOLD, BRIGHT_SILVER, liquid),
  );
}

export function drawBrassBowl(liquid: Liquid): string {
  const brass = '#E9AE36';
  const bowl = createLathe('268,-320 190,-290 320,-190 240,-90 84,-62');
  const foot = createLathe('88,-70 50,-40 120,-22 128,0');
  return groupShapes(
    drawTableShadow(205),
    paintMetal(foot, brass),
    paintMetal(
      bowl,
      brass,
      fillPath(traceBand(bowl, [0.36, 0.62]), '#14504E', 0.9),
      projectFrieze(bowl, 24, 0.49, drawBlossom(22, 8, '#FFDD7A', '#E0334F')),
      repeatAround(24, (angle) =>
        projectShapes(bowl, angle + 12, 0.49, drawLeaf({ y: 18, scale: 0.36 }, '#5FD0AE')),
      ),
      drawBeading(bowl, 5, 0.31, '#FFE9A8'),
      drawFlutes(bowl, 14, 0.65),
    ),
    drawOpening(bowl, brass, '#FFDD7A', liquid),
  );
}

export function drawCopperPot(liquid: Liquid): string {
  const copper = '#E67E45';
  const pot = createLathe('240,-300 232,-200 272,-60 190,-30');
  const dimples = repeatShape(5, (row) =>
    repeatAround(12, (angle) =>
      projectShapes(
        pot,
        angle + (row % 2) * 6,
        0.22 + row * 0.115,
        drawCircle(0, 0, 14, darkenColor(copper, 0.5), 0.1),
      ),
    ),
  );
  return groupShapes(
    drawTableShadow(240),
    mirrorShapes(paintTube('M238-256C320-300 326-206 244-212', GOLD, 18)),
    paintMetal(
      pot,
      copper,
      dimples,
      strokePath(traceParallel(pot, 0.11), darkenColor(copper, 0.4), 4),
      drawBeading(pot, 18, 0.06, GOLD),
    ),
    drawOpening(pot, copper, lightenColor(copper, 0.45), liquid),
  );
}

export function drawEnamelPot(liquid: Liquid): string {
  const red = '#E2383C';
  const pot = createLathe('250,-290 244,-140 246,-40 196,-26');
  const tulip = groupShapes(
    strokePath('M0 46V0', CREAM, 5),
    mirrorShapes(
      drawLeaf({ y: 44, scale: 0.46, rotation: 54 }, CREAM),
      drawCircle(40, -18, 5, GOLD),
    ),
    fillPath('M0 10C-30 6-28-22-26-38L-10-24L0-46L10-24L26-38C28-22 30 6 0 10Z', CREAM),
  );
  return groupShapes(
    drawTableShadow(240),
    mirrorShapes(paintTube('M246-250H296Q314-232 292-214H244', '#3A3054', 20)),
    paintGlazed(
      pot,
      red,
      strokePath(traceWave(pot, 0.1, 0.015, 12), CREAM, 5),
      projectFrieze(pot, 32, 0.34, tulip),
      projectFrieze(pot, 6, 0.62, drawCircle(0, 0, 5, CREAM)),
    ),
    drawOpening(pot, CREAM, '#3A3054', liquid),
  );
}
