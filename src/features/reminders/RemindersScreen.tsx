import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card, ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { Tile } from '@/components/Tile';
import { toggleWeekday } from '@/domain/reminder';
import { reminderStrings } from '@/i18n/reminderStrings';
import { useAppStores, useServices } from '@/state/contexts';

import { NextReminderRow } from './NextReminderRow';
import { ScheduleBanner } from './ScheduleBanner';
import { TimeButton } from './TimeButton';
import { useReminderActions } from './useReminderActions';
import { WeekdayPicker } from './WeekdayPicker';

export function RemindersScreen(): ReactElement {
  const { scheduler } = useServices();
  const { reminder, scheduleStatus } = useStore(useAppStores().reminderStore);
  const { updateReminder, openExactAlarmSettings } = useReminderActions();

  return (
    <Screen header={<ScreenHeader title={reminderStrings.title} exit="back" />}>
      <ScheduleBanner scheduleStatus={scheduleStatus} />
      <ListCard>
        <SwitchRow
          title={reminderStrings.switchLabel}
          leading={<Tile icon="notifications" />}
          isOn={reminder.enabled}
          onChange={(enabled) => updateReminder((current) => ({ ...current, enabled }))}
        />
      </ListCard>
      <Card style={styles.schedule}>
        <TimeButton
          time={reminder.time}
          isMuted={!reminder.enabled}
          onChange={(time) => updateReminder((current) => ({ ...current, time }))}
        />
        <WeekdayPicker
          reminder={reminder}
          onToggle={(weekday) => updateReminder((current) => toggleWeekday(current, weekday))}
        />
      </Card>
      {!reminder.enabled && (
        <Text variant="caption" color="textSecondary" align="center">
          {reminderStrings.offNote}
        </Text>
      )}
      {reminder.enabled && scheduleStatus === 'scheduled' && (
        <ListCard>
          <NextReminderRow reminder={reminder} />
          {scheduler.hasExactAlarmSetting() && (
            <ListRow
              title={reminderStrings.exactAlarmTitle}
              subtitle={reminderStrings.exactAlarmMessage}
              leading={<Tile icon="alarm" />}
              onPress={openExactAlarmSettings}
            />
          )}
        </ListCard>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  schedule: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
