import {
  ELLIPSE_RATIO,
  getRing,
  traceRing,
  traceSilhouette,
  type Lathe,
  type Ring,
} from '../lathe';
import { drawHighlight, paintMatte } from '../materials';
import { darkenColor, GLASS, lightenColor, mixColors, SHADOW, WHITE } from '../palette';
import {
  blurShapes,
  clipShapes,
  fillGradient,
  fillPath,
  groupShapes,
  placeShapes,
  strokePath,
  traceRectangle,
} from '../svg';

export interface Liquid {
  color: string;
  /** Garnishes, ice, steam and ladle, around the center of a surface of `radius`. */
  drawToppings: (radius: number) => string;
  /** What shows through the wall of a glass vessel that holds `volume`. */
  drawSubmerged: (volume: Lathe) => string;
}

/** Draws a vessel whose base is centered on the origin. */
export type DrawVessel = (liquid: Liquid) => string;

export function createPlainLiquid(color: string): Liquid {
  return { color, drawToppings: () => '', drawSubmerged: () => '' };
}

/** Leaves an opaque vessel empty. */
export const NO_LIQUID = createPlainLiquid('none');

function drawSurface(surface: Ring, color: string): string {
  return groupShapes(
    fillGradient(traceRing(surface), [darkenColor(color, 0.12), color, lightenColor(color, 0.1)]),
    strokePath(
      traceRing({ ...surface, radius: surface.radius - 2 }),
      lightenColor(color, 0.5),
      3,
      0.7,
    ),
  );
}

/** The rim, inner wall and contents of an opaque vessel. */
export function drawOpening(
  lathe: Lathe,
  wallColor: string,
  rimColor: string,
  liquid: Liquid,
): string {
  const rim = getRing(lathe, 0);
  const rimWidth = 4 + rim.radius / 36;
  const opening = traceRing(rim);
  const surface = { radius: rim.radius * 0.95, y: rim.y + rim.radius * 0.075 };
  const areaAboveRim = traceRectangle(-600, rim.y - 600, 1200, 600);
  const frontRim = `M${-rim.radius} ${rim.y}A${rim.radius} ${rim.radius * ELLIPSE_RATIO} 0 0 0 ${rim.radius} ${rim.y}`;
  return groupShapes(
    fillPath(opening, mixColors(wallColor, SHADOW, 0.24)),
    clipShapes(
      opening,
      liquid === NO_LIQUID
        ? blurShapes(
            24,
            fillPath(
              traceRing({ radius: rim.radius * 0.8, y: rim.y + rim.radius * 0.24 }),
              SHADOW,
              0.35,
            ),
          )
        : drawSurface(surface, liquid.color),
    ),
    strokePath(opening, rimColor, rimWidth),
    clipShapes(
      opening + areaAboveRim,
      placeShapes({ y: surface.y - rim.radius * 0.025 }, liquid.drawToppings(surface.radius)),
    ),
    placeShapes({ y: rimWidth * 0.4 }, strokePath(frontRim, SHADOW, rimWidth, 0.2)),
    strokePath(frontRim, rimColor, rimWidth),
    placeShapes({ y: -rimWidth * 0.15 }, strokePath(frontRim, WHITE, rimWidth * 0.25, 0.5)),
  );
}

/** A transparent vessel, filled from its bottom up to `fillDepth`. */
export function paintGlass(
  lathe: Lathe,
  fillDepth: number,
  liquid: Liquid,
  ...decorations: string[]
): string {
  const silhouette = traceSilhouette(lathe);
  const rim = getRing(lathe, 0);
  const volume = lathe
    .slice(Math.round(fillDepth * lathe.length))
    .map(({ radius, y }) => ({ radius: Math.max(radius - 8, 1), y: y - 5 }));
  const surface = getRing(volume, 0);
  const { color } = liquid;
  return groupShapes(
    fillPath(silhouette, GLASS, 0.26),
    strokePath(silhouette, GLASS, 4, 0.85),
    strokePath(traceRing(rim), GLASS, 6),
    paintMatte(
      volume,
      color,
      fillGradient(traceSilhouette(volume), [
        color,
        color,
        lightenColor(color, 0.12),
        mixColors(color, '#E0560F', 0.25),
      ]),
      liquid.drawSubmerged(volume),
    ),
    drawSurface(surface, lightenColor(color, 0.12)),
    placeShapes({ y: surface.y }, liquid.drawToppings(Math.min(surface.radius, rim.radius))),
    clipShapes(silhouette, ...decorations),
    drawHighlight(lathe),
    clipShapes(traceRectangle(-600, rim.y, 1200, 200), strokePath(traceRing(rim), '#F4FAFF', 6)),
  );
}
