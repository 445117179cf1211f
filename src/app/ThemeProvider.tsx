import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StatusBar, useWindowDimensions} from 'react-native';
// Paper's Babel plugin maps `DefaultTheme` but not its alias `MD3LightTheme`, which bundles all of Paper.
import {DefaultTheme, PaperProvider} from 'react-native-paper';
import {FontScaleContext, useColors, useIsDarkTheme} from '../ui/theme';

/** Applies the app's palette to react-native-paper and the status bar, and provides the text scale. */
export function ThemeProvider({children}: {children: ReactNode}): ReactNode {
  const isDark = useIsDarkTheme();
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  const paperTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.accent,
        surface: colors.surface,
        surfaceVariant: colors.border,
        onSurface: colors.text,
        onSurfaceVariant: colors.textMuted,
        onSecondaryContainer: colors.text,
        outline: colors.border,
        backdrop: colors.scrim,
      },
    }),
    [colors, isDark],
  );

  return (
    <FontScaleContext value={fontScale}>
      <PaperProvider theme={paperTheme}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </FontScaleContext>
  );
}
