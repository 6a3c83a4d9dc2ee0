import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/FilterChip';
import { SPACING } from '@/components/theme/metrics';
import type { HistoryFilter } from '@/data/historyQueries';
import { selectModeSessionCounts } from '@/data/sessionCounts';
import { getMode } from '@/domain/modes';
import { historyStrings } from '@/i18n/historyStrings';
import { useProfiles } from '@/state/selectors';
import { useQuery } from '@/state/useQuery';

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (changes: Partial<HistoryFilter>) => void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactElement {
  const { profileId, modeId } = filter;
  const profiles = useProfiles();
  const modeQuery = useQuery(
    useCallback((sql) => selectModeSessionCounts(sql, profileId), [profileId]),
  );
  const sessionCounts = new Map(modeQuery.status === 'success' ? modeQuery.data : []);
  // The selected mode stays an option when this profile has no session of it.
  if (modeId !== null && !sessionCounts.has(modeId)) sessionCounts.set(modeId, 0);

  return (
    <View style={styles.filters}>
      <View style={styles.profileFilter}>
        <FilterChip
          label={historyStrings.profileFilter}
          options={[
            { value: null, label: historyStrings.allProfiles },
            ...profiles.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={profileId}
          onChange={(value) => onChange({ profileId: value })}
          isHighlighted={profileId !== null}
        />
      </View>
      <FilterChip
        label={historyStrings.modeFilter}
        options={[
          { value: null, label: historyStrings.allModes },
          ...[...sessionCounts].map(([value, sessionCount]) => ({
            value,
            label: getMode(value).name,
            detail: historyStrings.sessionCount(sessionCount),
          })),
        ]}
        value={modeId}
        onChange={(value) => onChange({ modeId: value })}
        isHighlighted={modeId !== null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: SPACING.sm },
  // Does not shrink, so a long mode name cannot truncate a short profile name.
  profileFilter: { maxWidth: '50%' },
});
