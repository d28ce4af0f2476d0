import type { Vessel } from '../../../src/catalog/illustrationTypes';
import {
  drawCutGlassBowl,
  drawGlobeGlassBowl,
  drawModernGlassBowl,
  drawPressedGlassBowl,
} from './glassBowls';
import {
  drawCoupes,
  drawDecanter,
  drawGlassDispenser,
  drawGlassPitcher,
  drawSwingTopBottles,
} from './glassware';
import type { DrawVessel } from './liquid';
import {
  drawBrassBowl,
  drawCopperPot,
  drawEnamelPot,
  drawMonteith,
  drawSilverBowl,
} from './metalware';
import { drawBasaltBowl, drawCantonBowl, drawLusterBowl, drawManganeseBowl } from './paintedBowls';
import {
  drawCobaltBowl,
  drawDelftBowl,
  drawFamilleRoseBowl,
  drawHobnailBowl,
  drawJasperwareBowl,
  drawPorcelainTureen,
} from './porcelain';
import {
  drawBambooBowl,
  drawMochaJug,
  drawClayOlla,
  drawCreamwareJug,
  drawSlipwarePot,
  drawStonewareJug,
  drawTikiBowl,
} from './pottery';
import { drawMarbleFountain, drawWassailBowl, drawWoodenBucket } from './woodAndStone';

export const VESSEL_RENDERERS: Record<Vessel, DrawVessel> = {
  delftBowl: drawDelftBowl,
  familleRoseBowl: drawFamilleRoseBowl,
  cobaltBowl: drawCobaltBowl,
  jasperwareBowl: drawJasperwareBowl,
  manganeseBowl: drawManganeseBowl,
  cantonBowl: drawCantonBowl,
  lusterBowl: drawLusterBowl,
  basaltBowl: drawBasaltBowl,
  porcelainTureen: drawPorcelainTureen,
  hobnailBowl: drawHobnailBowl,
  monteith: drawMonteith,
  silverBowl: drawSilverBowl,
  brassBowl: drawBrassBowl,
  copperPot: drawCopperPot,
  enamelPot: drawEnamelPot,
  stonewareJug: drawStonewareJug,
  creamwareJug: drawCreamwareJug,
  mochaJug: drawMochaJug,
  slipwarePot: drawSlipwarePot,
  clayOlla: drawClayOlla,
  tikiBowl: drawTikiBowl,
  bambooBowl: drawBambooBowl,
  wassailBowl: drawWassailBowl,
  woodenBucket: drawWoodenBucket,
  marbleFountain: drawMarbleFountain,
  cutGlassBowl: drawCutGlassBowl,
  pressedGlassBowl: drawPressedGlassBowl,
  globeGlassBowl: drawGlobeGlassBowl,
  modernGlassBowl: drawModernGlassBowl,
  glassPitcher: drawGlassPitcher,
  glassDispenser: drawGlassDispenser,
  decanter: drawDecanter,
  swingTopBottles: drawSwingTopBottles,
  coupes: drawCoupes,
};
