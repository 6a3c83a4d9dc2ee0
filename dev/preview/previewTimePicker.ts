import type { TimePicker } from '@/services/timePicker/timePicker';

export function createPreviewTimePicker(): TimePicker {
  return {};
}
