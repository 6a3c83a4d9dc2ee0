import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A finger that first moves this far sideways reads the chart. Up or down, it scrolls the page. */
const DRAG_THRESHOLD = 8;

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ReadoutAreaProps extends PropsWithChildren {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  /** The selected day in words. */
  readout: string;
  height: number;
  /** A tap or a sideways drag, relative to this area. */
  onTouch: (position: { x: number; y: number }) => void;
  /** A screen reader's swipe to the next or the previous day. */
  onStep: (step: 1 | -1) => void;
}

/** Makes a drawing select a day, by touch or with a screen reader. */
export function ReadoutArea({
  summary,
  readout,
  height,
  onTouch,
  onStep,
  children,
}: ReadoutAreaProps): ReactElement {
  // A long press reads at once, and lets the same finger drag afterwards.
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(onTouch)
      .onUpdate(onTouch),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(onTouch),
    Gesture.LongPress().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(onTouch),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // On iOS, role="slider" does not set the trait that enables the swipes.
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={readout}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        collapsable={false}
        style={{ height }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
