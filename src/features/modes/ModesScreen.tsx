import { useCallback, useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { selectLatestLevels } from '@/data/modeQueries';
import { canAccess } from '@/domain/access';
import { chooseMode, type LatestLevels } from '@/domain/modeChoice';
import type { Mode } from '@/domain/modes';
import { homeStrings } from '@/i18n/homeStrings';
import { modesStrings } from '@/i18n/modesStrings';
import type { SqlExecutor } from '@/services/sql/sqlConnection';
import { useAppStores } from '@/state/contexts';
import { useActiveProfile, useIsPremium } from '@/state/selectors';
import { useQuery } from '@/state/useQuery';
import { useWriteAction } from '@/state/useWriteAction';

import type { ModeItem } from './modeItems';
import { ModeList } from './ModeList';
import { ModeSheet } from './ModeSheet';

export function ModesScreen(): ReactElement {
  const { dataStore } = useAppStores();
  const { openScreen, returnHome } = useScreenNavigation();
  const { runWrite } = useWriteAction();
  const profileId = useActiveProfile().id;
  const isPremium = useIsPremium();
  const [openItem, setOpenItem] = useState<ModeItem | null>(null);
  // Only a sheet needs the levels, so the list does not wait for them.
  const levelsQuery = useQuery(
    useCallback((sql: SqlExecutor) => selectLatestLevels(sql, profileId), [profileId]),
  );

  function saveChoice(mode: Mode, latestLevels: LatestLevels): void {
    // The sheet would cover the toast of a failed write.
    setOpenItem(null);
    // A refund can arrive while the sheet is open.
    if (!canAccess({ kind: 'mode', modeId: mode.id }, isPremium)) return openScreen('/unlock');
    runWrite(async () => {
      await dataStore
        .getState()
        .updateProfile(profileId, (profile) => chooseMode(profile, mode, latestLevels));
      returnHome();
    });
  }

  const settingsButton = (
    <IconButton
      icon="options"
      label={homeStrings.modeSettings}
      onPress={() => openScreen('/mode-settings')}
    />
  );
  return (
    <>
      <Screen
        header={<ScreenHeader title={modesStrings.title} exit="close" action={settingsButton} />}
      >
        <ModeList onOpen={setOpenItem} />
      </Screen>
      {openItem && (
        <ModeSheet
          item={openItem}
          levelsQuery={levelsQuery}
          onChoose={saveChoice}
          onClose={() => setOpenItem(null)}
        />
      )}
    </>
  );
}
