import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';

interface ExplanationCardProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function ExplanationCard({ title, message, children }: ExplanationCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="label" weight="semibold">
          {title}
        </Text>
        <Text variant="smallLabel" weight="regular" color="textSecondary">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  texts: { gap: SPACING.xs },
});
