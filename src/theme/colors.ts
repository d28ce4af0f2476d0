export type ColorScheme = 'light' | 'dark';

/** The meaning of an accent. `neutral` has no hue. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export interface Colors {
  background: string;
  surface: string;
  surfaceRaised: string;
  border: string;
  borderStrong: string;
  backdrop: string;
  text: string;
  textSecondary: string;
  primaryForeground: string;
  successForeground: string;
  warningForeground: string;
  dangerForeground: string;
  primary: string;
  success: string;
  warning: string;
  danger: string;
  onPrimary: string;
  /** Text on the success, warning and danger fills. */
  onAccent: string;
}

const fills = {
  primary: '#DB1F63',
  success: '#35E0B5',
  warning: '#FFD04A',
  danger: '#FF8175',
  onPrimary: '#FFFFFF',
  onAccent: '#241933',
};

export const colorsByScheme: Record<ColorScheme, Colors> = {
  dark: {
    ...fills,
    background: '#1A1230',
    surface: '#251B3F',
    surfaceRaised: '#31254F',
    border: 'rgba(255, 255, 255, 0.09)',
    borderStrong: 'rgba(255, 255, 255, 0.2)',
    backdrop: 'rgba(8, 4, 18, 0.68)',
    text: '#FFF6E9',
    textSecondary: '#B9AECB',
    primaryForeground: '#FF6B9C',
    successForeground: '#35E0B5',
    warningForeground: '#FFD04A',
    dangerForeground: '#FF8175',
  },
  light: {
    ...fills,
    background: '#FDF8F0',
    surface: '#FFFFFF',
    surfaceRaised: '#F4ECE0',
    border: 'rgba(36, 25, 51, 0.11)',
    borderStrong: 'rgba(36, 25, 51, 0.22)',
    backdrop: 'rgba(36, 25, 51, 0.45)',
    text: '#241933',
    textSecondary: '#675B78',
    primaryForeground: '#C7175A',
    successForeground: '#06745B',
    warningForeground: '#805E00',
    dangerForeground: '#BE2C2C',
  },
};

export function getToneColor(colors: Colors, tone: Tone): string {
  return tone === 'neutral' ? colors.textSecondary : colors[`${tone}Foreground`];
}

/** A translucent fill on which text in `getToneColor` keeps a contrast of 4.5. */
export function getToneTint(colors: Colors, tone: Tone): string {
  return tone === 'neutral' ? colors.surface : applyOpacity(colors[tone], 0.1);
}

/** `hexColor` is in #RRGGBB form. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
