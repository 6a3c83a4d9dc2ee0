import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SessionRow } from '@/components/SessionRow';
import { MiniGrid } from '@/components/stimuli/MiniGrid';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { useTheme } from '@/components/theme/theme';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import type { HomeData } from '@/data/homeQueries';
import { getPlannedDurationMs } from '@/domain/modeSettings';
import type { Profile } from '@/domain/profile';
import { homeStrings } from '@/i18n/homeStrings';

const MAX_ROW_COUNT = 10;

interface TodayCardProps {
  profile: Profile;
  homeData: HomeData;
}

function EmptyTodayCard({ profile, homeData }: TodayCardProps): ReactElement {
  const { colors } = useTheme();
  const isShort = useIsShortWindow();
  const minutes = Math.round(getPlannedDurationMs(profile.settings, profile.currentN) / 60_000);
  return (
    <Card style={[styles.empty, !isShort && styles.spacious]}>
      {!isShort && (
        <MiniGrid size={52} cellColor={colors.border} litCells={{ 2: colors.primary }} />
      )}
      <Text variant={isShort ? 'smallLabel' : 'label'} align="center">
        {homeData.trainingDates.length === 0
          ? homeStrings.noSessions(profile.currentN)
          : homeStrings.noSessionsToday}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {homeData.streak > 0
          ? homeStrings.keepStreak(homeData.streak)
          : homeStrings.sessionLength(minutes)}
      </Text>
    </Card>
  );
}

export function TodayCard({ profile, homeData }: TodayCardProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const { todaySessions } = homeData;
  if (todaySessions.length === 0) return <EmptyTodayCard profile={profile} homeData={homeData} />;
  return (
    <ListCard>
      {todaySessions.slice(0, MAX_ROW_COUNT).map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          onPress={() => openScreen(`/history/${session.id}`)}
        />
      ))}
      {todaySessions.length > MAX_ROW_COUNT && (
        <ListRow
          title={homeStrings.moreSessions(todaySessions.length - MAX_ROW_COUNT)}
          titleColor="primary"
          onPress={() => openScreen('/history')}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACING.sm },
  spacious: { paddingVertical: SPACING.xl },
});
