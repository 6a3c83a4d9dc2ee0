import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/FilterChip';
import { SPACING } from '@/components/theme/metrics';
import { selectHistoryModes, type HistoryFilter } from '@/data/historyQueries';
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
  const modeQuery = useQuery(useCallback((sql) => selectHistoryModes(sql, profileId), [profileId]));
  const playedModes = modeQuery.status === 'success' ? modeQuery.data : [];
  // The selected mode stays an option when this profile has no session of it.
  const modes =
    modeId === null || playedModes.some((mode) => mode.modeId === modeId)
      ? playedModes
      : [...playedModes, { modeId, sessionCount: 0 }];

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
          ...modes.map((mode) => ({
            value: mode.modeId,
            label: getMode(mode.modeId).name,
            detail: historyStrings.sessionCount(mode.sessionCount),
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
