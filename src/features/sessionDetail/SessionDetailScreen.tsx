import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { selectSessionRecord } from '@/data/sessionRepository';
import type { SessionRecord } from '@/domain/session';
import { historyStrings } from '@/i18n/historyStrings';
import { sessionDetailStrings } from '@/i18n/sessionDetailStrings';
import { useDeleteSession } from '@/state/useDeleteSession';
import { useQuery } from '@/state/useQuery';

import { getDetailHeadings } from './detailHeadings';
import { SessionDetail } from './SessionDetail';

export function SessionDetailScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const { closeScreen } = useScreenNavigation();
  const requestDeletion = useDeleteSession();
  const query = useQuery(useCallback((sql) => selectSessionRecord(sql, sessionId), [sessionId]));
  // Stays on the screen while it closes, in place of the not-found state.
  const [deletedRecord, setDeletedRecord] = useState<SessionRecord | null>(null);
  const record = deletedRecord ?? (query.status === 'success' ? query.data : null);

  const deleteButton = record && (
    <IconButton
      icon="trash-outline"
      label={historyStrings.deleteSession}
      onPress={() =>
        requestDeletion(record.session, () => {
          setDeletedRecord(record);
          closeScreen();
        })
      }
    />
  );
  const title = record ? getDetailHeadings(record.session).title : undefined;

  return (
    <Screen
      isScrollable={!record}
      header={<ScreenHeader title={title} exit="back" action={deleteButton} />}
    >
      {record ? (
        <SessionDetail record={record} />
      ) : (
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="search"
              title={sessionDetailStrings.notFoundTitle}
              message={sessionDetailStrings.notFoundMessage}
              action={{ label: sessionDetailStrings.goBack, onPress: closeScreen }}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
