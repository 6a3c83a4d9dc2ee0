import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/FilterChip';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import type { ProgressData } from '@/data/progressQueries';
import { getMode } from '@/domain/modes';
import { getAxisInterval } from '@/domain/progress';
import { formatInterval, progressStrings } from '@/i18n/progressStrings';
import { useActiveProfile } from '@/state/selectors';

interface ProgressFilterRowProps {
  data: ProgressData;
  onChangeMode: (modeId: string) => void;
}

/** The mode and the dates that the figures below it cover. */
export function ProgressFilterRow({ data, onChangeMode }: ProgressFilterRowProps): ReactElement {
  const { filter, days, modeSessionCounts } = data;
  const modeIds = new Set([useActiveProfile().modeId, ...modeSessionCounts.keys(), filter.modeId]);
  return (
    <View style={styles.row}>
      <FilterChip
        label={progressStrings.mode}
        options={[...modeIds].map((modeId) => ({
          value: modeId,
          label: getMode(modeId).name,
          detail: progressStrings.sessionCount(modeSessionCounts.get(modeId) ?? 0),
        }))}
        value={filter.modeId}
        onChange={onChangeMode}
      />
      <Text variant="caption" color="textSecondary" style={styles.interval}>
        {formatInterval(getAxisInterval(filter.range, days, filter.today))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.xs,
  },
  interval: { margin: SPACING.xs },
});
