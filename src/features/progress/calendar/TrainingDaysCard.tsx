import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { selectDailySessionCounts } from '@/data/sessionCounts';
import type { LocalDate } from '@/domain/localDate';
import { getCurrentStreak, getLongestStreak } from '@/domain/streak';
import { progressStrings } from '@/i18n/progressStrings';
import { useToday } from '@/state/contexts';
import { useQuery } from '@/state/useQuery';

import { TitledCard } from '../TitledCard';
import { CalendarHeatmap } from './CalendarHeatmap';
import { getShadeLabels } from './calendarPage';
import { CELL_RADIUS, getShadeColor } from './shades';

interface StreakTileProps {
  icon: IconName;
  label: string;
  dayCount: number;
}

function StreakTile({ icon, label, dayCount }: StreakTileProps): ReactElement {
  const styles = useStyles();
  const value = progressStrings.dayCount(dayCount);
  return (
    <View accessible role="img" aria-label={`${label}: ${value}`} style={styles.streak}>
      <View style={styles.entry}>
        <Icon name={icon} size={18} color={dayCount > 0 ? 'flame' : 'textSecondary'} />
        <Text variant="heading" isTabular>
          {value}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

function ShadeLegend(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      <Text variant="caption" color="textSecondary" style={styles.legendTitle}>
        {progressStrings.sessions}
      </Text>
      <View style={styles.legend}>
        {getShadeLabels().map((label, shadeIndex) => (
          <View key={label} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: getShadeColor(colors, shadeIndex) }]} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

interface TrainingDaysProps {
  /** In order of date. */
  sessionCounts: ReadonlyMap<LocalDate, number>;
}

function TrainingDays({ sessionCounts }: TrainingDaysProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const streaks = useMemo(() => {
    const trainingDates = [...sessionCounts.keys()];
    return {
      current: getCurrentStreak(trainingDates, today),
      longest: getLongestStreak(trainingDates),
    };
  }, [sessionCounts, today]);
  return (
    <>
      <View style={styles.streaks}>
        <StreakTile icon="flame" label={progressStrings.currentStreak} dayCount={streaks.current} />
        <StreakTile
          icon="trophy"
          label={progressStrings.longestStreak}
          dayCount={streaks.longest}
        />
      </View>
      <CalendarHeatmap sessionCounts={sessionCounts} />
      <ShadeLegend />
    </>
  );
}

/** Has a query of its own, so that years of days delay neither the charts nor a change of filter. */
export const TrainingDaysCard = memo(function TrainingDaysCard({
  profileId,
}: {
  profileId: string;
}): ReactElement {
  const query = useQuery(
    useCallback((sql) => selectDailySessionCounts(sql, profileId), [profileId]),
  );
  return (
    <TitledCard title={progressStrings.trainingDays} caption={progressStrings.allModes}>
      <QueryView query={query}>{(counts) => <TrainingDays sessionCounts={counts} />}</QueryView>
    </TitledCard>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  streaks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  streak: {
    flexGrow: 1,
    minWidth: '45%',
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: SPACING.xs,
  },
  legendTitle: { flexGrow: 1 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 12, height: 12, borderRadius: CELL_RADIUS },
}));
