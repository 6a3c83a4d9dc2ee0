import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { Touchable } from '@/components/Touchable';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { homeStrings } from '@/i18n/homeStrings';

const SHORTCUTS = [
  { href: '/modes', icon: 'apps', label: homeStrings.modes },
  { href: '/progress', icon: 'trending-up', label: homeStrings.progress },
  { href: '/history', icon: 'time', label: homeStrings.history },
] as const;

export function ShortcutRow(): ReactElement {
  const { openScreen } = useScreenNavigation();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ href, icon, label }) => (
        <Touchable
          key={href}
          aria-label={label}
          onPress={() => openScreen(href)}
          style={styles.shortcut}
        >
          <Card style={styles.card}>
            <Icon name={icon} size={22} color="primary" />
            <Text variant="smallLabel">{label}</Text>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  shortcut: { flexGrow: 1, minWidth: '30%' },
  card: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
});
