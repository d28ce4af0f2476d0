import { drawBlossom } from '../botany';
import { createLathe, projectShapes, traceBand, traceParallel } from '../lathe';
import { drawTableShadow, paintMatte, paintMetal, paintSphere, paintTube } from '../materials';
import { CREAM, GLASS, GOLD, SILVER, WHITE, WOOD } from '../palette';
import {
  drawCircle,
  fadeShapes,
  fillPath,
  groupShapes,
  mirrorShapes,
  placeShapes,
  strokePath,
  traceRectangle,
} from '../svg';
import { drawDiamondCuts, paintSolidGlass } from './glassBowls';
import { createPlainLiquid, paintGlass, type Liquid } from './liquid';

export function drawGlassPitcher(liquid: Liquid): string {
  const pitcher = createLathe('134,-410 80,-330 210,-160 200,-30 120,-6');
  return groupShapes(
    drawTableShadow(180),
    fadeShapes(0.85, paintTube('M122-356C280-390 280-180 176-140', GLASS, 26)),
    fillPath('M-128-422L-184-428Q-140-390-122-346Z', GLASS, 0.5),
    strokePath('M-120-426L-184-428Q-140-390-124-346', GLASS, 5),
    paintGlass(pitcher, 0.1, liquid),
  );
}

export function drawGlassDispenser(liquid: Liquid): string {
  const jar = createLathe(
    '150,-410 146,-380 196,-390 196,-320',
    '196,-320 196,-140 200,-100 160,-92',
  );
  const stand = createLathe('204,-96 204,-70');
  return groupShapes(
    drawTableShadow(210),
    mirrorShapes(paintTube('M150-60L176 10', WOOD, 28)),
    paintMatte(stand, '#CE9050'),
    paintGlass(jar, 0.16, liquid),
    placeShapes(
      { y: -96 },
      paintSphere(27, GOLD),
      paintTube('M0 0V56', GOLD, 22),
      paintTube('M0-10V-40M-24-42H24', GOLD, 12),
    ),
  );
}

function drawRummer(liquid: Liquid): string {
  return groupShapes(
    drawTableShadow(100),
    paintSolidGlass(createLathe('30,-84 6,-56 10,-18 78,-4')),
    paintGlass(createLathe('112,-250 116,-170 104,-100 26,-80'), 0.1, liquid),
  );
}

export function drawDecanter(liquid: Liquid): string {
  const decanter = createLathe(
    '50,-400 26,-384 34,-330 40,-300',
    '40,-300 60,-240 200,-220 160,-30 110,-6',
  );
  return groupShapes(
    placeShapes(
      { x: -90, y: -14 },
      drawTableShadow(160),
      paintSolidGlass(createLathe('6,-500 70,-470 20,-440 20,-420', '20,-420 24,-392')),
      paintGlass(
        decanter,
        0.56,
        createPlainLiquid(liquid.color),
        drawDiamondCuts(decanter, 24, 0.76, 0.9),
      ),
      ...[0.28, 0.42].map((depth) => paintTube(traceParallel(decanter, depth), GLASS, 11)),
      strokePath('M-44-280L-30-190M44-280L30-190', GOLD, 3),
      fillPath(traceRectangle(-52, -196, 104, 44, 16), GOLD),
      strokePath('M-30-174H30', '#A06C10', 6),
    ),
    placeShapes({ x: 120, y: 26 }, drawRummer(liquid)),
  );
}

function drawSwingTopBottle(liquidColor: string, labelColor: string): string {
  const bottle = createLathe(
    '26,-420 24,-320 34,-300 88,-270 88,-210',
    '88,-210 88,-30 90,-10 76,-6',
  );
  return groupShapes(
    drawTableShadow(96),
    paintGlass(
      bottle,
      0.16,
      createPlainLiquid(liquidColor),
      fillPath(traceBand(bottle, [0.53, 0.68]), labelColor),
      projectShapes(
        bottle,
        0,
        0.6,
        drawCircle(0, 0, 38, CREAM),
        drawBlossom(27, 8, labelColor, GOLD),
      ),
    ),
    paintMatte(createLathe('30,-430 30,-420'), '#E2383C'),
    paintMetal(createLathe('12,-458 28,-454 26,-432'), WHITE),
    mirrorShapes(strokePath('M0-452H20L38-410L30-372L0-362', SILVER, 5)),
  );
}

export function drawSwingTopBottles(liquid: Liquid): string {
  return groupShapes(
    placeShapes({ x: 30, y: -44 }, drawSwingTopBottle(liquid.color, '#1F9A86')),
    placeShapes({ x: -140, y: -4 }, drawSwingTopBottle(liquid.color, '#D63A5E')),
    placeShapes(
      { x: 100, y: 36 },
      drawTableShadow(110),
      paintGlass(createLathe('112,-180 98,-8'), 0.14, liquid),
    ),
  );
}

export function drawCoupes(liquid: Liquid): string {
  const bowl = createLathe('176,-340 180,-270 130,-226 22,-208');
  const coupe = groupShapes(
    drawTableShadow(120),
    paintSolidGlass(createLathe('26,-212 8,-190 10,-120 10,-60', '10,-60 10,-20 40,-14 100,-4')),
    paintGlass(
      bowl,
      0.07,
      { ...liquid, drawSubmerged: () => '' },
      strokePath(traceParallel(bowl, 0.04), GOLD, 6),
    ),
  );
  return (
    placeShapes({ x: 150, y: -70, scale: 1.02 }, coupe) +
    placeShapes({ x: -110, y: 30, scale: 1.04 }, coupe)
  );
}
