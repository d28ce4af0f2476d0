import { drawBlossom, drawDoubleBlossom, drawLeaf } from '../botany';
import {
  createLathe,
  projectFrieze,
  projectShapes,
  repeatAround,
  traceBand,
  traceLens,
  traceParallel,
  traceWave,
} from '../lathe';
import { drawTableShadow, paintGlazed, paintMatte, paintTube } from '../materials';
import { COBALT, CREAM, GOLD, SHADOW, WHITE } from '../palette';
import {
  drawCircle,
  fillPath,
  groupShapes,
  mirrorShapes,
  placeShapes,
  repeatShape,
  strokePath,
} from '../svg';
import { drawOpening, type Liquid } from './liquid';

const PORCELAIN = '#FBF9F4';

function drawFloralSpray(flower: string, bud: string, leafColor: string): string {
  return groupShapes(
    mirrorShapes(
      strokePath('M0 14Q50 44 78-8', leafColor, 4),
      drawLeaf({ x: 26, y: -12, scale: 0.42, rotation: 48 }, leafColor),
      drawLeaf({ x: 48, y: 22, scale: 0.38, rotation: 112 }, leafColor),
      drawLeaf({ x: 14, y: 24, scale: 0.34, rotation: 150 }, leafColor),
      placeShapes({ x: 80, y: -16 }, bud),
    ),
    flower,
  );
}

export function drawDelftBowl(liquid: Liquid): string {
  const bowl = createLathe('280,-320 276,-190 220,-84 112,-48');
  const foot = createLathe('114,-56 122,0');
  const spray = drawFloralSpray(
    drawBlossom(46, 8, COBALT, PORCELAIN) + drawBlossom(24, 8, '#9DB8F0', COBALT),
    drawBlossom(16, 5, COBALT, PORCELAIN),
    '#4C78D8',
  );
  return groupShapes(
    drawTableShadow(210),
    paintMatte(foot, '#E6EBF6', strokePath(traceParallel(foot, 0.75), COBALT, 6)),
    paintGlazed(
      bowl,
      '#F3F7FF',
      fillPath(traceBand(bowl, [0.04, 0.12]), COBALT),
      strokePath(traceWave(bowl, 0.08, 0.018, 10), PORCELAIN, 3),
      projectFrieze(bowl, 50, 0.35, spray),
      strokePath(traceParallel(bowl, 0.62), COBALT, 4),
      repeatAround(14, (angle) => fillPath(traceLens(bowl, angle, 4.5, [0.66, 0.96]), COBALT)),
    ),
    drawOpening(bowl, '#F3F7FF', PORCELAIN, liquid),
  );
}

export function drawFamilleRoseBowl(liquid: Liquid): string {
  const bowl = createLathe('298,-300 284,-170 240,-66 130,-34');
  const foot = createLathe('132,-40 136,0');
  const spray = drawFloralSpray(
    drawDoubleBlossom(50, '#EE4F8B', GOLD),
    drawBlossom(19, 5, '#F58A3C', CREAM),
    '#35A883',
  );
  return groupShapes(
    drawTableShadow(225),
    paintMatte(foot, PORCELAIN, strokePath(traceParallel(foot, 0.8), '#D9482F', 7)),
    paintGlazed(
      bowl,
      PORCELAIN,
      fillPath(traceBand(bowl, [0, 0.12]), '#58BFA3'),
      projectFrieze(bowl, 8, 0.07, fillPath('M0-10L12 0L0 10L-12 0Z', CREAM)),
      strokePath(traceParallel(bowl, 0.125), '#D9482F', 4),
      projectFrieze(bowl, 48, 0.37, spray),
      fillPath(traceBand(bowl, [0.72, 1]), '#F3A0BC'),
      strokePath(traceParallel(bowl, 0.72), GOLD, 6),
    ),
    drawOpening(bowl, PORCELAIN, GOLD, liquid),
  );
}

export function drawCobaltBowl(liquid: Liquid): string {
  const bowl = createLathe('290,-335 250,-290 280,-120 90,-72');
  const foot = createLathe('92,-80 70,-40 140,-24 142,0');
  return groupShapes(
    drawTableShadow(210),
    paintMatte(foot, '#2140B0', strokePath(traceParallel(foot, 0.88), GOLD, 10)),
    paintGlazed(
      bowl,
      '#2345C0',
      strokePath(traceWave(bowl, 0.16, 0.03, 13), GOLD, 4),
      repeatAround(52, (angle) => {
        const cartouche = traceLens(bowl, angle, 18, [0.28, 0.76]);
        return groupShapes(
          fillPath(cartouche, CREAM),
          strokePath(cartouche, GOLD, 8),
          projectShapes(
            bowl,
            angle,
            0.53,
            placeShapes(
              { scale: 0.66 },
              drawFloralSpray(
                drawDoubleBlossom(50, '#E4472F', GOLD),
                drawCircle(0, 0, 10, '#E4472F'),
                '#3E9C6C',
              ),
            ),
          ),
          projectShapes(bowl, angle + 26, 0.52, drawBlossom(18, 6, GOLD, COBALT)),
        );
      }),
      strokePath(traceParallel(bowl, 0.86), GOLD, 6),
    ),
    drawOpening(bowl, PORCELAIN, GOLD, liquid),
  );
}

export function drawJasperwareBowl(liquid: Liquid): string {
  const blue = '#8DB2E3';
  const bowl = createLathe('266,-345 274,-200 230,-110 66,-82');
  const foot = createLathe('70,-90 40,-50 70,-30 132,-14', '132,-14 134,0');
  const swag = repeatShape(7, (index) =>
    mirrorShapes(
      drawLeaf(
        { x: index * 11, y: 30 - index ** 2 * 1.3, scale: 0.26, rotation: 90 - index * 10 },
        WHITE,
      ),
    ),
  );
  return groupShapes(
    drawTableShadow(205),
    paintMatte(foot, blue, strokePath(traceParallel(foot, 0.7), WHITE, 7)),
    paintMatte(
      bowl,
      blue,
      projectFrieze(bowl, 5, 0.07, drawCircle(0, 0, 6, WHITE)),
      projectFrieze(bowl, 36, 0.27, swag, placeShapes({ y: -12 }, drawBlossom(22, 8, WHITE, blue))),
      repeatAround(36, (angle) => fillPath(traceLens(bowl, angle + 18, 1.6, [0.16, 0.42]), WHITE)),
      strokePath(traceParallel(bowl, 0.5), WHITE, 5),
      repeatAround(13, (angle) => fillPath(traceLens(bowl, angle, 4.4, [0.54, 0.95]), WHITE, 0.92)),
    ),
    drawOpening(bowl, blue, WHITE, liquid),
  );
}

export function drawPorcelainTureen(liquid: Liquid): string {
  const green = '#1F8A5E';
  const bowl = createLathe('222,-335 200,-300 330,-200 240,-80 104,-50');
  const foot = createLathe('106,-58 96,-30 150,-20 150,0');
  const vineLeaf = groupShapes(
    ...[-70, 70, -32, 32, 0].map((rotation) =>
      drawLeaf({ y: 22, scale: 0.5 - Math.abs(rotation) / 500, rotation }, green),
    ),
  );
  return groupShapes(
    drawTableShadow(220),
    mirrorShapes(paintTube('M228-268C320-330 344-200 236-170', GOLD, 20)),
    paintMatte(foot, PORCELAIN, strokePath(traceParallel(foot, 0.85), green, 10)),
    paintGlazed(
      bowl,
      PORCELAIN,
      strokePath(traceParallel(bowl, 0.16), green, 9),
      strokePath(traceWave(bowl, 0.47, 0.04, 26), green, 4),
      projectFrieze(bowl, 26, 0.43, vineLeaf),
      repeatAround(26, (angle) =>
        projectShapes(
          bowl,
          angle + 13,
          0.52,
          drawCircle(-7, 0, 7, '#7A3A8C'),
          drawCircle(7, 0, 7, '#7A3A8C'),
          drawCircle(0, 12, 7, '#7A3A8C'),
        ),
      ),
      strokePath(traceParallel(bowl, 0.7), GOLD, 6),
    ),
    drawOpening(bowl, PORCELAIN, GOLD, liquid),
  );
}

export function drawHobnailBowl(liquid: Liquid): string {
  const jade = '#9EE0C4';
  const bowl = createLathe('284,-310 262,-260 290,-90 110,-46');
  const hobnail =
    drawCircle(2, 4, 12, SHADOW, 0.16) +
    drawCircle(0, 0, 11, '#D5F7E6') +
    drawCircle(-3, -3, 4, WHITE);
  return groupShapes(
    drawTableShadow(215),
    paintMatte(createLathe('112,-54 100,-30 140,-16 142,0'), jade),
    paintGlazed(
      bowl,
      jade,
      repeatShape(5, (row) =>
        repeatAround(14, (angle) =>
          projectShapes(bowl, angle + (row % 2) * 7, 0.24 + row * 0.135, hobnail),
        ),
      ),
    ),
    drawOpening(bowl, jade, '#D5F7E6', liquid),
  );
}
