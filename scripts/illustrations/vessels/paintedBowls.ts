import { drawBlossom, drawLeaf } from '../botany';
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
import { drawTableShadow, paintGlazed, paintMatte, paintMetal } from '../materials';
import { COBALT, CREAM, GOLD, WHITE } from '../palette';
import {
  drawCircle,
  fillPath,
  groupShapes,
  mirrorShapes,
  placeShapes,
  repeatShape,
  strokePath,
  traceRectangle,
} from '../svg';
import { drawOpening, type Liquid } from './liquid';

/** A Delft "fish bowl", with a powdered manganese ground. */
export function drawManganeseBowl(liquid: Liquid): string {
  const manganese = '#A878B8';
  const bowl = createLathe('292,-305 270,-180 230,-76 120,-42');
  const fish = groupShapes(
    fillPath('M-70 0Q-24-56 42-8L72-32L62 0L72 32L42 8Q-24 56-70 0ZM-16-26L14-46L20-20Z', WHITE),
    strokePath('M-36-18Q-26 0-36 18M-14-16Q-4 0-14 16M6-12Q14 0 6 12M24-7Q29 0 24 7', COBALT, 4),
    drawCircle(-50, -3, 5, COBALT),
  );
  return groupShapes(
    drawTableShadow(220),
    paintMatte(createLathe('122,-50 130,0'), '#E6EBF6'),
    paintGlazed(
      bowl,
      manganese,
      fillPath(traceBand(bowl, [0, 0.1]), WHITE),
      strokePath(traceWave(bowl, 0.06, 0.014, 12), COBALT, 4),
      projectFrieze(bowl, 44, 0.38, placeShapes({ scale: 1.15 }, fish)),
      strokePath(traceWave(bowl, 0.7, 0.02, 22), WHITE, 6),
    ),
    drawOpening(bowl, WHITE, WHITE, liquid),
  );
}

export function drawCantonBowl(liquid: Liquid): string {
  const paleBlue = '#8FAEEC';
  const bowl = createLathe('286,-325 262,-270 290,-90 124,-40');
  const foot = createLathe('126,-46 130,0');
  const pagoda = repeatShape(3, (floor) =>
    placeShapes(
      { y: 52 - floor * 38, scale: 1 - floor * 0.2, scaleY: 1 },
      fillPath(traceRectangle(-34, -26, 68, 28), paleBlue),
      fillPath(
        'M-66-34Q-30-26 0-50Q30-26 66-34Q54-18 38-20H-38Q-54-18-66-34ZM-8 2V-14H8V2Z',
        COBALT,
      ),
    ),
  );
  const willow =
    strokePath('M0 54Q-10 0 2-44', COBALT, 8) +
    mirrorShapes(strokePath('M2-44Q44-64 50 10M2-40Q30-44 32 22M2-34Q14-26 16 6', '#5B84DC', 5));
  return groupShapes(
    drawTableShadow(220),
    paintMatte(foot, '#EAF1FA', strokePath(traceParallel(foot, 0.75), COBALT, 7)),
    paintGlazed(
      bowl,
      '#EAF1FA',
      fillPath(traceBand(bowl, [0, 0.2]) + traceBand(bowl, [0.84, 1]), '#1E3A9A'),
      projectFrieze(bowl, 10, 0.13, drawBlossom(11, 4, paleBlue, WHITE)),
      strokePath(traceWave(bowl, 0.73, 0.015, 26), paleBlue, 14),
      projectFrieze(bowl, 62, 0.52, pagoda),
      mirrorShapes(projectShapes(bowl, 32, 0.52, willow)),
    ),
    drawOpening(bowl, WHITE, '#C98A48', liquid),
  );
}

export function drawLusterBowl(liquid: Liquid): string {
  const luster = '#E884A8';
  const bowl = createLathe('270,-330 274,-190 230,-100 86,-70');
  const foot = createLathe('88,-78 70,-40 130,-26 136,0');
  const sprig =
    mirrorShapes(drawLeaf({ x: 14, y: 10, scale: 0.4, rotation: 72 }, '#3E9C6C')) +
    drawBlossom(28, 6, '#B8402E', GOLD);
  return groupShapes(
    drawTableShadow(210),
    paintMetal(foot, luster),
    paintMetal(
      bowl,
      luster,
      fillPath(traceBand(bowl, [0.14, 0.46]), CREAM),
      strokePath(traceParallel(bowl, 0.14) + traceParallel(bowl, 0.46), '#A8502E', 6),
      projectFrieze(bowl, 28, 0.3, sprig),
    ),
    drawOpening(bowl, CREAM, '#D98A58', liquid),
  );
}

/** Unglazed black stoneware with encaustic ornament. */
export function drawBasaltBowl(liquid: Liquid): string {
  const [basalt, terracotta] = ['#383046', '#F08A4B'];
  const bowl = createLathe('288,-330 262,-290 290,-130 64,-88');
  const foot = createLathe('68,-96 30,-56 70,-32 134,-16', '134,-16 136,0');
  const palmette = groupShapes(
    ...[-80, -54, -27, 0, 27, 54, 80].map((rotation) =>
      drawLeaf(
        { y: 26, scale: 0.28, scaleY: 0.62 - Math.abs(rotation) / 400, rotation },
        terracotta,
      ),
    ),
    drawCircle(0, 28, 9, CREAM),
  );
  return groupShapes(
    drawTableShadow(210),
    paintMatte(foot, basalt, strokePath(traceParallel(foot, 0.55), terracotta, 7)),
    paintGlazed(
      bowl,
      basalt,
      projectFrieze(bowl, 9, 0.17, strokePath('M-22 10H-14V-10H12V2H0M-14 10H22', CREAM, 4)),
      projectFrieze(bowl, 26, 0.45, palmette),
      repeatAround(12, (angle) => fillPath(traceLens(bowl, angle, 3.4, [0.66, 0.95]), terracotta)),
    ),
    drawOpening(bowl, terracotta, terracotta, liquid),
  );
}
