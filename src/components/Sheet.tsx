import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '@/i18n/commonStrings';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/theme';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, the scrim and Android's back action. */
  onClose: () => void;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. It covers toasts, so show errors inside it. */
export function ModalSheet({
  title,
  subtitle,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + SPACING.lg }]}
      >
        <Pressable
          accessible={false}
          aria-hidden
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          entering={FadeInDown.duration(200)}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="subtitle">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon="close" label={commonStrings.close} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** The sheet of a screen. It hides while a link covers that screen, or it would stay on top. */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <ModalSheet {...props} /> : null;
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1, gap: 2 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
