import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { getSoundSet, type SoundSet } from '@/domain/soundSets';
import { modeSettingsStrings } from '@/i18n/modeSettingsStrings';
import { usePreferences } from '@/state/selectors';
import { useSoundPreview } from '@/state/useSoundPreview';

import { SoundSetRow } from './SoundSetRow';
import { SoundSetSheet } from './SoundSetSheet';

interface SoundSetPickerProps {
  value: string;
  onChange: (soundSetId: string) => void;
}

/** Shows the selected set, and opens a sheet with all of them. */
export function SoundSetPicker({ value, onChange }: SoundSetPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { volume } = usePreferences();
  const { playingSoundSetId, playClips, stopPreview } = useSoundPreview();
  const isFocused = useIsFocused();
  if (!isFocused && playingSoundSetId !== null) stopPreview();

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closeSheet(): void {
    stopPreview();
    setIsOpen(false);
  }

  function togglePreview({ id, clips }: SoundSet): void {
    if (id === playingSoundSetId) return stopPreview();
    // The sheet says why nothing plays, and offers to turn the volume up.
    if (volume === 0) return openSheet();
    playClips(
      clips.map((_fileName, clipIndex) => ({ soundSetId: id, clipIndex })),
      volume,
    );
  }

  const soundSet = getSoundSet(value);
  const preview = { playingSoundSetId, togglePreview };
  return (
    <>
      <SoundSetRow
        soundSet={soundSet}
        preview={preview}
        subtitle={modeSettingsStrings.soundSet}
        aria-label={modeSettingsStrings.soundSetLabel(soundSet.name)}
        onPress={openSheet}
      />
      {isOpen && (
        <SoundSetSheet value={value} preview={preview} onChange={onChange} onClose={closeSheet} />
      )}
    </>
  );
}
