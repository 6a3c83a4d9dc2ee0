import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { InlineTimePickerProps, TimePicker } from './timePicker';

/** The native pickers exchange instants. In UTC, daylight saving skips and repeats no time. */
const PICKER_TIME_ZONE = 'UTC';

function convertTimeToDate(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

function convertDateToTime(date: Date): string {
  return date.toISOString().slice(11, 16);
}

/** The dialog takes its colors from the app's native theme, which `SystemUi` sets. */
function requestTime(initialTime: string, uses24HourClock: boolean): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: convertTimeToDate(initialTime),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => resolve(convertDateToTime(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** iOS takes the 12-hour or 24-hour clock from the device's settings. */
function TimeWheel({ time, colorScheme, onChange }: InlineTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={convertTimeToDate(time)}
      timeZoneName={PICKER_TIME_ZONE}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(convertDateToTime(date))}
    />
  );
}

export function createDeviceTimePicker(): TimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', requestTime }
    : { presentation: 'inline', Control: TimeWheel };
}
