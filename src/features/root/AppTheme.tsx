import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES } from '@/components/theme/palette';
import { ColorSchemeContext } from '@/components/theme/theme';
import type { ThemePreference } from '@/domain/preferences';
import { useServices } from '@/state/contexts';

interface AppThemeProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Applies the theme to `children` and to the system's UI, then hides the splash screen. */
export function AppTheme({ preference, children }: AppThemeProps): ReactElement {
  const { systemUi } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    systemUi.applyTheme(preference, PALETTES[scheme].background);
  }, [systemUi, preference, scheme]);
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
