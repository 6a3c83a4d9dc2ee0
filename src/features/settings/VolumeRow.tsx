import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/components/theme/metrics';
import { useTheme } from '@/components/theme/theme';
import { clampToLimit, LIMITS } from '@/domain/limits';
import { settingsStrings } from '@/i18n/settingsStrings';
import { useActiveProfile } from '@/state/selectors';
import { useSoundPreview } from '@/state/useSoundPreview';

const STEP_PERCENT = 5;

interface VolumeRowProps {
  volume: number;
  onChange: (volume: number) => void;
}

/** Screen readers adjust the row, because on iOS the slider's host view hides the native control. */
export function VolumeRow({ volume, onChange }: VolumeRowProps): ReactElement {
  const { colors } = useTheme();
  const { soundSetId } = useActiveProfile().settings;
  const { playClips } = useSoundPreview();
  // The native slider reports 32-bit floats, which hold whole percentages exactly.
  const volumePercent = Math.round(volume * 100);
  const valueText = volume === 0 ? settingsStrings.muted : `${volumePercent}%`;

  function stepVolume({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT;
    onChange(clampToLimit((volumePercent + step) / 100, LIMITS.volume));
  }

  return (
    <View
      accessible
      // iOS derives the adjustable trait from this name only, and not from `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={settingsStrings.volume}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={stepVolume}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="label">{settingsStrings.volume}</Text>
        <Text variant="caption" color={volume === 0 ? 'warning' : 'textSecondary'} isTabular>
          {valueText}
        </Text>
      </View>
      <View aria-hidden style={styles.track}>
        <Slider
          tapToSeek
          maximumValue={100}
          step={STEP_PERCENT}
          value={volumePercent}
          onValueChange={(percent) => percent !== volumePercent && onChange(percent / 100)}
          onSlidingComplete={(percent) => playClips([{ soundSetId, clipIndex: 0 }], percent / 100)}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.textSecondary}
          thumbTintColor={Platform.OS === 'ios' ? undefined : colors.primary}
          style={styles.slider}
        />
      </View>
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
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
