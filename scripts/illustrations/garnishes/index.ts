import type { Garnish } from '../../../src/catalog/illustrationTypes';
import { drawBlossom, drawDoubleBlossom, drawLeaf } from '../botany';
import { GOLD, WHITE } from '../palette';
import { CITRUS_COLORS, drawCitrusSlice, drawCucumberSlice, drawStrawberry } from '../props/fruit';
import { drawBiscuit, drawCinnamonStick } from '../props/pantry';
import { fillPath, mirrorShapes, placeShapes, strokePath, traceEllipse } from '../svg';
import {
  drawAppleSlice,
  drawBakedApple,
  drawBoat,
  drawClove,
  drawClovedLemon,
  drawFoam,
  drawGratedNutmeg,
  drawMeringue,
  drawMint,
  drawPeel,
  drawPineappleRing,
  drawSherbet,
  drawSugarcane,
  drawSugarloafOnTongs,
  drawToast,
  floatShape,
} from './shapes';

export type GarnishDrawing =
  /**
   * A `slice` is drawn face on and laid flat by the layout; a `floating` piece is drawn in
   * perspective; a `standing` one leans on the rim; a `centerpiece` appears once, in the middle;
   * a `covering` is drawn for a surface of radius 250 and scaled to fit.
   */
  | { layout: 'slice' | 'floating' | 'standing' | 'centerpiece' | 'covering'; shape: string }
  /** `count` copies cover the surface of a full-size bowl. */
  | { layout: 'scattered'; shape: string; count: number };

export const GARNISH_DRAWINGS: Record<Garnish, GarnishDrawing> = {
  lemonWheel: { layout: 'slice', shape: drawCitrusSlice('lemon') },
  limeWheel: { layout: 'slice', shape: drawCitrusSlice('lime') },
  orangeWheel: { layout: 'slice', shape: drawCitrusSlice('orange') },
  grapefruitWheel: { layout: 'slice', shape: drawCitrusSlice('grapefruit') },
  cucumberSlice: { layout: 'slice', shape: drawCucumberSlice() },
  appleSlice: { layout: 'slice', shape: drawAppleSlice() },
  pineappleRing: { layout: 'slice', shape: drawPineappleRing() },
  biscuit: { layout: 'slice', shape: drawBiscuit() },
  toast: { layout: 'slice', shape: drawToast() },
  lemonPeel: { layout: 'floating', shape: drawPeel(CITRUS_COLORS.lemon.rind) },
  orangePeel: { layout: 'floating', shape: drawPeel(CITRUS_COLORS.orange.rind) },
  strawberry: {
    layout: 'floating',
    shape: floatShape(placeShapes({ y: -12, rotation: 50, scale: 0.9 }, drawStrawberry()), 34),
  },
  bakedApple: { layout: 'floating', shape: drawBakedApple() },
  gardenia: {
    layout: 'floating',
    shape: placeShapes(
      { y: -12, scaleY: 0.72 },
      mirrorShapes(drawLeaf({ scale: 0.76, rotation: 100 })),
      drawDoubleBlossom(52, WHITE, '#E0B85A'),
    ),
  },
  pansy: {
    layout: 'floating',
    shape: placeShapes(
      { y: -8, scaleY: 0.7 },
      drawBlossom(38, 5, '#B667F0', GOLD),
      drawBlossom(20, 5, '#5A2496', GOLD),
    ),
  },
  sherbet: { layout: 'floating', shape: drawSherbet() },
  mint: { layout: 'standing', shape: drawMint() },
  cinnamonStick: {
    layout: 'standing',
    shape: placeShapes({ scale: 0.8, rotation: -20 }, drawCinnamonStick()),
  },
  sugarcane: {
    layout: 'standing',
    shape: placeShapes({ scale: 0.85, rotation: -14 }, drawSugarcane()),
  },
  nutmeg: { layout: 'covering', shape: drawGratedNutmeg() },
  cloves: { layout: 'scattered', count: 12, shape: drawClove() },
  rosePetals: {
    layout: 'scattered',
    count: 13,
    shape:
      fillPath('M-22 0Q-8-18 10-10Q26-8 20 2Q6 16-22 0Z', '#F0457F') +
      fillPath('M-22 0Q-8-18 10-10Q0 0-22 0Z', '#FF9DBE'),
  },
  raisins: {
    layout: 'scattered',
    count: 14,
    shape: fillPath(traceEllipse(0, 0, 11, 7), '#38122A') + strokePath('M-5-3H3', '#9A5A74', 2),
  },
  almonds: {
    layout: 'scattered',
    count: 11,
    shape: fillPath('M-18 0Q-4-13 12-6Q20 0 12 6Q-4 11-18 0Z', '#FBE6BE'),
  },
  bubbles: {
    layout: 'scattered',
    count: 26,
    shape: strokePath(traceEllipse(0, 0, 5), WHITE, 2, 0.8),
  },
  foam: { layout: 'covering', shape: drawFoam() },
  meringue: { layout: 'centerpiece', shape: drawMeringue() },
  clovedLemon: { layout: 'centerpiece', shape: drawClovedLemon() },
  sugarloaf: { layout: 'centerpiece', shape: drawSugarloafOnTongs() },
  boat: { layout: 'centerpiece', shape: drawBoat() },
};
