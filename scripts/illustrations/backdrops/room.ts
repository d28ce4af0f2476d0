import { lightenColor, mixColors } from '../palette';
import { drawCircle, fillPath, groupShapes, traceRectangle } from '../svg';

// Backdrop coordinates put x = 0 at the center of the image and y = 0 at its top edge.
export const TABLE_EDGE_Y = 576;

/** Flat tones of one hue. A gradient this large would show banding after WebP compression. */
export interface Tones {
  dark: string;
  base: string;
  light: string;
  bright: string;
}

export type DrawMotif = (tones: Tones) => string;

export function createTones(color: string): Tones {
  const glow = mixColors(color, '#000000', -0.4);
  return {
    dark: mixColors(color, '#1A1230', 0.3),
    base: color,
    light: lightenColor(mixColors(color, glow, 0.42), 0.03),
    bright: lightenColor(glow, 0.1),
  };
}

export function drawHalo({ light, bright }: Tones): string {
  return (
    drawCircle(0, 430, 470, light, 0.45) +
    drawCircle(0, 430, 380, light) +
    drawCircle(0, 430, 290, bright, 0.55)
  );
}

export function drawRoom(color: string, drawMotif: DrawMotif): string {
  const tones = createTones(color);
  return groupShapes(
    fillPath(traceRectangle(-600, 0, 1200, 800), tones.base),
    drawMotif(tones),
    fillPath(traceRectangle(-600, TABLE_EDGE_Y, 1200, 800), mixColors(color, '#1A1230', 0.48)),
    fillPath(traceRectangle(-600, TABLE_EDGE_Y, 1200, 6), tones.light, 0.7),
  );
}
