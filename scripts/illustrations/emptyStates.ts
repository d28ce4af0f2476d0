import { drawHalo, drawRoom } from './backdrops/room';
import { drawBlossom } from './botany';
import { createLiquid } from './garnishes/layout';
import { createLathe, traceParallel, traceRing, projectFrieze } from './lathe';
import { drawTableShadow, paintGlazed, paintTube, standOnTable } from './materials';
import {
  BACKDROP_PALETTE,
  COBALT,
  CREAM,
  darkenColor,
  GLASS,
  GOLD,
  lightenColor,
  LIQUID_PALETTE,
  WHITE,
  WOOD,
} from './palette';
import { drawCitrusPair, drawCitrusSlice } from './props/fruit';
import { drawQuill } from './props/pantry';
import { drawPunchCup, drawSpiritBottle, drawWineBottle } from './props/tableware';
import {
  clipShapes,
  createDocument,
  drawCircle,
  fillPath,
  groupShapes,
  placeShapes,
  strokePath,
  traceEllipse,
  traceRectangle,
} from './svg';
import { drawCutGlassBowl } from './vessels/glassBowls';
import { NO_LIQUID } from './vessels/liquid';
import { drawDelftBowl, drawFamilleRoseBowl } from './vessels/porcelain';

const { ruby, gold, coral } = LIQUID_PALETTE;

/** Subjects stay inside the inscribed circle, because the app may crop to it. */
function composeScene(backdropColor: string, ...shapes: string[]): string {
  return createDocument(
    '-400 40 800 800',
    placeShapes({ y: 40 }, drawRoom(backdropColor, drawHalo)),
    ...shapes,
  );
}

function drawMenuCard(): string {
  return groupShapes(
    fillPath('M150-430L206-20H120Z', '#C9B8B0'),
    fillPath(traceRectangle(-170, -440, 340, 440, 16), CREAM),
    strokePath(traceRectangle(-150, -420, 300, 400, 8), GOLD, 5),
    placeShapes({ y: -350, scale: 0.8 }, drawCitrusSlice('orange')),
    ...[ruby, '#1FA98A', COBALT, coral].map(
      (color, index) =>
        drawCircle(-100, -264 + index * 58, 13, color) +
        strokePath(`M-64 ${-264 + index * 58}h${170 - (index % 2) * 50}`, '#B9AECB', 13),
    ),
  );
}

function drawNotebook(): string {
  return groupShapes(
    fillPath(traceRectangle(-146, -392, 310, 392, 20), CREAM),
    fillPath('M60-10V44L80 28L100 44V-10Z', GOLD),
    fillPath(traceRectangle(-160, -404, 310, 392, 20), '#DB1F63'),
    fillPath(traceRectangle(-160, -404, 44, 392, 16), darkenColor('#DB1F63', 0.35)),
    fillPath(traceRectangle(-76, -330, 186, 120, 14), CREAM),
    strokePath('M-46-288H80M-46-252H40', '#B9AECB', 11),
    fillPath('M17-84C-56-132-18-180 17-146C52-180 90-132 17-84Z', GOLD),
  );
}

function drawMagnifier(): string {
  return groupShapes(
    paintTube('M80 80L124 124', GOLD, 24),
    paintTube('M122 122L196 196', WOOD, 40),
    drawCircle(0, 0, 112, GLASS, 0.4),
    paintTube(traceEllipse(0, 0, 112), GOLD, 22),
    strokePath('M-76-16Q-68-66-18-76', WHITE, 13, 0.85),
  );
}

function drawTippedCup(): string {
  const cup = createLathe('124,-220 126,-110 104,-30 60,-12');
  return groupShapes(
    placeShapes({ x: -70, y: 660 }, drawTableShadow(160)),
    fillPath(
      'M40 640C140 620 290 640 270 680C256 706 190 696 160 722C120 752-30 750-50 716C-64 690-10 650 40 640Z',
      ruby,
    ),
    strokePath('M150 660Q200 654 230 666', lightenColor(ruby, 0.5), 7),
    fillPath(traceEllipse(-110, 730, 28, 10) + traceEllipse(216, 730, 18, 7), ruby),
    placeShapes(
      { x: -236, y: 540, rotation: 98, scale: 1.2 },
      paintTube('M-116-180C-216-196-196-60-100-70', CREAM, 24),
      paintGlazed(createLathe('60,-20 68,6'), CREAM),
      paintGlazed(
        cup,
        CREAM,
        strokePath(traceParallel(cup, 0.08), COBALT, 10),
        projectFrieze(cup, 40, 0.34, drawBlossom(26, 6, COBALT, GOLD)),
      ),
      fillPath(traceRing({ radius: 122, y: -220 }), '#B8ABC4'),
      clipShapes(traceRing({ radius: 122, y: -220 }), fillPath('M40-270H130V-170H76Z', ruby)),
      strokePath(traceRing({ radius: 123, y: -220 }), GOLD, 9),
    ),
    placeShapes({ x: 110, y: 694, scaleY: 0.42 }, drawCitrusSlice('lemon')),
  );
}

/** SVG documents by file name. */
export function composeEmptyStates(): Record<string, string> {
  return {
    welcome: composeScene(
      BACKDROP_PALETTE.plum,
      placeShapes(
        { y: 700 },
        drawCutGlassBowl(
          createLiquid({
            liquidColor: 'ruby',
            effect: 'iceBlock',
            garnishes: ['orangeWheel', 'lemonWheel', 'mint'],
          }),
        ),
      ),
    ),
    'can-make': composeScene(
      BACKDROP_PALETTE.teal,
      standOnTable({ x: -170, y: 650, scale: 1.3 }, drawWineBottle('#5A1838', ruby)),
      standOnTable({ x: -30, y: 640, scale: 1.3 }, drawSpiritBottle()),
      placeShapes({ x: 90, y: 700, scale: 0.7 }, drawDelftBowl(NO_LIQUID)),
      standOnTable({ x: -140, y: 726, scale: 1.1 }, drawCitrusPair('lemon')),
    ),
    lists: composeScene(
      BACKDROP_PALETTE.violet,
      placeShapes({ y: 660 }, drawTableShadow(190), drawMenuCard()),
      standOnTable({ x: -180, y: 700, scale: 1.25 }, drawPunchCup(gold)),
      standOnTable({ x: 150, y: 716, scale: 1.25 }, drawPunchCup(ruby)),
    ),
    journal: composeScene(
      BACKDROP_PALETTE.cobalt,
      placeShapes(
        { x: -10, y: 668 },
        drawTableShadow(180),
        placeShapes({ rotation: -3 }, drawNotebook()),
      ),
      standOnTable({ x: -214, y: 684, scale: 1.1 }, drawQuill()),
      standOnTable({ x: 160, y: 712, scale: 1.3 }, drawPunchCup(gold)),
    ),
    search: composeScene(
      BACKDROP_PALETTE.ocean,
      placeShapes({ y: 710, scale: 0.86 }, drawFamilleRoseBowl(NO_LIQUID)),
      placeShapes({ x: 20, y: 290, rotation: -22 }, drawMagnifier()),
    ),
    error: composeScene(BACKDROP_PALETTE.midnight, drawTippedCup()),
  };
}
