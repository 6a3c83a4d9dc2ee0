import type { TimePicker } from './timePicker';

export function createDeviceTimePicker(): TimePicker {
  return {};
}
