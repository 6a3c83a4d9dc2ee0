import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonPair } from '@/components/ButtonPair';
import { Sheet } from '@/components/Sheet';
import { useTheme } from '@/components/theme/theme';
import { commonStrings } from '@/i18n/commonStrings';
import { reminderStrings } from '@/i18n/reminderStrings';
import type { InlineTimePicker } from '@/services/timePicker/timePicker';

interface TimeSheetProps {
  timePicker: InlineTimePicker;
  initialTime: string;
  onSave: (time: string) => void;
  onClose: () => void;
}

export function TimeSheet({
  timePicker,
  initialTime,
  onSave,
  onClose,
}: TimeSheetProps): ReactElement {
  const { scheme } = useTheme();
  const [time, setTime] = useState(initialTime);

  function saveTime(): void {
    onSave(time);
    onClose();
  }

  return (
    <Sheet
      title={reminderStrings.timeTitle}
      onClose={onClose}
      footer={
        <ButtonPair
          secondary={{ label: commonStrings.cancel, onPress: onClose }}
          primary={{ label: commonStrings.save, onPress: saveTime }}
        />
      }
    >
      <View style={styles.control}>
        <timePicker.Control time={time} colorScheme={scheme} onChange={setTime} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ control: { alignItems: 'center' } });
