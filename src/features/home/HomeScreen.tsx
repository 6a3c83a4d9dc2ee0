import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { createStylesHook } from '@/components/theme/theme';
import { useBottomInset } from '@/components/useBottomInset';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { selectHomeData } from '@/data/homeQueries';
import { commonStrings } from '@/i18n/commonStrings';
import { homeStrings } from '@/i18n/homeStrings';
import type { SqlExecutor } from '@/services/sql/sqlConnection';
import { useAppStores, useToday } from '@/state/contexts';
import { useActiveProfile } from '@/state/selectors';
import { useQuery } from '@/state/useQuery';

import { HomeHeader } from './HomeHeader';
import { LevelCard } from './LevelCard';
import { ShortcutRow } from './ShortcutRow';
import { StreakCard } from './StreakCard';
import { TodayCard } from './TodayCard';

export function HomeScreen(): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { openScreen } = useScreenNavigation();
  const { isDiscardNoticeShown, hideDiscardNotice } = useStore(useAppStores().sessionStore);
  const profile = useActiveProfile();
  const today = useToday();
  const query = useQuery(
    useCallback((sql: SqlExecutor) => selectHomeData(sql, profile.id, today), [profile.id, today]),
  );
  const homeData = query.status === 'success' ? query.data : null;

  // On a short window a floating button would hide the first row, or the empty state.
  const isStartDocked = useIsShortWindow();
  const startButton = (
    <Button
      variant="inverse"
      icon="play"
      label={homeStrings.start}
      onPress={() => openScreen('/session')}
      style={styles.start}
    />
  );

  return (
    <View style={styles.home}>
      <Screen header={<HomeHeader profile={profile} />} footer={isStartDocked && startButton}>
        {isDiscardNoticeShown && (
          <Banner
            tone="warning"
            icon="time"
            title={homeStrings.discardedTitle}
            message={homeStrings.discardedMessage}
            action={{ label: homeStrings.dismiss, onPress: hideDiscardNotice }}
          />
        )}
        <LevelCard profile={profile} todaySessionCount={homeData?.todaySessions.length ?? null} />
        <StreakCard homeData={homeData} />
        <ShortcutRow />
        <SectionLabel>{commonStrings.today}</SectionLabel>
        <QueryView query={query}>
          {(data) => <TodayCard profile={profile} homeData={data} />}
        </QueryView>
        {!isStartDocked && <View style={styles.startClearance} />}
      </Screen>
      {!isStartDocked && (
        <View style={[styles.floating, { bottom: bottomInset }]}>{startButton}</View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ shadows }) => ({
  home: { flex: 1 },
  floating: { position: 'absolute', alignSelf: 'center' },
  start: { alignSelf: 'center', minWidth: 200, boxShadow: shadows.floating },
  // Lets the last row scroll clear of the floating button.
  startClearance: { height: 60 },
}));
