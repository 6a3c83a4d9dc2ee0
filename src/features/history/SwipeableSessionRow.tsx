import { useRef, type ReactElement } from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { SessionRow } from '@/components/SessionRow';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import { Touchable } from '@/components/Touchable';
import type { Session } from '@/domain/session';
import { commonStrings } from '@/i18n/commonStrings';
import { historyStrings } from '@/i18n/historyStrings';

import type { SwipeableRef } from './useOpenRow';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: historyStrings.deleteSession }];

interface SwipeableSessionRowProps {
  session: Session;
  profileName?: string;
  onPress: () => void;
  onDelete: () => void;
  onSwipeOpen: (rowRef: SwipeableRef) => void;
}

export function SwipeableSessionRow({
  onPress,
  onDelete,
  onSwipeOpen,
  ...rowProps
}: SwipeableSessionRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The row moves with the pointer, so the end of a swipe can also arrive as a press.
  const isSwipedRef = useRef(false);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => {
        isSwipedRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipedRef.current = false;
      }}
      onSwipeableWillOpen={() => onSwipeOpen(swipeableRef)}
      renderRightActions={() => (
        // A screen reader gets the row's own action instead.
        <Touchable aria-hidden focusable={false} onPress={onDelete} style={styles.action}>
          <Icon name="trash" color="onPrimary" />
          <Text variant="badge" color="onPrimary">
            {commonStrings.delete}
          </Text>
        </Touchable>
      )}
    >
      <SessionRow
        onPress={() => {
          if (!isSwipedRef.current) onPress();
        }}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete();
        }}
        {...rowProps}
      />
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  action: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.danger,
  },
}));
