import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { getLocalDate, parseLocalDate, shiftLocalDate } from '@/domain/localDate';

import { TodayContext, useServices } from './contexts';

export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const { clock, lifecycle } = useServices();
  const [today, setToday] = useState(() => getLocalDate(clock.getWallTimeMs()));

  useEffect(() => {
    let midnightTimeout: ReturnType<typeof setTimeout> | undefined;
    function updateToday(): void {
      const nowMs = clock.getWallTimeMs();
      const localDate = getLocalDate(nowMs);
      const midnightMs = parseLocalDate(shiftLocalDate(localDate, 1)).getTime();
      setToday(localDate);
      clearTimeout(midnightTimeout);
      midnightTimeout = setTimeout(updateToday, midnightMs - nowMs);
    }
    updateToday();
    const removeListener = lifecycle.addListener(updateToday);
    return () => {
      removeListener();
      clearTimeout(midnightTimeout);
    };
  }, [clock, lifecycle]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
