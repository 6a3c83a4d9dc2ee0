import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import type { Mode } from '@/domain/modes';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import { sessionStrings } from '@/i18n/sessionStrings';
import { usePreferences } from '@/state/selectors';
import { useUpdatePreferences } from '@/state/useWriteAction';

import { hasSound } from './sessionClips';
import { SessionNotice } from './SessionNotice';

interface VolumeGateProps {
  mode: Mode;
  /** Goes above the offer. */
  header?: ReactNode;
  children: ReactNode;
}

/** Offers to turn up a muted app before it renders `children` for a mode with sound. */
export function VolumeGate({ mode, header, children }: VolumeGateProps): ReactNode {
  const { volume } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [isOfferShown, setIsOfferShown] = useState(volume === 0 && hasSound(mode));
  if (!isOfferShown) return children;

  function turnVolumeUp(): void {
    updatePreferences({ volume: DEFAULT_PREFERENCES.volume });
    setIsOfferShown(false);
  }

  return (
    <>
      {header}
      <SessionNotice
        icon="volume-mute"
        tone="warning"
        title={sessionStrings.mutedTitle}
        message={sessionStrings.mutedMessage}
      >
        <Button icon="volume-high" label={sessionStrings.turnUp} onPress={turnVolumeUp} />
        <Button
          variant="plain"
          label={sessionStrings.stayMuted}
          onPress={() => setIsOfferShown(false)}
        />
      </SessionNotice>
    </>
  );
}
