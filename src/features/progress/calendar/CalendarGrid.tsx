import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/theme/theme';
import type { LocalDate } from '@/domain/localDate';
import { formatLocalDate } from '@/i18n/format';

import { AxisLabel } from '../AxisLabel';
import { getCellPosition, type CalendarMetrics } from './calendarMetrics';
import { DAYS_PER_WEEK, getMonthLabels, getShadeIndex, type CalendarPage } from './calendarPage';
import { CELL_RADIUS, getShadeColor } from './shades';

interface CalendarGridProps {
  page: CalendarPage;
  metrics: CalendarMetrics;
  sessionCounts: ReadonlyMap<LocalDate, number>;
}

/** A column for each week, with its labels. Memoised, so that a drag moves only the cursor. */
export const CalendarGrid = memo(function CalendarGrid({
  page,
  metrics,
  sessionCounts,
}: CalendarGridProps): ReactElement {
  const { colors } = useTheme();
  const { cellSize, labelHeight } = metrics;
  return (
    <>
      {getMonthLabels(page).map(({ weekIndex, label }) => (
        <AxisLabel
          key={weekIndex}
          label={label}
          style={{ top: 0, left: getCellPosition(metrics, weekIndex * DAYS_PER_WEEK).left }}
        />
      ))}
      {page.dates.slice(0, DAYS_PER_WEEK).map((localDate, index) => (
        <AxisLabel
          key={localDate}
          label={formatLocalDate(localDate, 'EEEEE')}
          style={{
            top: getCellPosition(metrics, index).top + (cellSize - labelHeight) / 2,
            width: labelHeight * 0.75,
            textAlign: 'center',
          }}
        />
      ))}
      {page.dates.map((localDate, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            getCellPosition(metrics, index),
            {
              width: cellSize,
              height: cellSize,
              backgroundColor: getShadeColor(
                colors,
                getShadeIndex(sessionCounts.get(localDate) ?? 0),
              ),
            },
          ]}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({ cell: { position: 'absolute', borderRadius: CELL_RADIUS } });
