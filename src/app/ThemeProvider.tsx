import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {MD3LightTheme, PaperProvider} from 'react-native-paper';
import {useColors, useIsDarkTheme} from '../ui/theme';

/** Applies the app's palette to react-native-paper and the status bar. */
export function ThemeProvider({children}: {children: ReactNode}): ReactNode {
  const isDark = useIsDarkTheme();
  const colors = useColors();
  const paperTheme = useMemo(
    () => ({
      ...MD3LightTheme,
      dark: isDark,
      colors: {
        ...MD3LightTheme.colors,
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
    <PaperProvider theme={paperTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
