import { useCallback, useRef, useState } from 'react';

import {
  HISTORY_PAGE_SIZE,
  selectHistoryPage,
  type HistoryFilter,
  type HistoryPage,
} from '@/data/historyQueries';
import { useAppStores } from '@/state/contexts';
import { useQuery, type Query } from '@/state/useQuery';

export interface HistoryPages {
  /** Every loaded page, joined into one. */
  page: HistoryPage;
  hasNextPageFailed: boolean;
  loadNextPage: () => void;
}

/** The result of paging on from `firstPage`. It is obsolete once `firstPage` is read again. */
interface PagingState {
  firstPage: HistoryPage;
  page: HistoryPage;
  hasFailed: boolean;
}

function joinPages(page: HistoryPage, nextPage: HistoryPage): HistoryPage {
  return {
    sessions: [...page.sessions, ...nextPage.sessions],
    sessionCountsByDate: { ...page.sessionCountsByDate, ...nextPage.sessionCountsByDate },
    nextCursor: nextPage.nextCursor,
  };
}

/**
 * After a commit, reads again as many sessions as were loaded, so that the list keeps its scroll
 * position. Remount the caller to start over with another filter.
 */
export function useHistoryPages({ profileId, modeId }: HistoryFilter): Query<HistoryPages> {
  const { database } = useAppStores();
  const loadedCountRef = useRef(HISTORY_PAGE_SIZE);
  const [paging, setPaging] = useState<PagingState | null>(null);
  const query = useQuery(
    useCallback(
      (sql) => selectHistoryPage(sql, { profileId, modeId }, null, loadedCountRef.current),
      [profileId, modeId],
    ),
  );
  if (query.status !== 'success') return query;

  const firstPage = query.data;
  const { page, hasFailed } =
    paging?.firstPage === firstPage ? paging : { page: firstPage, hasFailed: false };

  function loadNextPage(): void {
    if (!page.nextCursor) return;
    loadedCountRef.current = page.sessions.length + HISTORY_PAGE_SIZE;
    database
      .runQuery((sql) => selectHistoryPage(sql, { profileId, modeId }, page.nextCursor))
      .then(
        (nextPage) => setPaging({ firstPage, page: joinPages(page, nextPage), hasFailed: false }),
        () => setPaging({ firstPage, page, hasFailed: true }),
      );
  }

  return { status: 'success', data: { page, hasNextPageFailed: hasFailed, loadNextPage } };
}
