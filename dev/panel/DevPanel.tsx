import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/components/theme/metrics';
import { ColorSchemeContext, createStylesHook } from '@/components/theme/theme';
import { Touchable } from '@/components/Touchable';
import { usePathname } from 'expo-router';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DevSheet } from './DevSheet';

const TRIAL_PATHNAMES = ['/session', '/tutorial'];

/** Fits in the screens' side padding, so it covers no control. */
function PanelTab({ onPress }: { onPress: () => void }): ReactElement | null {
  const styles = useStyles();
  if (TRIAL_PATHNAMES.includes(usePathname())) return null;
  return (
    <Touchable aria-label="Developer panel" onPress={onPress} style={styles.tab}>
      <Icon name="construct" size={11} />
    </Touchable>
  );
}

/** Always dark, which sets it apart from the app. */
export function DevPanel(props: Omit<ComponentProps<typeof DevSheet>, 'onClose'>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ColorSchemeContext value="dark">
      <PanelTab onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SafeAreaProvider style={StyleSheet.absoluteFill}>
          <DevSheet {...props} onClose={() => setIsOpen(false)} />
        </SafeAreaProvider>
      )}
    </ColorSchemeContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tab: {
    position: 'absolute',
    top: '60%',
    right: 0,
    width: SPACING.lg,
    height: MIN_TOUCH_SIZE + SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: SPACING.sm,
    borderBottomLeftRadius: SPACING.sm,
    backgroundColor: colors.surfaceRaised,
    opacity: 0.6,
  },
}));
