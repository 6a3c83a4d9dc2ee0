import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/components/theme/metrics';
import { SESSION_COLORS } from '@/components/theme/palette';
import { createStylesHook } from '@/components/theme/theme';
import { formatLevel } from '@/i18n/format';
import { sessionStrings } from '@/i18n/sessionStrings';

interface SessionHeaderProps {
  n: number;
  caption: string;
  onQuit: () => void;
  /** Absent when there is nothing to pause. */
  onPause?: () => void;
}

export function SessionHeader({ n, caption, onQuit, onPause }: SessionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton icon="close" label={sessionStrings.quit} onPress={onQuit} />
      <View style={styles.titles}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
          {formatLevel(n)}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          isTabular
          maxFontSizeMultiplier={1.3}
        >
          {caption}
        </Text>
      </View>
      <View style={styles.trailing}>
        {onPause && <IconButton icon="pause" label={sessionStrings.pause} onPress={onPause} />}
      </View>
    </View>
  );
}

export function TrialProgress({
  doneCount,
  trialCount,
}: {
  doneCount: number;
  trialCount: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={sessionStrings.progressLabel}
      aria-valuemin={0}
      aria-valuemax={trialCount}
      aria-valuenow={doneCount}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * doneCount) / trialCount}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1, alignItems: 'center' },
  trailing: { width: MIN_TOUCH_SIZE },
  track: { height: 4, borderRadius: RADIUS.pill, backgroundColor: SESSION_COLORS.border },
  fill: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
