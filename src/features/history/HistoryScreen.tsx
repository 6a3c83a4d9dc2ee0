import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import type { HistoryFilter } from '@/data/historyQueries';
import { historyStrings } from '@/i18n/historyStrings';
import { useActiveProfile } from '@/state/selectors';

import { HistoryFilters } from './HistoryFilters';
import { HistoryList } from './HistoryList';
import { useHistoryPages } from './useHistoryPages';

interface FilterProps {
  filter: HistoryFilter;
  onClearFilter: () => void;
}

function EmptyHistory({ filter, onClearFilter }: FilterProps): ReactElement {
  const { replaceScreen } = useScreenNavigation();
  const activeProfile = useActiveProfile();
  const isOtherProfile = filter.profileId !== null && filter.profileId !== activeProfile.id;
  return isOtherProfile || filter.modeId !== null ? (
    <EmptyState
      icon="funnel"
      title={historyStrings.noMatchesTitle}
      message={historyStrings.noMatchesMessage}
      action={{ label: historyStrings.clearFilters, onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon="time"
      title={historyStrings.noSessionsTitle}
      message={historyStrings.noSessionsMessage}
      action={{ label: historyStrings.start, onPress: () => replaceScreen('/session') }}
    />
  );
}

function FilteredHistory({ filter, onClearFilter }: FilterProps): ReactElement {
  return (
    <QueryView query={useHistoryPages(filter)}>
      {(pages) => (
        <HistoryList
          pages={pages}
          isEveryProfile={filter.profileId === null}
          emptyState={<EmptyHistory filter={filter} onClearFilter={onClearFilter} />}
        />
      )}
    </QueryView>
  );
}

export function HistoryScreen(): ReactElement {
  const activeProfile = useActiveProfile();
  // Only the user's choices are state, so the default follows a profile switch.
  const [choices, setChoices] = useState<Partial<HistoryFilter>>({});
  const filter: HistoryFilter = { profileId: activeProfile.id, modeId: null, ...choices };
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title={historyStrings.title} exit="close" />
          <HistoryFilters
            filter={filter}
            onChange={(changes) => setChoices({ ...choices, ...changes })}
          />
        </>
      }
    >
      <FilteredHistory
        key={`${filter.profileId}/${filter.modeId}`}
        filter={filter}
        onClearFilter={() => setChoices({ profileId: null, modeId: null })}
      />
    </Screen>
  );
}
