import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { commonStrings } from '@/i18n/commonStrings';
import type { Query } from '@/state/useQuery';

import { EmptyState } from './EmptyState';
import { LoadingSpinner } from './LoadingSpinner';
import { SPACING } from './theme/metrics';

/** Most queries finish sooner, and a spinner that shows for one frame looks like a fault. */
const SPINNER_DELAY_MS = 250;

interface QueryViewProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`, or `children` with its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  switch (query.status) {
    case 'loading':
      return (
        <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.loading}>
          <LoadingSpinner />
        </Animated.View>
      );
    case 'error':
      return (
        <EmptyState
          icon="alert-circle"
          title={commonStrings.loadFailedTitle}
          message={commonStrings.loadFailedMessage}
          action={{ label: commonStrings.retry, onPress: query.retry }}
        />
      );
    case 'success':
      return children(query.data);
  }
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl },
});
