import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { Touchable } from '@/components/Touchable';
import { formatReminderTime, reminderStrings } from '@/i18n/reminderStrings';
import type { DialogTimePicker } from '@/services/timePicker/timePicker';
import { useAppStores, useServices } from '@/state/contexts';
import { useLocaleSettings } from '@/state/useLocaleSettings';

import { TimeSheet } from './TimeSheet';

interface TimeButtonProps {
  time: string;
  isMuted: boolean;
  onChange: (time: string) => void;
}

/** Shows `time`, and opens the system's time picker. */
export function TimeButton({ time, isMuted, onChange }: TimeButtonProps): ReactElement {
  const { timePicker } = useServices();
  const { toastStore } = useAppStores();
  const locale = useLocaleSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formattedTime = formatReminderTime(time, locale);

  function openDialog({ requestTime }: DialogTimePicker): void {
    const message = reminderStrings.timePickerFailed;
    requestTime(time, locale.uses24HourClock).then(
      (selectedTime) => selectedTime !== null && onChange(selectedTime),
      () => toastStore.getState().showToast({ message, tone: 'danger' }),
    );
  }

  return (
    <>
      <Touchable
        aria-label={reminderStrings.timeButton(formattedTime)}
        onPress={() =>
          timePicker.presentation === 'dialog' ? openDialog(timePicker) : setIsSheetOpen(true)
        }
        style={styles.button}
      >
        <Text
          variant="display"
          color={isMuted ? 'textSecondary' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.time}
        >
          {formattedTime}
        </Text>
        <Text variant="caption" color="textSecondary">
          {reminderStrings.timeHint}
        </Text>
      </Touchable>
      {isSheetOpen && timePicker.presentation === 'inline' && (
        <TimeSheet
          timePicker={timePicker}
          initialTime={time}
          onSave={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', paddingVertical: SPACING.sm },
  time: { fontSize: 52, lineHeight: 64 },
});
