import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { StimulusTile } from '@/components/stimuli/StimulusTile';
import { getTileContents } from '@/components/stimuli/tileContents';
import type { SessionState } from '@/domain/sessionMachine';
import type { Stimuli } from '@/domain/trials';

import { describeTile, getTileDetails } from './describeTile';
import { OnsetView } from './OnsetView';

export interface CellMetrics {
  tileSize: number;
  /** The distance between the origins of adjacent cells. */
  cellPitch: number;
}

type TilesProps = CellMetrics & Pick<SessionState, 'mode' | 'settings'> & { stimuli: Stimuli };

/** Memoised, since a response changes the state but no tile. */
const Tiles = memo(function Tiles({ mode, settings, stimuli, tileSize, cellPitch }: TilesProps) {
  const { gridSize, soundSetId } = settings;
  return getTileContents(mode, stimuli, soundSetId).map((content, objectIndex) => {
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
  });
});

/** Covers its parent with the current trial's tiles and, ready but hidden, the next trial's. */
export function StimulusLayer({
  state,
  ...metrics
}: CellMetrics & { state: SessionState }): ReactNode {
  const { mode, settings, trials, trialIndex } = state;
  return trials.slice(trialIndex, trialIndex + 2).map(({ index, stimuli }) => (
    <OnsetView key={index} trialIndex={index}>
      <Tiles mode={mode} settings={settings} stimuli={stimuli} {...metrics} />
    </OnsetView>
  ));
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  soundIcon: { position: 'absolute' },
});
