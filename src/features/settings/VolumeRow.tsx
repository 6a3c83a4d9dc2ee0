import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/components/theme/metrics';
import { useTheme } from '@/components/theme/theme';
import { settingsStrings } from '@/i18n/settingsStrings';
import { useActiveProfile } from '@/state/selectors';
import { useSoundPreview } from '@/state/useSoundPreview';

const STEP_PERCENT = 5;

interface VolumeRowProps {
  volume: number;
  onChange: (volume: number) => void;
}

export function VolumeRow({ volume, onChange }: VolumeRowProps): ReactElement {
  const { colors } = useTheme();
  const { soundSetId } = useActiveProfile().settings;
  const { playClips } = useSoundPreview();
  // The native slider reports 32-bit floats, which hold whole percentages exactly.
  const volumePercent = Math.round(volume * 100);

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label">{settingsStrings.volume}</Text>
        <Text variant="caption" color={volume === 0 ? 'warning' : 'textSecondary'} isTabular>
          {volume === 0 ? settingsStrings.muted : `${volumePercent}%`}
        </Text>
      </View>
      <Slider
        aria-label={settingsStrings.volume}
        tapToSeek
        maximumValue={100}
        step={STEP_PERCENT}
        value={volumePercent}
        // A screen reader changes the value without completing a slide, so each step is saved.
        onValueChange={(percent) => percent !== volumePercent && onChange(percent / 100)}
        onSlidingComplete={(percent) => playClips([{ soundSetId, clipIndex: 0 }], percent / 100)}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.textSecondary}
        thumbTintColor={Platform.OS === 'ios' ? undefined : colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { gap: 2 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
