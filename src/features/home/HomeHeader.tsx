import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import { Touchable } from '@/components/Touchable';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { getInitial, type Profile } from '@/domain/profile';
import { homeStrings } from '@/i18n/homeStrings';

export function HomeHeader({ profile }: { profile: Profile }): ReactElement {
  const styles = useStyles();
  const { openScreen } = useScreenNavigation();
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={homeStrings.profileButton(profile.name)}
        onPress={() => openScreen('/profiles')}
        style={[styles.outlined, styles.profile]}
      >
        <View style={styles.avatar}>
          <Text variant="smallLabel" weight="bold" color="primary" allowFontScaling={false}>
            {getInitial(profile)}
          </Text>
        </View>
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {profile.name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <IconButton
        icon="settings-outline"
        label={homeStrings.settings}
        onPress={() => openScreen('/settings')}
        style={[styles.outlined, styles.settings]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  profile: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 5,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  avatar: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
  name: { flexShrink: 1 },
  settings: { borderRadius: RADIUS.control },
}));
