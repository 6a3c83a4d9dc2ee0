import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '@/i18n/commonStrings';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { SPACING } from './theme/metrics';
import { useScreenNavigation } from './useScreenNavigation';

interface ScreenHeaderProps {
  title?: string;
  /** `close` is for a screen that opens over Home, `back` for one that opens from another. */
  exit: 'close' | 'back';
  action?: ReactNode;
}

export function ScreenHeader({ title, exit, action }: ScreenHeaderProps): ReactElement {
  const { closeScreen } = useScreenNavigation();
  return (
    <View style={styles.header}>
      {exit === 'back' && (
        <IconButton icon="chevron-back" label={commonStrings.back} onPress={closeScreen} />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant={exit === 'back' ? 'subtitle' : 'title'}>
            {title}
          </Text>
        )}
      </View>
      {action}
      {exit === 'close' && (
        <IconButton icon="close" label={commonStrings.close} onPress={closeScreen} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
