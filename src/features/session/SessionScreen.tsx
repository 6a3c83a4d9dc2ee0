import { useState, type ReactElement } from 'react';

import { useScreenNavigation } from '@/components/useScreenNavigation';
import { restrictProfile } from '@/domain/access';
import { getMode } from '@/domain/modes';
import { useActiveProfile, useIsPremium } from '@/state/selectors';

import { ExplanationGate } from './ExplanationGate';
import { RunningSession } from './RunningSession';
import { SessionBackdrop } from './SessionBackdrop';
import { SessionHeader } from './SessionHeader';
import { VolumeGate } from './VolumeGate';

export function SessionScreen(): ReactElement {
  const { returnHome } = useScreenNavigation();
  // A snapshot, so that a refund lets a running session finish.
  const [profile] = useState(restrictProfile(useActiveProfile(), useIsPremium()));
  const mode = getMode(profile.modeId);
  const header = <SessionHeader n={profile.currentN} caption={mode.name} onQuit={returnHome} />;
  return (
    <SessionBackdrop>
      <ExplanationGate profile={profile} header={header}>
        <VolumeGate mode={mode} header={header}>
          <RunningSession profile={profile} />
        </VolumeGate>
      </ExplanationGate>
    </SessionBackdrop>
  );
}
