import { createLathe, traceLens, traceRing, traceSilhouette } from './lathe';
import { paintMatte, paintMetal, paintTube } from './materials';
import { GOLD, WHITE } from './palette';
import { drawCitrusSlice } from './props/fruit';
import {
  clipShapes,
  createDocument,
  drawCircle,
  fillPath,
  groupShapes,
  placeShapes,
  repeatRadially,
  repeatShape,
  strokePath,
  traceRectangle,
} from './svg';
import { drawOpening } from './vessels/liquid';

const BOWL = createLathe('290,-60 290,100 200,190 56,216');
const FOOT = createLathe('62,206 30,250 60,270 136,284', '136,284 138,294');
const LADLE_PATH = 'M70 30L186-256Q204-296 244-272';
const WHEEL_PLACEMENT = { x: -110, y: -96, scale: 2.7 };
const ABOVE_WATERLINE = 'M-300-400H300V-60Q0 0-300-60Z';
const FLUTES_PATH = repeatShape(5, (index) => traceLens(BOWL, (index - 2) * 24, 7, [0.14, 0.86]));

/** Android shows only a centered circle, 66/108 of an adaptive icon's width, under every mask. */
const SAFE_ZONE_VIEW_BOX = '-660 -660 1320 1320';

function drawLogo(): string {
  return groupShapes(
    paintMetal(FOOT, GOLD),
    paintMatte(BOWL, '#EC2A70', fillPath(FLUTES_PATH, '#FF8DB4')),
    drawOpening(BOWL, '#FF8DB4', GOLD, {
      color: '#C2124F',
      drawToppings: () =>
        placeShapes(
          { y: 46 },
          clipShapes(
            ABOVE_WATERLINE,
            paintTube(LADLE_PATH, GOLD, 34),
            placeShapes(WHEEL_PLACEMENT, drawCitrusSlice('orange')),
          ),
        ),
      drawSubmerged: () => '',
    }),
  );
}

/** Android tints the alpha channel, so the details are cut out with a mask. */
function drawMonochromeLogo(): string {
  const mask = groupShapes(
    fillPath(traceSilhouette(FOOT), WHITE),
    fillPath(traceSilhouette(BOWL), WHITE),
    fillPath(FLUTES_PATH, 'black'),
    fillPath(traceRing({ radius: 250, y: -56 }), 'black'),
    clipShapes(
      ABOVE_WATERLINE,
      strokePath(LADLE_PATH, 'black', 60),
      strokePath(LADLE_PATH, WHITE, 32),
      placeShapes(
        WHEEL_PLACEMENT,
        drawCircle(0, 0, 54, 'black'),
        drawCircle(0, 0, 48, WHITE),
        repeatRadially(8, fillPath('M0-9L-10-35Q0-40 10-35Z', 'black')),
      ),
    ),
  );
  return `<mask id="logo">${mask}</mask><g mask="url(#logo)">${fillPath(traceRectangle(-400, -400, 800, 800), WHITE)}</g>`;
}

export function composeAppIcon(): string {
  return createDocument(
    '-440 -430 880 880',
    fillPath(traceRectangle(-440, -430, 880, 880), '#1A1230'),
    drawCircle(0, 10, 520, '#271A4C'),
    drawCircle(0, 10, 390, '#38236E'),
    drawLogo(),
  );
}

/** SVG documents with transparent backgrounds, by file name. */
export function composeTransparentIcons(): Record<string, string> {
  return {
    'adaptive-icon-foreground': createDocument(SAFE_ZONE_VIEW_BOX, drawLogo()),
    'adaptive-icon-monochrome': createDocument(SAFE_ZONE_VIEW_BOX, drawMonochromeLogo()),
    // Android 12 and later crop the splash icon to a circle.
    'splash-icon': createDocument('-420 -420 840 840', drawLogo()),
  };
}
