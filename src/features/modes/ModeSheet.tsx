import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { getStartingLevel, type LatestLevels } from '@/domain/modeChoice';
import type { Mode } from '@/domain/modes';
import type { Profile } from '@/domain/profile';
import { modesStrings } from '@/i18n/modesStrings';
import { useActiveProfile } from '@/state/selectors';
import type { Query } from '@/state/useQuery';

import { ModeExplanation } from './ModeExplanation';
import type { ModeItem } from './modeItems';
import { VariantControls } from './VariantControls';

function describeLevel(profile: Profile, mode: Mode, latestLevels: LatestLevels): string {
  const n = getStartingLevel(profile, mode, latestLevels);
  if (mode.id === profile.modeId) return modesStrings.activeLevel(n);
  return latestLevels.has(mode.id) ? modesStrings.resumedLevel(n) : modesStrings.initialLevel(n);
}

interface ModeSheetProps {
  item: ModeItem;
  levelsQuery: Query<LatestLevels>;
  onChoose: (mode: Mode, latestLevels: LatestLevels) => void;
  onClose: () => void;
}

export function ModeSheet({ item, levelsQuery, onChoose, onClose }: ModeSheetProps): ReactElement {
  const profile = useActiveProfile();
  const [mode, setMode] = useState(
    item.variants.find(({ id }) => id === profile.modeId) ?? item.defaultMode,
  );
  const loadedLevels = levelsQuery.status === 'success' ? levelsQuery.data : undefined;
  return (
    <Sheet
      title={item.title}
      subtitle={loadedLevels && describeLevel(profile, mode, loadedLevels)}
      onClose={onClose}
      footer={
        // In the footer, the controls stay under the finger while the explanation changes height.
        loadedLevels && (
          <>
            {item.variants.length > 1 && <VariantControls mode={mode} onChange={setMode} />}
            <Button
              label={mode.id === profile.modeId ? modesStrings.keep : modesStrings.choose}
              onPress={() => onChoose(mode, loadedLevels)}
            />
          </>
        )
      }
    >
      <QueryView query={levelsQuery}>
        {(latestLevels) => (
          <ModeExplanation
            mode={mode}
            n={getStartingLevel(profile, mode, latestLevels)}
            soundSetId={profile.settings.soundSetId}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
