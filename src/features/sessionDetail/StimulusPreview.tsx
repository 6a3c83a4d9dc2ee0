import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MiniGrid } from '@/components/stimuli/MiniGrid';
import { StimulusTile, TILE_RADIUS_RATIO } from '@/components/stimuli/StimulusTile';
import { Text } from '@/components/Text';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { useTextScale } from '@/components/useCardContentWidth';
import { STREAM_MODALITIES } from '@/domain/modality';
import type { ModeSettings } from '@/domain/modeSettings';

import { getStimulusWidth, PREVIEW_SIZE } from './detailLayout';
import type { LogCell } from './trialLog';

interface StimulusPreviewProps {
  cell: LogCell;
  settings: ModeSettings;
}

/** What the trial presented on the cell's stream. */
export function StimulusPreview({ cell, settings }: StimulusPreviewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const textScale = useTextScale();
  const { stream, value, stimulusText, outcome } = cell;
  const isScored = outcome !== null;
  switch (stream === 'arithmetic' ? stream : STREAM_MODALITIES[stream]) {
    case 'position':
      return (
        <MiniGrid
          size={PREVIEW_SIZE}
          gridSize={settings.gridSize}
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
          // The width of the widest value aligns the badges of a column.
          style={[
            styles.text,
            { minWidth: getStimulusWidth(stream, settings.soundSetId) * textScale },
          ]}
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
  text: { lineHeight: PREVIEW_SIZE },
}));
