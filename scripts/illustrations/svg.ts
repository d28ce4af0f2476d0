import { createHash } from 'node:crypto';

export type Point = readonly [x: number, y: number];

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Defaults to `scale`. */
  scaleY?: number;
  /** Degrees, clockwise. */
  rotation?: number;
}

/** Definitions are keyed by content, so a repeated id always refers to identical markup. */
function createDefinitionId(content: string): string {
  return `d${createHash('sha256').update(content).digest('hex').slice(0, 12)}`;
}

export function createDocument(viewBox: string, ...shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${groupShapes(...shapes)}</svg>`;
}

export function groupShapes(...shapes: string[]): string {
  return shapes.join('');
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return groupShapes(...Array.from({ length: count }, (_, index) => drawShape(index)));
}

export function repeatRadially(count: number, ...shapes: string[]): string {
  return repeatShape(count, (index) => placeShapes({ rotation: (index * 360) / count }, ...shapes));
}

/** Draws `shapes` and their reflection across x = 0. */
export function mirrorShapes(...shapes: string[]): string {
  return groupShapes(...shapes, placeShapes({ scale: -1, scaleY: 1 }, ...shapes));
}

export function placeShapes(placement: Placement, ...shapes: string[]): string {
  const { x = 0, y = 0, scale = 1, scaleY = scale, rotation = 0 } = placement;
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale} ${scaleY})">${groupShapes(...shapes)}</g>`;
}

export function clipShapes(path: string, ...shapes: string[]): string {
  const id = createDefinitionId(path);
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${groupShapes(...shapes)}</g>`;
}

export function blurShapes(deviation: number, ...shapes: string[]): string {
  const id = createDefinitionId(`blur ${deviation}`);
  return `<filter id="${id}" x="-1" y="-1" width="3" height="3" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${deviation}"/></filter><g filter="url(#${id})">${groupShapes(...shapes)}</g>`;
}

export function fadeShapes(opacity: number, ...shapes: string[]): string {
  return `<g opacity="${opacity}">${groupShapes(...shapes)}</g>`;
}

export function fillPath(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" opacity="${opacity}"/>`;
}

/** Fills `path` with `colors`, evenly spaced from top to bottom. */
export function fillGradient(path: string, colors: string[]): string {
  const stops = repeatShape(
    colors.length,
    (index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${colors[index]}"/>`,
  );
  const id = createDefinitionId(stops);
  return `<linearGradient id="${id}" x2="0" y2="1">${stops}</linearGradient>${fillPath(path, `url(#${id})`)}`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  color: string,
  opacity = 1,
): string {
  return fillPath(traceEllipse(x, y, radius), color, opacity);
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function traceRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 0,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}V${y + height - radius}${arc} ${-radius} ${radius}H${x + radius}${arc} ${-radius} ${-radius}V${y + radius}${arc} ${radius} ${-radius}Z`;
}

export function tracePolyline(points: Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Evaluates `getValue` at `stepCount + 1` evenly spaced fractions from 0 to 1. */
export function sampleFractions<Value>(
  stepCount: number,
  getValue: (fraction: number) => Value,
): Value[] {
  return Array.from({ length: stepCount + 1 }, (_, index) => getValue(index / stepCount));
}

/** An evenly scattered, deterministic point in the unit disc, on a golden-angle spiral. */
export function getScatterPoint(index: number, count: number): Point {
  const distance = Math.sqrt((index + 0.5) / count);
  const angle = index * 2.39996 + count;
  return [distance * Math.cos(angle), distance * Math.sin(angle)];
}

export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
