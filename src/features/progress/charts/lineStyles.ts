import type { PathProps } from 'react-native-svg';

import type { Palette } from '@/components/theme/palette';

export type ChartColor = 'primary' | 'success';

export type LineKind = 'main' | 'dense' | 'secondary' | 'threshold' | 'gap' | 'grid';

/** The strokes of a chart, shared with its legend. */
export function getLineStyles(colors: Palette, color: ChartColor): Record<LineKind, PathProps> {
  const base = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return {
    main: { ...base, stroke: colors[color], strokeWidth: 2.5 },
    dense: { fill: 'none', strokeLinejoin: 'bevel', stroke: colors[color], strokeOpacity: 0.3 },
    secondary: { ...base, stroke: colors.textSecondary, strokeWidth: 1.25 },
    threshold: { fill: 'none', stroke: colors.textSecondary, strokeDasharray: '4 4' },
    gap: { ...base, stroke: colors[color], strokeWidth: 1.5, strokeDasharray: '0.5 5' },
    grid: { fill: 'none', stroke: colors.border },
  };
}
