import { drawBlossom } from '../botany';
import {
  createLathe,
  projectFrieze,
  projectShapes,
  repeatAround,
  traceBand,
  traceLens,
  traceParallel,
  traceRing,
} from '../lathe';
import { paintGlazed, paintMatte, paintMetal, paintSphere, paintTube } from '../materials';
import { COBALT, CREAM, GLASS, GOLD, SILVER, WHITE, WOOD } from '../palette';
import {
  drawCircle,
  fillPath,
  groupShapes,
  placeShapes,
  strokePath,
  traceEllipse,
  traceRectangle,
} from '../svg';
import { paintSolidGlass } from '../vessels/glassBowls';
import { createPlainLiquid, drawOpening, paintGlass } from '../vessels/liquid';
import { drawTikiFace } from '../vessels/tikiFace';

export function drawPunchCup(liquidColor: string): string {
  const cup = createLathe('58,-98 62,-50 54,-14 30,-4');
  return groupShapes(
    strokePath('M58-80C102-88 98-28 50-30', GLASS, 9, 0.9),
    paintGlass(
      cup,
      0.12,
      createPlainLiquid(liquidColor),
      repeatAround(30, (angle) => fillPath(traceLens(cup, angle, 8, [0.4, 0.9]), WHITE, 0.25)),
    ),
  );
}

export function drawTeacup(liquidColor: string): string {
  const cup = createLathe('60,-84 58,-40 46,-16 26,-8');
  return groupShapes(
    fillPath(traceRing({ radius: 82, y: -4 }), '#E9E4EE'),
    strokePath(traceRing({ radius: 82, y: -4 }), GOLD, 4),
    paintTube('M56-68C98-78 90-28 44-30', CREAM, 10),
    paintGlazed(cup, CREAM, projectFrieze(cup, 44, 0.34, drawBlossom(13, 5, COBALT, GOLD))),
    drawOpening(cup, CREAM, GOLD, createPlainLiquid(liquidColor)),
  );
}

export function drawGoblet(liquidColor: string): string {
  return (
    paintSolidGlass(createLathe('14,-62 4,-40 2,-10 42,-2')) +
    paintGlass(createLathe('50,-156 52,-110 46,-70 12,-58'), 0.14, createPlainLiquid(liquidColor))
  );
}

export function drawTikiMug(liquidColor: string): string {
  const mug = createLathe('48,-142 44,-70 50,-4');
  return groupShapes(
    paintMatte(
      mug,
      '#31B8A4',
      projectShapes(
        mug,
        0,
        0.52,
        placeShapes({ scale: 0.5, scaleY: 0.62 }, drawTikiFace('#0F5650')),
      ),
    ),
    drawOpening(mug, '#31B8A4', '#7FE0CE', createPlainLiquid(liquidColor)),
    paintTube('M12-138L28-196', '#FF6B9C', 8),
  );
}

export function drawTeapot(): string {
  const red = '#C8563A';
  const pot = createLathe('36,-112 88,-96 84,-20 40,-4');
  return groupShapes(
    paintTube('M56-88C112-104 106-30 58-34', red, 12),
    paintTube('M-56-38C-92-44-76-84-100-94', red, 18),
    paintGlazed(pot, red, projectFrieze(pot, 40, 0.46, drawBlossom(13, 5, GOLD, red))),
    paintMatte(createLathe('8,-128 32,-124 40,-112'), '#DB7050'),
    placeShapes({ y: -134 }, paintSphere(10, GOLD)),
  );
}

export function drawMilkJug(): string {
  const jug = createLathe('40,-140 24,-110 82,-50 42,-4');
  return groupShapes(
    paintTube('M38-120C92-128 88-56 50-50', CREAM, 12),
    fillPath('M-24-148L-62-150Q-40-126-34-104Z', CREAM),
    paintGlazed(
      jug,
      CREAM,
      fillPath(traceBand(jug, [0.46, 0.58]) + traceBand(jug, [0.66, 0.78]), '#5B92DC'),
    ),
    drawOpening(jug, CREAM, WHITE, createPlainLiquid(WHITE)),
  );
}

export function drawWineBottle(glassColor: string, capsuleColor: string): string {
  const bottle = createLathe('17,-330 16,-250 20,-230 54,-210 54,-170', '54,-170 54,-4');
  return paintGlazed(
    bottle,
    glassColor,
    fillPath(traceBand(bottle, [0, 0.12]), capsuleColor),
    fillPath(traceBand(bottle, [0.58, 0.86]), CREAM),
    projectShapes(bottle, 0, 0.72, drawBlossom(22, 8, capsuleColor, CREAM)),
  );
}

export function drawChampagneBottle(): string {
  const bottle = createLathe('17,-320 16,-230 58,-210 58,-130', '58,-130 58,-4');
  return groupShapes(
    paintGlazed(
      bottle,
      '#17784A',
      fillPath(traceBand(bottle, [0, 0.24]), GOLD),
      strokePath(traceParallel(bottle, 0.24), '#D6304A', 10),
      fillPath(traceBand(bottle, [0.56, 0.86]), CREAM),
      projectShapes(
        bottle,
        0,
        0.71,
        drawCircle(0, 0, 22, GOLD),
        drawBlossom(15, 5, '#D6304A', GOLD),
      ),
    ),
    placeShapes({ y: -326 }, paintSphere(22, GOLD)),
  );
}

export function drawOnionBottle(): string {
  const bottle = createLathe('17,-270 20,-190 20,-170 56,-152', '56,-152 104,-120 100,-30 62,-4');
  return groupShapes(
    paintMatte(createLathe('15,-298 12,-268'), '#D9A566'),
    paintGlazed(
      bottle,
      '#2F8450',
      strokePath(traceParallel(bottle, 0.03), '#6CBA80', 8),
      projectShapes(
        bottle,
        0,
        0.7,
        drawCircle(0, 0, 28, '#1E6039'),
        drawBlossom(19, 6, '#6CBA80', '#1E6039'),
      ),
    ),
  );
}

export function drawSpiritBottle(): string {
  const bottle = createLathe('18,-286 18,-230 12,-214 62,-216 62,-180', '62,-180 58,-4');
  return groupShapes(
    paintGlazed(
      bottle,
      '#D07A22',
      fillPath(traceBand(bottle, [0.58, 0.88]), '#2A1A3C'),
      strokePath(traceParallel(bottle, 0.61) + traceParallel(bottle, 0.85), GOLD, 3),
      projectShapes(bottle, 0, 0.73, fillPath('M0-24L24 0L0 24L-24 0Z', GOLD)),
    ),
    paintMatte(createLathe('22,-306 22,-280'), '#D6304A'),
  );
}

export function drawSiphon(): string {
  const bottle = createLathe('20,-250 22,-220 56,-220 56,-170', '56,-170 56,-4');
  return groupShapes(
    paintGlazed(
      bottle,
      '#4FB4E0',
      repeatAround(26, (angle) => fillPath(traceLens(bottle, angle, 6, [0.48, 0.96]), WHITE, 0.25)),
    ),
    paintTube('M0-284H-40Q-54-284-58-266M6-300Q44-312 56-272', SILVER, 12),
    paintMetal(createLathe('10,-314 22,-300 14,-270 24,-246'), SILVER),
  );
}

export function drawCask(): string {
  const cask = createLathe('68,-230 98,-120 68,-6');
  return groupShapes(
    paintMatte(
      cask,
      '#B87238',
      repeatAround(40, (angle) => fillPath(traceLens(cask, angle, 9, [0, 1]), WOOD)),
      ...[0.1, 0.28, 0.72, 0.9].map((depth) =>
        strokePath(traceParallel(cask, depth), '#4B4460', 12),
      ),
    ),
    fillPath(traceRing({ radius: 66, y: -230 }), '#D8985A'),
    strokePath(traceRing({ radius: 66, y: -230 }), '#7A4422', 6),
  );
}

export function drawCandle(): string {
  return groupShapes(
    drawCircle(0, -312, 62, GOLD, 0.12),
    drawCircle(0, -312, 40, GOLD, 0.18),
    paintMetal(createLathe('28,-150 0,-130 34,-100 8,-80', '8,-80 24,-60 -8,-30 56,-4'), GOLD),
    paintMatte(
      createLathe('16,-276 16,-152'),
      CREAM,
      fillPath(traceRectangle(-12, -280, 9, 46, 4), WHITE),
    ),
    fillPath('M0-346C22-314 18-286 0-286C-18-286-20-314 0-346Z', '#FFB52E'),
    fillPath(traceEllipse(0, -302, 7, 14), CREAM),
  );
}
