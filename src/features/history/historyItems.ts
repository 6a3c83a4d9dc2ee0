import type { HistoryPage } from '@/data/historyQueries';
import type { LocalDate } from '@/domain/localDate';
import type { Session } from '@/domain/session';

export type HistoryItem =
  | { type: 'day'; key: string; localDate: LocalDate; sessionCount: number }
  | { type: 'session'; key: string; session: Session; isFirst: boolean; isLast: boolean };

/** Flattens `page` for a virtualized list: each day's header, then its sessions. */
export function buildHistoryItems({ sessions, sessionCountsByDate }: HistoryPage): HistoryItem[] {
  return sessions.flatMap((session, index): HistoryItem[] => {
    const { id, localDate } = session;
    const isFirst = sessions[index - 1]?.localDate !== localDate;
    const isLast = sessions[index + 1]?.localDate !== localDate;
    const sessionItem: HistoryItem = { type: 'session', key: id, session, isFirst, isLast };
    if (!isFirst) return [sessionItem];
    const sessionCount = sessionCountsByDate[localDate] ?? 0;
    return [{ type: 'day', key: localDate, localDate, sessionCount }, sessionItem];
  });
}
