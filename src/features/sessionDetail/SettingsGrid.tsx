import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { useScaledCardWidth } from '@/components/useCardContentWidth';
import type { Session } from '@/domain/session';

import { getColumnWidth, getSettingColumnCount } from './detailLayout';
import { listSessionSettings } from './sessionSettings';

export function SettingsGrid({ session }: { session: Session }): ReactElement {
  const width = getColumnWidth(getSettingColumnCount(useScaledCardWidth()));
  return (
    <View style={styles.grid}>
      {listSessionSettings(session).map(({ name, value }) => (
        <View key={name} accessible aria-label={`${name}: ${value}`} style={{ width }}>
          <Text variant="badge" weight="regular" color="textSecondary">
            {name}
          </Text>
          <Text variant="smallLabel">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
});
