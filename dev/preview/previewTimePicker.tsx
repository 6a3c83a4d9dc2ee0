import type { InlineTimePickerProps, TimePicker } from '@/services/timePicker/timePicker';
import type { ReactElement } from 'react';

function TimeInput({ time, colorScheme, onChange }: InlineTimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={time}
      // The value is empty while the entry is incomplete.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ colorScheme, margin: 32, padding: 16, border: 0, borderRadius: 14, fontSize: 32 }}
    />
  );
}

export function createPreviewTimePicker(): TimePicker {
  return { presentation: 'inline', Control: TimeInput };
}
