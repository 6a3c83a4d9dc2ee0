import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/components/theme/theme';
import { useCardContentWidth } from '@/components/useCardContentWidth';
import { getElement } from '@/domain/arrays';
import { clampToLimit } from '@/domain/limits';
import type { LocalDate } from '@/domain/localDate';
import { progressStrings } from '@/i18n/progressStrings';
import { useToday } from '@/state/contexts';
import { useLocaleSettings } from '@/state/useLocaleSettings';

import { AXIS_LABEL_HEIGHT, useAxisFontScale } from '../AxisLabel';
import { ReadoutArea } from '../ReadoutArea';
import { CalendarGrid } from './CalendarGrid';
import { CalendarHeader } from './CalendarHeader';
import { findDayIndex, getCalendarMetrics, getCellPosition } from './calendarMetrics';
import { getCalendarPage } from './calendarPage';
import { CELL_RADIUS } from './shades';

const CURSOR_WIDTH = 2;

interface CalendarHeatmapProps {
  /** In order of date. */
  sessionCounts: ReadonlyMap<LocalDate, number>;
}

/** As many weeks as fit, with buttons that page back to the first session. */
export function CalendarHeatmap({ sessionCounts }: CalendarHeatmapProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { firstWeekday } = useLocaleSettings();
  const width = useCardContentWidth();
  const labelHeight = AXIS_LABEL_HEIGHT * useAxisFontScale();
  const metrics = useMemo(() => getCalendarMetrics(width, labelHeight), [width, labelHeight]);
  const [pageIndex, setPageIndex] = useState(0);
  const page = useMemo(
    () => getCalendarPage({ today, firstWeekday, weekCount: metrics.weekCount, pageIndex }),
    [today, firstWeekday, metrics, pageIndex],
  );
  const [touchedDate, setTouchedDate] = useState<LocalDate | null>(null);

  const { dates } = page;
  const selectedDate = dates.find((localDate) => localDate === touchedDate) ?? page.lastDate;
  const selectedIndex = dates.indexOf(selectedDate);
  const selectDay = (dayIndex: number): void =>
    setTouchedDate(getElement(dates, clampToLimit(dayIndex, { min: 0, max: dates.length - 1 })));
  const readout = progressStrings.dayReadout(
    selectedDate,
    today,
    sessionCounts.get(selectedDate) ?? 0,
  );
  const trainedDayCount = dates.filter((localDate) => sessionCounts.has(localDate)).length;
  const [firstTrainingDate = today] = sessionCounts.keys();
  const cursorSize = metrics.cellSize + 2 * CURSOR_WIDTH;

  return (
    <>
      <CalendarHeader
        page={page}
        pageIndex={pageIndex}
        hasEarlierPage={firstTrainingDate < page.firstDate}
        readout={readout}
        onChangePage={setPageIndex}
      />
      <ReadoutArea
        summary={progressStrings.calendarSummary(page, trainedDayCount, dates.length)}
        readout={readout}
        height={metrics.height}
        onTouch={(position) => selectDay(findDayIndex(metrics, position))}
        onStep={(step) => selectDay(selectedIndex + step)}
      >
        <CalendarGrid page={page} metrics={metrics} sessionCounts={sessionCounts} />
        <View
          style={[
            styles.cursor,
            getCellPosition(metrics, selectedIndex),
            { width: cursorSize, height: cursorSize },
          ]}
        />
      </ReadoutArea>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cursor: {
    position: 'absolute',
    margin: -CURSOR_WIDTH,
    borderWidth: CURSOR_WIDTH,
    borderColor: colors.text,
    borderRadius: CELL_RADIUS + CURSOR_WIDTH,
  },
}));
