// The current colours: the system's light or dark palette, and the buddy's
// accent.

import { createContext, type ReactNode, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { BUDDIES } from '../buddies';
import { useAppSelector } from '../hooks/useStore';
import { getTint } from '../theme/tint';
import { type ColorScheme, type Palette, PALETTES } from '../theme/tokens';

export interface ThemeColors extends Palette {
  /** For fills, under `onAccent`. */
  accent: string;
  /** For text and icons: darker in the light theme, to keep 4.5:1 contrast. */
  accentText: string;
  /** A translucent accent, behind `accentText`. */
  accentTint: string;
}

interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

interface Props {
  /** Overrides the system's scheme, as Home's dark stage does. */
  scheme?: ColorScheme;
  children: ReactNode;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ scheme: forcedScheme, children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = forcedScheme ?? systemScheme;
  const buddyId = useAppSelector(state => state.settings.buddyId);
  const theme = useMemo(() => {
    const { accent, accentOnLight } = BUDDIES[buddyId];
    const accentText = scheme === 'dark' ? accent : accentOnLight;
    const accentTint = getTint(accent);
    return {
      scheme,
      colors: { ...PALETTES[scheme], accent, accentText, accentTint },
    };
  }, [scheme, buddyId]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (theme === null) throw new Error('useTheme requires a ThemeProvider');
  return theme;
}
