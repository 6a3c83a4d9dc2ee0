import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADIUS } from '@/components/theme/metrics';
import { SESSION_COLORS, TONES, type Tone } from '@/components/theme/palette';
import { useTheme } from '@/components/theme/theme';

const FEEDBACK_MS = 150;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface ResponseButtonProps {
  label: string;
  /** What a screen reader says after the label. */
  status?: string;
  tone?: Tone;
  isDisabled: boolean;
  isLarge?: boolean;
  onTouchDown: () => void;
  children: ReactNode;
}

/**
 * Responds at touch-down, to each finger independently. `Pressable` cannot: React Native has one
 * responder at a time, so it would drop the second of two thumbs.
 */
export function ResponseButton({
  label,
  status,
  tone,
  isDisabled,
  isLarge = false,
  onTouchDown,
  children,
}: ResponseButtonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isHeld, setIsHeld] = useState(false);
  const gesture = useMemo(
    () =>
      Gesture.Tap()
        .withTestId(label)
        .runOnJS(true)
        .onTouchesDown(onTouchDown)
        .onBegin(() => setIsHeld(true))
        .onFinalize(() => setIsHeld(false)),
    [label, onTouchDown],
  );
  const idleColor = isHeld && !isDisabled ? colors.surfaceRaised : SESSION_COLORS.surface;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={isDisabled}
        accessibilityValue={{ text: status }}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        // TalkBack sends the `activate` action, and VoiceOver a tap.
        onAccessibilityAction={onTouchDown}
        onAccessibilityTap={onTouchDown}
        style={[styles.button, isDisabled && styles.disabled]}
      >
        <Animated.View
          style={[
            styles.surface,
            {
              borderRadius: isLarge ? RADIUS.card : RADIUS.control,
              backgroundColor: tone ? colors[TONES[tone].tint] : idleColor,
              borderColor: tone ? colors[TONES[tone].content] : SESSION_COLORS.border,
              transitionProperty: ['backgroundColor', 'borderColor'],
              transitionDuration: isMotionReduced || isHeld ? 0 : FEEDBACK_MS,
            },
          ]}
        />
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  surface: { position: 'absolute', inset: 0, borderWidth: 1.5 },
});
