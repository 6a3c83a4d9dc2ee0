import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/components/theme/metrics';
import { Tile } from '@/components/Tile';
import { Touchable } from '@/components/Touchable';
import type { SoundSet } from '@/domain/soundSets';
import { modeSettingsStrings } from '@/i18n/modeSettingsStrings';

export interface PreviewControl {
  playingSoundSetId: string | null;
  togglePreview: (soundSet: SoundSet) => void;
}

interface SoundSetRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  soundSet: SoundSet;
  preview: PreviewControl;
}

/** The preview button is a sibling of the row, since screen readers cannot reach a nested one. */
export function SoundSetRow({ soundSet, preview, ...rowProps }: SoundSetRowProps): ReactElement {
  const { name } = soundSet;
  const isPlaying = preview.playingSoundSetId === soundSet.id;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={
          isPlaying ? modeSettingsStrings.stopPreview(name) : modeSettingsStrings.playPreview(name)
        }
        onPress={() => preview.togglePreview(soundSet)}
        style={styles.previewButton}
      >
        <Tile icon={isPlaying ? 'stop' : 'play'} />
      </Touchable>
      <View style={styles.choice}>
        <ListRow title={name} {...rowProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The tile overflows into the row's padding, which aligns the title with those of other rows.
  previewButton: { width: 52, justifyContent: 'center', paddingLeft: SPACING.lg },
  choice: { flex: 1 },
});
