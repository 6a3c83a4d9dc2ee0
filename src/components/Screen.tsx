import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/theme';
import { useBottomInset } from './useBottomInset';

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` scroll themselves. They then apply `CONTENT_COLUMN` and `useBottomInset`. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: useBottomInset() };
  return (
    // Edge-to-edge Android does not resize the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { ...CONTENT_COLUMN, gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingTop: SPACING.sm },
}));
