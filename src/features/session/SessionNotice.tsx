import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import { TONES, type Tone } from '@/components/theme/palette';
import { createStylesHook, useTheme } from '@/components/theme/theme';

interface SessionNoticeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

/** A message that takes the place of the grid and its controls. */
export function SessionNotice({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: SessionNoticeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.notice}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.disc, { backgroundColor: colors[TONES[tone].tint] }]}>
          <Icon name={icon} size={40} color={TONES[tone].content} />
        </View>
        <Text role="heading" aria-live="polite" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </ScrollView>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(() => ({
  notice: { flex: 1, width: '100%', maxWidth: 480, alignSelf: 'center', gap: SPACING.sm },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  disc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
}));
