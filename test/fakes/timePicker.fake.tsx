import { TextInput } from 'react-native';

import type { InlineTimePickerProps, TimePicker } from '@/services/timePicker/timePicker';

/** A dialog that resolves `selectedTime` at once. The default is a cancelled dialog. */
export function createFakeTimePicker(selectedTime: string | null = null): TimePicker {
  return { presentation: 'dialog', requestTime: async () => selectedTime };
}

function TimeInput({ time, onChange }: InlineTimePickerProps) {
  return <TextInput aria-label="Time" value={time} onChangeText={onChange} />;
}

/** A text input with the label "Time". */
export function createFakeInlineTimePicker(): TimePicker {
  return { presentation: 'inline', Control: TimeInput };
}
