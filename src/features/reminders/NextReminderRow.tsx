import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { Tile } from '@/components/Tile';
import { getNextReminderTimeMs, type Reminder } from '@/domain/reminder';
import { formatNextReminder, reminderStrings } from '@/i18n/reminderStrings';
import { useServices } from '@/state/contexts';
import { useLocaleSettings } from '@/state/useLocaleSettings';

/** The wall time. Updates at the start of each minute and on a return to the foreground. */
function useWallTimeMs(): number {
  const { clock, lifecycle } = useServices();
  const [nowMs, setNowMs] = useState(clock.getWallTimeMs);
  useEffect(() => {
    const updateTime = (): void => setNowMs(clock.getWallTimeMs());
    const timeout = setTimeout(updateTime, millisecondsInMinute - (nowMs % millisecondsInMinute));
    const removeListener = lifecycle.addListener(updateTime);
    return () => {
      clearTimeout(timeout);
      removeListener();
    };
  }, [clock, lifecycle, nowMs]);
  return nowMs;
}

export function NextReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const locale = useLocaleSettings();
  const nowMs = useWallTimeMs();
  return (
    <ListRow
      accessible
      title={reminderStrings.nextTitle}
      subtitle={formatNextReminder(getNextReminderTimeMs(reminder, nowMs), nowMs, locale)}
      leading={<Tile icon="checkmark" tone="success" />}
    />
  );
}
