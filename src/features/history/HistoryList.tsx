import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { CardSegment } from '@/components/CardSegment';
import { LoadingSpinner } from '@/components/LoadingSpinner';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/components/theme/metrics';
import { useListContentStyle } from '@/components/useListContentStyle';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { commonStrings } from '@/i18n/commonStrings';
import { formatDay } from '@/i18n/format';
import { historyStrings } from '@/i18n/historyStrings';
import { useToday } from '@/state/contexts';
import { useProfiles } from '@/state/selectors';
import { useDeleteSession } from '@/state/useDeleteSession';

import { buildHistoryItems, type HistoryItem } from './historyItems';
import { SwipeableSessionRow } from './SwipeableSessionRow';
import type { HistoryPages } from './useHistoryPages';
import { useOpenRow } from './useOpenRow';

function NextPageStatus({ pages }: { pages: HistoryPages }): ReactElement | null {
  if (!pages.page.nextCursor) return null;
  return (
    <View style={styles.footer}>
      {pages.hasNextPageFailed ? (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={historyStrings.pageFailed}
          action={{ label: commonStrings.retry, onPress: pages.loadNextPage }}
        />
      ) : (
        <LoadingSpinner />
      )}
    </View>
  );
}

interface HistoryListProps {
  pages: HistoryPages;
  isEveryProfile: boolean;
  emptyState: ReactElement;
}

export function HistoryList({ pages, isEveryProfile, emptyState }: HistoryListProps): ReactElement {
  const today = useToday();
  const profiles = useProfiles();
  const { openScreen } = useScreenNavigation();
  const requestDeletion = useDeleteSession();
  const setOpenRow = useOpenRow();
  const contentStyle = useListContentStyle();
  const items = useMemo(() => buildHistoryItems(pages.page), [pages.page]);
  const namedProfiles = isEveryProfile && profiles.length > 1 ? profiles : [];

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === 'day') {
      return (
        <View style={styles.dayHeader}>
          <SectionLabel>
            {historyStrings.dayHeader(formatDay(item.localDate, today), item.sessionCount)}
          </SectionLabel>
        </View>
      );
    }
    const { session, isFirst, isLast } = item;
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <SwipeableSessionRow
          session={session}
          profileName={namedProfiles.find(({ id }) => id === session.profileId)?.name}
          onPress={() => openScreen(`/history/${session.id}`)}
          onSwipeOpen={setOpenRow}
          onDelete={() => {
            setOpenRow(null);
            requestDeletion(session);
          }}
        />
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={contentStyle}
      // An open row would otherwise be recycled, still open, for another session.
      onScroll={() => setOpenRow(null)}
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={1}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<NextPageStatus pages={pages} />}
    />
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingTop: SPACING.md, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.lg },
});
