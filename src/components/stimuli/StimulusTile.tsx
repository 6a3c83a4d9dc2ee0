import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getElement } from '@/domain/arrays';

import { Text } from '../Text';
import { IMAGE_ICONS, SHAPES } from './stimulusArt';
import type { TileContent } from './tileContents';
import { STIMULUS_COLORS } from '../theme/palette';
import { useTheme } from '../theme/theme';

/** A tile's corner radius, as a fraction of its size. */
export const TILE_RADIUS_RATIO = 0.2;

function getLabelStyle(fontSize: number, color: string): TextStyle {
  return { fontSize, lineHeight: fontSize * 1.25, color };
}

/** One lit square with its color, picture, shape, text and object number. */
export function StimulusTile({
  content,
  size,
}: {
  content: TileContent;
  size: number;
}): ReactElement {
  const { colors } = useTheme();
  const { colorIndex, imageIndex, shapeIndex, objectNumber } = content;
  const tileColors =
    colorIndex === undefined
      ? { fill: colors.primary, content: colors.onPrimary }
      : getElement(STIMULUS_COLORS, colorIndex);
  const shape = shapeIndex === undefined ? undefined : getElement(SHAPES, shapeIndex);
  const hasImage = imageIndex !== undefined;
  const text = content.text ?? (hasImage ? undefined : objectNumber?.toString());
  const box = { width: size, height: size, borderRadius: size * TILE_RADIUS_RATIO };

  return (
    <View aria-hidden style={[styles.tile, box, { backgroundColor: tileColors.fill }]}>
      {shape && (
        <Svg viewBox="-4 -4 108 108" width={size} height={size} style={styles.overlay}>
          <Path
            d={shape.path}
            fill="none"
            stroke={tileColors.content}
            strokeWidth={4.5}
            strokeLinejoin="round"
          />
        </Svg>
      )}
      {hasImage && (
        <Ionicons
          name={getElement(IMAGE_ICONS, imageIndex)}
          size={size * (shape?.imageRatio ?? 0.64)}
          color={tileColors.content}
          style={shape && { top: ((shape.centerY - 50) / 100) * size }}
        />
      )}
      {text !== undefined && (
        <Text
          weight="bold"
          allowFontScaling={false}
          numberOfLines={1}
          style={getLabelStyle(size * Math.min(0.48, 1.35 / text.length), tileColors.content)}
        >
          {text}
        </Text>
      )}
      {hasImage && objectNumber !== undefined && (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={[
            styles.overlay,
            { top: size * 0.02, left: size * 0.08 },
            getLabelStyle(size * 0.25, tileColors.content),
          ]}
        >
          {objectNumber}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  overlay: { position: 'absolute' },
});
