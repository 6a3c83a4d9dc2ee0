import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MiniGrid } from '@/components/stimuli/MiniGrid';
import { StimulusTile, TILE_RADIUS_RATIO } from '@/components/stimuli/StimulusTile';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { STREAM_MODALITIES } from '@/domain/modality';

import type { LogCell } from './trialLog';

export const PREVIEW_SIZE = 28;

interface StimulusPreviewProps {
  cell: LogCell;
  gridSize: number;
}

/** What the trial presented on the cell's stream. */
export function StimulusPreview({ cell, gridSize }: StimulusPreviewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { stream, value, stimulusText, outcome } = cell;
  const isScored = outcome !== null;
  switch (stream === 'arithmetic' ? stream : STREAM_MODALITIES[stream]) {
    case 'position':
      return (
        <MiniGrid
          size={PREVIEW_SIZE}
          gridSize={gridSize}
          cellColor={colors.border}
          litCells={{ [value]: isScored ? colors.primary : colors.textSecondary }}
        />
      );
    case 'color':
      return (
        <View style={styles.swatch}>
          <StimulusTile size={PREVIEW_SIZE - 2} content={{ colorIndex: value }} />
        </View>
      );
    case 'image':
      return <StimulusTile size={PREVIEW_SIZE} content={{ imageIndex: value }} />;
    case 'shape':
      return <StimulusTile size={PREVIEW_SIZE} content={{ shapeIndex: value }} />;
    case 'symbol':
    case 'audio':
    case 'arithmetic':
      return (
        <Text
          variant="label"
          weight="semibold"
          color={isScored ? 'text' : 'textSecondary'}
          style={styles.text}
        >
          {stimulusText}
        </Text>
      );
  }
}

const useStyles = createStylesHook(({ colors }) => ({
  // The outline keeps the white swatch visible on a white card.
  swatch: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: PREVIEW_SIZE * TILE_RADIUS_RATIO,
  },
  text: { minWidth: SPACING.lg, lineHeight: PREVIEW_SIZE },
}));
