import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import { backupStrings } from '@/i18n/backupStrings';
import { commonStrings } from '@/i18n/commonStrings';

import { isCancellable, type Activity } from './useBackupTask';

/** A short history finishes sooner, and a card that shows for one frame looks like a fault. */
const APPEAR_DELAY_MS = 150;

interface ActivityCardProps {
  activity: Activity;
  onCancel: () => void;
}

export function ActivityCard({ activity, onCancel }: ActivityCardProps): ReactElement {
  const styles = useStyles();
  const { stage, percent } = activity;
  const label = backupStrings.stages[stage];
  return (
    <Animated.View entering={FadeIn.delay(APPEAR_DELAY_MS)}>
      <Card style={styles.card}>
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.card}
        >
          <View style={styles.labels}>
            <Text variant="label" style={styles.stage}>
              {label}
            </Text>
            <Text variant="label" color="textSecondary" isTabular>
              {backupStrings.percent(percent)}
            </Text>
          </View>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${percent}%` }]} />
          </View>
        </View>
        {isCancellable(stage) && (
          <Button variant="secondary" label={commonStrings.cancel} onPress={onCancel} />
        )}
      </Card>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACING.md },
  labels: { flexDirection: 'row', gap: SPACING.md },
  stage: { flex: 1 },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primaryTint },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
