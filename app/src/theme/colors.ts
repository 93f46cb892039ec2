export type ColorScheme = 'light' | 'dark';

/** Semantic colors that have both a text color and a tinted surface. */
export type Tone = 'accent' | 'gain' | 'loss' | 'warning' | 'pro' | 'muted';

export type TextColor = Tone | 'text' | 'onFill';

export interface Palette extends Record<TextColor, string> {
  background: string;
  card: string;
  inset: string;
  border: string;
  /** The selected segment of a segmented control. */
  thumb: string;
  primaryFill: string;
  destructiveFill: string;
  scrim: string;
  /** The 68% band of a chart. */
  innerBand: string;
  /** The wider band of a chart. */
  outerBand: string;
  tint: Record<Tone, string>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: '#F8FAFC',
    card: '#FFFFFF',
    inset: '#EEF2F7',
    border: '#E2E8F0',
    thumb: '#FFFFFF',
    text: '#0F172A',
    muted: '#5B6B82',
    accent: '#2563EB',
    gain: '#147A3A',
    loss: '#C81E1E',
    warning: '#A84B08',
    pro: '#8F5606',
    onFill: '#FFFFFF',
    primaryFill: '#2563EB',
    destructiveFill: '#DC2626',
    scrim: 'rgba(15, 23, 42, 0.5)',
    innerBand: '#8FAFF4',
    outerBand: '#CBDAF8',
    tint: {
      accent: '#EAF0FE',
      gain: '#E3F1E8',
      loss: '#FBE7E7',
      warning: '#F9ECE0',
      pro: '#F5ECDF',
      muted: '#EEF2F7',
    },
  },
  dark: {
    background: '#0E1117',
    card: '#161B22',
    inset: '#1C2230',
    border: '#2A3140',
    thumb: '#2A3140',
    text: '#E6EDF3',
    muted: '#98A2AE',
    accent: '#60A5FA',
    gain: '#22C55E',
    loss: '#F87171',
    warning: '#F59E0B',
    pro: '#D4A24E',
    onFill: '#FFFFFF',
    primaryFill: '#2563EB',
    destructiveFill: '#DC2626',
    scrim: 'rgba(0, 0, 0, 0.6)',
    innerBand: '#3F6699',
    outerBand: '#283B55',
    tint: {
      accent: '#1E2B3C',
      gain: '#173029',
      loss: '#33252B',
      warning: '#312A1F',
      pro: '#2D2A25',
      muted: '#1C2230',
    },
  },
};
