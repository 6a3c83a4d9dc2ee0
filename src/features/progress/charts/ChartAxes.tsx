import { memo, type ReactElement } from 'react';

import { SPACING } from '@/components/theme/metrics';
import { useToday } from '@/state/contexts';

import { AXIS_LABEL_HEIGHT, AxisLabel, useAxisFontScale } from '../AxisLabel';
import { PLOT_HEIGHT, type ChartLayout } from './chartLayout';
import type { ChartModel } from './chartModel';
import { getDateTicks } from './dateTicks';

/** Wider than any label, which is aligned inside it. */
const LABEL_BOX_WIDTH = 80;

interface ChartAxesProps {
  chart: ChartModel;
  layout: ChartLayout;
}

/** The labels to the left of the plot and below it, positioned from the plot's origin. */
export const ChartAxes = memo(function ChartAxes({ chart, layout }: ChartAxesProps): ReactElement {
  const fontScale = useAxisFontScale();
  const dateTicks = getDateTicks(chart.interval, useToday(), layout.width / fontScale);
  return (
    <>
      {chart.valueTicks.map(({ value, label }) => (
        <AxisLabel
          key={label}
          label={label}
          style={{
            top: layout.valueScale(value) - (AXIS_LABEL_HEIGHT * fontScale) / 2,
            left: -LABEL_BOX_WIDTH - SPACING.xs,
            width: LABEL_BOX_WIDTH,
            textAlign: 'right',
          }}
        />
      ))}
      {dateTicks.map(({ dayNumber, label }) => (
        <AxisLabel
          key={dayNumber}
          label={label}
          style={{
            top: PLOT_HEIGHT + SPACING.xs,
            left: layout.dayScale(dayNumber) - LABEL_BOX_WIDTH / 2,
            width: LABEL_BOX_WIDTH,
            textAlign: 'center',
          }}
        />
      ))}
    </>
  );
});
