import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './theme/palette';
import { useTheme } from './theme/theme';

type TileProps = ({ icon: IconName } | { text: string }) & { tone?: Tone };

/** The tinted square at the start of a row. */
export function Tile({ tone = 'primary', ...props }: TileProps): ReactElement {
  const { colors } = useTheme();
  const { content, tint } = TONES[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[tint] }]}>
      {'icon' in props ? (
        <Icon name={props.icon} color={content} />
      ) : (
        <Text variant="label" weight="bold" color={content} allowFontScaling={false}>
          {props.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
