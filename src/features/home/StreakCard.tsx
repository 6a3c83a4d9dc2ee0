import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import type { HomeData } from '@/data/homeQueries';
import { createRange } from '@/domain/arrays';
import { shiftLocalDate } from '@/domain/localDate';
import { formatInteger, formatLocalDate } from '@/i18n/format';
import { homeStrings } from '@/i18n/homeStrings';
import { useToday } from '@/state/contexts';

/** `homeData` is null while it loads. */
export function StreakCard({ homeData }: { homeData: HomeData | null }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const streak = homeData?.streak ?? 0;
  const days = createRange(7).map((dayIndex) => {
    const localDate = shiftLocalDate(today, dayIndex - 6);
    return { localDate, isTrained: homeData?.trainingDates.includes(localDate) ?? false };
  });

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={homeStrings.streakLabel(streak)}>
        <View style={styles.count}>
          <Icon name="flame" size={22} color={streak > 0 ? 'flame' : 'textSecondary'} />
          <Text variant="subtitle" isTabular>
            {homeData ? formatInteger(streak) : '–'}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {homeStrings.streakCaption}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={homeStrings.weekLabel(days.filter((day) => day.isTrained).length)}
        style={styles.week}
      >
        {days.map(({ localDate, isTrained }) => (
          <View key={localDate} style={styles.day}>
            <View style={[styles.mark, isTrained && styles.trainedMark]}>
              {isTrained && <Icon name="checkmark" size={15} color="onPrimary" />}
            </View>
            <Text
              variant="badge"
              weight={localDate === today ? 'bold' : 'regular'}
              color={localDate === today ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.4}
            >
              {formatLocalDate(localDate, 'EEEEE')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: 14,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  week: { flexGrow: 1, flexBasis: 164, maxWidth: 226, flexDirection: 'row', gap: SPACING.xs },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  mark: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  trainedMark: { backgroundColor: colors.primary },
}));
