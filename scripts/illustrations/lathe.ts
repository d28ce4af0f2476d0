import {
  groupShapes,
  interpolateNumber,
  repeatShape,
  sampleFractions,
  traceEllipse,
  tracePolyline,
  type Point,
} from './svg';

/** Height-to-width ratio of a horizontal circle, which fixes the camera's elevation. */
export const ELLIPSE_RATIO = 0.28;
const RING_COUNT = 160;
/** Beyond any silhouette, so `projectPoint` clamps it to the visible edge. */
export const EDGE_ANGLE = 130;

export interface Ring {
  radius: number;
  y: number;
}

/**
 * A surface of revolution around x = 0, as rings from top to bottom. A point on it has an `angle`
 * (degrees, 0 faces the camera) and a `depth` (0 at the top ring, 1 at the bottom ring).
 */
export type Lathe = Ring[];
export type Range = readonly [start: number, end: number];

/** `profile` is "radius,y" pairs from top to bottom: the control points of one Bézier curve each. */
export function createLathe(...profiles: string[]): Lathe {
  return profiles.flatMap((profile) => {
    const controlRings = profile.split(' ').map((pair) => {
      const [radius = 0, y = 0] = pair.split(',').map(Number);
      return { radius, y };
    });
    return sampleFractions(Math.round(RING_COUNT / profiles.length), (fraction) =>
      evaluateBezier(controlRings, fraction),
    );
  });
}

function evaluateBezier(controlRings: Ring[], fraction: number): Ring {
  if (controlRings.length === 1) return controlRings[0]!;
  const reducedRings = controlRings
    .slice(1)
    .map((ring, index) => interpolateRing(controlRings[index]!, ring, fraction));
  return evaluateBezier(reducedRings, fraction);
}

function interpolateRing(start: Ring, end: Ring, fraction: number): Ring {
  return {
    radius: interpolateNumber(start.radius, end.radius, fraction),
    y: interpolateNumber(start.y, end.y, fraction),
  };
}

export function getRing(lathe: Lathe, depth: number): Ring {
  const position = Math.min(Math.max(depth, 0), 1) * (lathe.length - 1);
  return interpolateRing(lathe[Math.floor(position)]!, lathe[Math.ceil(position)]!, position % 1);
}

/** Unit tangent of the profile, as [change in radius, change in y]. */
function getTangent(lathe: Lathe, depth: number): Point {
  const above = getRing(lathe, depth - 0.01);
  const below = getRing(lathe, depth + 0.01);
  const length = Math.hypot(below.radius - above.radius, below.y - above.y);
  return [(below.radius - above.radius) / length, (below.y - above.y) / length];
}

/** The angle, in radians, at which the ring at `depth` turns away from the camera. */
function getSilhouetteAngle(lathe: Lathe, depth: number): number {
  const [radiusChange, yChange] = getTangent(lathe, depth);
  return Math.acos(Math.min(Math.max((-ELLIPSE_RATIO * radiusChange) / yChange, -1), 1));
}

export function projectPoint(lathe: Lathe, angle: number, depth: number): Point {
  const { radius, y } = getRing(lathe, depth);
  const radians =
    Math.sign(angle) *
    Math.min((Math.abs(angle) * Math.PI) / 180, getSilhouetteAngle(lathe, depth));
  return [radius * Math.sin(radians), y + ELLIPSE_RATIO * radius * Math.cos(radians)];
}

export function traceRing({ radius, y }: Ring): string {
  return traceEllipse(0, y, radius, radius * ELLIPSE_RATIO);
}

/** The union of the lathe's projected rings. */
export function traceSilhouette(lathe: Lathe): string {
  const top = Math.min(...lathe.map(({ radius, y }) => y - radius * ELLIPSE_RATIO));
  const bottom = Math.max(...lathe.map(({ radius, y }) => y + radius * ELLIPSE_RATIO));
  const rightEdge = sampleFractions(200, (fraction): Point => {
    // Cosine spacing adds samples at the top and bottom, where the outline is nearly horizontal.
    const rowY = interpolateNumber(top, bottom, (1 - Math.cos(fraction * Math.PI)) / 2);
    const squaredWidths = lathe.map(
      ({ radius, y }) => radius ** 2 - ((rowY - y) / ELLIPSE_RATIO) ** 2,
    );
    return [Math.sqrt(Math.max(0, ...squaredWidths)), rowY];
  });
  const leftEdge = rightEdge.map(([x, y]): Point => [-x, y]).reverse();
  return `${tracePolyline([...rightEdge, ...leftEdge])}Z`;
}

function sampleLine(lathe: Lathe, angles: Range, depths: Range): Point[] {
  return sampleFractions(48, (fraction) =>
    projectPoint(
      lathe,
      interpolateNumber(...angles, fraction),
      interpolateNumber(...depths, fraction),
    ),
  );
}

export function traceLine(lathe: Lathe, angles: Range, depths: Range): string {
  return tracePolyline(sampleLine(lathe, angles, depths));
}

export function traceParallel(lathe: Lathe, depth: number): string {
  return traceLine(lathe, [-EDGE_ANGLE, EDGE_ANGLE], [depth, depth]);
}

export function traceWave(
  lathe: Lathe,
  depth: number,
  amplitude: number,
  periodDegrees: number,
): string {
  return tracePolyline(
    sampleFractions(240, (fraction) => {
      const angle = interpolateNumber(-100, 100, fraction);
      return projectPoint(
        lathe,
        angle,
        depth + amplitude * Math.cos((angle / periodDegrees) * 2 * Math.PI),
      );
    }),
  );
}

export function tracePatch(lathe: Lathe, [left, right]: Range, [top, bottom]: Range): string {
  return `${tracePolyline([
    ...sampleLine(lathe, [left, right], [top, top]),
    ...sampleLine(lathe, [right, right], [top, bottom]),
    ...sampleLine(lathe, [right, left], [bottom, bottom]),
    ...sampleLine(lathe, [left, left], [bottom, top]),
  ])}Z`;
}

export function traceBand(lathe: Lathe, depths: Range): string {
  return tracePatch(lathe, [-EDGE_ANGLE, EDGE_ANGLE], depths);
}

/** A vertical lens shape centered on `angle`, used for flutes, cartouches and highlights. */
export function traceLens(lathe: Lathe, angle: number, halfAngle: number, depths: Range): string {
  return `${tracePolyline(sampleFractions(64, (fraction) => projectPoint(lathe, angle + halfAngle * Math.sin(fraction * 2 * Math.PI), interpolateNumber(...depths, (1 - Math.cos(fraction * 2 * Math.PI)) / 2))))}Z`;
}

/** Maps flat `shapes` onto the tangent plane, so that they foreshorten toward the silhouette. */
export function projectShapes(
  lathe: Lathe,
  angle: number,
  depth: number,
  ...shapes: string[]
): string {
  const radians = (angle * Math.PI) / 180;
  if (Math.abs(radians) > getSilhouetteAngle(lathe, depth)) return '';
  const [radiusChange, yChange] = getTangent(lathe, depth);
  const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];
  const matrix = [
    cosine,
    -ELLIPSE_RATIO * sine,
    radiusChange * sine,
    yChange + ELLIPSE_RATIO * radiusChange * cosine,
    ...projectPoint(lathe, angle, depth),
  ];
  return `<g transform="matrix(${matrix.join(' ')})">${groupShapes(...shapes)}</g>`;
}

/** Calls `drawShape` every `stepDegrees` across the front half, including angle 0. */
export function repeatAround(stepDegrees: number, drawShape: (angle: number) => string): string {
  const sideCount = Math.ceil(90 / stepDegrees);
  return repeatShape(2 * sideCount + 1, (index) => drawShape((index - sideCount) * stepDegrees));
}

export function projectFrieze(
  lathe: Lathe,
  stepDegrees: number,
  depth: number,
  ...shapes: string[]
): string {
  return repeatAround(stepDegrees, (angle) => projectShapes(lathe, angle, depth, ...shapes));
}
