import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { getChannelValues } from '@/domain/channelValues';

interface MiniGridProps {
  size: number;
  gridSize?: number;
  cellColor: string;
  /** The color of each lit cell, by its row-major index. */
  litCells: Readonly<Record<number, string>>;
}

/** The gap between cells, as a fraction of the distance between their origins. */
const GAP_RATIO = 0.14;

/** A small static grid, for illustrations and the trial log. */
export function MiniGrid({ size, gridSize = 3, cellColor, litCells }: MiniGridProps): ReactElement {
  const extent = gridSize - GAP_RATIO;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${extent} ${extent}`} aria-hidden>
      {getChannelValues('position', gridSize).map((cell) => (
        <Rect
          key={cell}
          x={cell % gridSize}
          y={Math.floor(cell / gridSize)}
          width={1 - GAP_RATIO}
          height={1 - GAP_RATIO}
          rx={0.22}
          fill={litCells[cell] ?? cellColor}
        />
      ))}
    </Svg>
  );
}
