import type { ComponentType } from 'react';

/** Times are `HH:mm`. */
export interface InlineTimePickerProps {
  time: string;
  colorScheme: 'light' | 'dark';
  onChange: (time: string) => void;
}

/** The system has a complete dialog (Android). */
export interface DialogTimePicker {
  presentation: 'dialog';
  /** Times are `HH:mm`. Resolves null when the user cancels, and rejects if it cannot open. */
  requestTime(initialTime: string, uses24HourClock: boolean): Promise<string | null>;
}

/** The system has only a control (iOS), which the app presents and confirms. */
export interface InlineTimePicker {
  presentation: 'inline';
  Control: ComponentType<InlineTimePickerProps>;
}

export type TimePicker = DialogTimePicker | InlineTimePicker;
