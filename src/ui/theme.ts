import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import type {ImageStyle, TextStyle, ViewStyle} from 'react-native';
import {DARK_PALETTE, LIGHT_PALETTE} from '../presentation/palette';
import type {Palette, Tone} from '../presentation/palette';

export type {Tone} from '../presentation/palette';

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const RADIUS = {card: 16, control: 12, badge: 8} as const;
export const FONT_FAMILY = {sans: 'Inter', mono: 'JetBrains Mono'} as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;

/** Limit on system text scaling in fixed-size areas: headers, tab bar, table columns, charts. */
export const COMPACT_FONT_SCALE = 1.3;

function createSansStyle(
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
): TextStyle {
  return {fontFamily: FONT_FAMILY.sans, fontSize, lineHeight, fontWeight};
}

function createMonoStyle(fontSize: number, lineHeight: number): TextStyle {
  return {fontFamily: FONT_FAMILY.mono, fontSize, lineHeight, fontWeight: '500'};
}

export const TYPOGRAPHY = {
  display: {...createSansStyle(34, 38, '700'), letterSpacing: -0.8},
  title: {...createSansStyle(22, 26, '700'), letterSpacing: -0.4},
  heading: {...createSansStyle(17, 22, '600'), letterSpacing: -0.2},
  body: createSansStyle(15, 20, '400'),
  bodyStrong: createSansStyle(15, 20, '600'),
  secondary: createSansStyle(13, 18, '400'),
  secondaryStrong: createSansStyle(13, 18, '600'),
  caption: createSansStyle(12, 16, '400'),
  captionStrong: createSansStyle(12, 16, '600'),
  tabLabel: createSansStyle(11, 14, '500'),
  monoTitle: createMonoStyle(18, 26),
  mono: createMonoStyle(14, 20),
  monoSmall: createMonoStyle(12, 18),
} satisfies Record<string, TextStyle>;

export type ForegroundColor = Tone | 'default' | 'muted' | 'onAccent';

export function getForegroundColor(colors: Palette, color: ForegroundColor): string {
  switch (color) {
    case 'default':
      return colors.text;
    case 'muted':
      return colors.textMuted;
    case 'onAccent':
      return colors.onAccent;
    default:
      return colors.tones[color].text;
  }
}

/** The system's text scale. `useWindowDimensions` would add a subscription to every row and field. */
export const FontScaleContext = createContext(1);

/** True when the system text size is too large for side-by-side layouts. */
export function useIsLargeText(): boolean {
  return useContext(FontScaleContext) > COMPACT_FONT_SCALE;
}

/** One value for the whole tree, so that every component changes theme in the same render. */
export const IsDarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return useContext(IsDarkThemeContext);
}

export function useColors(): Palette {
  return useIsDarkTheme() ? DARK_PALETTE : LIGHT_PALETTE;
}

/** The outlined surface of a card, an input or an overlay. */
export function createSurfaceStyle(colors: Palette, borderRadius: number): ViewStyle {
  const {border, surface} = colors;
  return {borderWidth: 1, borderColor: border, borderRadius, backgroundColor: surface};
}

/** Builds one style sheet per theme and returns the hook that selects the active one. */
export function createStyleHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (colors: Palette) => Styles,
): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(createStyles(DARK_PALETTE));
  return function useStyles(): Readonly<Styles> {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
