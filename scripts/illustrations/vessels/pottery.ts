import { drawBlossom, drawLeaf } from '../botany';
import {
  createLathe,
  getRing,
  projectFrieze,
  projectShapes,
  repeatAround,
  traceBand,
  traceLens,
  traceLine,
  traceParallel,
  tracePatch,
  traceWave,
  type Lathe,
} from '../lathe';
import { drawTableShadow, paintGlazed, paintMatte, paintTube } from '../materials';
import { CREAM, darkenColor, GOLD, lightenColor } from '../palette';
import {
  drawCircle,
  fillPath,
  groupShapes,
  mirrorShapes,
  placeShapes,
  strokePath,
  traceEllipse,
} from '../svg';
import { drawOpening, type Liquid } from './liquid';
import { drawTikiFace } from './tikiFace';

function drawSpout(jug: Lathe, color: string): string {
  const { radius, y } = getRing(jug, 0);
  return placeShapes(
    { x: -radius, y },
    fillPath('M30-22Q-20-24-52-16Q-6 20 24 92Z', darkenColor(color, 0.08)),
    strokePath('M20-20Q-20-24-52-16Q-20 4 14 16', lightenColor(color, 0.5), 7),
  );
}

export function drawStonewareJug(liquid: Liquid): string {
  const [gray, blue] = ['#D2CEC6', '#2A44A8'];
  const jug = createLathe(
    '122,-400 104,-340 112,-306',
    '112,-306 240,-250 220,-70 112,-24',
    '112,-24 124,-10 122,4',
  );
  return groupShapes(
    drawTableShadow(180),
    paintTube('M110-360C270-400 290-210 176-150', gray, 32),
    drawSpout(jug, gray),
    paintGlazed(
      jug,
      gray,
      ...[0.1, 0.2, 0.3, 0.62, 0.85].map((depth) => strokePath(traceParallel(jug, depth), blue, 8)),
      fillPath(traceBand(jug, [0.4, 0.57]), blue),
      projectFrieze(
        jug,
        44,
        0.48,
        drawCircle(0, 0, 54, gray),
        strokePath(traceEllipse(0, 0, 46), blue, 3),
        drawBlossom(39, 10, '#6A3478', gray),
      ),
    ),
    drawOpening(jug, gray, lightenColor(gray, 0.5), liquid),
  );
}

export function drawCreamwareJug(liquid: Liquid): string {
  const [cream, ink] = ['#FBEFD0', '#3A3054'];
  const jug = createLathe('134,-390 200,-260 200,-120 132,-4');
  const ship = groupShapes(
    strokePath(traceEllipse(0, 0, 92, 88), ink, 4),
    fillPath('M-62 26H66L44 52H-44Z', ink),
    strokePath('M-22 26V-62M24 26V-50M-52 64q13 8 26 0t26 0t26 0t26 0', ink, 4),
    fillPath(
      'M-48-46H0Q10-14 2 16H-50Q-38-14-48-46ZM12-36H42Q52-10 46 16H12Q20-10 12-36Z',
      '#7FA6D8',
    ),
    fillPath('M-22-70L6-62L-22-54Z', '#E2383C'),
  );
  return groupShapes(
    drawTableShadow(180),
    paintTube('M146-340C290-380 280-170 172-110', cream, 30),
    drawSpout(jug, cream),
    paintGlazed(
      jug,
      cream,
      fillPath(traceBand(jug, [0.04, 0.12]) + traceBand(jug, [0.86, 0.94]), '#D9668E'),
      projectFrieze(jug, 12, 0.08, drawCircle(0, 0, 6, cream)),
      projectShapes(
        jug,
        0,
        0.46,
        ship,
        mirrorShapes(
          ...[0, 1, 2, 3, 4].map((index) =>
            placeShapes(
              { rotation: 160 - index * 22 },
              drawLeaf({ y: -100, scale: 0.36, rotation: -62 }, '#3E9C6C'),
            ),
          ),
        ),
      ),
    ),
    drawOpening(jug, cream, CREAM, liquid),
  );
}

export function drawSlipwarePot(liquid: Liquid): string {
  const [yellow, brown] = ['#F2C75C', '#6E3218'];
  const pot = createLathe('226,-330 190,-250 196,-220', '196,-220 262,-160 240,-50 140,-12');
  return groupShapes(
    drawTableShadow(215),
    mirrorShapes(paintTube('M204-270C320-310 330-150 228-124', yellow, 26)),
    paintGlazed(
      pot,
      yellow,
      fillPath(traceBand(pot, [0.07, 0.36]), brown),
      projectFrieze(pot, 22, 0.21, drawBlossom(22, 6, CREAM, '#D9773F')),
      projectFrieze(pot, 8, 0.47, drawCircle(0, 0, 6, brown)),
      ...[0.6, 0.66, 0.72, 0.78, 0.84].map((depth, index) =>
        strokePath(traceWave(pot, depth, 0.018, 20), index % 2 ? '#C8622A' : brown, 7),
      ),
    ),
    drawOpening(pot, yellow, lightenColor(yellow, 0.4), liquid),
  );
}

export function drawClayOlla(liquid: Liquid): string {
  const clay = '#CE6234';
  const olla = createLathe('206,-360 166,-316 176,-290', '176,-290 300,-230 280,-60 110,-14');
  return groupShapes(
    drawTableShadow(215),
    mirrorShapes(paintTube('M184-316C280-350 310-260 240-206', clay, 28)),
    paintGlazed(
      olla,
      clay,
      fillPath(traceBand(olla, [0, 0.5]), '#7E3018'),
      strokePath(traceWave(olla, 0.56, 0.012, 16), CREAM, 6),
      projectFrieze(
        olla,
        42,
        0.7,
        mirrorShapes(
          drawLeaf({ x: 30, y: 8, scale: 0.5, rotation: 66 }, '#3FC29A'),
          drawLeaf({ x: 24, y: 18, scale: 0.38, rotation: 120 }, '#3FC29A'),
        ),
        drawBlossom(44, 10, CREAM, GOLD),
      ),
      projectFrieze(olla, 9, 0.85, drawCircle(0, 0, 6, GOLD)),
    ),
    drawOpening(olla, clay, '#E88A54', liquid),
  );
}

export function drawTikiBowl(liquid: Liquid): string {
  const [glaze, groove] = ['#C98A48', '#4E2413'];
  const bowl = createLathe('276,-325 270,-200 250,-110 150,-62');
  const foot = createLathe('152,-74 176,-6');
  return groupShapes(
    drawTableShadow(225),
    paintMatte(foot, '#7E4A24', strokePath(traceWave(foot, 0.7, 0.14, 22), glaze, 6)),
    paintGlazed(
      bowl,
      glaze,
      fillPath(traceBand(bowl, [0, 0.09]), '#1FA592'),
      projectFrieze(
        bowl,
        52,
        0.38,
        placeShapes({ scale: 1.1, scaleY: 0.98 }, drawTikiFace(groove)),
      ),
      repeatAround(52, (angle) =>
        fillPath(traceLens(bowl, angle + 26, 3, [0.13, 0.78]), '#1FA592'),
      ),
      strokePath(traceParallel(bowl, 0.8), groove, 7),
    ),
    drawOpening(bowl, '#1FA592', '#6FDCC4', liquid),
  );
}

export function drawMochaJug(liquid: Liquid): string {
  const jug = createLathe('140,-390 130,-330 220,-220 190,-60 140,-4');
  return groupShapes(
    drawTableShadow(185),
    paintTube('M138-344C290-390 290-170 176-120', CREAM, 30),
    drawSpout(jug, CREAM),
    paintGlazed(
      jug,
      CREAM,
      fillPath(traceBand(jug, [0.14, 0.26]) + traceBand(jug, [0.72, 0.86]), '#4FA6D8'),
      fillPath(traceBand(jug, [0.34, 0.64]), '#E0923A'),
      strokePath(traceWave(jug, 0.49, 0.06, 40), '#4E2413', 22),
      strokePath(traceWave(jug, 0.49, 0.06, 40), CREAM, 8),
      ...[0.3, 0.68, 0.92].map((depth) => strokePath(traceParallel(jug, depth), '#4E2413', 6)),
    ),
    drawOpening(jug, CREAM, CREAM, liquid),
  );
}

export function drawBambooBowl(liquid: Liquid): string {
  const bamboo = '#E6C068';
  const bowl = createLathe('270,-310 262,-150 226,-24');
  const hibiscus =
    mirrorShapes(
      drawLeaf({ scale: 1.05, rotation: 100 }),
      drawLeaf({ scale: 0.86, rotation: 58 }),
    ) +
    drawBlossom(62, 5, '#F5406A', '#A80F3C') +
    strokePath('M0 0L22-26', GOLD, 7);
  return groupShapes(
    drawTableShadow(250),
    paintMatte(
      bowl,
      darkenColor(bamboo, 0.5),
      repeatAround(13, (angle) =>
        groupShapes(
          fillPath(tracePatch(bowl, [angle - 5.8, angle + 5.8], [0, 1]), bamboo),
          strokePath(
            traceLine(bowl, [angle - 2.5, angle - 2.5], [0.05, 0.95]),
            lightenColor(bamboo, 0.5),
            6,
          ),
          ...[0.2, 0.7].map((depth) =>
            projectShapes(
              bowl,
              angle,
              depth + (angle % 2 ? 0.12 : 0),
              strokePath('M-22 0H22', darkenColor(bamboo, 0.35), 6),
            ),
          ),
        ),
      ),
      projectShapes(bowl, 0, 0.48, hibiscus),
    ),
    drawOpening(bowl, bamboo, '#A8682E', liquid),
  );
}
