import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import { Tile } from '@/components/Tile';
import { Touchable } from '@/components/Touchable';
import { getMode } from '@/domain/modes';
import { getInitial, type Profile } from '@/domain/profile';
import { commonStrings } from '@/i18n/commonStrings';
import { formatLevel, joinDetails } from '@/i18n/format';
import { profileStrings } from '@/i18n/profileStrings';

interface ProfileCardProps {
  profile: Profile;
  sessionCount: number;
  isActive: boolean;
  isLocked: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

export function ProfileCard({
  profile,
  sessionCount,
  isActive,
  isLocked,
  onSelect,
  onEdit,
}: ProfileCardProps): ReactElement {
  const styles = useStyles();
  const details = joinDetails(
    getMode(profile.modeId).name,
    formatLevel(profile.currentN),
    profileStrings.sessionCount(sessionCount),
  );
  return (
    <Card style={[styles.card, isActive && styles.active]}>
      <Touchable
        role="radio"
        aria-checked={isActive}
        aria-label={`${profile.name}, ${joinDetails(details, isLocked && commonStrings.locked)}`}
        onPress={onSelect}
        style={styles.summary}
      >
        <Tile text={getInitial(profile)} tone={isLocked ? 'neutral' : 'primary'} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="label" style={styles.name}>
              {profile.name}
            </Text>
            {isActive && <Badge label={profileStrings.active} tone="primary" />}
            {isLocked && <Badge label={commonStrings.locked} tone="neutral" icon="lock-closed" />}
          </View>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={profileStrings.edit(profile.name)}
        onPress={onEdit}
        style={styles.edit}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  active: { borderColor: colors.primary },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 14,
    paddingLeft: 14,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    // The height of a badge, so that a card keeps its size when it becomes active.
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  name: { maxWidth: '100%' },
  edit: { marginHorizontal: SPACING.xs, backgroundColor: 'transparent' },
}));
