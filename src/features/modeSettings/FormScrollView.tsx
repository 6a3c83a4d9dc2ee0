import {
  createContext,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@/components/theme/metrics';

/** A row sets itself here while its input has the focus. */
export const FocusedRowContext = createContext<RefObject<View | null>>({ current: null });

/** Centers the focused row whenever the keyboard resizes the viewport, which iOS does not do. */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedRowRef = useRef<View>(null);

  function centerFocusedRow({ nativeEvent }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    focusedRowRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - (viewportHeight - height) / 2) });
    });
  }

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" onLayout={centerFocusedRow}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FocusedRowContext value={focusedRowRef}>{children}</FocusedRowContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
