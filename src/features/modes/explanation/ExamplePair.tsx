import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import type { ComparisonRule } from '@/domain/trials';
import { explanationStrings } from '@/i18n/explanationStrings';

interface ExamplePairProps extends ComparisonRule {
  reference: ReactNode;
  current: ReactNode;
}

function CaptionedExample({
  caption,
  children,
}: {
  caption: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.example}>
      {children}
      <Text variant="badge" weight="regular" color="textSecondary" allowFontScaling={false}>
        {caption}
      </Text>
    </View>
  );
}

/** A reference trial beside the current one. Decorative: the text beside it states the rule. */
export function ExamplePair({ mode, n, reference, current }: ExamplePairProps): ReactElement {
  return (
    <View aria-hidden style={styles.pair}>
      <CaptionedExample caption={explanationStrings.referenceLabel(n, mode.crab)}>
        {reference}
      </CaptionedExample>
      <View style={styles.arrow}>
        <Icon name="arrow-forward" size={14} color="textSecondary" />
      </View>
      <CaptionedExample caption={explanationStrings.currentLabel}>{current}</CaptionedExample>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  example: { alignItems: 'center', gap: 2 },
  // Offsets the captions, so that the arrow is level with the examples.
  arrow: { marginBottom: 18 },
});
