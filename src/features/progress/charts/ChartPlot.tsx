import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/components/theme/theme';

import { PLOT_HEIGHT, type ChartLayout } from './chartLayout';
import type { ChartModel } from './chartModel';
import type { ChartPoint } from './chartSeries';
import { getLineStyles, type ChartColor } from './lineStyles';

interface ChartPlotProps {
  chart: ChartModel;
  layout: ChartLayout;
  color: ChartColor;
}

/** Memoised, so that a drag moves the cursor without drawing thousands of days again. */
export const ChartPlot = memo(function ChartPlot({
  chart,
  layout,
  color,
}: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const lineStyles = getLineStyles(colors, color);
  const { width, dayScale, valueScale } = layout;
  const renderMarkers = (points: ChartPoint[], radius: number, fill: string): ReactElement[] =>
    points.map(({ dayNumber, value }) => (
      <Circle
        key={dayNumber}
        cx={dayScale(dayNumber)}
        cy={valueScale(value)}
        r={radius}
        fill={fill}
      />
    ));
  return (
    <Svg width={width} height={PLOT_HEIGHT} pointerEvents="none">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[color]} stopOpacity={0.2} />
          <Stop offset="1" stopColor={colors[color]} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {chart.valueTicks.map(({ value }) => (
        <Path
          key={value}
          d={`M0,${valueScale(value)}H${width}`}
          {...lineStyles[value === chart.threshold ? 'threshold' : 'grid']}
        />
      ))}
      {chart.isDense ? (
        <Path d={layout.densePath} {...lineStyles.dense} />
      ) : (
        <Path d={layout.areaPath} fill={`url(#${gradientId})`} />
      )}
      <Path d={layout.gapPath} {...lineStyles.gap} />
      <Path d={layout.secondaryPath} {...lineStyles.secondary} />
      {renderMarkers(layout.secondaryMarkers, 2, colors.textSecondary)}
      <Path d={layout.linePath} {...lineStyles.main} />
      {renderMarkers(layout.markers, 3, colors[color])}
    </Svg>
  );
});
