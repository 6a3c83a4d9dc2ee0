import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { rootStrings } from '@/i18n/rootStrings';
import { useProfiles } from '@/state/selectors';

export function NotFoundScreen(): ReactElement {
  const { replaceScreen, returnHome } = useScreenNavigation();
  const hasProfile = useProfiles().length > 0;
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title={rootStrings.notFoundTitle}
        message={rootStrings.notFoundMessage}
        action={{
          label: rootStrings.goHome,
          onPress: hasProfile ? returnHome : () => replaceScreen('/welcome'),
        }}
      />
    </Screen>
  );
}
