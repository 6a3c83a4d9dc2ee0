import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUi } from './systemUi';

/** Keeps the splash screen up until `hideSplashScreen`, so call it before the first render. */
export function createDeviceSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync();
  return {
    hideSplashScreen: () => SplashScreen.hide(),
    applyTheme(preference, backgroundColor) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
      void setBackgroundColorAsync(backgroundColor);
    },
  };
}
