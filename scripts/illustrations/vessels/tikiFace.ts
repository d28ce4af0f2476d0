import { CREAM } from '../palette';
import {
  drawCircle,
  fillPath,
  groupShapes,
  mirrorShapes,
  repeatShape,
  strokePath,
  traceRectangle,
} from '../svg';

/** A carved face about 160 units square, centered on the origin. */
export function drawTikiFace(grooveColor: string): string {
  return groupShapes(
    mirrorShapes(
      strokePath('M10-62Q40-86 74-66', grooveColor, 10),
      fillPath('M12-36Q38-70 72-42Q44-12 12-36Z', grooveColor),
      drawCircle(42, -40, 9, CREAM),
      strokePath('M8-30L24 4Q12 14 0 12', grooveColor, 7),
    ),
    fillPath(traceRectangle(-66, 24, 132, 52, 26), grooveColor),
    repeatShape(5, (index) =>
      fillPath(
        traceRectangle(-49 + index * 20, 33, 18, 15, 4) +
          traceRectangle(-49 + index * 20, 52, 18, 15, 4),
        CREAM,
      ),
    ),
  );
}
