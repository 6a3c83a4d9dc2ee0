import type { LocalDate } from '@/domain/localDate';
import { getMode } from '@/domain/modes';
import type { Session } from '@/domain/session';
import type { LocaleSettings } from '@/services/locale/locale';

import { formatDay, formatLevel, formatTime } from './format';

/** "Classic 3-back" */
export function formatSessionTitle({ modeId, n }: Session): string {
  return `${getMode(modeId).name} ${formatLevel(n)}`;
}

/** "Today, 8:42" */
export function formatSessionStart(
  { localDate, startedAt }: Session,
  today: LocalDate,
  localeSettings: LocaleSettings,
): string {
  return `${formatDay(localDate, today)}, ${formatTime(new Date(startedAt), localeSettings)}`;
}
