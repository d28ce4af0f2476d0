import type { Illustration, Prop } from '../../src/catalog/illustrationTypes';
import { MOTIF_RENDERERS } from './backdrops';
import { drawRoom } from './backdrops/room';
import { createLiquid } from './garnishes/layout';
import { standOnTable } from './materials';
import { BACKDROP_PALETTE } from './palette';
import { PROP_RENDERERS, TALL_PROPS } from './props';
import { createDocument, groupShapes, placeShapes } from './svg';
import { VESSEL_RENDERERS } from './vessels';

const BACK_ROW = { x: 312, y: 640 };
const FRONT_ROW = { x: 276, y: 730 };
const VESSEL_Y = 686;

/**
 * A 1200 by 800 image. The subject stays within the central square, to which thumbnails are
 * cropped, and below y = 150, above which the status bar covers Recipe Detail.
 */
export function composeIllustration(illustration: Illustration): string {
  const liquid = createLiquid(illustration);
  const drawSide = (props: Prop[], side: 1 | -1, isTall: boolean): string => {
    const { x, y } = isTall ? BACK_ROW : FRONT_ROW;
    return groupShapes(
      ...props
        .filter((prop) => TALL_PROPS.has(prop) === isTall)
        .map((prop) => standOnTable({ x: x * side, y }, PROP_RENDERERS[prop](liquid.color))),
    );
  };
  const drawRow = (isTall: boolean): string =>
    drawSide(illustration.leftProps, -1, isTall) + drawSide(illustration.rightProps, 1, isTall);
  return createDocument(
    '-600 0 1200 800',
    drawRoom(
      BACKDROP_PALETTE[illustration.backdropColor],
      MOTIF_RENDERERS[illustration.backdropMotif],
    ),
    drawRow(true),
    placeShapes({ y: VESSEL_Y }, VESSEL_RENDERERS[illustration.vessel](liquid)),
    drawRow(false),
  );
}
