import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { formatInterval, progressStrings } from '@/i18n/progressStrings';

import type { CalendarPage } from './calendarPage';

interface CalendarHeaderProps {
  page: CalendarPage;
  pageIndex: number;
  hasEarlierPage: boolean;
  readout: string;
  onChangePage: (pageIndex: number) => void;
}

export function CalendarHeader({
  page,
  pageIndex,
  hasEarlierPage,
  readout,
  onChangePage,
}: CalendarHeaderProps): ReactElement {
  const isPaged = hasEarlierPage || pageIndex > 0;
  return (
    <View style={styles.header}>
      {isPaged && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={progressStrings.earlierWeeks}
            isDisabled={!hasEarlierPage}
            onPress={() => onChangePage(pageIndex + 1)}
          />
          <Text variant="smallLabel" align="center" style={styles.interval}>
            {formatInterval(page)}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={progressStrings.laterWeeks}
            isDisabled={pageIndex === 0}
            onPress={() => onChangePage(pageIndex - 1)}
          />
        </View>
      )}
      <Text variant="caption" color="textSecondary" align={isPaged ? 'center' : 'left'}>
        {readout}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  pager: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  interval: { flex: 1 },
});
