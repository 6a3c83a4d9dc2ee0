import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/components/theme/metrics';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { useCardContentWidth } from '@/components/useCardContentWidth';
import { getElement } from '@/domain/arrays';
import { clampToLimit } from '@/domain/limits';

import { AXIS_LABEL_HEIGHT, useAxisFontScale } from '../AxisLabel';
import { ReadoutArea } from '../ReadoutArea';
import { ChartAxes } from './ChartAxes';
import { layOutChart, PLOT_HEIGHT, PLOT_INSET } from './chartLayout';
import type { ChartModel } from './chartModel';
import { ChartPlot } from './ChartPlot';
import { findNearestIndex } from './chartSeries';
import type { ChartColor } from './lineStyles';

/** Room for "100%". Both charts use it, so that their date axes line up. */
const VALUE_AXIS_WIDTH = 34;
const CURSOR_SIZE = 14;

interface LineChartProps {
  chart: ChartModel;
  color: ChartColor;
  /** An index into `chart.points`. */
  selectedIndex: number;
  readout: string;
  onSelect: (index: number) => void;
}

export function LineChart({
  chart,
  color,
  selectedIndex,
  readout,
  onSelect,
}: LineChartProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const fontScale = useAxisFontScale();
  const plotLeft = VALUE_AXIS_WIDTH * fontScale;
  // The margin on the right holds half of the last date label.
  const plotWidth = useCardContentWidth() - plotLeft - SPACING.xs * fontScale;
  const layout = useMemo(() => layOutChart(chart, plotWidth), [chart, plotWidth]);
  const { dayNumber, value } = getElement(chart.points, selectedIndex);
  const cursorX = layout.dayScale(dayNumber);

  return (
    <ReadoutArea
      summary={chart.summary}
      readout={readout}
      height={PLOT_HEIGHT + SPACING.xs + AXIS_LABEL_HEIGHT * fontScale}
      onTouch={({ x }) =>
        onSelect(findNearestIndex(chart.points, layout.dayScale.invert(x - plotLeft)))
      }
      onStep={(step) =>
        onSelect(clampToLimit(selectedIndex + step, { min: 0, max: chart.points.length - 1 }))
      }
    >
      <View style={[styles.plot, { marginLeft: plotLeft }]}>
        <ChartPlot chart={chart} layout={layout} color={color} />
        <ChartAxes chart={chart} layout={layout} />
        <View style={[styles.cursorLine, { left: cursorX, backgroundColor: colors[color] }]} />
        <View
          style={[
            styles.cursor,
            { left: cursorX, top: layout.valueScale(value), backgroundColor: colors[color] },
          ]}
        />
      </View>
    </ReadoutArea>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  plot: { pointerEvents: 'none' },
  cursorLine: {
    position: 'absolute',
    top: PLOT_INSET,
    width: 1,
    height: PLOT_HEIGHT - 2 * PLOT_INSET,
    marginLeft: -0.5,
    opacity: 0.4,
  },
  cursor: {
    position: 'absolute',
    width: CURSOR_SIZE,
    height: CURSOR_SIZE,
    marginLeft: -CURSOR_SIZE / 2,
    marginTop: -CURSOR_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.pill,
  },
}));
