import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { TILE_RADIUS_RATIO } from '@/components/stimuli/StimulusTile';
import { SESSION_COLORS } from '@/components/theme/palette';
import { useTheme } from '@/components/theme/theme';
import { getChannelValues, getFixationCell } from '@/domain/channelValues';
import type { SessionState } from '@/domain/sessionMachine';

import { StimulusLayer, type CellMetrics } from './StimulusLayer';

/** The gap between cells, as a fraction of the distance between their origins. */
const GAP_RATIO = 0.085;
const CROSS_ARM_LENGTH = 8;

function getCellMetrics(size: number, gridSize: number): CellMetrics {
  const cellPitch = size / (gridSize - GAP_RATIO);
  return { cellPitch, tileSize: cellPitch * (1 - GAP_RATIO) };
}

/** Memoised, since no trial changes it. */
const EmptyCells = memo(function EmptyCells({
  size,
  gridSize,
}: {
  size: number;
  gridSize: number;
}) {
  const { colors } = useTheme();
  const { cellPitch, tileSize } = getCellMetrics(size, gridSize);
  const cells = gridSize === 1 ? [0] : getChannelValues('position', gridSize);
  const hasCross = gridSize > 1 && getFixationCell(gridSize) !== null;
  const center = size / 2;
  const crossStart = center - CROSS_ARM_LENGTH;
  const crossEnd = center + CROSS_ARM_LENGTH;
  return (
    <Svg width={size} height={size} aria-hidden>
      {cells.map((cell) => (
        // Inset by half the stroke, so that a lit tile covers the outline.
        <Rect
          key={cell}
          x={(cell % gridSize) * cellPitch + 0.5}
          y={Math.floor(cell / gridSize) * cellPitch + 0.5}
          width={tileSize - 1}
          height={tileSize - 1}
          rx={tileSize * TILE_RADIUS_RATIO}
          fill={SESSION_COLORS.surface}
          stroke={SESSION_COLORS.border}
        />
      ))}
      {hasCross && (
        <Path
          d={`M${crossStart} ${center}H${crossEnd}M${center} ${crossStart}V${crossEnd}`}
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
});

interface StimulusGridProps {
  state: SessionState;
  size: number;
  /** 1 for the single central tile of a mode without position. */
  gridSize: number;
}

export function StimulusGrid({ state, size, gridSize }: StimulusGridProps): ReactElement {
  return (
    <View>
      <EmptyCells size={size} gridSize={gridSize} />
      <StimulusLayer state={state} {...getCellMetrics(size, gridSize)} />
    </View>
  );
}
