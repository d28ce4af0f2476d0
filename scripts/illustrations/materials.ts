import { EDGE_ANGLE, traceBand, traceLens, tracePatch, traceSilhouette, type Lathe } from './lathe';
import { darkenColor, lightenColor, mixColors, SHADOW, WHITE } from './palette';
import {
  blurShapes,
  clipShapes,
  fillPath,
  groupShapes,
  placeShapes,
  strokePath,
  traceEllipse,
  type Placement,
} from './svg';

// The light comes from the upper left in every drawing.

function drawFormShadow(lathe: Lathe): string {
  const widestRadius = Math.max(...lathe.map(({ radius }) => radius));
  return blurShapes(
    Math.round(widestRadius / 22),
    fillPath(tracePatch(lathe, [28, EDGE_ANGLE], [0, 1]), SHADOW, 0.15),
    fillPath(tracePatch(lathe, [50, EDGE_ANGLE], [0, 1]), SHADOW, 0.16),
    fillPath(tracePatch(lathe, [-EDGE_ANGLE, -68], [0, 1]), SHADOW, 0.1),
    fillPath(traceBand(lathe, [0.8, 1]), SHADOW, 0.14),
  );
}

export function drawHighlight(lathe: Lathe): string {
  return groupShapes(
    fillPath(traceLens(lathe, -50, 3.6, [0.12, 0.66]), WHITE, 0.55),
    fillPath(traceLens(lathe, -40, 1.3, [0.14, 0.42]), WHITE, 0.45),
  );
}

export function paintMatte(lathe: Lathe, color: string, ...decorations: string[]): string {
  const silhouette = traceSilhouette(lathe);
  return (
    fillPath(silhouette, color) + clipShapes(silhouette, ...decorations, drawFormShadow(lathe))
  );
}

export function paintGlazed(lathe: Lathe, color: string, ...decorations: string[]): string {
  return paintMatte(lathe, color, ...decorations) + drawHighlight(lathe);
}

export function paintMetal(lathe: Lathe, color: string, ...decorations: string[]): string {
  const darkReflection = mixColors(color, '#35184A', 0.5);
  return paintMatte(
    lathe,
    color,
    blurShapes(
      3,
      fillPath(tracePatch(lathe, [-54, -20], [0, 1]), lightenColor(color, 0.5)),
      fillPath(tracePatch(lathe, [-44, -33], [0, 1]), WHITE, 0.85),
      fillPath(tracePatch(lathe, [-72, -60], [0, 1]), darkReflection, 0.5),
      fillPath(tracePatch(lathe, [14, 44], [0, 1]), darkReflection, 0.4),
      fillPath(tracePatch(lathe, [24, 34], [0, 1]), darkReflection, 0.5),
      fillPath(tracePatch(lathe, [56, 68], [0, 1]), WHITE, 0.6),
    ),
    ...decorations,
  );
}

/** Shades a rounded solid whose outline `path` is centered on the origin and about `radius` wide. */
export function paintRounded(
  path: string,
  radius: number,
  color: string,
  ...decorations: string[]
): string {
  return groupShapes(
    fillPath(path, mixColors(color, darkenColor('#D2500F', 0.6), 0.3)),
    clipShapes(
      path,
      placeShapes({ x: -radius * 0.14, y: -radius * 0.2 }, fillPath(path, color)),
      ...decorations,
    ),
    placeShapes(
      { x: -radius * 0.38, y: -radius * 0.48, rotation: -35 },
      fillPath(traceEllipse(0, 0, radius * 0.26, radius * 0.13), WHITE, 0.55),
    ),
  );
}

export function paintSphere(radius: number, color: string, ...decorations: string[]): string {
  return paintRounded(traceEllipse(0, 0, radius), radius, color, ...decorations);
}

/** A handle, stem or rod along `path`. */
export function paintTube(path: string, color: string, width: number): string {
  return groupShapes(
    strokePath(path, mixColors(color, SHADOW, 0.3), width),
    placeShapes({ x: -width * 0.1, y: -width * 0.12 }, strokePath(path, color, width * 0.68)),
    placeShapes({ x: -width * 0.18, y: -width * 0.2 }, strokePath(path, WHITE, width * 0.16, 0.5)),
  );
}

export function drawTableShadow(radius: number): string {
  return blurShapes(
    5,
    fillPath(traceEllipse(radius * 0.14, 6, radius * 1.1, radius * 0.27), '#0E0620', 0.3),
    fillPath(traceEllipse(radius * 0.05, 4, radius * 0.8, radius * 0.21), '#0E0620', 0.25),
  );
}

export function standOnTable(placement: Placement, shape: string): string {
  return placeShapes(placement, drawTableShadow(70), shape);
}
