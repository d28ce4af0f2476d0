import type { Illustration } from '../../../src/catalog/illustrationTypes';
import { drawIceCube, drawLadle, EFFECT_RENDERERS, type Topping } from '../effects';
import { ELLIPSE_RATIO, projectPoint, type Lathe } from '../lathe';
import { LIQUID_PALETTE, SHADOW, WHITE } from '../palette';
import { drawStrawberry } from '../props/fruit';
import {
  drawCircle,
  fadeShapes,
  getScatterPoint,
  groupShapes,
  placeShapes,
  repeatShape,
  strokePath,
  traceEllipse,
  type Point,
} from '../svg';
import type { Liquid } from '../vessels/liquid';
import { GARNISH_DRAWINGS, type GarnishDrawing } from './index';

type Contents = Pick<Illustration, 'liquidColor' | 'garnishes' | 'effect'>;

const FULL_SIZE_RADIUS = 250;
/** A narrower opening has no room for a ladle or for floating slices. */
const MINIMUM_BOWL_RADIUS = 180;
/** Positions in the unit disc, clear of the center and the ladle. */
const FLOATING_POSITIONS: Point[] = [
  [-0.66, 0.1],
  [0.2, 0.52],
  [0.74, 0.22],
  [-0.28, 0.5],
  [-0.36, -0.52],
];
/** Angle and depth of the pieces that show through a glass wall. */
const SUBMERGED_POSITIONS: Point[] = [
  [-26, 0.38],
  [34, 0.22],
  [24, 0.54],
];

function selectDrawings(
  { garnishes }: Contents,
  ...layouts: GarnishDrawing['layout'][]
): GarnishDrawing[] {
  return garnishes
    .map((garnish) => GARNISH_DRAWINGS[garnish])
    .filter(({ layout }) => layouts.includes(layout));
}

function drawScattered(drawing: GarnishDrawing, radius: number): string {
  if (drawing.layout !== 'scattered') return '';
  const count = Math.round((drawing.count * radius) / FULL_SIZE_RADIUS);
  const spread = radius - 26;
  return repeatShape(count, (index) => {
    const [x, y] = getScatterPoint(index, count);
    return placeShapes(
      {
        x: x * spread,
        y: y * spread * ELLIPSE_RATIO,
        scale: 0.75 + (index % 3) * 0.2,
        rotation: ((index * 17) % 30) - 15,
      },
      drawing.shape,
    );
  });
}

function arrangeFloating(drawings: GarnishDrawing[], radius: number): Topping[] {
  const pieceCount = drawings.length === 0 ? 0 : drawings.length + 2;
  return FLOATING_POSITIONS.slice(0, pieceCount).map(([unitX, unitY], index) => {
    const { layout, shape } = drawings[index % drawings.length]!;
    const y = unitY * radius * ELLIPSE_RATIO;
    const piece =
      layout === 'slice'
        ? placeShapes(
            { scale: 1.12, scaleY: 0.52, rotation: index % 2 ? -5 : 6 },
            drawCircle(2, 11, 50, SHADOW, 0.22),
            shape,
          )
        : shape;
    return {
      y,
      shape: placeShapes({ x: unitX * radius, y, scale: radius / FULL_SIZE_RADIUS }, piece),
    };
  });
}

function arrangeOnRim(drawings: GarnishDrawing[], radius: number): Topping[] {
  return drawings.slice(0, 2).map(({ layout, shape }, index) => ({
    y: 0,
    shape: placeShapes(
      { x: radius * (index === 0 ? 0.66 : -0.2), y: layout === 'slice' ? -26 : 4, scale: 1.05 },
      shape,
    ),
  }));
}

function drawToppings(contents: Contents, radius: number): string {
  const isBowl = radius >= MINIMUM_BOWL_RADIUS;
  const centerpieces = selectDrawings(contents, 'centerpiece');
  const pieces = selectDrawings(contents, 'slice', 'floating');
  const toppings: Topping[] = [
    ...selectDrawings(contents, 'standing').map(({ shape }, index) => ({
      y: -12,
      shape: placeShapes({ x: -radius * (0.54 - index * 0.16), y: -6 }, shape),
    })),
    ...(isBowl ? arrangeFloating(pieces, radius) : arrangeOnRim(pieces, radius)),
    ...(isBowl && centerpieces.length === 0
      ? [{ y: -10, shape: drawLadle(radius, LIQUID_PALETTE[contents.liquidColor]) }]
      : []),
    ...EFFECT_RENDERERS[contents.effect](radius),
    ...centerpieces.map(({ shape }) => ({ y: 0, shape })),
  ];
  return groupShapes(
    placeShapes(
      { scale: radius / FULL_SIZE_RADIUS },
      ...selectDrawings(contents, 'covering').map(({ shape }) => shape),
    ),
    ...selectDrawings(contents, 'scattered').map((drawing) => drawScattered(drawing, radius)),
    ...toppings.sort((first, second) => first.y - second.y).map(({ shape }) => shape),
  );
}

function drawSubmerged(contents: Contents, volume: Lathe): string {
  const pieces = selectDrawings(contents, 'slice').map(({ shape }) => shape);
  if (contents.garnishes.includes('strawberry')) pieces.push(drawStrawberry());
  if (contents.effect === 'iceCubes')
    pieces.push(placeShapes({ y: 20, scale: 0.7 }, drawIceCube()));
  const scale = Math.min(Math.max(...volume.map(({ radius }) => radius)) / 190, 1);
  const submergedPieces = repeatShape(
    pieces.length === 0 ? 0 : SUBMERGED_POSITIONS.length,
    (index) => {
      const [x, y] = projectPoint(volume, ...SUBMERGED_POSITIONS[index]!);
      return placeShapes(
        { x, y, scale: scale * (1 - index * 0.1), scaleY: scale * 0.86, rotation: index * 50 - 30 },
        pieces[index % pieces.length]!,
      );
    },
  );
  const bubbleCount = contents.garnishes.includes('bubbles') ? 26 : 0;
  const bubbles = repeatShape(bubbleCount, (index) => {
    const [unitX, unitY] = getScatterPoint(index, bubbleCount);
    return strokePath(
      traceEllipse(...projectPoint(volume, unitX * 64, 0.42 + unitY * 0.36), 3 + (index % 3) * 2),
      WHITE,
      2,
    );
  });
  return fadeShapes(0.66, submergedPieces, bubbles);
}

export function createLiquid(contents: Contents): Liquid {
  return {
    color: LIQUID_PALETTE[contents.liquidColor],
    drawToppings: (radius) => drawToppings(contents, radius),
    drawSubmerged: (volume) => drawSubmerged(contents, volume),
  };
}
