import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { StimulusTile } from '@/components/stimuli/StimulusTile';
import { getTileContents } from '@/components/stimuli/tileContents';
import { getCurrentTrial, isStimulusVisible, type SessionState } from '@/domain/sessionMachine';

import { describeTile, getTileDetails } from './describeTile';

const FADE_MS = 80;

interface StimulusLayerProps {
  state: SessionState;
  tileSize: number;
  /** The distance between the origins of adjacent cells. */
  cellPitch?: number;
}

/** The current trial's tiles, over their parent. They appear at once and fade out. */
export function StimulusLayer({
  state,
  tileSize,
  cellPitch = 0,
}: StimulusLayerProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isVisible = isStimulusVisible(state);
  const { gridSize, soundSetId } = state.settings;
  const tiles = getTileContents(state.mode, getCurrentTrial(state).stimuli, soundSetId);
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
      {tiles.map((content, objectIndex) => {
        const { cell = 0 } = content;
        const left = (cell % gridSize) * cellPitch;
        const top = Math.floor(cell / gridSize) * cellPitch;
        return (
          <View
            key={objectIndex}
            accessible
            role="img"
            aria-label={describeTile(content, gridSize)}
            style={[styles.tile, { left, top }]}
          >
            <StimulusTile content={content} size={tileSize} />
            {getTileDetails(content, gridSize).length === 0 && (
              <View style={styles.soundIcon}>
                <Icon name="volume-high" size={tileSize / 2} color="onPrimary" />
              </View>
            )}
          </View>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  soundIcon: { position: 'absolute' },
});
