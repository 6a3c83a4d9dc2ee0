import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/components/theme/theme';
import { useAppStores } from '@/state/contexts';
import { usePreferences, useProfiles } from '@/state/selectors';

import { AppTheme } from './AppTheme';
import { ToastHost } from './ToastHost';

function ScreenStack(): ReactElement {
  const { colors } = useTheme();
  const hasProfile = useProfiles().length > 0;
  const isMotionReduced = useReducedMotion();
  const overHome = { animation: isMotionReduced ? 'fade' : 'slide_from_bottom' } as const;
  // iOS 26 swipes back from anywhere on the screen, which would end a session by accident.
  const immersive = { animation: 'fade', gestureEnabled: false } as const;
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="index" options={{ animation: 'fade' }} />
        <Stack.Screen name="session" options={immersive} />
        <Stack.Screen name="results" options={immersive} />
        <Stack.Screen name="modes" options={overHome} />
        <Stack.Screen name="mode-settings" />
        <Stack.Screen name="history/index" options={overHome} />
        <Stack.Screen name="history/[sessionId]" />
        <Stack.Screen name="progress" options={overHome} />
        <Stack.Screen name="profiles" options={overHome} />
        <Stack.Screen name="unlock" options={overHome} />
        <Stack.Screen name="settings/index" options={overHome} />
        <Stack.Screen name="settings/reminders" />
        <Stack.Screen name="settings/backup" />
        <Stack.Screen name="settings/about" />
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile}>
        <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Screen name="tutorial" options={immersive} />
    </Stack>
  );
}

export function AppNavigator(): ReactElement {
  const { premiumStore, reminderStore } = useAppStores();
  const { theme } = usePreferences();
  useEffect(() => premiumStore.getState().startSync(), [premiumStore]);
  useEffect(() => reminderStore.getState().startSync(), [reminderStore]);
  return (
    <AppTheme preference={theme}>
      <ScreenStack />
      <ToastHost />
    </AppTheme>
  );
}
