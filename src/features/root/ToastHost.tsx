import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import { useAppStores } from '@/state/contexts';

const TOAST_DURATIONS_MS = { success: 3000, danger: 6000 };

/** Shows toasts at the top, clear of the keyboard and of buttons at the bottom. Taps pass through. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, hideToast } = useStore(useAppStores().toastStore);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: insets.top + SPACING.sm }]}>
      <Animated.View entering={FadeInUp.duration(200)} style={styles.toast}>
        <Banner
          tone={toast.tone}
          icon={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          title={toast.message}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ shadows }) => ({
  host: { ...CONTENT_COLUMN, position: 'absolute', pointerEvents: 'none' },
  toast: { borderRadius: RADIUS.card, boxShadow: shadows.floating },
}));
