import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { commonStrings } from '@/i18n/commonStrings';
import { settingsStrings } from '@/i18n/settingsStrings';
import { usePreferences } from '@/state/selectors';
import { useUpdatePreferences } from '@/state/useWriteAction';

import { DailyGoalRow } from './DailyGoalRow';
import { DataCard } from './DataCard';
import { ReminderRow } from './ReminderRow';
import { VolumeRow } from './VolumeRow';

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: settingsStrings.themes[value],
}));

export function SettingsScreen(): ReactElement {
  const { openScreen } = useScreenNavigation();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <Screen header={<ScreenHeader title={settingsStrings.title} exit="close" />}>
      <Card style={styles.theme}>
        <SegmentedControl
          label={settingsStrings.theme}
          options={THEME_OPTIONS}
          value={preferences.theme}
          onChange={(theme) => updatePreferences({ theme })}
        />
      </Card>

      <SectionLabel>{settingsStrings.sessionSection}</SectionLabel>
      <ListCard>
        <VolumeRow
          volume={preferences.volume}
          onChange={(volume) => updatePreferences({ volume })}
        />
        <SwitchRow
          title={settingsStrings.feedback}
          isOn={preferences.feedbackEnabled}
          onChange={(feedbackEnabled) => updatePreferences({ feedbackEnabled })}
        />
        <SwitchRow
          title={settingsStrings.haptics}
          isOn={preferences.hapticsEnabled}
          onChange={(hapticsEnabled) => updatePreferences({ hapticsEnabled })}
        />
        <ListRow
          title={settingsStrings.modeSettings}
          onPress={() => openScreen('/mode-settings')}
        />
      </ListCard>

      <SectionLabel>{settingsStrings.routineSection}</SectionLabel>
      <ListCard>
        <DailyGoalRow
          dailyGoal={preferences.dailyGoal}
          onChange={(dailyGoal) => updatePreferences({ dailyGoal })}
        />
        <ReminderRow />
      </ListCard>

      <SectionLabel>{settingsStrings.dataSection}</SectionLabel>
      <DataCard />

      <SectionLabel>{settingsStrings.helpSection}</SectionLabel>
      <ListCard>
        <ListRow title={settingsStrings.tutorial} onPress={() => openScreen('/tutorial')} />
        <ListRow title={settingsStrings.about} onPress={() => openScreen('/settings/about')} />
      </ListCard>

      <Text variant="caption" color="textSecondary" style={styles.disclaimer}>
        {commonStrings.disclaimer}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  theme: { padding: SPACING.md },
  disclaimer: { margin: SPACING.xs },
});
