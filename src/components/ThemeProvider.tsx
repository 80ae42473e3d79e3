import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { CORNER, FONT, useColors } from './theme';

/** Dresses Paper's controls in the app's own colours and type. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const base = useColorScheme() === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { paper, tint, ink, faint, outline, stamp, danger } = useColors();
  const theme = useMemo(
    () => ({
      ...base,
      roundness: CORNER,
      fonts: configureFonts({ config: { fontFamily: FONT.regular, fontWeight: '400', letterSpacing: 0 } }),
      colors: {
        ...base.colors,
        ...{ primary: stamp, onPrimary: paper, background: paper, surface: paper, outline, error: danger },
        ...{ onSurface: ink, onSurfaceVariant: faint, elevation: { ...base.colors.elevation, level3: tint } },
      },
    }),
    [base, paper, tint, ink, faint, outline, stamp, danger],
  );
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
