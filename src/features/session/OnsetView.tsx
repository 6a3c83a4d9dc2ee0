import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useStore, type StoreApi } from 'zustand';

import { isStimulusVisible, type SessionState } from '@/domain/sessionMachine';

const FADE_MS = 80;

export const RunnerStoreContext = createContext<StoreApi<SessionState> | null>(null);

interface OnsetViewProps {
  trialIndex: number;
  children: ReactNode;
}

/**
 * Shows `children` at once at the onset of `trialIndex`, and fades them out. It alone reads the
 * runner's store directly, so the render at an onset is one change of opacity.
 */
export function OnsetView({ trialIndex, children }: OnsetViewProps): ReactElement {
  const store = use(RunnerStoreContext);
  if (!store) throw new Error('RunnerStoreContext has no provider above OnsetView');
  const isMotionReduced = useReducedMotion();
  const isVisible = useStore(
    store,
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
