import type { BackdropColor, LiquidColor } from '../../src/catalog/illustrationTypes';
import { interpolateNumber } from './svg';

export const WHITE = '#FFFFFF';
export const SHADOW = '#1E0F3C';
export const CREAM = '#FFF6E9';
export const GOLD = '#F6C445';
export const SILVER = '#CFCFE6';
export const GLASS = '#E4F3FF';
export const LEAF = '#2FB673';
export const WOOD = '#9A5A30';
export const COBALT = '#2850C0';

export const LIQUID_PALETTE: Record<LiquidColor, string> = {
  milk: '#FFF1D6',
  custard: '#FADF94',
  straw: '#F3DA7C',
  lemon: '#F4E36A',
  gold: '#F7BB35',
  orange: '#FF961F',
  amber: '#E68E26',
  tea: '#C4651E',
  mahogany: '#96401A',
  stout: '#4E2413',
  cocoa: '#A26B48',
  blush: '#F9C3A0',
  coral: '#FA6E4F',
  ruby: '#D61C4E',
  claret: '#921540',
  mint: '#A5EBBC',
  cucumber: '#A9D94F',
};

/** Every color is dark enough for the status bar's light text. */
export const BACKDROP_PALETTE: Record<BackdropColor, string> = {
  cobalt: '#2F43A0',
  ocean: '#155C8C',
  teal: '#126A6C',
  forest: '#1C5A42',
  olive: '#535F28',
  ochre: '#8C5C1C',
  rust: '#96412A',
  crimson: '#87203A',
  berry: '#922F68',
  plum: '#5C2866',
  violet: '#53379E',
  midnight: '#25285E',
};

/** Linear blend of two `#RRGGBB` colors; `fraction` 0 gives `start` and 1 gives `end`. */
export function mixColors(start: string, end: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    return Math.min(
      255,
      Math.round(interpolateNumber(readChannel(start), readChannel(end), fraction)),
    );
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

export function lightenColor(color: string, fraction: number): string {
  return mixColors(color, '#FFF8E8', fraction);
}

/** Blends toward wine red instead of black, which would turn yellows olive. */
export function darkenColor(color: string, fraction: number): string {
  return mixColors(color, '#4A0E24', fraction);
}
