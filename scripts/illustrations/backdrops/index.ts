import type { BackdropMotif } from '../../../src/catalog/illustrationTypes';
import {
  drawBookshelves,
  drawBunting,
  drawCurtains,
  drawGothicArches,
  drawOgeeArch,
  drawPanels,
  drawStripes,
  drawSunburst,
  drawTiles,
  drawWindow,
} from './interiors';
import { drawMountains, drawPalms, drawSea, drawSkyline, drawSnow, drawVines } from './landscapes';
import { drawHalo, type DrawMotif } from './room';

export const MOTIF_RENDERERS: Record<BackdropMotif, DrawMotif> = {
  halo: drawHalo,
  ogeeArch: drawOgeeArch,
  gothicArches: drawGothicArches,
  window: drawWindow,
  panels: drawPanels,
  curtains: drawCurtains,
  bookshelves: drawBookshelves,
  tiles: drawTiles,
  stripes: drawStripes,
  sunburst: drawSunburst,
  bunting: drawBunting,
  sea: drawSea,
  palms: drawPalms,
  mountains: drawMountains,
  snow: drawSnow,
  skyline: drawSkyline,
  vines: drawVines,
};
