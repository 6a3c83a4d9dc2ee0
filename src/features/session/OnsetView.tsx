import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { isStimulusVisible } from '@/domain/sessionMachine';

import { useLiveSessionState } from './useLiveSessionState';

const FADE_MS = 80;

interface OnsetViewProps {
  trialIndex: number;
  children: ReactNode;
}

/**
 * Shows `children` at once at the onset of `trialIndex`, and fades them out. They are mounted
 * beforehand, so the render at an onset is one change of opacity.
 */
export function OnsetView({ trialIndex, children }: OnsetViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isVisible = useLiveSessionState(
    (state) => state.trialIndex === trialIndex && isStimulusVisible(state),
  );
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[
        StyleSheet.absoluteFill,
        {
          opacity: isVisible ? 1 : 0,
          transitionProperty: 'opacity',
          transitionDuration: isVisible || isMotionReduced ? 0 : FADE_MS,
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
