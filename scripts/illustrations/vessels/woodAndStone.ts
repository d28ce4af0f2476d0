import { drawLeaf } from '../botany';
import {
  createLathe,
  projectFrieze,
  repeatAround,
  traceBand,
  traceLens,
  traceLine,
  traceParallel,
  tracePatch,
  traceWave,
} from '../lathe';
import { drawTableShadow, paintGlazed, paintMatte, paintTube } from '../materials';
import { darkenColor, GOLD, lightenColor, SHADOW, SILVER, WHITE, WOOD } from '../palette';
import { drawCircle, fillPath, groupShapes, mirrorShapes, strokePath } from '../svg';
import { drawOpening, type Liquid } from './liquid';

export function drawWassailBowl(liquid: Liquid): string {
  const bowl = createLathe('232,-360 250,-220 250,-140 70,-108');
  const foot = createLathe('72,-116 30,-96 100,-74 48,-52', '48,-52 60,-34 150,-30 156,0');
  const holly =
    mirrorShapes(drawLeaf({ scale: 0.5, rotation: 76 })) +
    drawCircle(-8, 4, 9, '#F0344A') +
    drawCircle(8, 4, 9, '#F0344A') +
    drawCircle(0, -9, 9, '#FF5A66');
  return groupShapes(
    drawTableShadow(205),
    paintMatte(foot, WOOD, strokePath(traceParallel(foot, 0.92), SILVER, 8)),
    paintGlazed(
      bowl,
      WOOD,
      repeatAround(23, (angle) =>
        fillPath(traceLens(bowl, angle + 6, 3.5, [0.05, 0.95]), '#D9A05C', 0.3),
      ),
      fillPath(traceBand(bowl, [0, 0.07]), SILVER),
      ...[0.13, 0.16, 0.46, 0.5, 0.54].map((depth) =>
        strokePath(traceParallel(bowl, depth), darkenColor(WOOD, 0.6), 4),
      ),
      projectFrieze(bowl, 34, 0.3, holly),
    ),
    drawOpening(bowl, WOOD, '#F3F2FC', liquid),
  );
}

export function drawWoodenBucket(liquid: Liquid): string {
  const oak = '#CE9050';
  const bucket = createLathe('246,-330 186,-14');
  return groupShapes(
    drawTableShadow(220),
    paintMatte(
      bucket,
      oak,
      repeatAround(36, (angle) =>
        fillPath(tracePatch(bucket, [angle - 9, angle + 9], [0, 1]), darkenColor(oak, 0.16)),
      ),
      repeatAround(
        18,
        (angle) =>
          strokePath(traceLine(bucket, [angle + 9, angle + 9], [0, 1]), darkenColor(oak, 0.55), 3) +
          fillPath(traceLens(bucket, angle + 2, 0.7, [0.34, 0.66]), darkenColor(oak, 0.35)),
      ),
      ...[0.2, 0.8].map(
        (depth) =>
          fillPath(traceBand(bucket, [depth - 0.055, depth + 0.055]), '#5C5878') +
          projectFrieze(bucket, 18, depth, drawCircle(0, 0, 6, SILVER)),
      ),
    ),
    drawOpening(bucket, oak, lightenColor(oak, 0.35), liquid),
    paintTube('M-238-270C-250-40 250-40 238-270', '#F0D9A4', 16),
    mirrorShapes(drawCircle(236, -272, 15, '#5C5878'), drawCircle(236, -272, 6, SILVER)),
  );
}

export function drawMarbleFountain(liquid: Liquid): string {
  const marble = '#EDE8EC';
  const basin = createLathe('312,-290 280,-270 310,-170 70,-130');
  const pedestal = createLathe(
    '76,-140 30,-110 110,-80 56,-50',
    '56,-50 70,-36 160,-36 160,-22',
    '160,-22 162,4',
  );
  return groupShapes(
    drawTableShadow(225),
    paintMatte(pedestal, marble, strokePath(traceParallel(pedestal, 0.7), GOLD, 5)),
    paintMatte(
      basin,
      marble,
      strokePath(traceWave(basin, 0.18, 0.03, 12), GOLD, 5),
      repeatAround(
        15,
        (angle) =>
          fillPath(traceLens(basin, angle, 6.4, [0.32, 1]), SHADOW, 0.16) +
          fillPath(traceLens(basin, angle - 1, 4.4, [0.34, 0.96]), WHITE),
      ),
    ),
    drawOpening(basin, marble, WHITE, liquid),
  );
}
