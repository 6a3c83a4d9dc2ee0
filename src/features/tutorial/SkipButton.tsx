import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE } from '@/components/theme/metrics';
import { Touchable } from '@/components/Touchable';
import { tutorialStrings } from '@/i18n/tutorialStrings';

export function SkipButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="label" weight="semibold" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {tutorialStrings.skip}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
