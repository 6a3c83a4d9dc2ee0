import type { ThemePreference } from '@/domain/preferences';

export interface SystemUi {
  hideSplashScreen(): void;
  /** Makes native dialogs, pickers and the root view follow the app's theme. */
  applyTheme(preference: ThemePreference, backgroundColor: string): void;
}
