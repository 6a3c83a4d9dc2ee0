import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StimulusTile, TILE_RADIUS_RATIO } from '@/components/stimuli/StimulusTile';
import { SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import { createRange } from '@/domain/arrays';
import { getFixationCell } from '@/domain/channelValues';
import type { Mode } from '@/domain/modes';
import type { ComparisonRule } from '@/domain/trials';
import { explanationStrings } from '@/i18n/explanationStrings';

import { ExamplePair } from './ExamplePair';
import { ExplanationCard } from './ExplanationCard';

const GRID_SIZE = 3;
const CELL_SIZE = 30;
const CELL_GAP = 3;

/** The cell of each object. Only the first object keeps its cell. */
const REFERENCE_CELLS = [0, 5, 7, 2];
const CURRENT_CELLS = [0, 6, 1, 8];

function ObjectGrid({ mode, cells }: { mode: Mode; cells: readonly number[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {createRange(GRID_SIZE * GRID_SIZE).map((cell) => {
        const objectIndex = cells.slice(0, mode.objects).indexOf(cell);
        // A color identifies an object only when color is not a stream.
        const colorIndex = mode.streams.includes('color') ? undefined : objectIndex;
        const content = { colorIndex, objectNumber: objectIndex + 1 };
        return (
          <View
            key={cell}
            style={[styles.cell, cell !== getFixationCell(GRID_SIZE) && styles.used]}
          >
            {objectIndex !== -1 && <StimulusTile content={content} size={CELL_SIZE} />}
          </View>
        );
      })}
    </View>
  );
}

/** How several objects are told apart. */
export function ObjectsCard({ mode, n }: ComparisonRule): ReactElement {
  return (
    <ExplanationCard
      title={explanationStrings.objectsTitle(mode.objects)}
      message={explanationStrings.objectsRule}
    >
      <ExamplePair
        mode={mode}
        n={n}
        reference={<ObjectGrid mode={mode} cells={REFERENCE_CELLS} />}
        current={<ObjectGrid mode={mode} cells={CURRENT_CELLS} />}
      />
    </ExplanationCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: {
    // One spare gap keeps pixel rounding from wrapping a row early.
    width: GRID_SIZE * (CELL_SIZE + CELL_GAP),
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: CELL_GAP,
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  cell: { width: CELL_SIZE, height: CELL_SIZE, borderRadius: CELL_SIZE * TILE_RADIUS_RATIO },
  used: { backgroundColor: colors.surfaceMuted },
}));
