import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FONT_ASSETS } from '@/components/theme/typography';
import { NewerDatabaseError } from '@/data/migrations';
import { rootStrings } from '@/i18n/rootStrings';
import { loadAppStores, type AppStores } from '@/state/appStores';
import { AppStoresContext, useServices } from '@/state/contexts';
import { TodayProvider } from '@/state/TodayProvider';

import { AppNavigator } from './AppNavigator';
import { FailureScreen } from './FailureScreen';

type Startup =
  | { status: 'loading' }
  | { status: 'error'; error: unknown; retry: () => void }
  | { status: 'ready'; stores: AppStores };

function useStartup(): Startup {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  useEffect(() => {
    const retry = (): void => setAttemptCount(attemptCount + 1);
    loadAppStores(services).then(
      (stores) => setStartup({ status: 'ready', stores }),
      (error: unknown) => setStartup({ status: 'error', error, retry }),
    );
  }, [services, attemptCount]);
  return startup;
}

/** Renders nothing, under the splash screen, until the fonts and the stored data are ready. */
export function RootLayout(): ReactElement | null {
  const startup = useStartup();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  if (startup.status === 'loading' || !(areFontsLoaded || fontError)) return null;

  if (startup.status === 'error') {
    const isNewer = startup.error instanceof NewerDatabaseError;
    return (
      <FailureScreen
        title={isNewer ? rootStrings.newerDataTitle : rootStrings.openFailedTitle}
        message={isNewer ? rootStrings.newerDataMessage : rootStrings.openFailedMessage}
        onRetry={startup.retry}
      />
    );
  }
  return (
    <AppStoresContext value={startup.stores}>
      <TodayProvider>
        <GestureHandlerRootView>
          <AppNavigator />
        </GestureHandlerRootView>
      </TodayProvider>
    </AppStoresContext>
  );
}
