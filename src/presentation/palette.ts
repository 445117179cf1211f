import type {RiskBand} from '../domain/findings/risk';

// Plain data, shared by the app's theme and the PDF report.

export type Tone = RiskBand | 'accent' | 'neutral';

/** `text` is legible on `background` and on every surface; `fill` is for charts and bars. */
type ToneColors = {text: string; background: string; fill: string};

export type Palette = {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  text: string;
  textMuted: string;
  accent: string;
  accentMuted: string;
  onAccent: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
};

function createPalette(
  colors: Omit<Palette, 'tones'>,
  bandColors: Record<RiskBand, ToneColors>,
): Palette {
  return {
    ...colors,
    tones: {
      ...bandColors,
      accent: {text: colors.accent, background: colors.accentMuted, fill: colors.accent},
      neutral: {text: colors.textMuted, background: colors.surfaceMuted, fill: colors.textMuted},
    },
  };
}

export const LIGHT_PALETTE = createPalette(
  {
    background: '#F5F6F8',
    surface: '#FFFFFF',
    surfaceMuted: '#EBEDF2',
    border: '#DFE2E9',
    text: '#12161F',
    textMuted: '#576071',
    accent: '#3A4FE0',
    accentMuted: '#E8EBFD',
    onAccent: '#FFFFFF',
    scrim: '#12161F73',
  },
  {
    low: {text: '#0F7053', background: '#E0F4EB', fill: '#2DB583'},
    medium: {text: '#855600', background: '#FCF0D2', fill: '#EDB01F'},
    high: {text: '#B03E09', background: '#FEE8DA', fill: '#F2762E'},
    critical: {text: '#BB183C', background: '#FDE3E8', fill: '#E5345A'},
  },
);

export const DARK_PALETTE = createPalette(
  {
    background: '#0C0F15',
    surface: '#151A23',
    surfaceMuted: '#1F2532',
    border: '#283040',
    text: '#EDF0F6',
    textMuted: '#9AA4B6',
    accent: '#8F9EFF',
    accentMuted: '#20264A',
    onAccent: '#0C0F15',
    scrim: '#000000A6',
  },
  {
    low: {text: '#4FD1A1', background: '#11302A', fill: '#4FD1A1'},
    medium: {text: '#F2C14E', background: '#352C14', fill: '#F2C14E'},
    high: {text: '#FF9A5C', background: '#3A2417', fill: '#FF9A5C'},
    critical: {text: '#FF7590', background: '#3D1A25', fill: '#FF7590'},
  },
);
