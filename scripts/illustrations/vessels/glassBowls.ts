import {
  createLathe,
  projectFrieze,
  repeatAround,
  traceLens,
  traceLine,
  traceParallel,
  traceSilhouette,
  traceWave,
  type Lathe,
} from '../lathe';
import { drawTableShadow, paintMetal, paintTube } from '../materials';
import { GLASS, GOLD, SHADOW, WHITE } from '../palette';
import {
  drawCircle,
  fadeShapes,
  fillPath,
  groupShapes,
  mirrorShapes,
  repeatRadially,
  strokePath,
} from '../svg';
import { paintGlass, type Liquid } from './liquid';

export function paintSolidGlass(lathe: Lathe): string {
  return (
    fadeShapes(0.8, paintMetal(lathe, '#C4DAF2')) +
    strokePath(traceSilhouette(lathe), GLASS, 3, 0.8)
  );
}

export function drawDiamondCuts(
  lathe: Lathe,
  stepDegrees: number,
  top: number,
  bottom: number,
): string {
  const sweep = stepDegrees * 2;
  return fadeShapes(
    0.55,
    repeatAround(stepDegrees, (angle) =>
      mirrorShapes(
        strokePath(
          traceLine(lathe, [angle - sweep / 2, angle + sweep / 2], [top, bottom]),
          WHITE,
          3,
        ),
      ),
    ),
    strokePath(traceParallel(lathe, top) + traceParallel(lathe, bottom), WHITE, 4),
  );
}

export function drawCutGlassBowl(liquid: Liquid): string {
  const bowl = createLathe('280,-350 280,-200 190,-110 50,-84');
  const star = repeatRadially(4, fillPath('M-4 0L0-17L4 0Z', WHITE, 0.85));
  return groupShapes(
    drawTableShadow(200),
    paintSolidGlass(createLathe('60,-90 20,-60 24,-26 130,-6', '130,-6 132,2')),
    paintGlass(
      bowl,
      0.06,
      liquid,
      drawDiamondCuts(bowl, 20, 0.16, 0.6),
      projectFrieze(bowl, 20, 0.27, star),
      repeatAround(15, (angle) => fillPath(traceLens(bowl, angle, 4, [0.63, 0.92]), WHITE, 0.35)),
    ),
  );
}

export function drawPressedGlassBowl(liquid: Liquid): string {
  const bowl = createLathe('290,-320 240,-270 290,-90 110,-42');
  return groupShapes(
    drawTableShadow(220),
    paintSolidGlass(createLathe('112,-46 110,-24 146,-10 146,0')),
    paintGlass(
      bowl,
      0.14,
      liquid,
      repeatAround(18, (angle) => {
        const panel = traceLens(bowl, angle, 7.5, [0.32, 0.94]);
        return (
          fillPath(panel, WHITE, 0.14) +
          strokePath(panel, WHITE, 3, 0.55) +
          fillPath(traceLens(bowl, angle + 3, 2.4, [0.42, 0.86]), SHADOW, 0.1)
        );
      }),
      strokePath(traceWave(bowl, 0.23, 0.025, 18), GOLD, 5),
      strokePath(traceParallel(bowl, 0.05), GOLD, 7),
    ),
  );
}

export function drawGlobeGlassBowl(liquid: Liquid): string {
  const bowl = createLathe('215,-350 300,-260 290,-70 120,-16');
  return (
    drawTableShadow(220) +
    paintGlass(bowl, 0.13, liquid, projectFrieze(bowl, 9, 0.2, drawCircle(0, 0, 5, WHITE, 0.6)))
  );
}

export function drawModernGlassBowl(liquid: Liquid): string {
  const bowl = createLathe('272,-320 266,-220 250,-110 190,-62');
  return groupShapes(
    drawTableShadow(240),
    mirrorShapes(paintTube('M170-70L206 4', GOLD, 16)),
    paintTube('M0-30V48', GOLD, 16),
    paintGlass(bowl, 0.1, liquid),
    paintTube(traceParallel(bowl, 0.9), GOLD, 13),
  );
}
