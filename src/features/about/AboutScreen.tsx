import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { Tile } from '@/components/Tile';
import { ASSET_CREDITS, LIBRARY_CREDITS } from '@/content/credits';
import { aboutStrings } from '@/i18n/aboutStrings';
import { commonStrings } from '@/i18n/commonStrings';

import { AppCard } from './AppCard';
import { CreditList } from './CreditList';

export function AboutScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title={aboutStrings.title} exit="back" />}>
      <AppCard />
      <Text variant="caption" color="textSecondary" style={styles.disclaimer}>
        {commonStrings.disclaimer}
      </Text>

      <SectionLabel>{aboutStrings.privacySection}</SectionLabel>
      <Card style={styles.privacy}>
        <View style={styles.privacyHeader}>
          <Tile icon="shield-checkmark" tone="success" />
          <Text variant="label" style={styles.privacyTitle}>
            {aboutStrings.privacyTitle}
          </Text>
        </View>
        {aboutStrings.privacyStatement.map((paragraph) => (
          <Text key={paragraph} variant="smallLabel" weight="regular" color="textSecondary">
            {paragraph}
          </Text>
        ))}
      </Card>

      <SectionLabel>{aboutStrings.assetsSection}</SectionLabel>
      <CreditList credits={ASSET_CREDITS} />
      <SectionLabel>{aboutStrings.librariesSection}</SectionLabel>
      <CreditList credits={LIBRARY_CREDITS} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { marginHorizontal: SPACING.xs, marginTop: SPACING.xs },
  privacy: { gap: SPACING.md },
  privacyHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  privacyTitle: { flex: 1 },
});
